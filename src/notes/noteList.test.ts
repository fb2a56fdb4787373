import fc from 'fast-check';
import { frameOrderKeeper, noteTest } from './noteList';
import { annotatedFrames, drawingsOn, inFrameOrder, reorderNote, setNoteRange } from './noteRules';
import { aNote } from './tools/testing/aNote';

const markupOf = (lists) => ({
  projectId: 'p',
  assetId: 'a',
  notes: [],
  replies: [],
  drawings: [],
  arcs: [],
  ...lists,
});
const pin = (id, index, pinNumber) => aNote({ id, index, pinNumber, pinAt: { x: 0, y: 0 }, order: pinNumber - 1 });

it.each([
  [{ search: 'CAFE' }, ['a']],
  [{ search: 'cafe\u0301 strasse' }, ['a']],
  [{ search: 'ёлка' }, ['b']],
  [{ search: 'sound regissor' }, ['b']],
  [{ search: 'done' }, ['a']],
  [{ search: '.*' }, []],
  [{ labels: [0, 2] }, ['a']],
  [{ reviewers: ['Regissør'], labels: [1] }, ['b']],
])('finds notes by %j', (filter, ids) => {
  const notes = [
    aNote({ id: 'a', text: 'Café, Straße' }),
    aNote({ id: 'b', text: 'ЕЛКА', label: 1, reviewer: 'Regissør' }),
  ];
  const markup = markupOf({ notes, replies: [{ noteId: 'a', text: 'Done', reviewer: '' }] });
  const passes = noteTest({ labels: [], reviewers: [], search: '', ...filter }, markup, ['Picture', 'Sound']);
  expect(notes.filter(passes).map(({ id }) => id)).toEqual(ids);
});

it('keeps frame order through any edits', () => {
  const edit = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    index: fc.nat(2),
    order: fc.nat(1),
    text: fc.string(),
  });
  const property = fc.property(fc.array(edit), (edits) => {
    const [notes, inOrder] = [new Map(), frameOrderKeeper()];
    for (const fields of edits) {
      notes.set(fields.id, aNote({ ...fields, createdAt: fields.id }));
      expect(inOrder([...notes.values()])).toEqual(inFrameOrder([...notes.values()]));
    }
  });
  fc.assert(property, { seed: 1 });
});

it('reorders within a frame without renumbering pins', () => {
  const notes = [pin('a', 5, 1), pin('b', 5, 2), pin('c', 6, 1)];
  expect(reorderNote(markupOf({ notes }), notes[1], -1).put).toMatchObject([
    { id: 'b', order: 0, pinNumber: 2 },
    { id: 'a', order: 1, pinNumber: 1 },
  ]);
});

it('keeps pins running from 1 on both frames when a range starts elsewhere', () => {
  const notes = [pin('a', 5, 1), pin('b', 5, 2), pin('c', 8, 1)];
  const markup = markupOf({ notes, drawings: [{ id: 'ink', noteId: 'a', index: 5 }] });
  expect(setNoteRange(markup, notes[0], { first: 8, last: 9 })).toMatchObject({
    put: [
      { id: 'a', index: 8, lastIndex: 9, pinNumber: 2 },
      { id: 'ink', index: 8 },
      { id: 'b', pinNumber: 1 },
    ],
    remove: [],
  });
});

it('holds a note’s drawings over its range, hides them with it, and counts loose marks as annotations', () => {
  const markup = markupOf({
    notes: [aNote({ index: 5, lastIndex: 7, status: 'resolved' })],
    drawings: [
      { id: 'held', noteId: 'a', index: 6 },
      { id: 'loose', noteId: null, index: 7 },
    ],
    arcs: [{ points: [{ index: 2 }, { index: 20 }] }],
  });
  const shown = (scope) => [4, 5, 7, 8].map((index) => drawingsOn(markup, index, scope).map(({ id }) => id));
  expect(shown('all')).toEqual([[], ['held'], ['held', 'loose'], []]);
  expect(shown('open')).toEqual([[], [], ['loose'], []]);
  expect(annotatedFrames(markup, 'all')).toEqual([2, 5, 7, 20]);
  expect(annotatedFrames(markup, 'open')).toEqual([2, 7, 20]);
});
