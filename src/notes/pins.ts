import type { FrameIndex } from '@/time/frames';
import type { PicturePoint } from './geometry';
import { coversFrame } from './noteRules';
import type { Note, Scope } from './records';

/** In points, at any zoom. */
export const PIN_RADIUS = 14;

export interface PinnedNote extends Note {
  pinNumber: number;
  pinAt: PicturePoint;
}

export function isPinned(note: Note): note is PinnedNote {
  return note.pinAt !== null && note.pinNumber !== null;
}

export function isInScope(note: Note, scope: Scope): boolean {
  return scope === 'all' || note.status === 'open';
}

/** The pins that show on a frame, the topmost last. */
export function pinsOn(notes: readonly Note[], index: FrameIndex, scope: Scope): PinnedNote[] {
  return notes
    .filter((note) => coversFrame(note, index) && isInScope(note, scope))
    .filter(isPinned)
    .sort((a, b) => a.index - b.index || a.pinNumber - b.pinNumber);
}
