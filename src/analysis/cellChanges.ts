import { CELLS, RECORD_BYTES, type Fingerprints } from '@/media/fingerprints/fingerprints';
import { clamp, type FrameIndex } from '@/time/frames';
import { LinearFit, quantile } from './numbers';

/** In levels: the bounds on how far from the grade a cell must lie to have changed. */
const LIMIT = { least: 8, most: 24 };

/** Within those bounds, it must lie `times` as far as all but the furthest cells do; `share` of them are nearer. */
export interface Tolerance {
  share: number;
  times: number;
  /** In levels: a lower bound of its own, at which every frame is first tried. */
  least?: number;
}

const REFITS = 3;

/** Finds the cells in which two matched frames differ by more than a grade. */
export class CellChanges {
  /** The second version's level for each of the first's. A grade lasts, so it is fitted again only when it fails. */
  private readonly curve = Float32Array.from({ length: 256 }, (_, level) => level);
  private limit = LIMIT.least;

  constructor(
    private readonly first: Fingerprints,
    private readonly second: Fingerprints,
    private readonly tolerance: Tolerance,
    private readonly cells: readonly number[] = Array.from({ length: CELLS }, (_, cell) => cell),
  ) {}

  between(index: FrameIndex, match: FrameIndex): number[] {
    // One heavily changed frame must not hide a faint change in the next.
    this.limit = this.tolerance.least ?? this.limit;
    if (this.strays(index, match).length === 0) return [];
    this.fitCurve(index, match);
    return this.strays(index, match);
  }

  private strays(index: FrameIndex, match: FrameIndex): number[] {
    const { cells, curve, limit } = this;
    const [a, b] = [this.first.bytes, this.second.bytes];
    const [i, j] = [index * RECORD_BYTES, match * RECORD_BYTES];
    const strays: number[] = [];
    for (let at = 0; at < cells.length; at++) {
      const gap = b[j + cells[at]] - curve[a[i + cells[at]]];
      if (gap > limit || gap < -limit) strays.push(cells[at]);
    }
    return strays;
  }

  private fitCurve(index: FrameIndex, match: FrameIndex): void {
    const { cells, curve } = this;
    const from = cells.map((cell) => this.first.bytes[index * RECORD_BYTES + cell]);
    const to = cells.map((cell) => this.second.bytes[match * RECORD_BYTES + cell]);
    const termsOf = (level: number): number[] => [1, level / 128 - 1, (level / 128 - 1) ** 2];
    const lift = quantile(
      to.map((level, i) => level - from[i]),
      0.5,
    );
    let gaps = to.map((level, i) => Math.abs(level - from[i] - lift));
    for (let refit = 0; refit < REFITS; refit++) {
      const usual = quantile(gaps, 0.5) + 0.5;
      const fit = new LinearFit(3);
      // Cells that changed must not bend the curve towards themselves.
      from.forEach((level, i) => fit.add(termsOf(level), to[i] - level, 1 / (1 + (gaps[i] / (3 * usual)) ** 2) ** 2));
      const [constant, slope, bend] = fit.solve(0.001);
      for (let level = 0; level < 256; level++) {
        const x = level / 128 - 1;
        curve[level] = clamp(level + constant + slope * x + bend * x * x, 0, 255);
      }
      gaps = to.map((level, i) => Math.abs(level - curve[from[i]]));
    }
    this.limit = clamp(
      this.tolerance.times * quantile(gaps, this.tolerance.share),
      this.tolerance.least ?? LIMIT.least,
      LIMIT.most,
    );
  }
}
