import type { Segment } from '@/platform/whisper/port';
import { lastAtMost, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';

export const SILENCE_SEC = 0.7;
/** In seconds, left at each side of a cut so that no soft start or end of a word is clipped. */
const HANDLE_SEC = 0.08;

export function isSilence(before: Segment, after: Segment): boolean {
  return Math.round((after.startSec - before.endSec) * 1000) > SILENCE_SEC * 1000;
}

/** The whole frames inside each silence between segments. `timeline` is at the sound's own rate. */
export function silenceCuts(segments: readonly Segment[], timeline: Timeline): FrameRange[] {
  return segments.slice(1).flatMap((after, position) => {
    const before = segments[position];
    const first = timeline.indexAt(before.endSec + HANDLE_SEC) + 1;
    const last = timeline.indexAt(after.startSec - HANDLE_SEC) - 1;
    return isSilence(before, after) && first <= last ? [{ first, last }] : [];
  });
}

/** What is left of the clip. A cut never touches another, or an end of the clip. */
export function keptRanges(cuts: readonly FrameRange[], frameCount: number): FrameRange[] {
  const firsts = [0, ...cuts.map(({ last }) => last + 1)];
  return firsts.map((first, position) => ({ first, last: (cuts[position]?.first ?? frameCount) - 1 }));
}

/** Where playback goes on when this frame is cut; null when it is kept. */
export function landingAfter(cuts: readonly FrameRange[], index: FrameIndex, direction: 1 | -1): FrameIndex | null {
  const cut = cuts[lastAtMost(cuts.length, (position) => cuts[position].first, index)];
  if (!cut || index > cut.last) return null;
  return direction > 0 ? cut.last + 1 : cut.first - 1;
}
