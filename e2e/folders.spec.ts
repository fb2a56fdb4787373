import type { Page } from '@playwright/test';
import { cpSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { addPin, button, expect, field, fixture, goToFrame, stampOnStage, test } from './support/app';
import { writeWav } from './support/sources';
import { mediaCopied, recordStored, stallCopies, stored } from './support/stored';
import { choose } from './support/versions';

/** A folder made of fixtures, by the path that each gets in it. */
function folderOf(name: string, contents: Record<string, string>) {
  const folder = test.info().outputPath(name);
  mkdirSync(folder, { recursive: true });
  for (const [path, source] of Object.entries(contents))
    cpSync(fixture(source), join(folder, path), { recursive: true });
  return folder;
}

async function drop(page: Page, path: string) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: [path], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
    await session.send('Input.dispatchDragEvent', { type, x: 300, y: 300, data });
}

const storedAudio = async (page: Page) => (await stored(page)).files.filter((path) => path.endsWith('.wav'));

test('a folder with two sequences asks which, names what it refuses, and brings its sound', async ({ page }) => {
  const folder = folderOf('renders', { '.': 'sequence-padded', './': 'sequence-gap', 'depth.1001.exr': 'text.mp4' });
  writeWav(join(folder, 'line.wav'));
  await page.goto('/settings');
  await button(page, '25 fps').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await choose(page, 'Folder', folder);
  await expect(page.getByRole('dialog')).toContainText(/Which sequence\?.*sh020.*EXR.*depth\.1001\.exr/);
  await button(page, 'sh010_v002.####.png').click();
  await expect(field(page, 'Project name')).toHaveValue('sh010');
  await expect(field(page, 'Frame rate')).toHaveValue('25');
  await expect(field(page, 'Start frame')).toHaveValue('1001');
  await expect(page.getByRole('dialog')).toContainText('line.wav');
  await field(page, 'Audio offset').fill('-3');
  await button(page, 'Create project').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1001');
  const first = (await stampOnStage(page))!;
  await mediaCopied(page);

  await page.reload();
  await goToFrame(page, 1012);
  await expect.poll(() => stampOnStage(page)).toBe(first + 11);
  await expect(button(page, 'Mute')).toBeEnabled();
  for (const name of ['Versions', 'Audio']) await button(page, name).click();
  await expect(field(page, 'Audio offset')).toHaveValue('-3');
  for (const name of ['Remove audio', 'Save']) await button(page, name).click();
  await expect(button(page, 'Mute')).toBeDisabled();
  await expect.poll(() => storedAudio(page)).toEqual([]);

  for (const name of ['Versions', 'Audio']) await button(page, name).click();
  await choose(page, 'Attach audio', writeWav(test.info().outputPath('retake.wav')));
  await button(page, 'Save').click();
  await expect(button(page, 'Mute')).toBeEnabled();
  await expect(page.getByTestId('frame-number')).toHaveText('1012');
});

test('a dropped folder of folders becomes a playlist, and a PDF asks for no timing', async ({ page }) => {
  const [one, two] = ['sequence-gap/sh020.1001.png', 'sequence-gap/sh020.1002.png'];
  const folder = folderOf('day', {
    'a/01.png': one,
    'a/02.png': two,
    'b/01.png': one,
    'b/02.png': two,
    'b/meta.json': 'truth.json',
  });
  await page.goto('/');
  await choose(page, 'Files', 'boards.pdf');
  await expect(field(page, 'Project name')).toHaveValue('boards');
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveCount(1);
  await button(page, 'Cancel').click();

  await drop(page, folder);
  await expect(page.getByTestId('import-row')).toHaveText([/a\.##\.png2 frames/, /b\.##\.png2 frames/]);
  await button(page, 'Create playlist').click();
  await expect(page.getByTestId('frame-number')).toHaveText('1');
  await button(page, 'Back').click();
  await expect(page.getByTestId('project-card')).toHaveText([/^bSequence.*1–2/, /^aSequence.*1–2/]);
});

test('a sequence shows before its copy ends, and one that was cut short is relinked from its folder', async ({
  page,
}) => {
  const letCopiesFinish = await stallCopies(page, '/7.png');
  await page.goto('/');
  await choose(page, 'Folder', 'sequence-padded');
  await button(page, 'Create project').click();
  await goToFrame(page, 1008);
  const stamp = await stampOnStage(page);
  expect(stamp).not.toBeNull();
  await addPin(page, 0.5, 0.5, 'Keep me');
  await recordStored(page, 'Keep me');
  await letCopiesFinish();

  await page.reload();
  await choose(page, 'Choose its folder', 'sequence-padded');
  await mediaCopied(page);
  await page.reload();
  await goToFrame(page, 1008);
  await expect.poll(() => stampOnStage(page)).toBe(stamp);
});
