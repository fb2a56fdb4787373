import { writeFileSync } from 'node:fs';
import { button, expect, field, goToFrame, pickFile, stagePicture, stampBoxIn, test } from './support/app';
import { expectShown } from './support/sources';

test('a PDF is reviewed by the page, whatever each page’s shape', async ({ page, appAddress }) => {
  const requests: string[] = [];
  page.context().on('request', (request) => requests.push(request.url()));
  await page.goto('/');
  await button(page, 'Files').waitFor();
  expect(requests.filter((url) => url.includes('/generated/pdf/'))).toEqual([]);

  await pickFile(page, 'boards.pdf');
  await button(page, 'Create project').click();
  const widths: number[] = [];
  // Landscape, portrait, stored sideways, cropped.
  for (const number of [1, 2, 3, 4]) {
    await expectShown(page, number);
    const { width, height } = stampBoxIn(await stagePicture(page));
    expect(width / height).toBeCloseTo(433 / 97, 0);
    widths.push(width);
    await button(page, 'Next frame').click();
  }
  [1, 595 / 842, 1, 1].forEach((scale, i) => expect(widths[i] / widths[0]).toBeCloseTo(scale, 1));
  for (const id of ['timecode', 'waveform']) await expect(page.getByTestId(id)).toHaveCount(0);

  await button(page, 'Page 7').click();
  await expectShown(page, 7);
  await goToFrame(page, 12);
  await expectShown(page, 12);
  await expect(button(page, 'Page 12')).toBeInViewport();
  await expect(button(page, 'Page 12').locator('img')).toBeAttached();
  await goToFrame(page, '00:00:00:03');
  await expect(page.getByText('Pages run from 1 to 12.')).toBeVisible();
  await field(page, 'Frame or timecode').press('Escape');

  expect(requests.some((url) => url.includes('/standard_fonts/'))).toBe(true);
  expect(requests.filter((url) => url.startsWith('http') && !url.startsWith(appAddress))).toEqual([]);
});

test('zooming in draws the page again, finer than its frame', async ({ page }) => {
  await pickFile(page, 'boards.pdf');
  await button(page, 'Create project').click();
  await expectShown(page, 1);
  await page.getByTestId('stage').hover();
  for (let turn = 0; turn < 12; turn++) await page.mouse.wheel(0, -400);

  // The lines at the page's middle are a quarter of the frame's pixel wide, so without a new drawing they are grey.
  const linesAcross = async () => {
    const { width, height, rgb } = await stagePicture(page);
    const row = Array.from({ length: width }, (_, x) => rgb[((height >> 1) * width + x) * 3]);
    const extremes = row.filter((level) => level < 40 || level > 215).map((level) => level < 40);
    return extremes.filter((dark, i) => dark && !extremes[i - 1]).length;
  };
  await expect.poll(linesAcross).toBeGreaterThan(30);
});

test('a locked or broken PDF says why', async ({ page }, info) => {
  await pickFile(page, 'locked.pdf');
  await expect(page.getByText('It is password-protected.')).toBeVisible();
  writeFileSync(info.outputPath('notes.pdf'), 'not a document');
  await pickFile(page, info.outputPath('notes.pdf'));
  await expect(page.getByText('Cannot decode this file. It is damaged, or not a PDF.')).toBeVisible();
});
