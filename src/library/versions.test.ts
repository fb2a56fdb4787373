import { importShot } from './dailies';
import { importFile, inspected, newDevice, pickedFile, put, remove, settle } from './testing/device';

let device, library, shot;
beforeEach(async () => {
  device = newDevice();
  library = await device.start();
  shot = await importFile(library, pickedFile('sh010_v003.mov'));
  await settle();
});
afterEach(() => device.stop());

const state = () => shot.project.state.getState();
const card = () => library.cards.getState()[0];
const filesOf = (id) => [...device.disk.keys()].filter((path) => path.includes(`/${id}/`) || path.endsWith(`/${id}`));

async function addVersion(name) {
  await library.addVersion(shot.id, await inspected(library, pickedFile(name)));
  await settle();
  return state().project.currentAssetId;
}

test('each version has its own notes, the card counts the current one’s, and all of it lasts', async () => {
  shot.project.apply(put(shot.note('a')));
  const second = await addVersion('sh010_v007.mov');
  await addVersion('retake.mov');
  expect(state().assets.map(({ name }) => name)).toEqual(['v3', 'v7', 'v8']);
  expect(card()).toMatchObject({ assets: { length: 3 }, asset: { name: 'v8' }, project: { openNotes: 0 } });

  await library.renameVersion(shot.id, second, 'Client cut');
  await library.switchVersion(shot.id, shot.assetId);
  library = await device.start();
  expect(card()).toMatchObject({ assets: { length: 3 }, asset: { name: 'v3' }, project: { openNotes: 1 } });
  expect((await library.openProject(shot.id)).state.getState().assets[1].name).toBe('Client cut');
});

test('dailies that are picked again add no version, and show the one that was picked', async () => {
  await addVersion('sh010_v004.mov');
  const again = async (name, projectId = shot.id) => {
    const picked = { ...(await inspected(library, pickedFile(name))), projectId };
    const { taken } = await importShot(library, picked, { rate: picked.timing.rate, startFrame: null });
    return [taken, card().asset.name, card().assets.length];
  };
  expect(await again('sh010_v003.mov')).toEqual([false, 'v3', 2]);
  expect(await again('sh010_v004.mov')).toEqual([false, 'v4', 2]);
  expect(await again('sh010_v005.mov')).toEqual([true, 'v5', 3]);

  await again('unnumbered.mov', null);
  expect([await again('unnumbered.mov', null), library.cards.getState().length]).toEqual([[false, 'v1', 1], 2]);
});

test('a removed version leaves no record, file or preview, and neither Undo nor late work brings any back', async () => {
  const second = await addVersion('sh010_v004.mov');
  const own = (id, fields) => shot.note(id, { assetId: second, ...fields });
  shot.project.apply(put(own('a'), own('b'), own('c', { kind: 'caption' }), shot.note('kept')));
  shot.project.apply(remove('b'));
  shot.project.apply(put({ ...state().project, compare: { assetBId: second } }), { undoable: false });

  await library.removeVersion(shot.id, second);
  expect([shot.project.undo(second), shot.project.redo(second)]).toEqual([null, null]);
  shot.project.apply(put(own('late')));
  await shot.project.flush();
  expect((await device.storedRecords(shot.id)).map(({ id }) => id).sort()).toEqual(
    [shot.id, shot.assetId, 'kept'].sort(),
  );
  expect(state().project).toMatchObject({ currentAssetId: shot.assetId, compare: null, openNotes: 1 });
  expect([filesOf(second), device.removedPreviews]).toEqual([[], [second]]);
  await expect(library.removeVersion(shot.id, shot.assetId)).rejects.toThrow('only version');
});

test('each version keeps its own Undo, which changes no other, also after an edit of both', async () => {
  shot.project.apply(put(shot.note('a')));
  const second = await addVersion('sh010_v004.mov');
  const texts = () =>
    [shot.assetId, second].map((id) =>
      state()
        .markup[id].notes.map((note) => note.id)
        .join(''),
    );
  expect([state().canUndo, shot.project.undo()]).toEqual([[shot.assetId], null]);
  shot.project.apply(put(shot.note('b'), shot.note('x', { assetId: second })));
  shot.project.undo();
  expect([texts(), state().canUndo, state().canRedo]).toEqual([['ab', ''], [shot.assetId], [second]]);

  await library.switchVersion(shot.id, shot.assetId);
  while (shot.project.undo());
  shot.project.apply(put(shot.note('c')));
  await library.switchVersion(shot.id, second);
  shot.project.redo();
  expect(texts()).toEqual(['c', 'x']);
  await shot.project.flush();
});

test('captions outlast a new offset, and go with their sound file', async () => {
  const setAudio = (choice) => library.setAudio(shot.id, shot.assetId, choice);
  const second = await addVersion('sh010_v004.mov');
  shot.project.apply(put(shot.note('other', { kind: 'transcript', assetId: second })));
  const stored = async () =>
    (await device.storedRecords(shot.id))
      .flatMap(({ id, kind }) => (/transcript|caption/.test(kind) ? [id] : []))
      .sort();
  for (const replacement of [{ file: pickedFile('take2.wav'), offsetFrames: 0 }, null]) {
    await setAudio({ file: pickedFile('take1.wav'), offsetFrames: 0 });
    shot.project.apply(put(shot.note('t', { kind: 'transcript' }), shot.note('c', { kind: 'caption' })));
    await setAudio({ offsetFrames: 12 });
    expect(await stored()).toEqual(['c', 'other', 't']);
    await setAudio(replacement);
    expect(await stored()).toEqual(['other']);
  }
});

test('a removal that cannot be written keeps the files', async () => {
  const second = await addVersion('sh010_v004.mov');
  const before = filesOf(second);
  device.failWrites = true;
  await expect(library.removeVersion(shot.id, second)).rejects.toThrow('The disk failed.');
  expect(filesOf(second)).toEqual(before);
  device.failWrites = false;
  await shot.project.flush();
});

test('a version whose copy was cut short goes, and the project falls back to the one before', async () => {
  shot.project.apply(put(shot.note('a')));
  device.holdCopies = true;
  const second = await addVersion('sh010_v004.mov');
  library = await device.start();
  await settle();
  expect(card()).toMatchObject({ assets: { length: 1 }, asset: { id: shot.assetId }, project: { openNotes: 1 } });
  expect(filesOf(second)).toEqual([]);
});

test('start-up sweeps lost versions’ folders and images that no drawing names, and opens no media', async () => {
  const [named] = await Promise.all([1, 2].map(() => shot.project.addImage(Uint8Array.of(1), 'png')));
  shot.project.apply(put(shot.note('d', { kind: 'drawing', imageName: named })));
  await shot.project.flush();
  const kept = [...device.disk.keys()].filter((path) => !path.includes('images') || path.endsWith(named));
  device.disk.set(`projects/${shot.id}/gone/media.mp4`, '');
  device.opened.length = 0;
  await device.start();
  while (device.disk.size > kept.length) await settle();
  expect([[...device.disk.keys()], device.opened]).toEqual([kept, []]);
});

test('playlists keep their order and their shots’, and lose a project that is deleted', async () => {
  const other = await importFile(library, pickedFile('sh020.mov'));
  const first = await library.createPlaylist('Monday', [other.id, shot.id, other.id]);
  const second = await library.createPlaylist('Tuesday', [shot.id]);
  await library.deletePlaylist(await library.createPlaylist('Mistake', []));
  await library.movePlaylist(second, 5);
  await library.changePlaylist(first, () => ({ name: 'Mon' }));
  const listed = () => library.playlists.getState().map(({ name, projectIds }) => [name, ...projectIds]);
  library = await device.start();
  expect(listed()).toEqual([
    ['Mon', other.id, shot.id],
    ['Tuesday', shot.id],
  ]);

  await library.deleteProject(shot.id);
  device.failWrites = true;
  await expect(library.deletePlaylist(first)).rejects.toThrow('The disk failed.');
  expect(listed()).toEqual([['Mon', other.id], ['Tuesday']]);
});
