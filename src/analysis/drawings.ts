import type { Band, Fingerprints } from '@/media/fingerprints/fingerprints';
import type { FrameIndex } from '@/time/frames';
import { MIDDLE_CELLS, middleOf } from './middle';
import { eachOf, type Work } from './slices';

/** In levels. Encoding moves a held picture's samples by up to `quiet`, or up to `noisy` just after a large change. */
const STEP = { quiet: 3, noisy: 20 };
/** A step between those two is noise when it is under this share of a step before it, and no like motion follows. */
const NOISE_SHARE = 0.25;
/** In frames. */
const REACH = 3;
/** In levels. Steps too small to count add up to a new drawing once a cell has moved this far. */
const DRIFT = 3;
/** A band holds a counter if it changes on this share of the frames where the middle is still. */
const COUNTER_SHARE = 0.8;
const LEAST_STILL_FRAMES = 6;

/** The most that one cell of the middle band differs between two frames, in levels. */
function largestGap({ bytes }: Fingerprints, one: FrameIndex, other: FrameIndex): number {
  let largest = 0;
  for (let i = middleOf(one), j = middleOf(other), end = i + MIDDLE_CELLS; i < end; i++, j++) {
    const gap = bytes[i] - bytes[j];
    if (gap > largest) largest = gap;
    else if (-gap > largest) largest = -gap;
  }
  return largest;
}

function* bandsWithoutCounter(prints: Fingerprints): Work<Band[]> {
  const ticks = { top: 0, bottom: 0 };
  const edges = ['top', 'bottom'] as const;
  let still = 0;
  yield* eachOf(prints.frameCount, (index) => {
    if (!prints.hasPicture(index) || prints.step(index, 'middle') > STEP.quiet) return;
    still++;
    for (const band of edges) if (prints.step(index, band) > STEP.quiet) ticks[band]++;
  });
  return ['middle', ...edges.filter((band) => still < LEAST_STILL_FRAMES || ticks[band] < COUNTER_SHARE * still)];
}

/** The first frame of each run of frames that show one picture. */
export function* findDrawings(prints: Fingerprints): Work<FrameIndex[]> {
  const bands = yield* bandsWithoutCounter(prints);
  const steps = new Uint8Array(prints.frameCount);
  yield* eachOf(prints.frameCount, (index) => {
    for (const band of bands) steps[index] = Math.max(steps[index], prints.step(index, band));
  });
  const largestIn = (from: number, to: number): number => Math.max(0, ...steps.subarray(Math.max(0, from), to));
  const isNoise = (index: FrameIndex): boolean =>
    steps[index] <= STEP.quiet ||
    (steps[index] <= STEP.noisy &&
      steps[index] < NOISE_SHARE * largestIn(index - REACH, index) &&
      (steps[index + 1] <= STEP.quiet || steps[index] < NOISE_SHARE * largestIn(index + 1, index + 1 + REACH)));
  const starts = [0];
  yield* eachOf(prints.frameCount, (index) => {
    const start = starts[starts.length - 1];
    const repeats =
      prints.hasPicture(index) === prints.hasPicture(start) &&
      isNoise(index) &&
      largestGap(prints, start, index) <= DRIFT;
    if (index > 0 && !repeats) starts.push(index);
  });
  return starts;
}
