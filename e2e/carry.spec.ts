import type { Locator, Page } from '@playwright/test';
import { exportNotes, fileNote, merge, notesFile } from './notesFiles';
import { button, expect, field, goToFrame, importClip, readPng, stagePicture, stampsIn, test } from './support/app';
import { pictureSpots } from './support/ink';
import { HEIGHT, PATCH, WIDTH, ballAt } from './support/media/cutsTruth.mjs';
import { expectShown } from './support/sources';
import { addVersion } from './support/versions';

// A stamp is 100 × the shot + the drawing. The frames of each shot:
//   cut-v1: shot 0 at 0–23; 1 at 24–47 (twos, held from 40); 2 at 48–71 (a flash at 60); 3 at 72–95; black to 99
//   cut-v2: shot 3, with a patch, at 0–23; 4 at 24–39; 0, less its first four, at 40–59; 1 at 60–83

const stampsOf = async (part: Locator) => stampsIn(readPng(await part.screenshot()));
const rowOf = (page: Page, text: string) => page.getByTestId('carry-row').filter({ hasText: text });

/** Where a pixel of the first cut lies on the page. */
const spotOf = async (page: Page, { x, y }: { x: number; y: number }) =>
  (await pictureSpots(page))(x / WIDTH, y / HEIGHT);

async function pin(page: Page, frame: number, at: { x: number; y: number }, text: string) {
  await goToFrame(page, frame);
  await button(page, 'Pin').click();
  await page.mouse.click(...(await spotOf(page, at)));
  await field(page, 'Note').fill(text);
  await field(page, 'Note').press('Enter');
}

async function expectPair(page: Page, text: string, verdict: string, stamps: number[]) {
  await rowOf(page, text).scrollIntoViewIfNeeded();
  await expect(rowOf(page, text).getByTestId('carry-verdict')).toHaveText(verdict);
  await expect.poll(() => stampsOf(rowOf(page, text).getByTestId('carry-pictures'))).toEqual(stamps);
}

/** The frames, of a bar that shows `count`, at which a path's parts start. */
async function framesOfPath(page: Page, testId: string, count: number) {
  const { width } = (await page.getByTestId('scrub-bar').boundingBox())!;
  const path = (await page.getByTestId(testId).getAttribute('d')) ?? '';
  return [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => Math.floor((Number(x) / width) * count + 0.1));
}

test('notes follow their pictures into a new cut, once, and guesses stay behind', async ({ page }) => {
  await importClip(page, 'cut-v1.mp4');
  const notes = [
    fileNote('a', 10, 'Ease out'),
    fileNote('b', 12, 'Done already', { status: 'resolved', resolvedAt: '2027-01-02T09:00:00Z' }),
    fileNote('c', 15, 'Skip me'),
    fileNote('d', 20, 'Nudge me'),
    fileNote('e', 22, 'Across the cut', { lastFrame: 50 }),
    fileNote('h', 41, 'In the hold', { lastFrame: 45 }),
    fileNote('f', 55, 'Gone shot'),
    fileNote('g', 44, 'Torn apart', { lastFrame: 78 }),
  ];
  await merge(
    page,
    notesFile(notes, {
      assetName: 'cut-v1.mp4',
      fps: 24,
      replies: [{ id: 'r', noteId: 'a', text: 'Will do', reviewer: 'Animator' }],
    }),
  );
  await pin(page, 80, PATCH, 'Add the sun');
  await pin(page, 80, { x: 50, y: 120 }, 'Far from it');
  await goToFrame(page, 6);
  await button(page, 'Box').click();
  await page.mouse.move(...(await spotOf(page, { x: 40, y: 100 })));
  await page.mouse.down();
  await page.mouse.move(...(await spotOf(page, { x: 90, y: 150 })), { steps: 3 });
  await page.mouse.up();

  await addVersion(page, 'cut-v2.mp4', { startFrame: 1001 });
  await button(page, 'Carry notes forward').click();
  await expectPair(page, '1 drawing', 'Unchanged', [6, 6]);
  await expectPair(page, 'Ease out', 'Unchanged', [10, 10]);
  await button(page, 'Skip note 1 from frame 15').click();
  await button(page, 'Move note 1 from frame 20 one frame later').click();
  await expectPair(page, 'Nudge me', 'Placed by you', [20, 21]);
  await button(page, 'Unsure 1').click();
  await expectPair(page, 'Torn apart', 'Unsure', [300, 300]);
  await button(page, 'Shot removed 1').click();
  await expectPair(page, 'Gone shot', 'Shot removed', [207]);
  await page.getByRole('button', { name: /^Changed here/ }).click();
  await expectPair(page, 'Add the sun', 'Changed here', [308, 308]);
  await page.getByRole('button', { name: /^Unchanged/ }).click();
  await expectPair(page, 'In the hold', 'Unchanged', [108, 108]);
  await expectPair(page, 'Far from it', 'Unchanged', [308, 308]);
  await button(page, 'Confirm carry').click();

  const rows = page.getByTestId('note-row');
  await expect(rows.filter({ hasText: 'Add the sun' })).toContainText('From v1 · changed here');
  await expect(rows.filter({ hasText: 'Ease out' })).toContainText('Will do');
  const carried = await exportNotes(page);
  expect(carried.notes.map(({ text, frame }: { text: string; frame: number }) => `${text} ${frame}`).sort()).toEqual([
    'Across the cut 1059',
    'Add the sun 1009',
    'Ease out 1047',
    'Far from it 1009',
    'In the hold 1078',
    'Nudge me 1058',
  ]);
  expect(carried.annotations.filter(({ type }: { type: string }) => type === 'box')).toMatchObject([{ frame: 1043 }]);
  await rows.filter({ hasText: 'Ease out' }).click();
  await expectShown(page, 1047, 10);

  await button(page, 'Undo').click();
  await expect(rows).toHaveCount(0);
  await button(page, 'Redo').click();
  await expect(rows).toHaveCount(carried.notes.length);

  // Only what was left behind is offered again.
  await button(page, 'Versions').click();
  await button(page, 'Carry notes forward').click();
  await expect(page.getByTestId('carry-row')).toHaveCount(3);
  await expect(button(page, 'Confirm carry')).toBeDisabled();
  await field(page, 'New frame of note 1 from frame 55').fill('1030');
  await expectPair(page, 'Gone shot', 'Placed by you', [207, 405]);
  await button(page, 'Confirm carry').click();

  await button(page, 'Edit or delete note 1 on frame 1030').click();
  await button(page, 'Show the original').click();
  await expect(button(page, 'Versions')).toHaveText('v1');
  await expectShown(page, 55, 207);
  expect((await exportNotes(page)).notes).toHaveLength(notes.length + 2);
});

test('Match cuts gives B the same picture, and the strip leads to what changed', async ({ page }) => {
  await importClip(page, 'cut-v1.mp4');
  await addVersion(page, 'cut-v2.mp4');
  await button(page, 'Compare').click();
  await goToFrame(page, 50);
  const stage = page.getByTestId('stage');
  await expect.poll(() => stampsOf(stage)).toEqual([14, 202]);
  await button(page, 'Match cuts').click();
  await expect.poll(() => stampsOf(stage)).toEqual([14, 14]);
  expect(await framesOfPath(page, 'change-strip', 84)).toEqual([0]);
  await button(page, 'Previous change').click();
  await expect.poll(() => stampsOf(stage)).toEqual([300, 300]);
  await button(page, 'Next change').click();
  await expect(page.getByRole('alert')).toContainText('No change after this one');
  await goToFrame(page, 30);
  await expect(stage).toContainText('this picture is new');
});

test('the exposure sheet steps by shot and drawing, and steers onion skin', async ({ page }) => {
  await importClip(page, 'cut-v1.mp4');
  await button(page, 'Exposure sheet').click();
  const exposure = page.getByTestId('exposure');
  await expect(exposure).toHaveText('On ones');
  expect(await framesOfPath(page, 'cuts', 100)).toEqual([24, 48, 72, 96]);
  expect(await framesOfPath(page, 'cadence-twos', 100)).toEqual([24]);
  await button(page, 'Next cut').click();
  await expectShown(page, 24, 100);
  await button(page, 'Next drawing').click();
  await page.keyboard.press('.');
  await expectShown(page, 28, 102);
  await expect(exposure).toHaveText('On twos');
  await page.keyboard.press('>');
  await page.keyboard.press(',');
  await expectShown(page, 40, 108);
  await expect(exposure).toHaveText('Hold, 1 of 8');
  await button(page, 'Next black frame or flash').click();
  await expect(exposure).toHaveText('One-frame flash');
  await expect(page.getByTestId('frame-number')).toHaveText('60');
  await button(page, 'Next black frame or flash').click();
  await expect(exposure).toHaveText('Black, 1 of 4');

  // In the middle of a hold the neighbouring frames are the same picture, and the neighbouring drawings are not.
  await goToFrame(page, 44);
  await button(page, 'Onion skin').click();
  await button(page, 'Grayscale').click();
  const tinted = async () => {
    const { rgb } = await stagePicture(page);
    return rgb.filter((red, at) => at % 3 === 0 && Math.abs(red - rgb[at + 1]) > 30).length;
  };
  await expect.poll(tinted).toBeGreaterThan(2000);
  await button(page, 'By drawing').click();
  await expect.poll(tinted).toBe(0);
});

test('one tap is tracked into an arc that stops at the cut, and is charted', async ({ page }) => {
  await importClip(page, 'cut-v1.mp4');
  await goToFrame(page, 3);
  await button(page, 'Set In').click();
  await goToFrame(page, 10);
  await button(page, 'Arc').click();
  await page.mouse.click(...(await spotOf(page, ballAt(10))));
  await button(page, 'Track').click();
  await expect(page.getByRole('alert')).toContainText(/Lost the point (at the cut )?on frame 24\./);

  await button(page, 'Spacing chart').click();
  await expect(page.getByTestId('chart-frame').first()).toHaveText('3');
  await expect(page.getByTestId('chart-frame').last()).toHaveText('23');
  await expect(page.getByTestId('chart-spacing').last()).toHaveText(/^1[5-7] px$/);
  await button(page, 'Close').click();

  const [{ points }] = (await exportNotes(page)).arcs;
  expect(points).toHaveLength(21);
  for (const { frame, x, y } of points)
    expect(Math.hypot(x * WIDTH - ballAt(frame).x, y * HEIGHT - ballAt(frame).y), `frame ${frame}`).toBeLessThan(2);
  await button(page, 'Undo').click();
  expect((await exportNotes(page)).arcs[0].points).toHaveLength(1);

  // The flash hides the stamp's corner.
  await button(page, 'New arc').click();
  await goToFrame(page, 56);
  await button(page, 'Set In').click();
  await page.mouse.click(...(await spotOf(page, { x: 106, y: 30 })));
  await button(page, 'Track').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Lost' })).toHaveText(
    'Lost the point on frame 60. Tap it and Track again.',
  );
  await expect(page.getByTestId('frame-number')).toHaveText('60');
});

test('a tap that corrects an arc is what Track goes on from', async ({ page }) => {
  await importClip(page, 'cut-v1.mp4');
  await goToFrame(page, 14);
  await button(page, 'Set Out').click();
  await goToFrame(page, 8);
  await button(page, 'Arc').click();
  for (const frame of [9, 10, 11]) {
    await page.mouse.click(...(await spotOf(page, { x: 20 * frame, y: 170 })));
    await expect(page.getByTestId('frame-number')).toHaveText(String(frame));
  }
  const tapAndTrack = async (frame: number, tracked: number) => {
    await goToFrame(page, frame);
    await page.mouse.click(...(await spotOf(page, ballAt(frame))));
    await button(page, 'Track').click();
    await expect(page.getByRole('alert')).toContainText(`Tracked ${tracked} frames`);
  };
  await tapAndTrack(9, 6);
  // Ahead of the arc, it goes back alone.
  await tapAndTrack(7, 8);

  const [{ points }] = (await exportNotes(page)).arcs;
  const astray = points.filter(
    ({ frame, x, y }) => Math.hypot(x * WIDTH - ballAt(frame).x, y * HEIGHT - ballAt(frame).y) >= 2,
  );
  expect([points.length, astray.map(({ frame }) => frame)]).toEqual([15, [8]]);
});

test('guesses can be carried all at once, from a list that shows nothing else', async ({ page }) => {
  await importClip(page, 'cut-v1.mp4');
  const notes = [44, 45].map((frame) => fileNote(`n${frame}`, frame, 'Torn apart', { lastFrame: 78 }));
  await merge(page, notesFile([...notes, fileNote('sure', 10, 'Ease out')], { assetName: 'cut-v1.mp4', fps: 24 }));
  await addVersion(page, 'cut-v2.mp4');
  await button(page, 'Carry notes forward').click();
  await button(page, 'Skip all').click();
  await button(page, 'Carry all').click();
  await expect(page.getByText('Carry 1 note', { exact: true })).toBeVisible();
  await button(page, 'Unsure 2').click();
  await button(page, 'Carry all here').click();
  await button(page, 'Confirm carry').click();
  await expect(page.getByTestId('note-row').filter({ hasText: 'placed by hand' })).toHaveCount(2);
});
