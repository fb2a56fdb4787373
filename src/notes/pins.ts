import { clamp, type FrameIndex } from '@/time/frames';
import type { PicturePoint } from './geometry';
import { coversFrame } from './noteRules';
import type { Note, Scope } from './records';

/** In points, at any zoom. */
export const PIN_RADIUS = 14;
/** Of the picture's width: about a pin's own, in a report. */
const FAN_STEP = 0.045;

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

/** A merged copy's pin lies exactly on its original's, and would hide it. So it shows beside it, towards the middle. */
function fannedOut(pins: readonly PinnedNote[]): PinnedNote[] {
  const counts = new Map<string, number>();
  return pins.map((pin) => {
    const { x, y } = pin.pinAt;
    const beneath = counts.get(`${x} ${y}`) ?? 0;
    counts.set(`${x} ${y}`, beneath + 1);
    return beneath === 0 ? pin : { ...pin, pinAt: { x: clamp(x + (x > 0.5 ? -1 : 1) * beneath * FAN_STEP, 0, 1), y } };
  });
}

/** The pins that show on a frame, where they show, the topmost last. */
export function pinsOn(notes: readonly Note[], index: FrameIndex, scope: Scope): PinnedNote[] {
  const pins = notes.filter((note) => coversFrame(note, index) && isInScope(note, scope)).filter(isPinned);
  return fannedOut(pins.sort((a, b) => a.index - b.index || a.pinNumber - b.pinNumber));
}
