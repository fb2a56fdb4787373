import { CELLS, RECORD_BYTES, type Fingerprints } from '@/media/fingerprints/fingerprints';
import type { Task } from '@/platform/files/port';
import { lastAtMost, type FrameIndex, type FrameRange } from '@/time/frames';
import { findBreaks } from './cuts';
import { findDrawings } from './drawings';
import { MIDDLE_CELLS, levelsOf, middleOf, type Levels } from './middle';
import { rangesWhere } from './numbers';
import { heldOverGaps } from './shortGaps';
import { inSlices, stage, type Work } from './slices';

/** In levels. No cell of a black frame's middle band is brighter. */
const BLACK = 12;
/** A black frame may carry a counter on this share of its cells. */
const COUNTER_SHARE = 0.1;

/** Every list is in order. */
export interface ExposureSheet {
  frameCount: number;
  /** The first frame of each shot, beginning with 0. A flash inside a shot does not end it. */
  shots: FrameIndex[];
  /** The first frame of each drawing, beginning with 0. One that lasts a frame is on ones, two on twos, and so on. */
  drawings: FrameIndex[];
  black: FrameRange[];
  /** Single frames that belong with neither neighbour. */
  flashes: FrameIndex[];
}

/** The shot or drawing that holds a frame, given their first frames. */
export function spanAt(starts: readonly FrameIndex[], frameCount: number, index: FrameIndex): FrameRange {
  const position = lastAtMost(starts.length, (at) => starts[at], index);
  return { first: starts[position], last: (starts[position + 1] ?? frameCount) - 1 };
}

function isBlack(prints: Fingerprints, { mean }: Levels, index: FrameIndex): boolean {
  if (mean[index] > BLACK || !prints.hasPicture(index)) return false;
  const litFrom = (start: number, count: number): number => {
    let lit = 0;
    for (let at = start; at < start + count; at++) if (prints.bytes[at] > BLACK) lit++;
    return lit;
  };
  return litFrom(middleOf(index), MIDDLE_CELLS) === 0 && litFrom(index * RECORD_BYTES, CELLS) <= COUNTER_SHARE * CELLS;
}

/** A clip's fingerprints, with all that is learnt from them alone. */
export interface Study {
  /** With short gaps filled. */
  prints: Fingerprints;
  levels: Levels;
  sheet: ExposureSheet;
}

const studies = new WeakMap<Fingerprints, Study>();

export function* studyOf(taken: Fingerprints): Work<Study> {
  const known = studies.get(taken);
  if (known) return known;
  const prints = heldOverGaps(taken);
  const { frameCount } = prints;
  const levels = yield* stage(levelsOf(prints), 0, 0.7);
  const { cuts, flashes } = yield* stage(findBreaks(prints, levels), 0.7, 0.8);
  const drawings = yield* stage(findDrawings(prints), 0.9, 0.9);
  const black = rangesWhere(frameCount, (index) => isBlack(prints, levels, index));
  const study = { prints, levels, sheet: { frameCount, shots: [0, ...cuts], drawings, black, flashes } };
  studies.set(taken, study);
  return study;
}

export async function exposureSheetOf(prints: Fingerprints, task?: Task): Promise<ExposureSheet> {
  return (await inSlices(studyOf(prints), task)).sheet;
}
