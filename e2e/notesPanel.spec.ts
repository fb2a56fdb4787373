import type { Page } from '@playwright/test';
import { fileNote, manyNotes, merge, notesFile } from './notesFiles';
import { chooseForNote, row, rows } from './notesPanel';
import { button, expect, field, goToFrame, importClip, test } from './support/app';

const CLIP = 'h264-23976.mp4';
const NOTES = [
  fileNote('a', 10, 'Café sign flickers', { pinNumber: 1 }),
  fileNote('b', 10, 'Shadow too hard', { pinNumber: 2, label: 3, reviewer: 'Lighting' }),
  fileNote('c', 30, 'Hold the squash', { label: 3 }),
];

async function swipe(page: Page, text: string, distance: number) {
  const { x, y, width, height } = (await row(page, text).boundingBox())!;
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [{ x: x + width / 2 + (distance * step) / 10, y: y + height - 12 }];
    await touch.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('search, filters, label names, swipes and resolving several', async ({ page }) => {
  await importClip(page, CLIP);
  await merge(page, notesFile(NOTES));
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await field(page, 'Blue label name').fill('Comp');
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByTestId('project-card').click();

  await button(page, 'Search').click();
  await page.keyboard.type('FLICK cafe');
  await expect(rows(page)).toHaveText([/Café/]);
  await button(page, 'Close search').click();
  await button(page, 'Filter by label or reviewer').click();
  await button(page, 'Labelled Comp').click();
  await expect(rows(page)).toHaveText([/CompShadow/, /CompHold/]);
  await button(page, 'By Director').click();
  await expect(rows(page)).toHaveText([/Hold/]);
  await button(page, 'Clear filters').click();
  await button(page, 'Show notes').click();

  await swipe(page, 'Café', 40);
  await swipe(page, 'Shadow', -150);
  await expect(rows(page)).toHaveText([/Café/, /Hold/]);
  await button(page, 'Undo delete').click();
  await swipe(page, 'Hold', 150);
  await expect(button(page, 'Reopen note 1 on frame 30')).toBeVisible();

  await button(page, 'Open').click();
  await button(page, 'Choose several notes').click();
  await button(page, 'Choose all').click();
  await button(page, 'Resolve the chosen notes').click();
  await expect(button(page, 'Resolved')).toHaveText('Resolved 3');
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveText([/Café/, /Shadow/]);
});

test('reordering, replies and ranges', async ({ page }) => {
  await importClip(page, CLIP);
  await merge(page, notesFile(NOTES));
  await chooseForNote(page, 'Shadow', 'Move up');
  await expect(page.getByTestId('pin-number')).toHaveText(['2', '1']);

  await field(page, 'Reply').fill('Softened');
  await field(page, 'Reply').press('Enter');
  await field(page, 'Last frame').fill('9');
  await button(page, 'Set range').click();
  await expect(page.getByText('The last frame must not be before the first.')).toBeVisible();
  await field(page, 'Last frame').fill('20');
  await button(page, 'Set range').click();
  await field(page, 'Reply').fill('Never sent, yet kept');
  await button(page, 'Close').click();
  await expect(row(page, 'Shadow')).toContainText(/10–20.*Softened.*Never sent, yet kept/);
  await goToFrame(page, 20);
  await expect(row(page, 'Shadow').getByTestId('current-note')).toBeVisible();

  await field(page, 'Note').fill('Walk cycle');
  await goToFrame(page, 25);
  await button(page, 'Extend to frame 25').click();
  await expect(button(page, 'Show note 1 on frames 20–25: Walk cycle')).toBeVisible();
});

test('a long list makes few rows, and follows the playhead at once', async ({ page }) => {
  await importClip(page, CLIP);
  await merge(page, notesFile(manyNotes(3000, 90)));
  await expect(button(page, 'Open')).toHaveText('Open 3000');
  for (const frame of [80, 40]) {
    await goToFrame(page, frame);
    await expect(page.getByRole('button', { name: `Show note 1 on frame ${frame}:` })).toBeInViewport({ ratio: 0.8 });
  }
  expect(await rows(page).count()).toBeLessThan(40);
  await field(page, 'Note').fill('The last on its frame');
  await expect(row(page, 'The last on its frame')).toBeInViewport();
});
