// What an earlier version wrote, every later one must open. No folder under fixtures/stored is ever made again or changed.
import type { Page } from '@playwright/test';
import { readFileSync, readdirSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { exportNotes, merge } from './notesFiles';
import { button, expect, field, fixture, importClip, pickFile, stagePicture, test } from './support/app';
import { inkIn } from './support/ink';
import { makeStoredFixtures } from './support/media/makeStoredFixtures';
import { plantSnapshot } from './support/snapshot';
import { expectShown } from './support/sources';
import { captionRows } from './support/speech';
import { switchVersion } from './support/versions';

const { NEW_FIXTURES } = process.env;
const GREEN = [0, 255, 0];

async function expectFirstCut(page: Page) {
  await expect(page.getByTestId('note-row')).toHaveText([
    /1011.*Ease out/,
    /1013.*Slow in 手 🎬.*Will do/,
    /Done already/,
  ]);
  await page.getByTestId('note-row').first().click();
  await expectShown(page, 1011, 10);
  await expect.poll(async () => inkIn(await stagePicture(page), GREEN).count).toBeGreaterThan(1000);
}

async function expectLibrary(page: Page, notes: object) {
  await expect(page.getByTestId('project-card')).toHaveCount(4);
  await button(page, 'Open cut').click();
  await expect(page.getByTestId('note-row')).toHaveText([/1047.*Ease out/, /1049.*Slow in/]);
  await expect(page.getByTestId('note-row').first()).toContainText('From v1');
  await switchVersion(page, 'v1');
  await expectFirstCut(page);
  expect(await exportNotes(page)).toMatchObject(notes);

  await button(page, 'Back').click();
  await button(page, 'Open sh020').click();
  await expectShown(page, 1001);
  await expect(button(page, 'Mute')).toBeEnabled();

  await button(page, 'Back').click();
  await button(page, 'Open boards').click();
  await expect(page.getByTestId('note-row')).toContainText('Wider here');
  await expectShown(page, 1);
  await button(page, 'Next shot').click();
  await expect(page.getByRole('heading', { name: 'spoken', exact: true })).toBeVisible();
  await button(page, 'Captions').click();
  await expect(captionRows(page)).toContainText(['move to the left', 'warmer', 'sky', 'music']);
}

if (NEW_FIXTURES) test('make fixtures', ({ page }) => makeStoredFixtures(page, fixture(`stored/${NEW_FIXTURES}`)));

for (const version of NEW_FIXTURES ? [] : readdirSync(fixture('stored')).filter((name) => /^\d/.test(name))) {
  const bytesOf = (name: string) => readFileSync(fixture(`stored/${version}/${name}`));
  const notes = JSON.parse(bytesOf('notes.json').toString());

  test(`a library stored by ${version} opens`, async ({ page }) => {
    await plantSnapshot(page, JSON.parse(gunzipSync(bytesOf('library.json.gz')).toString()));
    await page.goto('/settings');
    await expect(field(page, 'Reviewer name')).toHaveValue('Supervisor');
    await page.getByRole('tab', { name: 'Library' }).click();
    await expectLibrary(page, notes);
  });

  test(`an archive from ${version} restores`, async ({ page }) => {
    await pickFile(page, `stored/${version}/archive.zip`);
    await button(page, 'Restore').click();
    await expectLibrary(page, notes);
  });

  test(`a notes file from ${version} merges`, async ({ page }) => {
    await importClip(page, 'cut-v1.mp4', { startFrame: 1001 });
    await merge(page, notes);
    await expectFirstCut(page);
    const marksIn = ({ annotations, arcs }: Record<string, Record<string, unknown>[]>) =>
      [...annotations, ...arcs]
        .map(({ type, frame, points, text }) => JSON.stringify([type, frame, points, text]))
        .sort();
    expect(marksIn(await exportNotes(page))).toEqual(marksIn(notes));
  });
}
