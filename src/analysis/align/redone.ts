import { groupBy } from '@/notes/groupBy';
import type { FrameIndex, FrameRange } from '@/time/frames';
import { lengthOf, rangesWhere } from '../numbers';
import { eachOf, type Work } from '../slices';
import type { FrameMap } from './frameMap';
import type { Likeness } from './likeness';
import { isSameSetup } from './slots';

/** In frames. Anything shorter is the ragged end of an edit. */
const SHORTEST = 12;
/** Guesses are worth keeping when one offset accounts for this share of the frames that could match. */
const AGREEING = 0.75;

const keyOf = ({ first, last }: FrameRange): string => `${first} ${last}`;

/** The frames of the other version that lie between the places of a stretch's two neighbours. */
export function slotOf({ first, last }: FrameRange, map: FrameMap, back: FrameMap): FrameRange {
  return {
    first: first === 0 ? 0 : map.placeOf(first - 1).index + 1,
    last: last === map.frameCount - 1 ? back.frameCount - 1 : map.placeOf(last + 1).index - 1,
  };
}

/**
 * A shot that was animated afresh, to another length, resembles its new self only here and there, by chance. It has
 * not been removed, and the best guess for each frame is the one as far from the shot's start.
 */
export function* placeRedone(likeness: Likeness, map: FrameMap, back: FrameMap): Work<void> {
  const stretches = rangesWhere(map.frameCount, (index) => !map.isSure(index));
  const freeSlots = new Set(rangesWhere(back.frameCount, (index) => !back.isSure(index)).map(keyOf));

  function place(stretch: FrameRange): void {
    const slot = slotOf(stretch, map, back);
    const shared = Math.min(lengthOf(stretch), lengthOf(slot));
    if (shared < SHORTEST || !freeSlots.has(keyOf(slot))) return;
    const frames = Array.from({ length: lengthOf(stretch) }, (_, i) => stretch.first + i);
    const guessed = frames.filter((frame) => map.placeOf(frame).status === 'unsure');
    const camps = [...groupBy(guessed, (frame) => map.offsetAt(frame)).values()];
    if (camps.some(({ length }) => length >= AGREEING * shared)) return;

    const isInSlot = (index: FrameIndex): boolean => slot.first <= index && index <= slot.last;
    const related =
      guessed.some((frame) => isInSlot(map.placeOf(frame).index)) ||
      isSameSetup(likeness, { ...stretch, last: stretch.first + shared - 1 }, slot.first - stretch.first);
    if (related) frames.forEach((frame, i) => map.set(frame, Math.min(slot.first + i, slot.last), 'unsure'));
  }
  yield* eachOf(stretches.length, (position) => place(stretches[position]), 8);
}
