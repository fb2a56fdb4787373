import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Study } from '../exposureSheet';
import { MIDDLE_CELLS, difference, middleOf } from '../middle';

/** In levels: what rounding and encoding alone leave between two copies of a cell. */
const NOISE = 0.25;
/** In levels. Flat pictures have no pattern to scale by, so they are compared by brightness. */
const FLAT_CONTRAST = 4;
/** No grade changes contrast by more than this factor, or brightness by more than these levels. */
const GRADE = { gain: 2, lift: 70 };
/** The misfit from which two frames are different pictures. Unrelated ones come to about 0.8. */
export const UNRELATED = 0.4;
/** How much more the motion counts than the pattern, which a grade disturbs. */
const MOTION_WEIGHT = 2;

/** How well a range of frames fits the other clip at one offset. Each list has a value for each frame. */
export interface Fit {
  offset: number;
  /** What is left between the two pictures once brightness and contrast agree, as a share of their contrast. */
  misfit: number[];
  /** The share of their motion, to the better neighbour, that the two do not have in common; 1 where none shows. */
  discord: number[];
  /** Both together, on a logarithmic scale. Below 0 is better than no match. */
  cost: number[];
}

/** Compares the frames of one clip with those of another. */
export class Likeness {
  /** What was left in each cell by the last comparison. */
  private readonly residue = new Float32Array(MIDDLE_CELLS);
  /** In levels: how far the last comparison's residue lay from the one before. */
  private residueChange = 0;
  private gain = 1;

  constructor(
    readonly from: Study,
    readonly to: Study,
  ) {}

  misfit(index: FrameIndex, match: FrameIndex): number {
    const { from, to, residue } = this;
    if (!from.prints.hasPicture(index) || !to.prints.hasPicture(match)) return Infinity;
    const [a, b] = [from.prints.bytes, to.prints.bytes];
    const contrast = from.levels.contrast[index] + FLAT_CONTRAST;
    const gain = clamp(contrast / (to.levels.contrast[match] + FLAT_CONTRAST), 1 / GRADE.gain, GRADE.gain);
    const meanB = to.levels.mean[match];
    const lift = meanB + clamp(from.levels.mean[index] - meanB, -GRADE.lift, GRADE.lift) - gain * meanB;
    let left = 0;
    let change = 0;
    for (let cell = 0, i = middleOf(index), j = middleOf(match); cell < MIDDLE_CELLS; cell++) {
      const gap = a[i++] - gain * b[j++] - lift;
      const size = gap < 0 ? -gap : gap;
      // Capped, so that a counter or a changed detail cannot outweigh the rest.
      left += size < contrast ? size : contrast;
      const moved = gap - residue[cell];
      change += moved < 0 ? -moved : moved;
      residue[cell] = gap;
    }
    this.residueChange = change / MIDDLE_CELLS;
    this.gain = gain;
    return (left / MIDDLE_CELLS + NOISE) / contrast;
  }

  fit({ first, last }: FrameRange, offset: number): Fit {
    const misfits: number[] = [];
    /** Between each frame and the one before. */
    const discords: number[] = [];
    let before = this.misfit(first - 1, first - 1 + offset);
    for (let index = first; index <= last + 1; index++) {
      const misfit = this.misfit(index, index + offset);
      const motion = this.from.levels.motion[index] + this.gain * this.to.levels.motion[index + offset];
      discords.push(misfit + before < Infinity ? Math.min(1, (this.residueChange + NOISE) / (motion + NOISE)) : 1);
      misfits.push(misfit);
      before = misfit;
    }
    const misfit = misfits.slice(0, -1);
    // An edit spoils the motion on one side of a frame, but seldom on both.
    const discord = misfit.map((_, i) => Math.min(discords[i], discords[i + 1]));
    const cost = misfit.map((value, i) => Math.log(value / UNRELATED) + MOTION_WEIGHT * Math.log(discord[i]));
    return { offset, misfit, discord, cost };
  }

  /** The discord between two frames that lie further apart, where slow motion has added up to more than noise. */
  discordBetween(one: FrameIndex, other: FrameIndex, offset: number): number {
    if (this.misfit(one, one + offset) + this.misfit(other, other + offset) === Infinity) return 1;
    const motion =
      difference(this.from.prints, one, other) + this.gain * difference(this.to.prints, one + offset, other + offset);
    return (this.residueChange + NOISE) / (motion + NOISE);
  }
}
