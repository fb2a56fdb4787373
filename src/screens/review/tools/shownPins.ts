import { pinsOn, type PinnedNote } from '@/notes/pins';
import { markupOf, type Review } from '../review';

/** The pins of the frame that is shown, the topmost last. */
export function shownPins(review: Review): PinnedNote[] {
  const { shown } = review.player.state.getState();
  return shown ? pinsOn(markupOf(review).notes, shown.index, review.desk.getState().scope) : [];
}
