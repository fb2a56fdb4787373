import { lumaOf } from '@/media/fingerprints/fingerprints';
import { quantile } from '../numbers';
import { sideOf, type Patch } from './patch';
import type { ErrorAt, Template } from './search';

// Called millions of times a frame, where looking up the global would cost more than the call.
const { abs } = Math;

/** In levels. A sample this near to the paper's is paper. */
const GRAIN = 4;
/** The share of a line drawing that is bare paper. */
const LEAST_PAPER = 0.55;
/** Of the patch's reach: how far lines are smeared, so that they still overlap when they have been drawn afresh. */
const SMEAR = 1 / 6;
/** Of the patch's reach: where the lines must lie that make a thing. Further out they would count for too little. */
const HEART = 0.6;
/** Of the patch's reach: the most that a line extends either side of its middle, and that a tap may miss it by. */
const THIN = 0.28;
const SECTORS = 8;
/** The error where no ink is shared. One line is much like another, so little must be enough to lose the thing. */
const STRANGER = 0.75;

function paperOf(luma: Uint8Array): { level: number; share: number } {
  const level = quantile(luma, 0.5);
  return { level, share: luma.filter((each) => abs(each - level) <= GRAIN).length / luma.length };
}

/** How far each sample is from the paper's level. There is no ink beside the picture. */
function inkOf(patch: Patch, paper: number): Float32Array {
  const { onPicture } = patch;
  const side = sideOf(patch);
  return Float32Array.from(lumaOf(patch.rgba), (level, at) =>
    onPicture(at % side, Math.floor(at / side)) ? Math.max(0, abs(level - paper) - GRAIN) : 0,
  );
}

function smeared(inks: Float32Array, side: number, radius: number): Float32Array {
  /** Smears the rows, and turns them into columns. */
  function pass(rows: Float32Array): Float32Array {
    const turned = new Float32Array(rows.length);
    rows.forEach((ink, at) => {
      if (ink === 0) return;
      const [row, column] = [Math.floor(at / side), at % side];
      for (let to = Math.max(0, column - radius); to <= column + radius && to < side; to++)
        turned[to * side + row] += ink * (radius + 1 - abs(to - column));
    });
    return turned;
  }
  return pass(pass(inks));
}

/** Whether a tap is on a thin line, or just beside one, on plain paper. */
export function isOnLine(patch: Patch): boolean {
  const paper = paperOf(lumaOf(patch.rgba));
  const [inks, side] = [inkOf(patch, paper.level), sideOf(patch)];
  const away = Math.round(patch.reach * THIN);
  const isNear = smeared(inks, side, away)[inks.length >> 1] > 0;
  const isThick = inks.some(
    (ink, at) =>
      ink > 0 && [1, side - 1, side, side + 1].every((step) => inks[at + away * step] * inks[at - away * step] > 0),
  );
  return paper.share >= LEAST_PAPER && isNear && !isThick;
}

/** A place in a line drawing, which has no colour of its own and is known by the lines around it. */
export class LineTemplate implements Template {
  readonly isThing: boolean;
  private readonly paper: number;
  private readonly samples: { dx: number; dy: number; ink: number; weight: number }[] = [];

  /** Unless the tap was `onLine`, lines must enclose it. */
  constructor(
    readonly patch: Patch,
    onLine: boolean,
  ) {
    const [{ reach }, side] = [patch, sideOf(patch)];
    const { level, share } = paperOf(lumaOf(patch.rgba));
    this.paper = level;
    const lines = inkOf(patch, level);
    const inkedSectors = new Set<number>();
    this.smearedIn(patch).forEach((ink, at) => {
      const [dx, dy] = [(at % side) - reach, Math.floor(at / side) - reach];
      const out = Math.hypot(dx, dy) / reach;
      if (out < 1) this.samples.push({ dx, dy, ink, weight: 1 - out ** 2 });
      const turns = Math.atan2(dy, dx) / (2 * Math.PI) + 1;
      if (lines[at] > 0 && out < HEART) inkedSectors.add(Math.round(turns * SECTORS) % SECTORS);
    });
    this.isThing = share >= LEAST_PAPER && (onLine || inkedSectors.size === SECTORS);
  }

  errorsIn(area: Patch): ErrorAt {
    const { samples } = this;
    const [seen, side] = [this.smearedIn(area), sideOf(area)];
    return (x, y) => {
      const middle = (area.reach + y) * side + area.reach + x;
      let apart = 0;
      let total = 0;
      for (let i = 0; i < samples.length; i++) {
        const { dx, dy, ink, weight } = samples[i];
        const there = seen[middle + dy * side + dx];
        apart += weight * abs(there - ink);
        total += weight * (there + ink);
      }
      return total > 0 ? (STRANGER * apart) / total : STRANGER;
    };
  }

  private smearedIn(area: Patch): Float32Array {
    return smeared(inkOf(area, this.paper), sideOf(area), Math.round(this.patch.reach * SMEAR));
  }
}
