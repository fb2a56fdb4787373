import { lastAtMost, type FrameIndex, type FrameRange } from '@/time/frames';

/** The indices that ascending frame numbers skip. The first number is index 0. */
export function gapsIn(numbers: readonly number[]): FrameRange[] {
  return numbers
    .slice(1)
    .map((number, i) => ({ first: numbers[i] + 1 - numbers[0], last: number - 1 - numbers[0] }))
    .filter(({ first, last }) => first <= last);
}

/** Gives a frame's place among the sequence's files, or null in a gap. */
export type PositionFinder = (index: FrameIndex) => number | null;

export function positionFinder(gaps: readonly FrameRange[]): PositionFinder {
  let missing = 0;
  const missingUpTo = gaps.map(({ first, last }) => (missing += last - first + 1));
  return (index) => {
    const gap = lastAtMost(gaps.length, (i) => gaps[i].first, index);
    if (gap < 0) return index;
    return index <= gaps[gap].last ? null : index - missingUpTo[gap];
  };
}
