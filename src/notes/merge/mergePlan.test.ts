import fc from 'fast-check';
import { inFrameOrder, newReply, repliesTo, rewriteNote, toggleResolved } from '../noteRules';
import { aNote } from '../tools/testing/aNote';
import { NOW, PNG, fileAnnotation, fileNote, newDesk, plainFile } from './testing/desks';

const texts = (desk) => inFrameOrder(desk.markup.notes).map(({ text }) => text);
const threeNotes = () =>
  newDesk(
    'own',
    [1, 2, 3].map((n) => aNote({ id: `n${n}`, index: n, text: `Own ${n}` })),
  );
const pinOf = (noteId, frame = 10) => fileAnnotation({ id: `${noteId}-pin`, noteId, frame, type: 'pin' });

it('adds new notes and a changed copy, touches no original, and adds nothing the second time', async () => {
  const desk = threeNotes();
  const before = desk.markup.notes;
  const file = await desk.export();
  file.notes[0].text = 'Changed';
  file.notes.push(fileNote({ id: 'x', frame: 1020 }), fileNote({ id: 'y', frame: 1030 }));

  expect(desk.merge(file).notes).toEqual({ new: 2, duplicate: 2, conflicting: 1 });
  expect(desk.markup.notes.slice(0, 3)).toEqual(before);
  expect(desk.markup.notes.slice(3)).toMatchObject([1, 19, 29].map((index) => ({ index, source: 'merge' })));
  desk.apply(rewriteNote(desk.markup.notes[3], 'Edited after the merge'));
  expect(desk.merge(file).edit.put).toEqual([]);
});

it('adds once what several files share', () => {
  const desk = newDesk('own');
  const shared = fileNote({ id: 'shared' });
  desk.merge([plainFile({ notes: [shared] }), plainFile({ notes: [shared, fileNote({ id: 'b', text: 'B' })] })]);
  expect(texts(desk)).toEqual(['Text', 'B']);
});

it('numbers incoming pins after the existing ones, in their own order', () => {
  const pins = [1, 2].map((pinNumber) => aNote({ id: `n${pinNumber}`, index: 10, pinNumber, pinAt: { x: 0, y: 0 } }));
  const desk = newDesk('own', pins);
  const notes = [
    fileNote({ id: 'second', text: '2nd', pinNumber: 5 }),
    fileNote({ id: 'first', text: '1st', pinNumber: 1 }),
  ];
  desk.merge(plainFile({ notes, annotations: [pinOf('second'), pinOf('first'), { ...pinOf('z'), noteId: null }] }));
  expect(inFrameOrder(desk.markup.notes).map(({ text, pinNumber }) => [text, pinNumber])).toEqual([
    ['', 1],
    ['', 2],
    ['2nd', 4],
    ['1st', 3],
    ['', 5],
  ]);
});

it('makes no empty note and no second drawing from the marks of a note that was cut out of the file', async () => {
  const desk = newDesk('own');
  const notes = [fileNote({ id: 'cut', pinNumber: 1 }), fileNote({ id: 'kept', text: 'Kept' })];
  desk.merge(plainFile({ notes, annotations: [pinOf('cut'), fileAnnotation({ noteId: 'cut' })] }));
  const file = await desk.export();
  const trimmed = { ...file, notes: file.notes.slice(1) };

  expect(desk.merge(trimmed).edit.put).toEqual([]);
  const other = newDesk('other');
  other.merge(trimmed);
  expect(texts(other)).toEqual(['Kept']);
});

it('brings a reply home to its note without a conflict, and only once', async () => {
  const [director, animator] = [threeNotes(), newDesk('animator')];
  animator.merge(await director.export());
  animator.apply({ put: [newReply(animator.markup.notes[1], animator.author, 'Will do')], remove: [] });

  expect(director.merge(await animator.export())).toMatchObject({ notes: { duplicate: 3 }, replies: { new: 1 } });
  expect(repliesTo(director.markup, 'n2')).toMatchObject([{ text: 'Will do', reviewer: 'animator' }]);
  expect(director.merge(await animator.export()).edit.put).toEqual([]);
  expect(animator.merge(await director.export()).edit.put).toEqual([]);
});

it('copies a note that differs in status alone, or resolves the original when asked', async () => {
  const animator = newDesk('animator');
  animator.merge(await threeNotes().export());
  animator.apply(toggleResolved(animator.markup.notes[0], animator.author));
  const file = await animator.export();

  const copying = threeNotes();
  expect(copying.merge(file)).toMatchObject({ statusOnly: 1, notes: { conflicting: 1 } });
  expect(copying.markup.notes.map(({ status }) => status)).toEqual(['open', 'open', 'open', 'resolved']);

  const resolving = threeNotes();
  const { undo } = resolving.merge(file, { resolveOriginals: true });
  expect(resolving.markup.notes.map(({ resolvedAt }) => resolvedAt)).toEqual([NOW, null, null]);
  undo();
  expect(resolving.markup).toEqual(threeNotes().markup);
});

it('remaps by time, or keeps positions, and clamps what lies outside', () => {
  const notes = [[1011, 1020], [1049], [1500], [900]].map(([frame, lastFrame]) =>
    fileNote({ id: `${frame}`, frame, lastFrame }),
  );
  const arcs = [{ id: 'arc', color: 'red', points: [1002, 1003, 1005].map((frame) => ({ frame, x: 0, y: 0 })) }];
  const file = plainFile({ fps: 48, rate: { num: 24, den: 1 }, startFrame: 1001, notes, arcs });
  const spans = (desk) => desk.markup.notes.map(({ index, lastIndex }) => `${index}-${lastIndex}`);

  const [byTime, byPosition] = [newDesk('a'), newDesk('b')];
  expect(byTime.merge(file).clamped).toBe(2);
  expect(spans(byTime)).toEqual(['0-0', '5-9', '24-24', '99-99']);
  expect(byTime.markup.arcs[0].points.map(({ index }) => index)).toEqual([1, 2]);
  expect(byTime.merge(file, { keepFrames: true }).edit.put).toEqual([]);
  byPosition.merge(file, { keepFrames: true });
  expect(spans(byPosition)).toEqual(['0-0', '10-19', '48-48', '99-99']);
});

it('never remaps pages by time', () => {
  const desk = newDesk('a');
  desk.merge(plainFile({ fps: 48, mediaKind: 'pdf', notes: [fileNote()] }));
  expect(desk.markup.notes[0].index).toBe(10);
});

it('leaves out images that the file only points to, and keeps a stray drawing on its own frame', () => {
  const desk = newDesk('a');
  const links = ['file:///picture.png', '../picture.png', 'http://localhost/picture.png'];
  const annotations = links.map((imageUri) => fileAnnotation({ id: imageUri, type: 'image', imageUri }));
  annotations.push(fileAnnotation({ noteId: 'n', frame: 12 }));
  expect(desk.merge(plainFile({ notes: [fileNote()], annotations })).linkedImages).toBe(3);
  expect(desk.markup.drawings).toMatchObject([{ type: 'stroke', noteId: null, index: 12 }]);
});

it('turns a response into replies once, and resolves the ticked notes when asked', () => {
  const desk = threeNotes();
  const items = [
    { noteId: 'n1', ticked: true, reply: 'Fixed' },
    { noteId: 'n2', ticked: false, reply: 'Fixed' },
    { noteId: 'gone', ticked: true, reply: '' },
  ];
  const shots = [{ projectId: 'project', assetId: 'asset', mediaFingerprint: 'f00d', name: 'cut v1', items }];
  const file = { kind: 'frame-review-response', schema: 1, responder: 'Comp', savedAt: NOW, shots };

  expect(desk.merge(file)).toMatchObject({ replies: { new: 3 }, ticked: 1, strayAnswers: 1 });
  expect(desk.markup.notes).toEqual(threeNotes().markup.notes);
  expect(repliesTo(desk.markup, 'n1').map(({ reviewer, text }) => `${reviewer}: ${text}`)).toEqual([
    'Comp: Fixed',
    'Comp: Marked as done.',
  ]);
  const again = desk.merge({ ...file, savedAt: '2027-03-01T00:00:00Z' }, { resolveTicked: true });
  expect(again.edit.put).toMatchObject([{ id: 'n1', status: 'resolved' }]);
});

it('keeps a later tick on a conflicting copy apart from the tick on its original', async () => {
  const desk = threeNotes();
  const file = await desk.export();
  file.notes[0].text = 'Changed';
  desk.merge(file);
  const copyId = desk.markup.notes[3].id;
  const ticking = (...ids) => {
    const items = ids.map((noteId) => ({ noteId, ticked: true, reply: '' }));
    const shots = [{ projectId: 'project', assetId: 'asset', mediaFingerprint: 'f00d', name: 'cut v1', items }];
    return { kind: 'frame-review-response', schema: 1, responder: 'Comp', savedAt: NOW, shots };
  };

  desk.merge(ticking('n1'));
  expect(desk.merge(ticking('n1', copyId)).replies).toMatchObject({ new: 1, duplicate: 1 });
  expect(desk.markup.replies.map(({ noteId }) => noteId)).toEqual(['n1', copyId]);
});

const fraction = fc.double({ min: 0, max: 1, noNaN: true }).map((value) => value + 0);
const words = fc.string({ unit: 'binary', maxLength: 12 });
const anyDrawing = fc.record({
  type: fc.constantFrom('stroke', 'arrow', 'box', 'text', 'image'),
  points: fc.array(fc.record({ x: fraction, y: fraction, p: fraction }), { minLength: 2, maxLength: 2 }),
  color: fc.constantFrom('#FFFFFF', '#4C9AFF'),
  width: fraction,
  opacity: fraction,
  text: words,
});
const anyThread = fc.record({
  note: fc.record({ index: fc.nat(3), label: fc.nat(4), text: words, reviewer: words }),
  length: fc.nat(2),
  resolved: fc.boolean(),
  pinAt: fc.option(fc.record({ x: fraction, y: fraction })),
  replies: fc.array(words, { maxLength: 2 }),
  drawings: fc.array(anyDrawing, { maxLength: 2 }),
});

function deskOf(threads, loose) {
  const desk = newDesk('writer');
  desk.images.set('picture.png', PNG);
  const shared = () => ({
    id: desk.author.newId(),
    projectId: 'project',
    assetId: 'asset',
    createdAt: NOW,
    origin: null,
  });
  const add = (record) => desk.apply({ put: [{ ...shared(), ...record }], remove: [] });
  const draw = (drawing, noteId, index) =>
    add({ ...drawing, kind: 'drawing', noteId, index, imageName: drawing.type === 'image' ? 'picture.png' : null });
  for (const { note, length, resolved, pinAt, replies, drawings } of threads) {
    const siblings = desk.markup.notes.filter(({ index }) => index === note.index);
    const pinNumber = pinAt && siblings.filter((sibling) => sibling.pinAt).length + 1;
    const status = resolved ? { status: 'resolved', resolvedAt: NOW } : {};
    const made = aNote({
      ...note,
      ...shared(),
      ...status,
      lastIndex: note.index + length,
      pinAt,
      pinNumber,
      order: siblings.length,
    });
    add(made);
    replies.forEach((text) => add(newReply(made, desk.author, text)));
    drawings.forEach((drawing) => draw(drawing, made.id, made.lastIndex));
  }
  loose.forEach((drawing) => draw(drawing, null, 7));
  add({ kind: 'arc', color: '#FFFFFF', points: [{ index: 3, x: 0.5, y: 0.25 }] });
  return desk;
}

/** All that a desk holds, under the ids that its records were first given. */
function contents({ markup, images }) {
  const records = [markup.notes, markup.replies, markup.drawings, markup.arcs].flat();
  const firstIds = new Map(records.map(({ id, origin }) => [id, origin?.id ?? id]));
  const entries = records.map(({ id, origin, source, noteId, imageName, ...rest }) => [
    firstIds.get(id),
    { ...rest, noteId: firstIds.get(noteId), image: images.get(imageName) },
  ]);
  return Object.fromEntries(entries);
}

it('loses nothing on another device, adds nothing on the way back, and undoes whole', async () => {
  const property = fc.asyncProperty(fc.array(anyThread), fc.array(anyDrawing), async (threads, loose) => {
    const [writer, reader] = [deskOf(threads, loose), newDesk('reader')];
    const file = await writer.export();
    const { undo } = reader.merge(file);
    expect(contents(reader)).toEqual(contents(writer));
    expect(reader.merge(file).edit.put).toEqual([]);
    expect(writer.merge(await reader.export()).edit.put).toEqual([]);
    undo();
    expect(contents(reader)).toEqual({});
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});
