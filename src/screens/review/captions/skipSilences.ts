import { landingAfter } from '@/speech/silences';
import type { FrameIndex } from '@/time/frames';
import { assetOf, type Review } from '../review';
import { speechDeskOf } from './speechDesk';
import { spokenOf } from './spoken';

/**
 * Leaps once the player has entered a cut, so that the last kept frame has had its whole time. That is before the display
 * is painted, and the frame `shownBefore` goes back on the stage until the one after the cut is ready.
 */
function leap(review: Review, shownBefore: FrameIndex | undefined): void {
  const { player, desk } = review;
  const { target, speed, systemPlaying } = player.state.getState();
  if (speed === 0) return;
  const { cuts, clock } = spokenOf(review);
  const { inIndex, outIndex } = assetOf(review);
  const direction = speed > 0 ? 1 : -1;
  const end = direction > 0 ? (outIndex ?? clock.lastIndex) : (inIndex ?? 0);
  // The system's player names a frame only once it has shown it, so there the leap comes a frame sooner.
  const landing =
    landingAfter(cuts, target, direction) ?? (systemPlaying ? landingAfter(cuts, target + direction, direction) : null);
  if (landing === null) {
    // A player that had to wait for the first frame after the cut makes up the time by passing it.
    const due = shownBefore === undefined ? null : landingAfter(cuts, shownBefore + direction, direction);
    if (systemPlaying || due !== target - direction) return;
    player.seek(due);
    return player.play(speed);
  }
  if (target === end) return;
  const pastEnd = (end - target) * direction > 0 && (landing - end) * direction >= 0;
  if (!systemPlaying && shownBefore !== undefined) player.seek(shownBefore);
  player.seek(pastEnd ? end : landing);
  // From the end of its range, play would begin again.
  if (!pastEnd || desk.getState().loop !== 'off') player.play(speed);
}

/** Starts before the screen listens to the player, so that the screen never renders a frame that is leapt. */
export function skipSilences(review: Review): () => void {
  const speechDesk = speechDeskOf(review);
  return review.player.state.subscribe(({ speed }, { shown }) => {
    // After the player's own step, which must not be interrupted.
    if (speed !== 0 && speechDesk.getState().skipSilences) queueMicrotask(() => leap(review, shown?.index));
  });
}
