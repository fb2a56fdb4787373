import { lastAtMost, type FrameIndex } from '@/time/frames';
import type { StageState } from './stageControl';

/** A difference has no onion skin. */
export function onionReachOf({ view, compare }: StageState): number {
  return view.onion && compare?.mode !== 'diff' ? view.onionReach : 0;
}

export interface Neighbour {
  /** 1 for the nearest after the frame, −1 for the nearest before it, and so on. */
  place: number;
  index: FrameIndex;
}

/**
 * The frames that onion skin shows around one, the farthest first. Given the first frames of the clip's drawings, it
 * counts in those, since on twos the next frame is the same picture.
 */
export function onionNeighbours(
  index: FrameIndex,
  reach: number,
  frameCount: number,
  drawings?: readonly FrameIndex[],
): Neighbour[] {
  const own = drawings ? lastAtMost(drawings.length, (at) => drawings[at], index) : index;
  return Array.from({ length: reach }, (_, i) => reach - i)
    .flatMap((distance) => [-distance, distance])
    .filter((place) => own + place >= 0 && own + place < (drawings?.length ?? frameCount))
    .map((place) => ({ place, index: drawings?.[own + place] ?? own + place }));
}
