// Makes the sample project's media in assets/sample/. Needs ffmpeg; run it after changing scripts/sample/.
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { installedBrowser } from './browser.mjs';
import { ROOT, run } from './run.mjs';
import { FPS, FRAMES, GROUND, HEIGHT, LANDINGS, WIDTH, ballAt } from './sample/motion.mjs';

const FOLDER = join(ROOT, 'assets/sample');
const indices = Array.from({ length: FRAMES }, (_, index) => index);

const browser = await chromium.launch({ executablePath: installedBrowser() });
const page = await browser.newPage();
const entryPoints = [join(ROOT, 'scripts/sample/scene.mjs')];
const [script] = buildSync({ entryPoints, bundle: true, globalName: 'scene', write: false }).outputFiles;
await page.addScriptTag({ content: script.text });

async function* pictures(version) {
  for (const index of indices) {
    const address = await page.evaluate(`scene.pictureOf(${version}, ${index})`);
    yield Buffer.from(address.split(',')[1], 'base64');
  }
}

/** A thump for each landing, over a quiet chord. */
const sound = [
  '0.03*(sin(2*PI*220*t)+sin(2*PI*330*t))*sin(PI*t/4)',
  ...LANDINGS.map(([index, force]) => {
    const since = `max(0,t-${index / FPS})`;
    return `${0.8 * force}*sin(2*PI*130*${since})*exp(-11*${since})`;
  }),
].join('+');

for (const version of [1, 2]) {
  const options = `-v error -y -f png_pipe -framerate ${FPS} -i -
    -f lavfi -i aevalsrc='${sound}':s=48000:d=${FRAMES / FPS} -c:a aac -b:a 48k
    -vf scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709 -color_primaries bt709 -color_trc bt709
    -c:v libx264 -crf 19 -preset slow -g 48 -timecode 01:00:00:00 -movflags +faststart`;
  const ffmpeg = spawn('ffmpeg', [...options.split(/\s+/), join(FOLDER, `ball_v00${version}.mp4`)], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await Promise.all([pipeline(Readable.from(pictures(version)), ffmpeg.stdin), once(ffmpeg, 'close')]);
}
await browser.close();

const poster =
  '-v error -nostdin -y -i ball_v002.mp4 -vf trim=start_frame=36,scale=384:-1:out_color_matrix=bt601 -frames:v 1 -q:v 3 poster.jpg';
run('ffmpeg', poster.split(' '), { cwd: FOLDER });

// The sample's pins and arc are placed from these, as fractions of the picture.
const fraction = (pixels, side) => Number((pixels / side).toFixed(4));
const path = (version) =>
  indices.map((index) => ballAt(version, index)).map(({ x, y }) => [fraction(x, WIDTH), fraction(y, HEIGHT)]);
const places = { ground: fraction(GROUND, HEIGHT), v1: path(1), v2: path(2) };
writeFileSync(join(FOLDER, 'places.json'), `${JSON.stringify(places)}\n`);
