import type { FrameIndex } from '@/time/frames';
import type { PicturePoint } from './geometry';
import {
  NOTE_TEXT_LIMIT,
  type Author,
  type Edit,
  type Label,
  type Markup,
  type MarkupRecord,
  type Note,
  type Scope,
} from './records';

export interface NoteDraft {
  index: FrameIndex;
  label: Label;
  text: string;
  pinAt: PicturePoint | null;
}

/** Cuts text to the limit, never inside a surrogate pair. */
export function limitNoteText(text: string): string {
  return text.length <= NOTE_TEXT_LIMIT ? text : Array.from(text).slice(0, NOTE_TEXT_LIMIT).join('');
}

/** Follows the other notes of its frame, and takes the next pin number there if it has a pin. */
export function newNote(markup: Markup, author: Author, { index, label, text, pinAt }: NoteDraft): Note {
  const siblings = markup.notes.filter((note) => note.index === index);
  return {
    kind: 'note',
    id: author.newId(),
    projectId: markup.projectId,
    assetId: markup.assetId,
    createdAt: author.now(),
    origin: null,
    index,
    lastIndex: index,
    pinNumber: pinAt ? Math.max(0, ...siblings.map((note) => note.pinNumber ?? 0)) + 1 : null,
    pinAt,
    order: Math.max(-1, ...siblings.map((note) => note.order)) + 1,
    label,
    text: limitNoteText(text),
    status: 'open',
    reviewer: author.reviewer,
    resolvedAt: null,
    source: 'manual',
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
  const renumbered = markup.notes.flatMap((note) => {
    const { id, index, pinNumber } = note;
    if (pinNumber === null || doomed.has(id)) return [];
    const freed = deleted.filter((gone) => gone.index === index && (gone.pinNumber ?? Infinity) < pinNumber).length;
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
  return change(note, { text: limitNoteText(text) });
}

export function relabelNote(note: Note, label: Label): Edit {
  return change(note, { label });
}

export function toggleResolved(note: Note, author: Author): Edit {
  const resolving = note.status === 'open';
  return change(note, { status: resolving ? 'resolved' : 'open', resolvedAt: resolving ? author.now() : null });
}

/** The notes that were written on this device before the reviewer had a name. */
export function unsignedNotes(markup: Markup): Note[] {
  return markup.notes.filter((note) => note.reviewer === '' && note.origin === null);
}

export function signNotes(markup: Markup, reviewer: string): Edit {
  return { put: unsignedNotes(markup).map((note) => ({ ...note, reviewer })), remove: [] };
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

/** The frames on which a note starts or a loose drawing lies, ascending. */
export function annotatedFrames(markup: Markup, scope: Scope): FrameIndex[] {
  const notes = markup.notes.filter(({ status }) => scope === 'all' || status === 'open');
  const looseDrawings = markup.drawings.filter(({ noteId }) => noteId === null);
  return [...new Set([...notes, ...looseDrawings].map(({ index }) => index))].sort((a, b) => a - b);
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
