import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { readVideo } from '@/media/video/readVideo';
import { readStamps } from '../../../e2e/support/media/stamp.mjs';
import { audio } from '../audio/audio';
import { lettering } from '../lettering/lettering';
import { pdf } from '../pdf/pdf';
import { paintImage } from '../pictures/paintImage';
import { pictures } from '../pictures/pictures';
import { pixels } from '../pixels/pixels';
import { shrink } from '../shrink/shrink';
import { stills } from '../stills/stills';
import { video } from '../video/video';
import { bytesOf, never, outcomeOf, type Clause } from './contract';

const FRAME = { width: 640, height: 360 };

function pixelsOf(image) {
  const [width, height] = [image.width(), image.height()];
  const rgba = image.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  return { width, height, rgb: rgba.filter((_, at) => at % 4 !== 3) };
}

const stampOf = (picture) => readStamps(pixelsOf(picture.image()))[0]?.value;
const sizeOf = ({ width, height }) => [width, height];

/** The stamps that full pictures, then previews, show at some indices. */
const videoClause = (name: string, indices: number[], stamps: number[], previewSize: number[]): Clause => [
  `video: ${name} gives the frames asked for, in any order, and upright previews`,
  async ({ fixture }) => {
    const file = await fixture(name);
    const { table, facts } = await readVideo(file);
    const source = await video.open(file, table, facts);
    const full = [];
    for (const index of indices) full.push(stampOf(await source.picture(index, never)));
    const request = { range: { first: indices[0], last: indices[0] + 1 }, longestSide: 320, turn: async () => {} };
    const previews = await Promise.all((await source.previews(request, never)).map(pictures.decode));
    const cancelled = await outcomeOf(source.picture(0, AbortSignal.abort()));
    source.close();
    return [full, previews.map(stampOf), sizeOf(previews[0]), cancelled];
  },
  [stamps, [stamps[0], stamps[0] + 1], previewSize, 'rejected'],
];

/** A second of a quiet, steady level at 8 kHz. */
function aWav() {
  const text = (letters) => new DataView(new TextEncoder().encode(letters).buffer).getUint32(0, true);
  const head = [
    text('RIFF'),
    16036,
    text('WAVE'),
    text('fmt '),
    16,
    0x10001,
    8000,
    16000,
    0x100002,
    text('data'),
    16000,
  ];
  const file = new ArrayBuffer(16044);
  new Uint32Array(file, 0, 11).set(head);
  new Int16Array(file, 44).fill(8192);
  return file;
}

export const mediaContracts: Clause[] = [
  videoClause('h264-23976.mp4', [15, 119, 0, 14], [15, 119, 0, 14], [320, 180]),
  videoClause('trimmed.mp4', [0, 101], [18, 119], [320, 180]),
  videoClause('portrait.mov', [7], [7], [180, 320]),
  videoClause('anamorphic.mp4', [7], [7], [320, 180]),
  [
    'pictures: a picture is encoded at another size and decoded again, and other bytes are refused',
    async ({ fixture }) => {
      const picture = await pictures.decode(await bytesOf(await fixture('sequence-padded/sh010_v002.1003.png')));
      const copies = [];
      for (const encoding of [{ format: 'png' }, { format: 'jpeg', quality: 0.8 }])
        copies.push(await pictures.decode(await pictures.encode(picture, { width: 400, height: 200 }, encoding)));
      return [copies.map(stampOf), copies.map(sizeOf)[1], await outcomeOf(pictures.decode(Uint8Array.of(1, 2, 3)))];
    },
    [[1003, 1003], [400, 200], 'rejected'],
  ],
  [
    'pictures and shrink: transparency lies over black in a JPEG and in a shrunken picture',
    async () => {
      const size = { width: 16, height: 16 };
      const veil = paintImage(size, (canvas) => canvas.clear(Skia.Color('rgba(255, 255, 255, 0.5)')));
      const png = await pictures.decode(await pictures.encode(veil, size, { format: 'png' }));
      const jpeg = await pictures.decode(await pictures.encode(png, size, { format: 'jpeg', quality: 0.9 }));
      return [jpeg.image(), shrink(png, { width: 2, height: 2 })].map((image) =>
        Math.round(pixelsOf(image).rgb[0] / 16),
      );
    },
    [8, 8],
  ],
  [
    'pixels: a region is stretched to the size asked for, and reads as black beside the picture',
    async () => {
      const size = { width: 16, height: 16 };
      const red = paintImage(size, (canvas) => canvas.clear(Skia.Color('red')));
      const picture = await pictures.decode(await pictures.encode(red, size, { format: 'png' }));
      const rgba = pixels.read(picture, { x: 0.5, y: 0, width: 1, height: 1 }, { width: 8, height: 1 });
      return [rgba.length, [...rgba.slice(4, 7)], [...rgba.slice(28, 31)]];
    },
    [32, [255, 0, 0], [0, 0, 0]],
  ],
  [
    'pixels and shrink: lines a pixel wide are averaged into a small picture, not skipped',
    async () => {
      const [size, small] = [256, 16].map((side) => ({ width: side, height: side }));
      const lined = paintImage(size, (canvas) => {
        canvas.clear(Skia.Color('white'));
        for (let x = 0; x < size.width; x += 4) canvas.drawRect({ x, y: 0, width: 1, height: 256 }, Skia.Paint());
      });
      const picture = await pictures.decode(await pictures.encode(lined, size, { format: 'png' }));
      const read = pixels.read(picture, { x: 0, y: 0, width: 1, height: 1 }, small);
      return [read[8 * 4], pixelsOf(shrink(picture, small)).rgb[8 * 3]].map((level) => Math.round(level / 16));
    },
    [12, 12],
  ],
  [
    'pictures: a part of a file is decoded, and one that holds no picture is refused',
    async ({ fixture }) => {
      const file = await fixture('sequence-mixed/mix_2.jpg');
      const picture = await pictures.decodePart({ file, start: 0, end: file.size });
      return [stampOf(picture), await outcomeOf(pictures.decodePart({ file, start: 100, end: file.size }))];
    },
    [2, 'rejected'],
  ],
  [
    'stills: WebP, JPEG, TIFF and PNG are fitted to the frame, and a damaged file is refused',
    async ({ fixture }) => {
      const seen = [];
      for (const name of ['mix_1.webp', 'mix_2.jpg', 'mix_3.tif', 'mix_5.png']) {
        const file = await fixture(`sequence-mixed/${name}`);
        const [full, preview] = [
          await stills.picture(file, FRAME),
          await pictures.decode(await stills.jpeg(file, FRAME)),
        ];
        seen.push([stampOf(full), stampOf(preview), ...sizeOf(preview)]);
      }
      return [seen, await outcomeOf(stills.measure(await fixture('text.mp4')))];
    },
    [[1, 2, 3, 5].map((stamp) => [stamp, stamp, 640, 360]), 'rejected'],
  ],
  [
    'pdf: pages are counted, measured and drawn, and a locked file says so',
    async ({ fixture }) => {
      const boards = await pdf.open(await fixture('boards.pdf'));
      const frame = await boards.pageSize(3);
      const page = await boards.picture({ index: 3, frame }, never);
      const preview = await pictures.decode(await boards.jpeg({ index: 11, frame }, never));
      boards.close();
      const refusal = await pdf
        .open(await fixture('locked.pdf'))
        .catch(({ message }) => /password-protected/.test(message));
      return [boards.pageCount, sizeOf(frame), stampOf(page), stampOf(preview), refusal];
    },
    [12, [842, 595], 4, 12, true],
  ],
  [
    'lettering: a line stands on its baseline, and is as wide as it was measured',
    async () => {
      const style = { size: 40, color: '#FF0000' };
      const width = lettering.measure('HHHH', style);
      const drawn = paintImage({ width: 200, height: 100 }, (canvas) =>
        lettering.draw(canvas, 'HHHH', { x: 20, y: 60 }, style),
      );
      const { rgb } = pixelsOf(drawn);
      const inked = Array.from({ length: 200 * 100 }, (_, at) => at).filter((at) => rgb[at * 3] > 128);
      const [columns, lastRow] = [inked.map((at) => at % 200), Math.floor(inked.at(-1) / 200)];
      const near = (place, wanted, slack) => Math.abs(place - wanted) <= slack;
      return [near(Math.min(...columns), 20, 6), near(Math.max(...columns), 20 + width, 6), near(lastRow, 60, 2)];
    },
    [true, true, true],
  ],
  [
    'audio: sound is decoded at the rate asked for, and other bytes are refused',
    async () => {
      const channels = await audio.decode(aWav(), 16_000);
      const refusal = await outcomeOf(audio.decode(new ArrayBuffer(64), 16_000));
      return [channels.length, Math.round(channels[0].length / 100), channels[0][8000].toFixed(2), refusal];
    },
    [1, 160, '0.25', 'rejected'],
  ],
];
