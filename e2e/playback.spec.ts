import type { Page } from '@playwright/test';
import { takeSightings, watchStage } from './stageWatch';
import { button, expect, goToFrame, importClip, stampOnStage, test } from './support/app';

async function numbersSeen(page: Page, atLeast: number) {
  await page.waitForFunction((length) => window.sightings.length >= length, atLeast);
  const seen = await takeSightings(page);
  for (const { number, stamp } of seen) expect(stamp).toBe(number);
  return seen.map(({ number }) => number);
}

test.beforeEach(async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  await watchStage(page);
});

test('reverse play shows each picture, across keyframes', async ({ page }) => {
  await goToFrame(page, 60);
  await takeSightings(page);
  await page.keyboard.press('j');
  expect((await numbersSeen(page, 30)).slice(0, 30)).toEqual(Array.from({ length: 30 }, (_, i) => 59 - i));
});

test('playback keeps to In and Out', async ({ page }) => {
  await goToFrame(page, 50);
  await page.keyboard.press('o');
  await goToFrame(page, 45);
  await page.keyboard.press('i');
  await takeSightings(page);
  await button(page, 'Play').click();
  expect((await numbersSeen(page, 5)).slice(0, 5)).toEqual([46, 47, 48, 49, 50]);
  await page.keyboard.press('k');
  expect(await stampOnStage(page)).toBeGreaterThanOrEqual(45);
  expect(await stampOnStage(page)).toBeLessThanOrEqual(50);
});

test('holding the step button skips no frame', async ({ page }) => {
  await button(page, 'Next frame').hover();
  await page.mouse.down();
  const numbers = await numbersSeen(page, 12);
  await page.mouse.up();
  expect(numbers).toEqual(numbers.map((_, i) => i + 1));
});
