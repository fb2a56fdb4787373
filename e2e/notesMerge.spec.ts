import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { confirmMerge, exportNotes, fileNote, merge, notesFile, pickToMerge } from './notesFiles';
import { addNote, row, rows } from './notesPanel';
import { addPin, button, colourAt, expect, goToFrame, importClip, stagePicture, test } from './support/app';
import { addVersion, switchVersion } from './support/versions';

const CLIP = 'h264-23976.mp4';
const counts = (page: Page) => page.getByTestId(/^merge-(new|duplicate|conflicting)$/);
const toast = (page: Page, text: string | RegExp) => page.getByRole('alert').filter({ hasText: text });

test('acceptance 6 and 7: a merge overwrites nothing, and an invalid file adds nothing', async ({ page }) => {
  await importClip(page, CLIP);
  await addPin(page, 0.5, 0.5, 'Original');
  await addNote(page, 'Second');
  await addNote(page, 'Third');
  const before = await exportNotes(page);

  await pickToMerge(page, { 'broken.json': '{"schema": 1, "notes": [' });
  await expect(toast(page, '“broken.json” cannot be merged. It is not valid JSON')).toBeVisible();
  const halfValid = notesFile([fileNote('a', 1, 'Valid'), fileNote('b', 2, 'Invalid', { label: 9 })]);
  await pickToMerge(page, { 'half.json': halfValid });
  await expect(toast(page, /half\.json.*notes\[1\]\.label must be at most 4/)).toBeVisible();
  await expect(rows(page)).toHaveCount(3);

  const notes = [{ ...before.notes[0], text: 'Changed' }, fileNote('x', 10, 'New one'), fileNote('y', 20, 'New two')];
  const file = { ...before, notes };
  await pickToMerge(page, { 'director.json': file, 'empty.json': '' });
  await expect(toast(page, '“empty.json” cannot be merged. It is empty.')).toBeVisible();
  await expect(counts(page)).toHaveText([/^2/, /^0/, /^1/]);
  await confirmMerge(page);
  await expect(rows(page)).toHaveText([/Original/, /Second/, /Third/, /Changed/, /New one/, /New two/]);
  await expect(page.getByTestId('pin-number')).toHaveText(['1', '2']);
  expect((await exportNotes(page)).notes.slice(0, 3)).toEqual(before.notes);

  await pickToMerge(page, { 'director.json': file });
  await expect(counts(page)).toHaveText([/^0/, /^3/, /^0/]);
  await confirmMerge(page);
  await expect(rows(page)).toHaveCount(6);
  await page.keyboard.press('Control+z');
  await expect(rows(page)).toHaveCount(3);
});

test('export then import on another device loses nothing', async ({ page, browser, baseURL }) => {
  const picture = new PNG({ width: 4, height: 4 });
  picture.data.fill(Buffer.from([255, 0, 255, 255]));
  const imageUri = `data:image/png;base64,${PNG.sync.write(picture).toString('base64')}`;
  const points = [0.4, 0.6].map((at) => ({ x: at, y: at, p: 1 }));
  const annotation = (id: string, type: string, fields = {}) => {
    return { id, type, noteId: 'a', frame: 5, color: '#4C9AFF', points, text: null, imageUri: null, ...fields };
  };
  const source = notesFile(
    [fileNote('a', 5, '“Hold” 🎬\n<b>', { lastFrame: 9, pinNumber: 1 }), fileNote('b', 30, '', { status: 'resolved' })],
    {
      annotations: [
        annotation('pin', 'pin', { points: [{ x: 0.1, y: 0.9, p: 1 }] }),
        annotation('image', 'image', { imageUri }),
        annotation('ink', 'stroke', { noteId: null, frame: 40 }),
        annotation('link', 'image', { imageUri: `${baseURL}/linked.png` }),
      ],
      replies: [{ id: 'r', noteId: 'a', text: 'Will do', reviewer: 'Animation' }],
      arcs: [{ id: 'arc', color: '#F5C542', points: [50, 51].map((frame) => ({ frame, x: 0.2, y: frame / 100 })) }],
    },
  );
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await importClip(page, CLIP);
  await pickToMerge(page, { 'notes.json': source });
  await expect(page.getByText('1 image is not in the file')).toBeVisible();
  await confirmMerge(page);
  const sent = await exportNotes(page);
  expect(requested.filter((url) => url.includes('linked'))).toEqual([]);
  expect(sent).toMatchObject({
    notes: [{ frame: 5, lastFrame: 9, text: '“Hold” 🎬\n<b>' }, { status: 'resolved' }],
    annotations: [{ type: 'pin' }, { imageUri }, { type: 'stroke', frame: 40 }],
    replies: [{ text: 'Will do' }],
    arcs: [{ points: [{ frame: 50 }, { frame: 51 }] }],
  });

  const device = await browser.newPage({ baseURL, viewport: page.viewportSize() });
  await importClip(device, CLIP);
  await merge(device, sent);
  const local = ['id', 'noteId', 'projectId', 'assetId'];
  const portable = (file: object) => JSON.stringify(file, (key, value) => (local.includes(key) ? undefined : value), 1);
  expect(portable(await exportNotes(device))).toBe(portable(sent));
  await goToFrame(device, 9);
  await expect.poll(async () => colourAt(await stagePicture(device), 0.5, 0.5)).toEqual([255, 0, 255]);
  await device.close();
});

test('notes find their version, unknown media asks and is remapped, and a response becomes replies', async ({
  page,
}) => {
  await importClip(page, CLIP);
  await addNote(page, 'On the first cut');
  const first = await exportNotes(page);
  await addVersion(page, 'h264-23976-v2.mp4', { startFrame: 1001 });

  await merge(page, { ...first, notes: [fileNote('late', 3, 'Late for the first cut')] });
  const unknown = notesFile([fileNote('fast', 41, 'From 48')], { assetName: 'other.mov', fps: 48, startFrame: 1 });
  await pickToMerge(page, { 'other.json': unknown });
  await expect(page.getByTestId('merge-part')).toContainText(/Which version.*rates differ.*frame 1 is frame 1001/);
  await confirmMerge(page);
  await expect(rows(page)).toHaveText([/^1021.*From 48/]);
  await button(page, 'Undo merge').click();
  await expect(rows(page)).toHaveCount(0);

  await switchVersion(page, 'v1');
  const { id, projectId, assetId } = first.notes[0];
  const items = [{ noteId: id, ticked: true, reply: 'Fixed in the second' }];
  const shots = [{ projectId, assetId, mediaFingerprint: first.mediaFingerprint, name: 'v1', items }];
  const response = { kind: 'frame-review-response', schema: 1, responder: 'Comp', savedAt: '2027-02-01', shots };
  await pickToMerge(page, { 'response.json': response });
  await button(page, 'Resolve the ticked notes').click();
  await confirmMerge(page);
  await expect(row(page, 'On the first cut')).toContainText('Comp: Fixed in the secondComp: Marked as done.');
  await button(page, 'Open').click();
  await expect(rows(page)).toHaveText([/Late for the first cut/]);
});

test('another device’s notes find an earlier version of a project that is not open, and say where they went', async ({
  page,
}) => {
  await importClip(page, CLIP);
  await addNote(page, 'On the first cut');
  const { mediaFingerprint } = await exportNotes(page);
  await addVersion(page, 'h264-23976-v2.mp4');
  await importClip(page, 'one-frame.mp4');

  const file = notesFile([fileNote('late', 3, 'Late for the first cut')], {
    assetName: 'renamed.mp4',
    mediaFingerprint,
  });
  await pickToMerge(page, { 'director.json': file, 'empty.json': '' });
  await button(page, 'Hide message').click();
  await expect(toast(page, 'cannot be merged')).toBeHidden();
  await expect(page.getByTestId('merge-part')).not.toContainText('Which version');
  await confirmMerge(page);
  await expect(toast(page, 'Merged 1 note into “h264-23976 v1”.')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);

  await page.goto('/');
  await page.getByTestId('project-card').filter({ hasText: 'h264-23976' }).click();
  await switchVersion(page, 'v1');
  await expect(rows(page)).toHaveText([/On the first cut/, /Late for the first cut/]);
});
