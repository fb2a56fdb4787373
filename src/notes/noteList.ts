import { foldText } from './foldText';
import { inFrameOrder, repliesTo } from './noteRules';
import type { Label, Markup, Note, Reply } from './records';

/** An empty list of labels or reviewers lets all through. */
export interface NoteFilter {
  labels: readonly Label[];
  reviewers: readonly string[];
  search: string;
}

const folded = new WeakMap<Note | Reply, string>();

function wordsOf(record: Note | Reply): string {
  if (!folded.has(record)) folded.set(record, foldText(`${record.text}\n${record.reviewer}`));
  return folded.get(record)!;
}

/** Each searched word must be in the note, its replies, their authors' names or its label's name. */
export function noteTest(filter: NoteFilter, markup: Markup, labelNames: readonly string[]): (note: Note) => boolean {
  const { labels, reviewers } = filter;
  const words = foldText(filter.search).split(/\s+/).filter(Boolean);
  const labelWords = labelNames.map(foldText);
  const holds = (note: Note, word: string): boolean =>
    wordsOf(note).includes(word) ||
    labelWords[note.label].startsWith(word) ||
    repliesTo(markup, note.id).some((reply) => wordsOf(reply).includes(word));
  return (note) =>
    (labels.length === 0 || labels.includes(note.label)) &&
    (reviewers.length === 0 || reviewers.includes(note.reviewer)) &&
    words.every((word) => holds(note, word));
}

/** Gives `inFrameOrder`, but sorts again only when a note has come, gone or moved, which typing never causes. */
export function frameOrderKeeper(): (notes: readonly Note[]) => Note[] {
  let earlier: readonly Note[] = [];
  let positions: number[] = [];
  const stayed = (note: Note, at: number): boolean =>
    note === earlier[at] ||
    (note.id === earlier[at].id && note.index === earlier[at].index && note.order === earlier[at].order);
  return (notes) => {
    if (notes.length !== earlier.length || !notes.every(stayed)) {
      const positionOf = new Map(notes.map((note, at) => [note, at]));
      positions = inFrameOrder(notes).map((note) => positionOf.get(note)!);
    }
    earlier = notes;
    return positions.map((at) => notes[at]);
  };
}
