import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import type { PicturePoint } from './geometry';
import { groupBy, perList } from './groupBy';
import {
  NOTE_TEXT_LIMIT,
  type Author,
  type Drawing,
  type Edit,
  type Label,
  type Markup,
  type MarkupRecord,
  type Note,
  type Reply,
  type Scope,
} from './records';

export interface NoteDraft {
  index: FrameIndex;
  label: Label;
  text: string;
  pinAt: PicturePoint | null;
}

const positionsIn = perList((notes: readonly Note[]) => new Map(notes.map(({ id }, position) => [id, position])));
/** Where each note was last found. Each keystroke makes a new list but moves no note, so this saves indexing it. */
const lastPositions = new Map<string, number>();
const repliesByNote = perList((replies: readonly Reply[]) => groupBy(replies, ({ noteId }) => noteId));
const NO_REPLIES: readonly Reply[] = [];

export function noteById({ notes }: Markup, id: string | null): Note | undefined {
  if (id === null) return undefined;
  if (notes[lastPositions.get(id) ?? -1]?.id !== id) lastPositions.set(id, positionsIn(notes).get(id) ?? -1);
  return notes[lastPositions.get(id)!];
}

/** Oldest first. */
export function repliesTo(markup: Markup, noteId: string): readonly Reply[] {
  return repliesByNote(markup.replies).get(noteId) ?? NO_REPLIES;
}

/** Cuts text to the limit, never inside a surrogate pair. */
export function limitNoteText(text: string): string {
  return text.length <= NOTE_TEXT_LIMIT ? text : Array.from(text).slice(0, NOTE_TEXT_LIMIT).join('');
}

/** The text after an edit. What does not fit is cut from what was just put in, never from the words after it. */
export function limitTyping(before: string, typed: string): string {
  if (typed.length <= NOTE_TEXT_LIMIT) return typed;
  const [old, now] = [Array.from(before), Array.from(typed)];
  let tail = 0;
  while (tail < Math.min(old.length, now.length) && old.at(-1 - tail) === now.at(-1 - tail)) tail++;
  const end = now.length - tail;
  return [...now.slice(0, Math.min(end, NOTE_TEXT_LIMIT - tail)), ...now.slice(end)].join('');
}

function placeOn(markup: Markup, index: FrameIndex): { order: number; pinNumber: number } {
  const siblings = markup.notes.filter((note) => note.index === index);
  return {
    order: siblings.reduce((highest, { order }) => Math.max(highest, order), -1) + 1,
    pinNumber: siblings.reduce((highest, { pinNumber }) => Math.max(highest, pinNumber ?? 0), 0) + 1,
  };
}

/** Follows the other notes of its frame, and takes the next pin number there if it has a pin. */
export function newNote(markup: Markup, author: Author, { index, label, text, pinAt }: NoteDraft): Note {
  const { order, pinNumber } = placeOn(markup, index);
  return {
    kind: 'note',
    id: author.newId(),
    projectId: markup.projectId,
    assetId: markup.assetId,
    createdAt: author.now(),
    origin: null,
    index,
    lastIndex: index,
    pinNumber: pinAt ? pinNumber : null,
    pinAt,
    order,
    label,
    text: limitNoteText(text),
    status: 'open',
    reviewer: author.reviewer,
    resolvedAt: null,
    source: 'manual',
  };
}

export function newReply(note: Note, author: Author, text: string): Reply {
  return {
    kind: 'reply',
    id: author.newId(),
    projectId: note.projectId,
    assetId: note.assetId,
    createdAt: author.now(),
    origin: null,
    noteId: note.id,
    text: limitNoteText(text),
    reviewer: author.reviewer,
  };
}

function attachedTo(markup: Markup, noteIds: ReadonlySet<string>): MarkupRecord[] {
  return [...markup.replies, ...markup.drawings].filter(({ noteId }) => noteId !== null && noteIds.has(noteId));
}

/** Their replies and drawings go with them, and the higher pins of their frames move down. */
export function deleteNotes(markup: Markup, ids: Iterable<string>): Edit {
  const doomed = new Set(ids);
  const deleted = markup.notes.filter(({ id }) => doomed.has(id));
  const attached = attachedTo(markup, doomed);
  const deletedOn = groupBy(deleted, ({ index }) => index);
  const renumbered = markup.notes.flatMap((note) => {
    const { id, index, pinNumber } = note;
    if (pinNumber === null || doomed.has(id)) return [];
    const freed = deletedOn.get(index)?.filter((gone) => (gone.pinNumber ?? Infinity) < pinNumber).length;
    return freed ? [{ ...note, pinNumber: pinNumber - freed }] : [];
  });
  return { put: renumbered, remove: [...deleted, ...attached].map(({ id }) => id) };
}

function change(note: Note, changes: Partial<Note>): Edit {
  return { put: [{ ...note, ...changes }], remove: [] };
}

export function movePin(note: Note, at: PicturePoint): Edit {
  return change(note, { pinAt: at });
}

export function rewriteNote(note: Note, text: string): Edit {
  return change(note, { text: limitTyping(note.text, text) });
}

export function relabelNote(note: Note, label: Label): Edit {
  return change(note, { label });
}

/** Notes that have the status already keep their time of resolving. */
export function setStatus(notes: readonly Note[], status: Note['status'], author: Author): Edit {
  const resolvedAt = status === 'resolved' ? author.now() : null;
  const changing = notes.filter((note) => note.status !== status);
  return { put: changing.map((note) => ({ ...note, status, resolvedAt })), remove: [] };
}

export function toggleResolved(note: Note, author: Author): Edit {
  return setStatus([note], note.status === 'open' ? 'resolved' : 'open', author);
}

/** The notes that start on the note's frame, itself included, in their order. */
export function siblingsOf(markup: Markup, note: Note): Note[] {
  return inFrameOrder(markup.notes.filter(({ index }) => index === note.index));
}

/** Moves a note up (-1) or down (1) among those of its frame. Pins keep their numbers. */
export function reorderNote(markup: Markup, note: Note, by: -1 | 1): Edit {
  const siblings = siblingsOf(markup, note);
  const from = siblings.findIndex(({ id }) => id === note.id);
  siblings.splice(clamp(from + by, 0, siblings.length - 1), 0, ...siblings.splice(from, 1));
  return { put: siblings.map((sibling, order) => ({ ...sibling, order })), remove: [] };
}

/** A note that starts on another frame joins the end of that frame's notes, and the pins that it leaves close up. */
export function setNoteRange(markup: Markup, note: Note, { first, last }: FrameRange): Edit {
  const drawings = markup.drawings
    .filter(({ noteId }) => noteId === note.id)
    .map((drawing) => ({ ...drawing, index: clamp(drawing.index, first, last) }));
  if (first === note.index) return { put: [{ ...note, lastIndex: last }, ...drawings], remove: [] };
  const { order, pinNumber } = placeOn(markup, first);
  const moved = { ...note, index: first, lastIndex: last, order, pinNumber: note.pinNumber && pinNumber };
  return { put: [moved, ...drawings, ...deleteNotes(markup, [note.id]).put], remove: [] };
}

/** Whether it was written on this device before the reviewer had a name. */
export function isUnsigned({ reviewer, origin }: Note | Reply): boolean {
  return reviewer === '' && origin === null;
}

export function signNotes({ notes, replies }: Markup, reviewer: string): Edit {
  return { put: [...notes, ...replies].filter(isUnsigned).map((record) => ({ ...record, reviewer })), remove: [] };
}

/** Whether deleting the note would lose nothing. */
export function isBlank(markup: Markup, note: Note): boolean {
  return note.text.trim() === '' && note.pinAt === null && attachedTo(markup, new Set([note.id])).length === 0;
}

export function coversFrame(note: Note, index: FrameIndex): boolean {
  return note.index <= index && index <= note.lastIndex;
}

export function inFrameOrder(notes: readonly Note[]): Note[] {
  return [...notes].sort((a, b) => a.index - b.index || a.order - b.order || (a.createdAt < b.createdAt ? -1 : 1));
}

/** The drawings that show on a frame, the topmost last. A note's drawings hold over its range, and hide with it. */
export function drawingsOn(markup: Markup, index: FrameIndex, scope: Scope): Drawing[] {
  return markup.drawings.filter((drawing) => {
    const note = noteById(markup, drawing.noteId);
    return note ? coversFrame(note, index) && (scope === 'all' || note.status === 'open') : drawing.index === index;
  });
}

/** The frames on which a note starts, or a loose drawing or an arc's point lies, ascending. */
export function annotatedFrames(markup: Markup, scope: Scope): FrameIndex[] {
  const frames = new Set<FrameIndex>();
  for (const { status, index } of markup.notes) if (scope === 'all' || status === 'open') frames.add(index);
  for (const { noteId, index } of markup.drawings) if (!noteById(markup, noteId)) frames.add(index);
  for (const { points } of markup.arcs) for (const { index } of points) frames.add(index);
  return [...frames].sort((a, b) => a - b);
}

/** Brings a deleted note back as it was in `before`, whatever has been edited since. Its pin takes its old place. */
export function restoreNote(markup: Markup, before: Markup, note: Note): Edit {
  if (markup.notes.some(({ id }) => id === note.id)) return { put: [], remove: [] };
  const attached = attachedTo(before, new Set([note.id]));
  if (note.pinNumber === null) return { put: [note, ...attached], remove: [] };
  const pins = markup.notes.filter(({ index, pinNumber }) => index === note.index && pinNumber !== null);
  const pinNumber = Math.min(note.pinNumber, pins.length + 1);
  const moved = pins
    .filter((pin) => pin.pinNumber! >= pinNumber)
    .map((pin) => ({ ...pin, pinNumber: pin.pinNumber! + 1 }));
  return { put: [{ ...note, pinNumber }, ...moved, ...attached], remove: [] };
}
