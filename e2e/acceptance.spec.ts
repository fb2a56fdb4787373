import type { Page } from '@playwright/test';
import { addNote, chooseForNote, frameNumber, row, rows } from './notesPanel';
import { addPin, button, expect, goToFrame, importClip, stagePicture, stampOnStage, test } from './support/app';

/** Whether the first label's red lies within a pin's reach of a place on the stage. */
async function pinShowsAt(page: Page, x01: number, y01: number) {
  const { width, height, rgb } = await stagePicture(page);
  let red = 0;
  for (let dy = -16; dy <= 16; dy++)
    for (let dx = -16; dx <= 16; dx++) {
      const at = 3 * ((Math.round(y01 * height) + dy) * width + Math.round(x01 * width) + dx);
      if ([0xf2, 0x55, 0x5a].every((level, channel) => Math.abs(rgb[at + channel] - level) < 8)) red++;
    }
  return red > 100;
}

/** The pixels of the pin at a place on the stage, which show its number. */
async function pinFace(page: Page, x01: number, y01: number) {
  const box = (await page.getByTestId('stage').boundingBox())!;
  const clip = { x: box.x + x01 * box.width - 7, y: box.y + y01 * box.height - 7, width: 14, height: 14 };
  return (await page.screenshot({ clip })).toString('base64');
}

test('check 2: index 1800 at 29.97 is frame 2801 and 00:01:00;02', async ({ page }) => {
  await importClip(page, 'h264-2997.mp4', { startFrame: 1001 });
  await goToFrame(page, 2800);
  await expect(page.getByTestId('timecode')).toHaveText('00:00:59;29');
  await button(page, 'Next frame').click();
  await expect(frameNumber(page)).toHaveText('2801');
  await expect(page.getByTestId('timecode')).toHaveText('00:01:00;02');
  expect(await stampOnStage(page)).toBe(1800);
});

test('checks 3 and 4: next annotated lands on the pins, and deleting one renumbers the other', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4', { startFrame: 1001 });
  await goToFrame(page, 1010);
  await addPin(page, 0.3, 0.55, 'Hand pose drifts');
  await addPin(page, 0.7, 0.55, 'Shadow is too hard');
  await goToFrame(page, 1050);
  await addPin(page, 0.7, 0.55, 'Hold longer');
  await expect.poll(() => pinShowsAt(page, 0.7, 0.55)).toBe(true);
  await goToFrame(page, 1001);
  await expect.poll(() => pinShowsAt(page, 0.7, 0.55)).toBe(false);

  await button(page, 'Next annotated frame').click();
  await expect(frameNumber(page)).toHaveText('1010');
  expect(await stampOnStage(page)).toBe(9);
  expect([await pinShowsAt(page, 0.3, 0.55), await pinShowsAt(page, 0.7, 0.55)]).toEqual([true, true]);
  await expect(rows(page).getByTestId('pin-number')).toHaveText(['1', '2', '1']);
  await expect(page.getByTestId('current-note')).toHaveCount(2);
  const pinTwo = await pinFace(page, 0.7, 0.55);

  await chooseForNote(page, 'Hand pose drifts', 'Delete note');
  await expect(row(page, 'Shadow is too hard').getByTestId('pin-number')).toHaveText('1');
  await expect.poll(() => pinShowsAt(page, 0.3, 0.55)).toBe(false);
  const renumbered = await pinFace(page, 0.7, 0.55);
  expect(renumbered).not.toBe(pinTwo);

  await button(page, 'Next annotated frame').click();
  await expect(frameNumber(page)).toHaveText('1050');
  await expect.poll(() => pinFace(page, 0.7, 0.55)).toBe(renumbered);
});

test('check 5: a resolved note leaves the Open filter, and the card counts it', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4');
  for (const text of ['First remark', 'Second remark', 'Third remark']) await addNote(page, text);
  await button(page, 'Resolve note 2 on frame 0').click();
  await button(page, 'Open').click();
  await expect(rows(page)).toHaveText([/First remark/, /Third remark/]);
  await button(page, 'Resolved').click();
  await expect(rows(page)).toHaveText([/Second remark/]);

  await button(page, 'Back').click();
  await expect(page.getByTestId('project-card')).toContainText(/2 open\W+1 resolved/);
});
