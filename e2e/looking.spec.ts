import type { Page } from '@playwright/test';
import {
  addPin,
  button,
  colourAt,
  expect,
  field,
  goToFrame,
  importClip,
  readPng,
  stagePicture,
  test,
  truth,
} from './support/app';
import { recordStored } from './support/stored';
import { redPinIn } from './support/pins';

const picture = async (page: Page) => readPng(await page.getByTestId('stage-picture').screenshot());

async function patches(page: Page) {
  const shown = await picture(page);
  return truth.patches.map((_, i) => colourAt(shown, (i + 0.5) / 5, 0.92));
}

const expectPatches = (page: Page, expected: number[][]) => expect.poll(() => patches(page)).toEqual(expected);
const gray = (level: number) => [level, level, level];
const luma = ([r, g, b]: number[]) => Math.round(0.2126 * r + 0.7152 * g + 0.0722 * b);

async function slide(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: 10 + fraction * (width - 20), y: height / 2 } });
}

test('filters and the mirror change the picture, and the readout tells its own levels', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await addPin(page, 0.3, 0.5, 'Here');
  const plain = await patches(page);

  await button(page, 'Grayscale').click();
  await expectPatches(page, plain.map(luma).map(gray));
  await button(page, 'Silhouette').click();
  await expectPatches(page, [0, 255, 0, 0, 255].map(gray));
  await slide(page, 'Threshold', 0.15);
  await expectPatches(page, [255, 255, 255, 0, 255].map(gray));
  await button(page, 'Hide options').focus();
  await page.keyboard.press('Shift+Tab');
  const threshold = page.getByRole('slider', { name: 'Threshold' });
  const before = Number(await threshold.getAttribute('aria-valuenow'));
  await page.keyboard.press('ArrowRight');
  await expect(threshold).toHaveAttribute('aria-valuenow', String(before + 1));
  await button(page, 'Silhouette').click();
  await button(page, 'Grayscale').click();

  await button(page, 'Exposure and channels').click();
  await button(page, 'Blue channel').click();
  await expectPatches(
    page,
    plain.map(([, , blue]) => gray(blue)),
  );
  await slide(page, 'Exposure', 1);
  await expect.poll(async () => (await patches(page))[2]).toEqual(gray(255));

  await page.keyboard.press('x');
  await button(page, 'Pixel readout').click();
  const box = (await page.getByTestId('stage-picture').boundingBox())!;
  await page.mouse.move(box.x + 0.9 * box.width, box.y + 0.92 * box.height);
  const [r, g, b] = plain[0];
  await expect(page.getByTestId('pixel-readout')).toHaveText(
    new RegExp(`^x 6[345]\\s+y 33\\d\\s+R +${r} +G +${g} +B +${b}$`),
  );
  await button(page, 'Pixel readout').click();

  await button(page, 'Exposure and channels').click();
  await expectPatches(page, plain.toReversed());
  const stage = await stagePicture(page);
  expect(redPinIn(stage)!.x).toBeCloseTo(0.7 * stage.width, -1);
});

test('onion skin tints what the frames before and after held', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await goToFrame(page, 4);
  const plain = await patches(page);
  /** The stamp's cell for a bit: 640 pixels hold 18 cells of 26, from 86 on. */
  const bit = async (value: number) =>
    colourAt(await picture(page), (86 + (16.5 - Math.log2(value)) * 26) / 640, (1.5 * 26 + 26) / 360);
  const strongest = async (value: number) => {
    const [r, g] = await bit(value);
    return Math.abs(r - g) < 20 ? 'none' : r > g ? 'red' : 'green';
  };

  // Of 3, 4 and 5 only 3 has the twos bit, and 8 is the first with the eights bit.
  await button(page, 'Onion skin').click();
  await expect.poll(() => strongest(2)).toBe('red');
  await goToFrame(page, 7);
  await expect.poll(() => strongest(8)).toBe('green');
  await goToFrame(page, 5);
  await expect.poll(() => strongest(8)).toBe('none');
  await button(page, '±3').click();
  await expect.poll(() => strongest(8)).toBe('green');
  expect(await patches(page)).toEqual(plain);
});

test('guides follow Settings, a mask darkens the rest, and full screen is the browser’s', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).or(button(page, 'Settings')).click();
  await field(page, 'Title safe').fill('120');
  await expect(page.getByRole('alert')).toContainText('50 to 100');
  await field(page, 'Title safe').fill('80');
  await recordStored(page, '"safeTitle":80');
  await importClip(page, 'h264-23976.mp4');
  await button(page, '1:1').click();
  await page.keyboard.press('g');
  /** The dark fourth patch's level where 80 % ends, and inside it. */
  const levels = async () => {
    const shown = await picture(page);
    const at = (row: number) => colourAt(shown, 0.7, (row + 0.5) / 360)[1];
    return [Math.max(at(323), at(324), at(325)) > 90, at(315) > 90];
  };
  await expect.poll(levels).toEqual([true, false]);
  await button(page, 'Title safe').click();
  await expect.poll(levels).toEqual([false, false]);
  await button(page, '1:1 mask').click();
  await expect
    .poll(async () => (await patches(page)).map((patch) => Math.max(...patch) > 100))
    .toEqual([false, true, true, false, false]);

  const isFullScreen = () => page.evaluate(() => document.fullscreenElement !== null);
  await page.keyboard.press('Shift+F');
  await expect.poll(isFullScreen).toBe(true);
  await expect(button(page, 'Guides')).toBeHidden();
  await page.evaluate(() => document.exitFullscreen());
  await expect(button(page, 'Guides')).toBeVisible();
  await page.keyboard.press('Shift+F');
  await expect.poll(isFullScreen).toBe(true);
  await button(page, 'Leave full screen').click();
  await expect.poll(isFullScreen).toBe(false);
});

test.describe('on a phone on its side', () => {
  test.use({ hasTouch: true, viewport: { width: 844, height: 390 } });

  test('options and the timing bar take no height from a comparison', async ({ page }) => {
    await importClip(page, 'h264-23976.mp4');
    for (const name of ['More', 'Compare']) await button(page, name).tap();
    await expect(page.getByRole('toolbar', { name: 'Comparison' })).toBeVisible();
    const height = async () => (await page.getByTestId('stage').boundingBox())!.height;
    const before = await height();
    for (const name of ['View', 'Exposure sheet', 'View', 'Exposure and channels']) await button(page, name).tap();
    for (let toggles = 0; toggles < 2; toggles++) {
      await expect(button(page, 'Reset exposure and channels')).toBeInViewport({ ratio: 1 });
      await expect(button(page, 'Next black frame or flash')).toBeInViewport({ ratio: 1 });
      expect(await height()).toBe(before);
      await button(page, 'Notes panel').tap();
    }
  });

  test('the View menu has the switches, and the readout follows a finger and a pen', async ({ page }) => {
    await importClip(page, 'h264-23976.mp4');
    await button(page, 'View').tap();
    await button(page, 'Pixel readout').tap();
    const readout = page.getByTestId('pixel-readout');
    await expect(readout).toContainText(/x 320\s+y 180/);
    await expect(button(page, 'Close')).toBeHidden();
    const { x, y } = (await readout.boundingBox())!;
    const { width } = (await page.getByTestId('stage-picture').boundingBox())!;
    const session = await page.context().newCDPSession(page);
    for (const [type, across] of [
      ['touchStart', 0],
      ['touchMove', -width / 8],
      ['touchMove', -width / 4],
    ] as const) {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: x + 20 + across, y: y + 10 }] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(readout).toContainText(/x 1(5[7-9]|6[0-3])\s+y 1(79|80)/);

    const box = (await page.getByTestId('stage-picture').boundingBox())!;
    await page.touchscreen.tap(box.x + 0.1 * box.width, box.y + 0.1 * box.height);
    await expect(readout).toContainText(/x 6\d\s+y 3\d/);
    const hover = { x: box.x + 0.85 * box.width, y: box.y + 0.9 * box.height };
    await session.send('Input.dispatchMouseEvent', { type: 'mouseMoved', pointerType: 'pen', ...hover });
    await expect(readout).toContainText(/x 54\d\s+y 32\d/);
  });
});
