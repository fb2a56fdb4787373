import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import { spanAt, type Study } from '../exposureSheet';
import { MIDDLE_CELLS, middleOf } from '../middle';

/** In levels: what rounding alone leaves between two copies of a cell. */
const NOISE = 0.15;
/** In levels. Flat pictures have no pattern to scale by, so they are compared by brightness. */
const FLAT_CONTRAST = 4;
/** No grade changes contrast by more than this factor, or brightness by more than these levels. */
const GRADE = { gain: 2, lift: 70 };
/** The misfit from which two frames are different pictures. Unrelated ones come to about 0.8. */
export const UNRELATED = 0.4;
/** The misfit up to which they show the same setup, whatever the grade and the acting. */
export const SAME_SETUP = 0.25;
/** In frames. Over this span, slow motion adds up to more than noise. */
export const LAG = 5;
/** How much more the slip counts than the misfit, which a grade or a counter disturbs. */
const SLIP_WEIGHT = 3;
/** As a multiple of what is left. A frame with no other to compare with, on either side, gets this much. */
const MOST_SLIP = 4;

/** How well a range of frames fits the other clip at one offset. Each list has a value for each frame. */
export interface Fit {
  offset: number;
  /** What is left between the two pictures once brightness and contrast agree, as a share of their contrast. */
  misfit: number[];
  /**
   * In levels: how much of that changes over the lag, backwards or forwards, whichever is less. Whatever stays put,
   * such as a grade or a matte, drops out of it, and an edit seldom spoils both ways.
   */
  slip: number[];
  /** Both together, on a logarithmic scale. Below 0 is better than no match. */
  cost: number[];
}

/** The root mean square of the differences between two frames of one clip. */
function travel({ prints: { bytes } }: Study, one: FrameIndex, other: FrameIndex): number {
  let squares = 0;
  for (let i = middleOf(one), j = middleOf(other), end = i + MIDDLE_CELLS; i < end; i++, j++) {
    const gap = bytes[i] - bytes[j];
    squares += gap * gap;
  }
  return Math.sqrt(squares / MIDDLE_CELLS);
}

/** Compares the frames of one clip with those of another. */
export class Likeness {
  /** What the last comparisons left in each cell. */
  private readonly residues = Array.from({ length: LAG }, () => new Float32Array(MIDDLE_CELLS));
  /** In levels: how far the last comparison's residue lay from the one that it replaced. */
  private slip = 0;
  private gain = 1;

  constructor(
    readonly from: Study,
    readonly to: Study,
  ) {}

  misfit(index: FrameIndex, match: FrameIndex, residue = this.residues[0]): number {
    const { from, to } = this;
    if (!from.prints.hasPicture(index) || !to.prints.hasPicture(match)) return Infinity;
    const a = from.prints.bytes;
    const b = to.prints.bytes;
    const contrast = from.levels.contrast[index] + FLAT_CONTRAST;
    const gain = clamp(contrast / (to.levels.contrast[match] + FLAT_CONTRAST), 1 / GRADE.gain, GRADE.gain);
    const meanB = to.levels.mean[match];
    const lift = meanB + clamp(from.levels.mean[index] - meanB, -GRADE.lift, GRADE.lift) - gain * meanB;
    let left = 0;
    let slip = 0;
    for (let cell = 0, i = middleOf(index), j = middleOf(match); cell < MIDDLE_CELLS; cell++) {
      const gap = a[i++] - gain * b[j++] - lift;
      const size = gap < 0 ? -gap : gap;
      // Capped, so that a counter or a changed detail cannot outweigh the rest.
      left += size < contrast ? size : contrast;
      const moved = gap - residue[cell];
      slip += moved * moved;
      residue[cell] = gap;
    }
    this.slip = Math.sqrt(slip / MIDDLE_CELLS) + NOISE;
    this.gain = gain;
    return (left / MIDDLE_CELLS + NOISE) / contrast;
  }

  /** The range must lie within one shot. */
  fit({ first, last }: FrameRange, offset: number): Fit {
    const { sheet, levels } = this.from;
    const shot = spanAt(sheet.shots, sheet.frameCount, first);
    const start = Math.max(shot.first, first - LAG);
    const misfits: number[] = [];
    const slips: number[] = [];
    for (let index = start; index <= Math.min(shot.last, last + LAG); index++) {
      const misfit = this.misfit(index, index + offset, this.residues[index % LAG]);
      slips.push(misfit + misfits[index - start - LAG] < Infinity ? this.slip : Infinity);
      misfits.push(misfit);
    }
    const fit: Fit = { offset, misfit: [], slip: [], cost: [] };
    for (let index = first; index <= last; index++) {
      const misfit = misfits[index - start];
      const contrast = levels.contrast[index] + FLAT_CONTRAST;
      const slip = Math.min(
        slips[index - start],
        slips[index - start + LAG] ?? Infinity,
        MOST_SLIP * misfit * contrast,
      );
      fit.misfit.push(misfit);
      fit.slip.push(slip);
      fit.cost.push(Math.log(misfit / UNRELATED) + SLIP_WEIGHT * Math.log(slip / contrast / UNRELATED));
    }
    return fit;
  }

  /** The share of their motion between two frames that the clips do not have in common: about 1 where none shows. */
  discord(one: FrameIndex, other: FrameIndex, offset: number): number {
    if (this.misfit(one, one + offset) + this.misfit(other, other + offset) === Infinity) return 1;
    const motion = travel(this.from, one, other) + this.gain * travel(this.to, one + offset, other + offset);
    return this.slip / (motion + NOISE);
  }
}
