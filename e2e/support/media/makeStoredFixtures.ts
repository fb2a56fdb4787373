import type { Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { tinyModel } from '../../../src/speech/testing/tinyModel';
import { fileImage, fileNote, merge, notesFile } from '../../notesFiles';
import { addPin, button, expect, field, goToFrame, importClip, test } from '../app';
import { download, saveExport } from '../exports';
import { dragMouse, pictureSpots } from '../ink';
import { takeSnapshot } from '../snapshot';
import { filesIn, pickFiles, writeWav } from '../sources';
import { captionRows, openCaptions, standIn } from '../speech';
import { mediaCopied, recordStored } from '../stored';
import { addVersion, choose } from '../versions';

const createdAt = '2027-01-01T09:00:00Z';
const mark = (type: string, fields = {}) => ({
  id: type,
  type,
  frame: 20,
  color: '#4C9AFF',
  points: [
    { x: 0.2, y: 0.5 },
    { x: 0.7, y: 0.8 },
  ],
  ...fields,
});
const FROM_ELSEWHERE = notesFile(
  [
    fileNote('range', 12, 'Slow in 手 🎬', { lastFrame: 18, label: 3 }),
    fileNote('done', 30, 'Done already', { status: 'resolved', resolvedAt: createdAt }),
  ],
  {
    assetName: 'cut-v1.mp4',
    fps: 24,
    annotations: [mark('arrow'), mark('box'), mark('text', { text: 'Label' }), fileImage('image', 10)],
    replies: [{ id: 'reply', noteId: 'range', text: 'Will do', reviewer: 'Animator', createdAt }],
    arcs: [{ id: 'arc', color: '#F5C542', points: [20, 21, 22].map((frame) => ({ frame, x: frame / 50, y: 0.7 })) }],
  },
);

async function reviewACut(page: Page) {
  await importClip(page, 'cut-v1.mp4', { startFrame: 1001 });
  await merge(page, FROM_ELSEWHERE);
  await goToFrame(page, 1011);
  await button(page, 'Set In').click();
  await button(page, 'Pen').click();
  const at = await pictureSpots(page);
  await dragMouse(page, at(0.1, 0.8), at(0.3, 0.7));
  await addPin(page, 0.8, 0.6, 'Ease out');
  const notes = await saveExport(page, 'Notes JSON');
  await addVersion(page, 'cut-v2.mp4');
  await button(page, 'Carry notes forward').click();
  await expect(page.getByRole('status').filter({ hasText: 'Carry 2 notes' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Comparing pictures' })).toBeHidden();
  await button(page, 'Confirm carry').click();
  await button(page, 'Compare').click();
  await button(page, 'Wipe').click();
  await recordStored(page, '"wipe"');
  return notes.bytes;
}

/** Uses the app until it holds every kind of record, and saves what it stored, a notes file and an archive. */
export async function makeStoredFixtures(page: Page, folder: string) {
  await standIn(page);
  await page.goto('/settings');
  await field(page, 'Reviewer name').fill('Supervisor');
  await recordStored(page, 'Supervisor');
  const notes = await reviewACut(page);

  await pickFiles(page, [...filesIn('sequence-gap'), writeWav(test.info().outputPath('line.wav'))]);
  await button(page, 'Create project').click();
  await mediaCopied(page, 3);
  await button(page, 'Back').click();
  await button(page, 'Import').click();
  await choose(page, 'Files', 'boards.pdf', 'spoken.mp4');
  await field(page, 'Playlist name').fill('Dailies');
  await button(page, 'Create playlist').click();
  await addPin(page, 0.5, 0.5, 'Wider here');
  await button(page, 'Next shot').click();
  await expect(page.getByRole('heading', { name: 'spoken', exact: true })).toBeVisible();
  await openCaptions(page, tinyModel());
  await button(page, 'Transcribe').click();
  await expect(captionRows(page)).toHaveCount(4);
  await recordStored(page, '"resumeSec":null');
  await mediaCopied(page, 5);

  await page.goto('/');
  await button(page, 'Back up').click();
  await button(page, 'With media').click();
  const archive = await download(page, 'Save');
  const { tables, files } = await takeSnapshot(page);
  // Previews, exports and the speech model can all be had again.
  const kept = Object.fromEntries(Object.entries(files).filter(([path]) => path.startsWith('projects/')));
  mkdirSync(folder);
  writeFileSync(join(folder, 'library.json.gz'), gzipSync(JSON.stringify({ tables, files: kept })));
  writeFileSync(join(folder, 'archive.zip'), archive.bytes);
  writeFileSync(join(folder, 'notes.json'), notes);
}
