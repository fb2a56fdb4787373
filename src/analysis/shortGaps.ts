import { Fingerprints } from '@/media/fingerprints/fingerprints';
import type { FrameMap } from './align/frameMap';
import { rangesWhere } from './numbers';
import { eachOf, type Work } from './slices';

/** In frames: what a sequence that was rendered on fours leaves out. */
const LONGEST_GAP = 3;

/**
 * The fingerprints with each picture held over a short gap after it. Motion and cuts are read between neighbours, and
 * a sequence that has only every second frame would have none.
 */
export function heldOverGaps(prints: Fingerprints): Fingerprints {
  const gaps = rangesWhere(prints.frameCount, (index) => !prints.hasPicture(index)).filter(
    ({ first, last }) => first > 0 && last - first < LONGEST_GAP,
  );
  if (gaps.length === 0) return prints;
  const held = new Fingerprints(prints.frameCount);
  held.bytes.set(prints.bytes);
  for (const { first, last } of gaps) for (let index = first; index <= last; index++) held.repeat(index);
  return held;
}

/** A held picture only stands in for a missing one, so a match to it is unsure, and one from it is dropped. */
export function doubtGaps(map: FrameMap, own: Fingerprints, other: Fingerprints): Work<void> {
  function doubt(index: number): void {
    const match = map.placeOf(index).index;
    if (!own.hasPicture(index)) map.set(index, match, 'removed');
    else if (map.isSure(index) && !other.hasPicture(match)) map.set(index, match, 'unsure');
  }
  return eachOf(map.frameCount, doubt, 1024);
}
