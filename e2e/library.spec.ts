import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import {
  addPin,
  button,
  expect,
  field,
  fixture,
  goToFrame,
  importClip,
  pickFile,
  stampOnStage,
  test,
} from './support/app';
import { mediaCopied, recordStored, stallCopies, stored } from './support/stored';
import { choose } from './support/versions';

const CLIP = 'h264-23976.mp4';
const cards = (page: Page) => page.getByTestId('project-card');

test('acceptance 1: a fresh install shows the empty state with import buttons', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Import media to start')).toBeVisible();
  await expect(button(page, 'Files')).toBeVisible();
  await expect(button(page, 'Photos')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Library', 'Transfer', 'Settings']);
  await expect(cards(page)).toHaveCount(0);
});

test('undecodable files leave nothing, and the sheet checks what is typed', async ({ page }) => {
  await page.goto('/');
  for (const name of ['text.mp4', 'empty.mp4']) {
    await choose(page, 'Files', name);
    await expect(page.getByRole('dialog')).toContainText(name);
    await expect(page.getByText('Cannot decode this file')).toBeVisible();
    await expect(button(page, 'Create project')).toBeHidden();
    await button(page, 'Cancel').click();
  }
  await choose(page, 'Files', 'h264-2997.mp4');
  await expect(field(page, 'Frame rate')).toHaveValue('29.97');
  await expect(button(page, 'Drop-frame')).toHaveAttribute('aria-pressed', 'true');
  expect(await stored(page)).toEqual({ files: [], records: [] });

  await field(page, 'Start frame').fill('ten');
  await expect(page.getByText('Type a whole number')).toBeVisible();
  await expect(button(page, 'Create project')).toBeDisabled();
  await button(page, 'Start at 1001').click();
  await button(page, 'Create project').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1001');
});

test('a dropped file imports, and a reload comes back to its Review', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Files').waitFor();
  const dataTransfer = await page.evaluateHandle(
    (base64) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], 'sh010 ボール.mp4'));
      return transfer;
    },
    readFileSync(fixture(CLIP), 'base64'),
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(field(page, 'Project name')).toHaveValue('sh010 ボール');
  await button(page, 'Create project').click();
  await goToFrame(page, 12);
  await mediaCopied(page);
  await recordStored(page, '"playhead":12');

  await page.reload();
  await expect(page.getByTestId('frame-number')).toHaveText('12');
  await expect.poll(() => stampOnStage(page)).toBe(12);
});

test('rename, search, and a delete that leaves nothing stored', async ({ page }) => {
  await importClip(page, CLIP);
  await addPin(page, 0.5, 0.5, 'Hand drifts');
  await Promise.all([page.waitForEvent('download'), button(page, 'Capture PNG').click()]);
  await page.goBack();
  await expect(cards(page)).toContainText('1 open / 0 resolved');

  await button(page, 'Options for h264-23976').click();
  await button(page, 'Rename').click();
  await field(page, 'Project name').fill('Night pass');
  await field(page, 'Project name').press('Enter');
  await expect(field(page, 'Project name')).toBeHidden();
  const search = page.getByLabel('Search projects');
  await search.fill('day');
  await expect(page.getByText('No projects match')).toBeVisible();
  await search.fill('NIGHT');
  await expect(cards(page)).toContainText('Night pass');

  await button(page, 'Options for Night pass').click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await mediaCopied(page);
  await button(page, 'Options for Night pass').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete project').click();
  await expect(page.getByText('Import media to start')).toBeVisible();
  await expect(async () => expect(await stored(page)).toEqual({ files: [], records: [] })).toPass();
});

test('low storage blocks the import and shows the free space', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.estimate = async () => ({ quota: 1e9, usage: 1e9 - 3e6 })));
  await pickFile(page, CLIP);
  await expect(page.getByText(/Not enough storage.* 3 MB is free/)).toBeVisible();
  await expect(button(page, 'Create project')).toBeHidden();
});

test('an interrupted import vanishes without notes; with notes it stays and relinks', async ({ page }) => {
  const letCopiesFinish = await stallCopies(page, '/media.mp4');
  await importClip(page, 'open-gop.mp4');
  await importClip(page, CLIP);
  await addPin(page, 0.5, 0.5, 'Keep me');
  await recordStored(page, 'Keep me');
  await letCopiesFinish();

  await page.goto('/');
  await expect(cards(page)).toHaveText([/Media missing.*h264-23976.*1 open/]);
  await button(page, 'Open h264-23976').click();
  await choose(page, /^Relink/, 'h264-23976-v2.mp4');
  await expect(page.getByText('is not this project’s media')).toBeVisible();
  await choose(page, /^Relink/, CLIP);
  await expect.poll(() => stampOnStage(page)).toBe(0);
  await expect(page.getByTestId('note-row')).toContainText('Keep me');
  await mediaCopied(page);
});

test('a second tab waits for the first, then takes over with its settings', async ({ page, context }) => {
  await page.goto('/settings');
  await field(page, 'Reviewer name').waitFor();
  const second = await context.newPage();
  await second.goto('/settings');
  await expect(second.getByText('Frame Review is open in another tab')).toBeVisible();

  await field(page, 'Reviewer name').fill('Supervisor');
  await button(page, '25 fps').click();
  await recordStored(page, '"num":25');
  await page.close();
  await expect(field(second, 'Reviewer name')).toHaveValue('Supervisor');
  await expect(field(second, 'Default fps')).toHaveValue('25');
});

test('a note that the disk refuses is kept, guards the page, and is saved once the disk recovers', async ({ page }) => {
  await importClip(page, CLIP);
  await mediaCopied(page);
  const recover = await page.evaluateHandle(() => {
    const { commit, abort } = IDBTransaction.prototype;
    IDBTransaction.prototype.commit = abort;
    return () => void (IDBTransaction.prototype.commit = commit);
  });
  await addPin(page, 0.5, 0.5, 'Keep me');
  await page.goBack();
  await expect(cards(page)).toContainText('Not saved');

  const warning = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await warning).dismiss();

  await recover.evaluate((run) => run());
  await recordStored(page, 'Keep me');
  await expect(cards(page)).not.toContainText('Not saved');
});
