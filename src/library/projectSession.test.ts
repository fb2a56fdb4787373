import fc from 'fast-check';
import { importFile, newDevice, put, remove, settle } from './testing/device';

let device, library, shot;
beforeEach(async () => {
  device = newDevice();
  library = await device.start();
  shot = await importFile(library);
  await settle();
});
afterEach(() => device.stop());

const storedNotes = async () => (await device.storedRecords(shot.id)).filter(({ kind }) => kind === 'note');
const saving = () => shot.project.state.getState().saving;

test('an edit shows at once, and is stored in one transaction with the counts', async () => {
  const before = device.commits;
  shot.project.apply(put(shot.note('a'), shot.note('b'), shot.note('c', { status: 'resolved' })));
  expect(shot.notes()).toHaveLength(3);
  expect(saving()).toBe('saving');
  await shot.project.flush();
  expect([saving(), device.commits - before]).toEqual(['saved', 1]);

  device.kindsRead.clear();
  const [card] = (await device.start()).cards.getState();
  expect(card.project).toMatchObject({ openNotes: 2, resolvedNotes: 1 });
  expect([...device.kindsRead].sort()).toEqual(['asset', 'project']);
});

test('after any edits, undos, redos and disk failures, the disk holds what the screen shows', async () => {
  const id = fc.constantFrom('a', 'b', 'c');
  const action = fc.oneof(
    fc.tuple(id, fc.string(), fc.constantFrom(undefined, 'key')).map(([noteId, text, mergeKey]) => () => {
      shot.project.apply(put(shot.note(noteId, { text })), { mergeKey });
    }),
    id.map((noteId) => () => shot.project.apply(remove(noteId))),
    fc.constant(() => shot.project.undo()),
    fc.constant(() => shot.project.redo()),
    fc.boolean().map((fail) => () => (device.failWrites = fail)),
    fc.constant(() => new Promise(setImmediate)),
  );
  const property = fc.asyncProperty(fc.array(action, { maxLength: 30, size: 'max' }), async (actions) => {
    for (const act of actions) await act();
    device.failWrites = false;
    await settle();
    await shot.project.flush();
    expect(await storedNotes()).toEqual(shot.notes());
    while (shot.project.undo());
    expect(shot.notes()).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
  await shot.project.flush();
});

test('edits with one merge key undo as one, and not at all if they cancel out', async () => {
  for (const text of ['', 'H', 'Hi']) shot.project.apply(put(shot.note('a', { text })), { mergeKey: 'a' });
  shot.project.apply(put(shot.note('b')), { mergeKey: 'b' });
  shot.project.apply(remove('b'), { mergeKey: 'b' });
  expect(shot.project.undo()).toEqual(remove('a'));
  expect(shot.project.undo()).toBeNull();
  shot.project.redo();
  expect(shot.notes()).toMatchObject([{ text: 'Hi' }]);
  await shot.project.flush();
});

test('a failed write stays "failed", outlives closing, and is retried by itself', async () => {
  device.failWrites = true;
  shot.project.apply(put(shot.note('a')));
  await expect(shot.project.flush()).rejects.toThrow('The disk failed.');
  shot.project.close();
  expect([saving(), library.hasUnsavedWork(), library.cards.getState()[0].unsaved]).toEqual(['failed', true, true]);
  expect(await library.openProject(shot.id)).toBe(shot.project);

  device.failWrites = false;
  await new Promise((resolve) => shot.project.state.subscribe(resolve));
  expect([saving(), library.hasUnsavedWork()]).toEqual(['saved', false]);
  expect(await storedNotes()).toHaveLength(1);
});

test('the playhead is stored without counting as an edit, and Undo leaves it alone', async () => {
  const updatedAt = () => library.cards.getState()[0].project.updatedAt;
  const created = updatedAt();
  shot.project.apply(put({ ...shot.asset(), timing: { ...shot.asset().timing, startFrame: 1001 } }));
  const edited = updatedAt();
  shot.project.apply(put({ ...shot.asset(), playhead: 5 }), { undoable: false });
  expect(edited > created).toBe(true);
  expect(updatedAt()).toBe(edited);
  shot.project.undo();
  await shot.project.flush();
  expect((await device.start()).cards.getState()[0].asset).toMatchObject({ playhead: 5, timing: { startFrame: 0 } });
});

test('lists that an edit does not touch keep their identity', async () => {
  const { markup } = shot.project.state.getState();
  shot.project.apply(put({ ...shot.asset(), playhead: 1 }), { undoable: false });
  expect(shot.project.state.getState().markup).toBe(markup);
  shot.project.apply(put(shot.note('a')));
  expect(shot.project.state.getState().markup[shot.assetId].drawings).toBe(markup[shot.assetId].drawings);
  await shot.project.flush();
});
