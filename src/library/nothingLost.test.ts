import { importFile, inspected, newDevice, pickedFile, put, remove, settle } from './testing/device';

let device, library, shot;
beforeEach(async () => {
  device = newDevice();
  library = await device.start();
  shot = await importFile(library);
  await settle();
});
afterEach(() => device.stop());

const until = async (holds) => {
  while (!holds()) await settle();
};
const cards = () => library.cards.getState().map(({ project, asset }) => [project.name, asset.name, project.openNotes]);
const loseMedia = () => device.disk.delete(`projects/${shot.id}/${shot.assetId}/media.mov`);

describe('an edit that comes after its project was closed', () => {
  beforeEach(() => shot.project.close());

  test('joins what has changed since, and overwrites none of it', async () => {
    await library.renameProject(shot.id, 'Renamed');
    await library.addVersion(shot.id, await inspected(library, pickedFile('next.mov')));
    const reopened = await library.openProject(shot.id);
    shot.project.apply(put(shot.note('late')));
    await until(() => reopened.state.getState().markup[shot.assetId].notes.length > 0);
    await reopened.flush();
    library = await device.start();
    expect(cards()).toEqual([['Renamed', 'v2', 0]]);
    expect(await device.storedRecords(shot.id)).toContainEqual(shot.note('late'));
  });

  test('brings back no part of a project that was deleted since', async () => {
    await library.deleteProject(shot.id);
    shot.project.apply(put(shot.note('late')));
    await settle();
    expect([await device.storedRecords(shot.id), device.errors]).toEqual([[], []]);
  });
});

test('a deleted image outlasts closing its project, since a toast can still undo, and goes at the next start', async () => {
  const imageName = await shot.project.addImage(Uint8Array.of(1), 'png');
  shot.project.apply(put(shot.note('image', { kind: 'drawing', imageName })));
  shot.project.apply(remove('image'));
  await shot.project.flush();
  shot.project.close();
  expect(await (await library.openProject(shot.id)).readImage(imageName)).not.toBeNull();
  library = await device.start();
  expect(await (await library.openProject(shot.id)).readImage(imageName)).toBeNull();
});

test('a version stays, and is still flagged, when its relink is cut short', async () => {
  loseMedia();
  device.holdCopies = true;
  await shot.project.relink(shot.assetId, [pickedFile('shot.mov')]);
  await until(() => device.heldCopies.length > 0);
  device.holdCopies = false;
  library = await device.start();
  expect([cards(), library.mediaStatus.getState()]).toEqual([[['shot.mov', 'v1', 0]], { [shot.assetId]: 'missing' }]);

  await (await library.openProject(shot.id)).relink(shot.assetId, [pickedFile('shot.mov')]);
  await until(() => !library.hasUnsavedWork());
  expect((await device.start()).mediaStatus.getState()).toEqual({});
  expect([...device.disk.keys()].filter((path) => !path.startsWith('projects/'))).toEqual([]);
});

test('an import stays when its copy failed, or was cut short after any edit', async () => {
  device.holdCopies = true;
  await importFile(library, pickedFile('failed.mov'));
  await until(() => device.heldCopies.length > 0);
  device.heldCopies[0](new Error('The drive was unplugged.'));
  await library.renameProject((await importFile(library, pickedFile('cut.mov'))).id, 'Renamed');
  await until(() => device.errors.length > 0);
  library = await device.start();
  expect(cards().map(([name]) => name)).toEqual(['Renamed', 'failed.mov', 'shot.mov']);
});

test('the library opens though the disk refuses to drop an unfinished import', async () => {
  device.holdCopies = true;
  const cut = await importFile(library, pickedFile('cut.mov'));
  device.failWrites = true;
  library = await device.start();
  expect([cards().length, library.mediaStatus.getState()]).toEqual([2, { [cut.assetId]: 'missing' }]);
  expect(device.errors).toEqual(['The disk failed.']);
});

test('previews give way to a note and to an import, though the browser says that there is room', async () => {
  Object.assign(device, { fullOfPreviews: true, previewBytes: 1 });
  shot.project.apply(put(shot.note('a')));
  await shot.project.flush();
  device.previewBytes = 1;
  await importFile(library, pickedFile('next.mov'));
  expect([cards().length, device.previewBytes, device.errors]).toEqual([2, 0, []]);
});

test('settings that the disk refused guard the app, and are stored later', async () => {
  device.failWrites = true;
  await expect(library.updateSettings({ reviewerName: 'Lead' })).rejects.toThrow('The disk failed.');
  expect(library.hasUnsavedWork()).toBe(true);
  device.failWrites = false;
  await until(() => !library.hasUnsavedWork());
  expect((await device.start()).settings.getState().reviewerName).toBe('Lead');
});

test('the Library shows before the sweep ends, and the sweep takes nothing from an import', async () => {
  let endListing;
  device.listing = new Promise((resolve) => (endListing = resolve));
  library = await device.start();
  const importing = importFile(library, pickedFile('next.mov'));
  await settle();
  endListing();
  const { id, assetId, project } = await importing;
  await until(() => !library.hasUnsavedWork());
  expect((await project.openClip(assetId)).file.name).toBe(`projects/${id}/${assetId}/media.mov`);
});
