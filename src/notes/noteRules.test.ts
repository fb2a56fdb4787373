import fc from 'fast-check';
import {
  annotatedFrames,
  deleteNotes,
  inFrameOrder,
  isBlank,
  limitNoteText,
  newNote,
  restoreNote,
  rewriteNote,
  signNotes,
  toggleResolved,
} from './noteRules';
import type { Author, Drawing, Edit, Markup, MarkupRecord, Note, Reply } from './records';

const RUNS = { seed: 2, numRuns: 200 };
const EMPTY: Markup = { projectId: 'p', assetId: 'a', notes: [], replies: [], drawings: [], arcs: [] };

let serial = 0;
const author: Author = { reviewer: '', newId: () => `id${serial++}`, now: () => '2027-01-01T00:00:00.000Z' };

function applied(markup: Markup, { put, remove }: Edit): Markup {
  const gone = new Set([...remove, ...put.map(({ id }) => id)]);
  const kept = [...markup.notes, ...markup.replies, ...markup.drawings].filter(({ id }) => !gone.has(id));
  const all: MarkupRecord[] = [...kept, ...put].sort((a, b) => a.id.localeCompare(b.id, 'en', { numeric: true }));
  return {
    ...markup,
    notes: all.filter((record) => record.kind === 'note'),
    replies: all.filter((record) => record.kind === 'reply'),
    drawings: all.filter((record) => record.kind === 'drawing'),
  };
}

function withNotes(drafts: { index: number; pinned?: boolean }[], markup = EMPTY): Markup {
  return drafts.reduce((sofar, { index, pinned }) => {
    const note = newNote(sofar, author, { index, label: 0, text: '', pinAt: pinned ? { x: 0.5, y: 0.5 } : null });
    return applied(sofar, { put: [note], remove: [] });
  }, markup);
}

const pinsOn = (markup: Markup, index: number) =>
  markup.notes.filter((note) => note.index === index && note.pinAt).map(({ pinNumber }) => pinNumber);
const oneTo = (count: number) => Array.from({ length: count }, (_, position) => position + 1);

const draft = fc.record({ index: fc.nat(2), pinned: fc.boolean() });
const someNotes = fc.array(draft, { minLength: 1, maxLength: 15 }).map((drafts) => withNotes(drafts));

test('each frame’s pins run from 1 in the order placed, whatever is added and deleted', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(draft, draft, fc.array(fc.nat(), { maxLength: 3 })), { size: 'medium' }), (steps) => {
      let markup = EMPTY;
      for (const step of steps) {
        const { notes } = markup;
        markup = Array.isArray(step)
          ? applied(
              markup,
              deleteNotes(
                markup,
                step.map((pick) => notes[pick % notes.length]?.id),
              ),
            )
          : withNotes([step], markup);
        for (const index of [0, 1, 2]) expect(pinsOn(markup, index)).toEqual(oneTo(pinsOn(markup, index).length));
      }
    }),
    RUNS,
  );
});

test('restoring a deleted note gives back the same markup, once', () => {
  fc.assert(
    fc.property(someNotes, fc.nat(), (before, pick) => {
      const note = before.notes[pick % before.notes.length];
      const deleted = applied(before, deleteNotes(before, [note.id]));
      expect(applied(deleted, restoreNote(deleted, before, note))).toEqual(before);
      expect(restoreNote(before, before, note)).toEqual({ put: [], remove: [] });
    }),
    RUNS,
  );
});

test('a restored pin leaves no gap or double after other edits', () => {
  fc.assert(
    fc.property(someNotes, fc.nat(), fc.array(fc.nat()), fc.array(draft), (before, pick, others, drafts) => {
      const [note, ...rest] = [pick, ...others].map((position) => before.notes[position % before.notes.length]);
      const later = withNotes(
        drafts,
        applied(
          before,
          deleteNotes(
            before,
            [note, ...rest].map(({ id }) => id),
          ),
        ),
      );
      const pins = pinsOn(applied(later, restoreNote(later, before, note)), note.index);
      expect(pins.sort((a, b) => a! - b!)).toEqual(oneTo(pins.length));
    }),
    RUNS,
  );
});

test('a note’s replies and drawings go and return with it, and keep it from being blank', () => {
  const bare = withNotes([{ index: 4 }]);
  const [note] = bare.notes;
  const put = [
    { kind: 'reply', id: 'reply', noteId: note.id } as Reply,
    { kind: 'drawing', id: 'own', noteId: note.id, index: 4 } as Drawing,
    { kind: 'drawing', id: 'loose', noteId: null, index: 4 } as Drawing,
  ];
  const markup = applied(bare, { put, remove: [] });
  const edit = deleteNotes(markup, [note.id]);
  const deleted = applied(markup, edit);
  expect(edit.remove).toEqual([note.id, 'reply', 'own']);
  expect(applied(deleted, restoreNote(deleted, markup, note))).toEqual(markup);
  expect([isBlank(bare, note), isBlank(markup, note)]).toEqual([true, false]);
});

test('text is cut to 2,000 code points, never inside one', () => {
  expect(limitNoteText('🎬'.repeat(2000))).toBe('🎬'.repeat(2000));
  expect(limitNoteText(`a${'🎬'.repeat(2000)}`)).toBe(`a${'🎬'.repeat(1999)}`);
  expect(limitNoteText('a'.repeat(2001))).toHaveLength(2000);
});

test.each([
  ['at the start', (full) => `XY${full}`, (full) => `X${full}`],
  ['in the middle', (full) => full.replace('END', '🎬🎬END'), (full) => full.replace('END', '🎬END')],
  ['at the end', (full) => `${full}XY`, (full) => `${full}X`],
  ['over all of it', () => 'b'.repeat(2500), () => 'b'.repeat(2000)],
])('typing past the limit %s keeps the words that were there', (_, type, expected) => {
  const text = `${'🎬'.repeat(1996)}END`;
  const [note] = withNotes([{ index: 0 }]).notes;
  expect(rewriteNote({ ...note, text }, type(text)).put).toMatchObject([{ text: expected(text) }]);
});

test('resolving stamps the time, and reopening clears it', () => {
  const [note] = withNotes([{ index: 0 }]).notes;
  const [resolved] = toggleResolved(note, author).put as Note[];
  expect(resolved).toMatchObject({ status: 'resolved', resolvedAt: author.now() });
  expect(toggleResolved(resolved, author).put).toEqual([note]);
});

test('notes list, and frames are annotated, in frame order', () => {
  const markup = withNotes([{ index: 50 }, { index: 9 }, { index: 30 }, { index: 9 }]);
  expect(inFrameOrder(markup.notes)).toEqual([1, 3, 2, 0].map((position) => markup.notes[position]));
  const loose = { kind: 'drawing', id: 'loose', noteId: null, index: 100 } as Drawing;
  const later = applied(markup, { put: [loose, ...toggleResolved(markup.notes[2], author).put], remove: [] });
  expect(annotatedFrames(later, 'all')).toEqual([9, 30, 50, 100]);
  expect(annotatedFrames(later, 'open')).toEqual([9, 50, 100]);
});

test('a name signs only this device’s unsigned notes', () => {
  const [mine, signed, merged] = withNotes([{ index: 0 }, { index: 1 }, { index: 2 }]).notes;
  const origin = { via: 'merge', id: 'x', fingerprint: 'y' } as const;
  const markup = { ...EMPTY, notes: [mine, { ...signed, reviewer: 'Editor' }, { ...merged, origin }] };
  expect(signNotes(markup, 'Director').put).toEqual([{ ...mine, reviewer: 'Director' }]);
});
