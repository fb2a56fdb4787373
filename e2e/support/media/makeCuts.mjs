// Makes two cuts of one small film. Each picture's stamp names its shot (hundreds) and drawing, in either cut.
// Needs ffmpeg; run it from the project's root.
import { ffmpeg, h264, words } from './clip.mjs';
import { BALL_RADIUS, HEIGHT, PATCH, WIDTH, ballAt } from './cutsTruth.mjs';
import { COLUMNS, ROWS, drawStamp } from './stamp.mjs';

const CELL = 6;
const STAMP_LEFT = (WIDTH - COLUMNS * CELL) / 2;

/** Each shot has a landscape and a tint of its own. The camera pans in all but the first. */
function backdrop(shot, drawing, x, y) {
  const u = x + (shot === 0 ? 0 : 5 * drawing);
  const level =
    Math.sin(u / (17 + 5 * shot) + shot * 2) * Math.cos(y / (29 - 4 * shot) + shot) +
    0.6 * Math.sin(u / (47 - 6 * shot) + (y / 19) * (shot % 2 ? 1 : -1) + shot * 4);
  return [0, 1, 2].map((channel) => 100 + 38 * level + 25 * Math.sin(shot * 1.9 + channel * 2.1));
}

function picture({ shot, drawing, patched, flat }) {
  const rgb = Buffer.alloc(WIDTH * HEIGHT * 3, flat);
  if (flat !== undefined) return rgb;
  const stamp = drawStamp(shot * 100 + drawing);
  const ball = ballAt(drawing);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      let colour = backdrop(shot, drawing, x, y);
      const cover = shot === 0 ? Math.min(1, BALL_RADIUS + 0.5 - Math.hypot(x + 0.5 - ball.x, y + 0.5 - ball.y)) : 0;
      if (cover > 0) colour = colour.map((level) => level + (245 - level) * cover);
      if (patched && Math.hypot(x - PATCH.x, y - PATCH.y) < PATCH.radius) colour = [250, 240, 90];
      const [column, row] = [Math.floor((x - STAMP_LEFT) / CELL), Math.floor(y / CELL) - 1];
      const cell = (row * COLUMNS + column) * 3;
      if (column >= 0 && column < COLUMNS && row >= 0 && row < ROWS) colour = stamp.subarray(cell, cell + 3);
      rgb.set(colour, (y * WIDTH + x) * 3);
    }
  }
  return rgb;
}

const frames = (shot, first, count, more) =>
  Array.from({ length: count }, (_, i) => ({ shot, drawing: first + i, ...more }));
/** Eight drawings on twos, then one that is held for eight frames. */
const animated = frames(1, 0, 9).flatMap((frame) => Array(frame.drawing < 8 ? 2 : 8).fill(frame));
const flashed = frames(2, 0, 24).with(12, { flat: 255 });
const black = Array(4).fill({ flat: 0 });

function write(name, cut, filter) {
  const input = `-f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r 24 -i -`;
  ffmpeg(words(`${input} -vf ${filter} ${h264('-crf 22')} e2e/fixtures/${name}`), Buffer.concat(cut.map(picture)));
}

write('cut-v1.mp4', [...frames(0, 0, 24), ...animated, ...flashed, ...frames(3, 0, 24), ...black], 'null');
// Reordered, with a shot changed, one added, one trimmed and one removed; larger, and graded.
write(
  'cut-v2.mp4',
  [...frames(3, 0, 24, { patched: true }), ...frames(4, 0, 16), ...frames(0, 4, 20), ...animated],
  'scale=480:270,eq=brightness=0.03:contrast=1.05',
);
