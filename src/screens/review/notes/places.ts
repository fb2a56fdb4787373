import type { Note } from '@/notes/records';
import type { FrameNumber } from '@/time/frames';
import { useReview, useTimeline } from '../review';

export type Unit = 'frame' | 'page';

export function useUnit(): Unit {
  return useReview().clip.facts.type === 'pdf' ? 'page' : 'frame';
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1010", or "1010–1018" for a range. `first` is the number of the note's first frame. */
export function rangeText(note: Note, first: FrameNumber): string {
  return note.lastIndex === note.index ? String(first) : `${first}–${first + note.lastIndex - note.index}`;
}

/** Tells notes apart in the names of their buttons: "pin 2 on frame 1010". */
export function useNoteName(): (note: Note) => string {
  const timeline = useTimeline();
  const unit = useUnit();
  return (note) => {
    const which = note.pinNumber === null ? `note ${note.order + 1}` : `pin ${note.pinNumber}`;
    return `${which} on ${unit}${note.lastIndex > note.index ? 's' : ''} ${rangeText(note, timeline.numberOf(note.index))}`;
  };
}
