import type { Page } from '@playwright/test';
import { cpSync } from 'node:fs';
import { addPin, button, expect, field, fixture, goToFrame, importClip, stampOnStage, test } from './support/app';
import { mediaCopied, stored } from './support/stored';
import { addVersion, choose, switchVersion } from './support/versions';

const cards = (page: Page) => page.getByTestId('project-card');
const onShot = async (page: Page, name: string) => {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(page.getByTestId('frame-number')).toHaveText(/\d/);
};

/** A fixture under another name. */
function renamed(name: string, source = 'one-frame.mp4') {
  const path = test.info().outputPath(name);
  cpSync(fixture(source), path);
  return path;
}

test('versions keep their own notes, and a removed one leaves nothing', async ({ page }) => {
  await importClip(page, 'h264-23976.mp4', { startFrame: 1001 });
  await goToFrame(page, 1010);
  await addPin(page, 0.5, 0.5, 'On the first');
  await addVersion(page, 'trimmed.mp4');
  await expect(page.getByTestId('frame-number')).toHaveText('1001');
  await expect.poll(() => stampOnStage(page)).toBe(18);
  await expect(page.getByTestId('note-row')).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeDisabled();
  await addPin(page, 0.5, 0.5, 'On the second');

  await button(page, 'Versions').click();
  await button(page, 'Rename v2').click();
  await field(page, 'Version name').fill('Trim');
  await button(page, 'Save').click();
  await expect(button(page, 'Versions')).toHaveText('Trim');
  await switchVersion(page, 'v1');
  await expect(page.getByTestId('note-row')).toHaveText([/On the first/]);
  await expect.poll(() => stampOnStage(page)).toBe(9);
  await button(page, 'Undo').click();
  await expect(page.getByTestId('note-row')).toHaveCount(0);
  await switchVersion(page, 'Trim');
  await expect(page.getByTestId('note-row')).toHaveText([/On the second/]);
  await expect(button(page, 'Redo')).toBeDisabled();
  await switchVersion(page, 'v1');
  await button(page, 'Redo').click();
  await switchVersion(page, 'Trim');
  await mediaCopied(page, 2);

  await button(page, 'Versions').click();
  await button(page, 'Remove Trim').click();
  await expect(page.getByText('Its 1 note')).toBeVisible();
  await button(page, 'Remove version').click();
  await expect(page.getByTestId('note-row')).toHaveText([/On the first/]);
  await expect(button(page, 'Undo')).toBeEnabled();
  const { files, records } = await stored(page);
  expect(records.join()).not.toMatch(/On the second|trimmed/);
  const kept = JSON.parse(records.find((json) => json.includes('"kind":"asset"'))!).id;
  expect(files.filter((path) => /^(projects|previews)/.test(path) && !path.includes(kept))).toEqual([]);
});

test('many clips import in one sheet, and are reviewed shot by shot or played through', async ({ page }) => {
  await page.goto('/');
  await choose(page, 'Files', renamed('sh010_v003.mp4'));
  await button(page, 'Create project').click();
  await onShot(page, 'sh010');
  await button(page, 'Back').click();

  await button(page, 'Import').click();
  const picked = [renamed('sh100.mp4'), renamed('sh010_v004.mp4', 'trimmed.mp4'), renamed('sh020_v001.mp4')];
  await choose(page, 'Files', ...picked, renamed('sh020_v002.mp4'), renamed('unwanted.mp4'), 'text.mp4');
  await expect(page.getByTestId('import-row')).toHaveText([
    /sh010_v004.*New version of sh010/,
    /sh020_v001/,
    /sh020_v002.*New version of sh020/,
    /sh100/,
    /text.mp4.*Cannot decode this file/,
    /unwanted/,
  ]);
  await button(page, 'Include unwanted.mp4').click();
  await field(page, 'Playlist name').fill('Monday');
  await button(page, 'Create playlist').click();
  await onShot(page, 'sh010');
  await expect(button(page, 'Versions')).toHaveText('v4');
  await expect(button(page, 'Previous shot')).toBeDisabled();

  await page.keyboard.press('PageDown');
  await onShot(page, 'sh020');
  await expect(button(page, 'Versions')).toHaveText('v2');
  await button(page, 'Previous shot').click();
  await onShot(page, 'sh010');
  await goToFrame(page, 95);
  await button(page, 'Play through').click();
  await onShot(page, 'sh100');
  await expect(button(page, 'Shots')).toHaveText('3/3');

  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Versions').click();
  await button(page, 'Previous shot').click();
  await onShot(page, 'sh020');
  await button(page, 'Back').click();
  await button(page, 'Playlist Monday').click();
  await expect(cards(page)).toHaveText([/sh010.*2 versions/, /sh020.*2 versions/, /sh100/]);
});

test('playlists are made, reordered, renamed and deleted, and one clip joins a project as a version', async ({
  page,
}) => {
  await page.goto('/');
  await choose(page, 'Files', renamed('a.mp4'), renamed('b.mp4'));
  await button(page, 'Create playlist').click();
  await onShot(page, 'a');
  await button(page, 'Back').click();

  await button(page, 'Import').click();
  await choose(page, 'Files', renamed('a_v002.mp4'));
  await expect(page.getByText('This looks like a new version of “a”')).toBeVisible();
  await button(page, 'Make it a version of a project').click();
  await button(page, 'b').click();
  await button(page, 'Add to project').click();
  await onShot(page, 'b');
  await expect(button(page, 'Versions')).toHaveText('v2');
  await button(page, 'Back').click();

  await button(page, 'New playlist').click();
  await field(page, 'Playlist name').fill('Finals');
  for (const name of ['a', 'b', 'Create playlist', 'Playlist options', 'Reorder shots', 'Move b up'])
    await button(page, name).click();
  await expect(page.getByTestId('shot-row')).toHaveText(['1b', '2a']);
  for (const name of ['Done', 'Playlist options', 'Rename']) await button(page, name).click();
  await field(page, 'Playlist name').fill('Approved');
  await button(page, 'Save').click();
  await button(page, 'Playlist Approved').waitFor();
  await mediaCopied(page, 3);

  await page.reload();
  await button(page, 'Playlist Approved').click();
  await expect(cards(page)).toHaveText([/^b/, /^a/]);
  await button(page, 'Play through').click();
  await onShot(page, 'a');
  for (const name of ['Back', 'Playlist options', 'Delete', 'Delete playlist']) await button(page, name).click();
  await expect(button(page, 'Playlist Approved')).toBeHidden();
  await expect(cards(page)).toHaveCount(2);
});
