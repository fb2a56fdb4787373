import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { button, expect, field, goToFrame, stagePicture, stampBoxIn, stampOnStage, test } from './support/app';
import { expectShown, filesIn, pickFiles } from './support/sources';

const next = (page: Page) => button(page, 'Next frame').click();
const prepared = (page: Page) => expect(page.getByRole('progressbar', { name: 'Preparing frames' })).toBeHidden();

test('a gap stays a gap, before and after previews and a restart', async ({ page }) => {
  await pickFiles(page, filesIn('sequence-gap'));
  await expect(field(page, 'Start frame')).toHaveValue('1001');
  await button(page, 'Create project').click();
  await expectShown(page, 1001);

  await goToFrame(page, 1003);
  for (const missing of [1004, 1005]) {
    await next(page);
    await expect(page.getByTestId('frame-number')).toHaveText(String(missing));
    await expect(page.getByTestId('stage').getByText('Missing frame')).toBeVisible();
    expect(await stampOnStage(page)).toBeNull();
  }
  await next(page);
  await expectShown(page, 1006);

  const bar = (await page.getByTestId('scrub-bar').boundingBox())!;
  const hatch = (await page.getByTestId('missing-frames').boundingBox())!;
  expect((hatch.x - bar.x) / bar.width).toBeCloseTo(3 / 7, 2);
  expect(hatch.width / bar.width).toBeCloseTo(2 / 7, 2);

  await prepared(page);
  await page.goto('/');
  await page.getByTestId('project-card').click();
  await goToFrame(page, 1001);
  await button(page, 'Play').click();
  await expectShown(page, 1007);
  await goToFrame(page, 1005);
  await expect(page.getByTestId('stage').getByText('Missing frame')).toBeVisible();
  await prepared(page);
});

test('two sequences are told apart, and unpadded numbers go by value', async ({ page }) => {
  await pickFiles(page, [...filesIn('sequence-padded'), ...filesIn('sequence-unpadded')]);
  await expect(page.getByRole('button', { name: 'sh010_v002.####.png' })).toBeVisible();
  await page.getByRole('button', { name: 'Board #.jpg' }).click();
  await button(page, 'Create project').click();
  await expectShown(page, 1);
  await next(page);
  await expectShown(page, 2);
  await goToFrame(page, 10);
  await expectShown(page, 10);
});

test('each format is upright and undistorted, and a broken picture spoils no other', async ({ page }) => {
  await pickFiles(page, filesIn('sequence-mixed'));
  await button(page, 'Create project').click();
  // WebP, a JPEG that EXIF turns, a CMYK TIFF, a turned 16-bit TIFF, and a PNG of another shape.
  for (const number of [1, 2, 3, 4, 5]) {
    await expectShown(page, number);
    const { width, height } = stampBoxIn(await stagePicture(page));
    expect(width / height).toBeCloseTo(18 / 4, 0);
    await next(page);
  }
  await expect(page.getByTestId('stage').getByText('It is damaged')).toBeVisible();
  await next(page);
  await expectShown(page, 7);
  await prepared(page);
});

test('EXR and DPX are refused by name', async ({ page }, info) => {
  const paths = ['sh010.1001.exr', 'sh010.1002.exr', 'scan.DPX'].map((name) => info.outputPath(name));
  for (const path of paths) writeFileSync(path, 'pixels');
  await pickFiles(page, paths);
  await expect(page.getByText('EXR files cannot be imported')).toBeVisible();
  await expect(page.getByText('DPX files cannot be imported')).toBeVisible();
});

/** Half a second of 16-bit mono, silent but for a tone that fills the third frame at 25 fps. */
function beepWav(): Buffer {
  const samples = Int16Array.from({ length: 24_000 }, (_, i) => (i >= 3840 && i < 5760 ? 20_000 * Math.sin(i / 5) : 0));
  const sizes = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const text = (words: string) => Buffer.from(words);
  const format = sizes(16, 0x10001, 48_000, 96_000, 0x100002);
  const data = Buffer.from(samples.buffer);
  return Buffer.concat([
    text('RIFF'),
    sizes(36 + data.length),
    text('WAVEfmt '),
    format,
    text('data'),
    sizes(data.length),
    data,
  ]);
}

test('attached audio lies at its offset, in the waveform and in what a step plays', async ({ page }, info) => {
  await page.addInitScript(() => {
    const levels: number[] = [];
    Object.assign(window, { levels });
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...cue) {
      levels.push(
        this.buffer!.getChannelData(0).reduce((sum, level) => sum + Math.abs(level), 0) / this.buffer!.length,
      );
      start.apply(this, cue);
    };
  });
  writeFileSync(info.outputPath('line.wav'), beepWav());
  await pickFiles(page, [...filesIn('sequence-padded'), info.outputPath('line.wav')]);
  await field(page, 'Frame rate').fill('25');
  await field(page, 'Audio offset').fill('4');
  await button(page, 'Create project').click();
  await expectShown(page, 1001);

  const { width } = (await page.getByTestId('scrub-bar').boundingBox())!;
  const loudEdges = async () => {
    const bars = [
      ...((await page.getByTestId('waveform').getAttribute('d')) ?? '').matchAll(/M([\d.]+) [\d.]+v(\d+)/g),
    ];
    const loud = bars.filter((bar) => Number(bar[2]) > 20).map((bar) => (Number(bar[1]) / width) * 12);
    return [loud[0], loud.at(-1)!].map((position) => Math.round(position * 3) / 3);
  };
  await expect.poll(loudEdges).toEqual([6, 7]);

  await goToFrame(page, 1005);
  const heard = () => page.evaluate('levels.map((level) => level > 0.05)');
  for (const expected of [[false], [false, true], [false, true, false]]) {
    await next(page);
    await expect.poll(heard).toEqual(expected);
  }
});
