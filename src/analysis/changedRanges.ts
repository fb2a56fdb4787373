import { CELLS, type Fingerprints } from '@/media/fingerprints/fingerprints';
import { contains, type Rect } from '@/notes/frameRect';
import type { Task } from '@/platform/files/port';
import type { FrameRange } from '@/time/frames';
import type { FrameMap } from './alignment';
import { rectOfCell } from './burnIns';
import { CellChanges } from './cellChanges';
import { rangesWhere } from './numbers';
import { eachOf, inSlices, type Work } from './slices';

/** In frames. Changes this close together are one. */
const BRIDGED = 2;
/** A colour grade moves a few strongly coloured cells much further than the rest. */
const TOLERANCE = { share: 0.9, times: 4 };
/** Where no encoding disturbs the pictures, faint changes count. Any lower, and a new page number would. */
const CLEAN_TOLERANCE = { share: 0.5, times: 12, least: 3 };

interface Media {
  /** The versions have one size, and neither is video. */
  clean?: boolean;
  /** Each page that differs is a change of its own. */
  pages?: boolean;
}

function* findChanges(
  own: Fingerprints,
  other: Fingerprints,
  map: FrameMap,
  burnIns: readonly Rect[],
  { clean, pages }: Media,
): Work<FrameRange[]> {
  const cells = Array.from({ length: CELLS }, (_, cell) => cell).filter((cell) => {
    const { x, y, width, height } = rectOfCell(cell);
    return !burnIns.some((burnIn) => contains(burnIn, { x: x + width / 2, y: y + height / 2 }));
  });
  const changes = new CellChanges(own, other, clean ? CLEAN_TOLERANCE : TOLERANCE, cells);
  const changed = new Uint8Array(own.frameCount);
  const judge = (index: number): void => {
    const { index: match, status } = map.placeOf(index);
    const comparable = status !== 'removed' && own.hasPicture(index) && other.hasPicture(match);
    if (comparable ? changes.between(index, match).length > 0 : own.hasPicture(index)) changed[index] = 1;
  };
  yield* eachOf(own.frameCount, judge, 4);
  if (pages)
    return [...changed.keys()].filter((page) => changed[page] === 1).map((page) => ({ first: page, last: page }));
  const ranges: FrameRange[] = [];
  for (const range of rangesWhere(own.frameCount, (index) => changed[index] === 1)) {
    const before = ranges.at(-1);
    if (before && range.first - before.last - 1 <= BRIDGED) before.last = range.last;
    else ranges.push(range);
  }
  return ranges;
}

/**
 * The frames of one version that the other lacks, or shows differently, in order. `map` leads from `own` to `other`.
 * Another size, encode or grade is no change, and nor is a burn-in.
 */
export function changedRanges(
  own: Fingerprints,
  other: Fingerprints,
  map: FrameMap,
  burnIns: readonly Rect[],
  { clean, pages, ...task }: Task & Media = {},
): Promise<FrameRange[]> {
  return inSlices(findChanges(own, other, map, burnIns, { clean, pages }), task);
}
