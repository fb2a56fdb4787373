import { MissingMediaError } from './openProject';
import { searchCards } from './search';
import { importFile, newDevice, pickedFile, put, settle } from './testing/device';

let device, library;
beforeEach(async () => {
  device = newDevice();
  library = await device.start();
});
afterEach(() => device.stop());

const names = () => library.cards.getState().map(({ project }) => project.name);

test('a clip opens from the picked file during the copy, which is discarded only when both are done', async () => {
  device.holdCopies = true;
  const file = pickedFile('shot.mov');
  const shot = await importFile(library, file);
  const clip = await shot.project.openClip(shot.assetId);
  expect(clip.file).toBe(file);
  expect(library.hasUnsavedWork()).toBe(true);

  device.heldCopies[0]();
  await settle();
  expect([device.discarded, library.hasUnsavedWork()]).toEqual([[], false]);
  await clip.close();
  expect(device.discarded).toEqual(['shot.mov']);
  expect((await shot.project.openClip(shot.assetId)).file.name).toMatch(/^projects\/.*\/media\.mov$/);
});

test('an interrupted import vanishes, unless it has notes; then only the same media relinks', async () => {
  device.holdCopies = true;
  const bare = await importFile(library, pickedFile('bare.mp4'));
  const noted = await importFile(library, pickedFile('noted.mp4', 'picture'));
  noted.project.apply(put(noted.note('a')));
  await noted.project.flush();

  device.holdCopies = false;
  library = await device.start();
  expect(names()).toEqual(['noted.mp4']);
  expect(await device.storedRecords(bare.id)).toEqual([]);
  expect([...device.disk.keys()].filter((path) => path.includes(bare.id))).toEqual([]);

  const project = await library.openProject(noted.id);
  await expect(project.openClip(noted.assetId)).rejects.toBeInstanceOf(MissingMediaError);
  await expect(project.relink(noted.assetId, [pickedFile('noted.mp4', 'other')])).rejects.toThrow('5 frames, not 7');
  expect(device.discarded).toEqual(['noted.mp4']);
  await project.relink(noted.assetId, [pickedFile('renamed.mp4', 'picture')]);
  await settle();
  expect(library.mediaStatus.getState()[noted.assetId]).toBeUndefined();
  expect((await project.openClip(noted.assetId)).file.size).toBe(7);
});

test('a failed copy is reported with its cause, and the media is marked missing', async () => {
  device.holdCopies = true;
  const shot = await importFile(library);
  device.heldCopies[0](new Error('The drive was unplugged.'));
  await settle();
  expect(device.errors).toEqual([expect.stringMatching(/shot\.mov.*unplugged/)]);
  expect(library.mediaStatus.getState()[shot.assetId]).toBe('missing');
});

test('deleting during a copy leaves nothing, and a late edit brings nothing back', async () => {
  await importFile(library, pickedFile('kept.mp4'));
  await settle();
  const keptFiles = [...device.disk.keys()];
  device.holdCopies = true;
  const shot = await importFile(library);
  await shot.project.openClip(shot.assetId);
  device.disk.set(`exports/${shot.id}/1/notes.json`, '{}');
  shot.project.apply(put(shot.note('a')));

  await library.deleteProject(shot.id);
  shot.project.apply(put({ ...shot.asset(), playhead: 3 }));
  await settle();
  expect(await device.storedRecords(shot.id)).toEqual([]);
  expect([...device.disk.keys()]).toEqual(keptFiles);
  expect(device).toMatchObject({ closedClips: 1, discarded: ['kept.mp4', 'shot.mov'], errors: [] });
  expect(names()).toEqual(['kept.mp4']);
  await expect(library.openProject(shot.id)).rejects.toThrow('not in the library');
});

test('a delete or an import that cannot be written changes nothing', async () => {
  const shot = await importFile(library);
  await settle();
  const before = [...device.disk.keys()];
  device.failWrites = true;
  await expect(library.deleteProject(shot.id)).rejects.toThrow('The disk failed.');
  await expect(importFile(library, pickedFile('next.mp4'))).rejects.toThrow('The disk failed.');
  expect([names(), [...device.disk.keys()]]).toEqual([['shot.mov'], before]);
});

test('previews give way before an import is refused, and the refusal shows the free space', async () => {
  Object.assign(device, { free: 1e6, previewBytes: 4e6 });
  await expect(importFile(library)).rejects.toThrow('5 MB is free');
  expect(device.disk.size).toBe(0);
  device.previewBytes = 1e8;
  await importFile(library);
  expect(names()).toEqual(['shot.mov']);
});

test('start-up sweeps orphans, exports and partial files', async () => {
  await importFile(library);
  await settle();
  const kept = [...device.disk.keys()];
  for (const path of ['projects/gone/a/media.mp4', 'exports/x/y/z.png', 'partial/1']) device.disk.set(path, '');
  await device.start();
  await settle();
  expect([...device.disk.keys()]).toEqual(kept);
});

test('names and settings last, the last edited comes first, and search ignores case and accents', async () => {
  const first = await importFile(library, pickedFile('sh010.mov'));
  await importFile(library, pickedFile('sh020.mov'));
  await library.renameProject(first.id, 'Café night');
  await library.updateSettings({ reviewerName: ' Lead ' });
  library = await device.start();
  expect(names()).toEqual(['Café night', 'sh020.mov']);
  expect((await library.openProject(first.id)).author.reviewer).toBe('Lead');
  const found = (query) => searchCards(library.cards.getState(), query).length;
  expect(['NIGHT cafe', 'sh010', 'sh0', '', '.*'].map(found)).toEqual([1, 1, 2, 2, 0]);
});
