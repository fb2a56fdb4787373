// The twelve acceptance checks, as one sitting on a tablet: each builds on those before it.
import { readStamps } from '../e2e/support/media/stamp.mjs';
import { database } from './native/sqlite';
import { shop } from './native/store';
import {
  addPin,
  find,
  goToFrame,
  importClip,
  install,
  launch,
  named,
  pick,
  press,
  pressOn,
  reads,
  row,
  sees,
  shared,
  showsStamps,
  stagePicture,
  textsOf,
  type,
  until,
  withId,
} from './support/app';
import { startTransfer } from './support/computer';
import { aFile, readGif, readPdf } from './support/files';
import { readPng, redAround, stampsIn } from './support/pictures';

const pinsOnStage = (...expected: boolean[]) =>
  until(() => {
    const picture = stagePicture();
    expect([0.3, 0.7].map((x) => redAround(picture, x, 0.55) > 100)).toEqual(expected);
  });

async function exportNotes() {
  await press('Export', 'Notes JSON');
  return JSON.parse((await shared('Save')).bytes.toString());
}

test('1. a fresh install shows the empty state with import buttons', async () => {
  await install();
  await sees('Import media to start');
  await Promise.all(['Files', 'Photos'].map((name) => find(name)));
  expect(withId('project-card').length).toBe(0);
});

test('3. next annotated frame lands on the pins', async () => {
  await importClip('h264-23976.mp4', 1001);
  await goToFrame(1010);
  await addPin(0.3, 0.55, 'Hand pose drifts');
  await addPin(0.7, 0.55, 'Shadow is too hard');
  await goToFrame(1050);
  await addPin(0.7, 0.55, 'Hold longer');
  await goToFrame(1001);
  await pinsOnStage(false, false);

  await press('Next annotated frame');
  await reads('frame-number', '1010');
  await showsStamps(9);
  await pinsOnStage(true, true);
  await reads('pin-number', '1', '2', '1');
});

test('4. deleting pin 1 makes the other pin 1', async () => {
  pressOn(await find(/^Edit or delete/, row('Hand pose drifts')));
  await press('Delete note');
  await reads('note-row', /Shadow is too hard/, /Hold longer/);
  await reads('pin-number', '1', '1');
  await pinsOnStage(false, true);
  await press('Undo');
  await reads('pin-number', '1', '2', '1');
});

test('5. a resolved note leaves the Open filter, and the card counts it, even after the app is killed', async () => {
  pressOn(await find(/^Resolve/, row('Shadow is too hard')));
  await press('Open');
  await reads('note-row', /Hand pose drifts/, /Hold longer/);
  await press('Back');
  await reads('project-card', /2 open\W+1 resolved/);

  await until(() => expect(database.callsUnderWay).toBe(0));
  await launch();
  await reads('project-card', /2 open\W+1 resolved/);
  await press(/^Open h264-23976/);
  await reads('note-row', /Hand pose drifts/, /Shadow is too hard/, /Hold longer/);
});

test('7. a malformed file gives an error toast and adds no notes', async () => {
  await pick('Merge notes', aFile('broken.json', '{"schema": 1, "notes": ['));
  await sees('“broken.json” cannot be merged. It is not valid JSON');
  expect(withId('note-row').length).toBe(3);
});

test('6. a merge adds two new notes and a changed copy, and overwrites nothing', async () => {
  const before = await exportNotes();
  const added = (id, frame) => ({ ...before.notes[2], id, frame, text: `New on ${frame}`, pinNumber: null });
  const notes = [{ ...before.notes[0], text: 'Changed' }, added('x', 1060), added('y', 1070)];
  await pick('Merge notes', aFile('director.json', JSON.stringify({ ...before, notes, annotations: [] })));
  await press('Confirm merge');
  await reads('note-row', /Hand pose/, /Shadow/, /Changed/, /Hold longer/, /New on 1060/, /New on 1070/);
  expect((await exportNotes()).notes).toEqual(expect.arrayContaining(before.notes));
});

test('8. on the free tier Notes PDF leads to the Upgrade sheet, and a PNG still exports', async () => {
  await goToFrame(1013);
  await press('Export', 'Notes PDF');
  await sees('Upgrade to Pro');
  await find('Buy for €9.99');
  expect(named('Save').length).toBe(0);
  await press('Close', 'PNG');
  const png = await shared('Save');
  expect([png.mimeType, stampsIn(readPng(png.bytes))]).toEqual(['image/png', [12]]);
});

test('9. once Pro is bought, a PDF of open notes lists only those, each with its frame', async () => {
  await press('Export', 'Notes PDF', 'Buy for €9.99', 'Open only');
  await until(() => expect([shop.owned.length, shop.unfinished.size]).toEqual([1, 0]));
  const { text, pages } = readPdf((await shared('Save')).bytes);
  expect(text).toMatch(/Hand pose drifts.*Changed.*Hold longer.*New on 1060.*New on 1070/s);
  expect(text).not.toContain('Shadow');
  const stamps = pages.flatMap((page) => readStamps(page).sort((a, b) => a.top - b.top));
  expect(stamps.map(({ value }) => value)).toEqual([9, 49, 59, 69]);
});

test('12. a GIF with Out before In is refused, naming the range; put right, it holds those frames', async () => {
  await press('Export', 'Loop GIF');
  await type('In frame', 1020);
  await type('Out frame', 1010);
  await press('Save');
  await sees(/In 1020.*Out 1010/);
  await type('Out frame', 1022);
  expect(readGif((await shared('Save')).bytes).flatMap(stampsIn)).toEqual([19, 20, 21]);
});

test('10. a clip differs from itself nowhere, and from its next frame where it moves', async () => {
  const brightest = () => stagePicture().rgb.reduce((most, level) => Math.max(most, level));
  await goToFrame(1030);
  await showsStamps(29);
  await press('Compare', 'Difference');
  await until(() => expect(brightest()).toBe(0));
  await type('B offset', 1);
  await until(() => expect(brightest()).toBeGreaterThan(200));
  await press('Back');
});

test('2. index 1800 at 29.97 is frame 2801 and 00:01:00;02', async () => {
  await importClip('h264-2997.mp4', 1001);
  await goToFrame(2800);
  await reads('timecode', '00:00:59;29');
  await press('Next frame');
  await reads('frame-number', '2801');
  expect(textsOf('timecode')).toEqual(['00:01:00;02']);
  await showsStamps(1800);
  await press('Back');
});

test('11. five wrong PINs lock the session, and a new one has another PIN', async () => {
  const first = await startTransfer();
  expect(await first.statusWith(first.pin)).toBe(200);
  const wrong = first.pin === '1111' ? '2222' : '1111';
  for (let tries = 1; tries < 5; tries++) expect(await first.statusWith(wrong)).toBe(401);
  await first.statusWith(wrong);
  await sees('Session locked');
  expect(await first.statusWith(first.pin)).toBe(423);

  const next = await startTransfer();
  expect(next.pin).not.toBe(first.pin);
  expect(await next.statusWith(next.pin)).toBe(200);
});
