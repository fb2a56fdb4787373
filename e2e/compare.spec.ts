import type { Page } from '@playwright/test';
import {
  addPin,
  button,
  expect,
  field,
  goToFrame,
  importClip,
  readPng,
  stagePicture,
  stampsIn,
  test,
  type Picture,
} from './support/app';
import { readStamps } from './support/media/stamp.mjs';
import { redPinIn } from './support/pins';
import { mediaCopied, stored } from './support/stored';
import { addVersion, choose } from './support/versions';

const stamps = async (page: Page) => stampsIn(await stagePicture(page));
const expectStamps = (page: Page, expected: number[]) => expect.poll(() => stamps(page)).toEqual(expected);
const brightest = ({ rgb }: Picture) => rgb.reduce((most, level) => Math.max(most, level), 0);

/** The canvas's own pixels, which at 1:1 are the picture's. */
async function canvasPicture(page: Page) {
  const url = await page.getByTestId('stage-picture').evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  return readPng(Buffer.from(url.split(',')[1], 'base64'));
}

test('check 10: a clip differs from itself nowhere, and from its next frame by exactly |A − B|', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await button(page, '1:1').click();
  await expect.poll(() => stamps(page)).toEqual([0]);
  const a = await canvasPicture(page);
  await button(page, 'Next frame').click();
  await expectStamps(page, [1]);
  // A preview may come first, and is as large as this small clip.
  await button(page, 'Pixel readout').click();
  await expect(page.getByTestId('pixel-readout')).toContainText(/R +\d/);
  await button(page, 'Pixel readout').click();
  const b = await canvasPicture(page);
  await button(page, 'Previous frame').click();

  await button(page, 'Compare').click();
  await button(page, 'Difference').click();
  await expect(field(page, 'B offset')).toHaveValue('0');
  await expect.poll(async () => brightest(await canvasPicture(page))).toBe(0);
  // Nothing but the stage's own near-black surrounds it.
  expect(brightest(await stagePicture(page))).toBe(0x0c);

  const wrongLevels = async (gain: number) => {
    const { rgb } = await canvasPicture(page);
    return a.rgb.filter((level, i) => rgb[i] !== Math.min(255, Math.abs(level - b.rgb[i]) * gain)).length;
  };
  await field(page, 'B offset').fill('1');
  await expect.poll(() => wrongLevels(1)).toBe(0);
  expect(brightest(await stagePicture(page))).toBeGreaterThan(200);

  await field(page, 'B offset').fill('10000');
  await expect(page.getByRole('alert')).toContainText('−9999 to 9999');
  await button(page, 'Gain').click();
  await expect(field(page, 'B offset')).toHaveValue('1');
  await expect.poll(() => wrongLevels(4)).toBe(0);
});

test('two versions stay locked in every mode, take notes, and are remembered', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await addVersion(page, 'h264-23976-v2.mp4');
  await button(page, 'Compare').click();
  await expectStamps(page, [8, 0]);

  await field(page, 'B offset').fill('-3');
  await expect(page.getByText('No frame')).toBeVisible();
  await expectStamps(page, [8]);
  await field(page, 'B offset').fill('10');
  await expectStamps(page, [8, 10]);

  await button(page, 'Play').click();
  await expect(page.getByTestId('frame-number')).not.toHaveText('0');
  const [playingA, playingB] = await stamps(page);
  // On a busy machine B may have run out by now.
  expect(playingB).toBe(playingA + 2 < 120 ? playingA + 2 : undefined);
  await goToFrame(page, 30);
  await expectStamps(page, [38, 40]);

  await button(page, 'Pixel readout').click();
  await expect(page.getByTestId('pixel-readout')).toContainText(/A: R +\d.*B: R +\d/s);
  await button(page, 'Pixel readout').click();

  await addPin(page, 0.2, 0.52, 'Compared');
  await expect(page.getByTestId('note-row')).toContainText('Compared');
  const picture = await stagePicture(page);
  expect(redPinIn(picture)!.x).toBeCloseTo(0.2 * picture.width, -1);
  await button(page, 'Select').click();

  await button(page, 'Stacked').click();
  await expectStamps(page, [38, 40]);
  const [before] = readStamps(await stagePicture(page));
  await button(page, 'Zoom out').click();
  await expect(async () => {
    const [top, bottom] = readStamps(await stagePicture(page));
    expect(top.width).toBeLessThan(before.width * 0.8);
    expect([bottom.left, bottom.width]).toEqual([top.left, top.width]);
  }).toPass();
  await button(page, 'Fit').click();

  await button(page, 'Flip A/B').click();
  await expectStamps(page, [40]);
  expect(redPinIn(await stagePicture(page))).toBeNull();
  await page.keyboard.press('q');
  await expectStamps(page, [38]);

  await button(page, 'Wipe').click();
  const divider = page.getByRole('slider', { name: 'Wipe position' });
  const stage = (await page.getByTestId('stage').boundingBox())!;
  for (const [fraction, stamp] of [
    [0.95, 38],
    [0.05, 40],
  ]) {
    await divider.hover();
    await page.mouse.down();
    await page.mouse.move(stage.x + fraction * stage.width, stage.y + stage.height / 2, { steps: 2 });
    await page.mouse.up();
    await expectStamps(page, [stamp]);
  }

  await button(page, 'Back').click();
  await page.getByTestId('project-card').click();
  await button(page, 'Compare').click();
  await expect(field(page, 'B offset')).toHaveValue('10');
  await expect(divider).toHaveAttribute('aria-valuenow', '5');
  await expectStamps(page, [40]);
});

test('B keeps its own shape and rate, can be changed, and may be missing or removed', async ({ page }) => {
  await importClip(page, 'portrait.mov');
  await addVersion(page, 'h264-2997.mp4');
  await button(page, 'Compare').click();
  await expect(page.getByRole('status')).toContainText('A 29.97, B 24');
  await button(page, 'Next frame').click();
  await expectStamps(page, [1, 1]);
  const [a, b] = await Promise.all(
    ['stage-picture', 'stage-second-picture'].map(async (id) => (await page.getByTestId(id).boundingBox())!),
  );
  expect(b.height).toBeGreaterThan(a.height);
  expect(b.width / b.height).toBeCloseTo(360 / 640, 1);

  await button(page, 'Version B').click();
  await button(page, 'v2').click();
  await expect(page.getByRole('status')).toBeHidden();
  await expect.poll(async () => (await page.getByTestId('stage-second-picture').boundingBox())?.width).toBe(a.width);

  await mediaCopied(page, 2);
  const path = (await stored(page)).files.find((each) => each.endsWith('media.mov'))!;
  await page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
    await folder.removeEntry(names.at(-1)!);
  }, path.split('/'));
  await button(page, 'Version B').click();
  await button(page, 'v1').click();
  await expect(page.getByTestId('stage')).toContainText('media is missing');
  await button(page, 'Next frame').click();
  await expectStamps(page, [2]);

  await button(page, 'Versions').click();
  await button(page, 'Remove v1').click();
  await button(page, 'Remove version').click();
  await expect(button(page, 'Version B')).toBeHidden();
  await button(page, 'Compare').click();
  await expect(button(page, 'Version B')).toHaveText('B: v2');
  await expectStamps(page, [2, 2]);
});

test('a gap in a sequence shows on its own side alone', async ({ page }) => {
  await page.goto('/');
  await choose(page, 'Folder', 'sequence-gap');
  await button(page, 'Create project').click();
  await goToFrame(page, 1002);
  const [stamp] = await stamps(page);
  await button(page, 'Onion skin').click();
  await button(page, 'Compare').click();
  await button(page, 'B one frame later').click();
  await expectStamps(page, [stamp, stamp + 1]);
  await button(page, 'Onion skin').click();
  await button(page, 'Next frame').click();
  await expectStamps(page, [stamp + 1]);
  await expect(page.getByTestId('stage').getByRole('alert')).toContainText(/missing/i);
  await goToFrame(page, 1005);
  await expectStamps(page, [stamp + 4]);
});
