import type { ExposureSheet } from '@/analysis/exposureSheet';
import { lengthOf } from '@/analysis/numbers';
import type { FrameIndex, FrameRange } from '@/time/frames';

export const CADENCES = ['ones', 'twos', 'threes', 'hold'] as const;
export type Cadence = (typeof CADENCES)[number];

export function cadenceOf(drawing: FrameRange): Cadence {
  return CADENCES[Math.min(lengthOf(drawing), CADENCES.length) - 1];
}

/** The stretches that are on each cadence, in order. Every hold is one of its own. */
export function cadenceRuns({ drawings, frameCount }: ExposureSheet): Record<Cadence, FrameRange[]> {
  const runs: Record<Cadence, FrameRange[]> = { ones: [], twos: [], threes: [], hold: [] };
  drawings.forEach((first, at) => {
    const drawing = { first, last: (drawings[at + 1] ?? frameCount) - 1 };
    const cadence = cadenceOf(drawing);
    const before = runs[cadence].at(-1);
    if (cadence !== 'hold' && before?.last === first - 1) before.last = drawing.last;
    else runs[cadence].push(drawing);
  });
  return runs;
}

/** Each flash, and the first frame of each stretch of black, in order. */
export function flagsOf({ black, flashes }: ExposureSheet): FrameIndex[] {
  return [...new Set([...black.map(({ first }) => first), ...flashes])].sort((a, b) => a - b);
}
