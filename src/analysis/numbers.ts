import type { FrameRange } from '@/time/frames';

/** The value that a share (0–1) of the others lie below; 0 when there are none. */
export function quantile(values: ArrayLike<number>, share: number): number {
  return Float32Array.from(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;
}

export const lengthOf = ({ first, last }: FrameRange): number => last - first + 1;

/** The longest ranges within `count` frames on which `holds` is true throughout, in order. */
export function rangesWhere(count: number, holds: (index: number) => boolean): FrameRange[] {
  const ranges: FrameRange[] = [];
  let open: FrameRange | null = null;
  for (let index = 0; index < count; index++) {
    if (!holds(index)) open = null;
    else if (open) open.last = index;
    else ranges.push((open = { first: index, last: index }));
  }
  return ranges;
}

/** Least squares, a sample at a time: the weights of the terms whose sum comes nearest to the targets. */
export class LinearFit {
  /** The normal equations, each row ending in its right-hand side. */
  private readonly rows: Float64Array[];

  constructor(private readonly termCount: number) {
    this.rows = Array.from({ length: termCount }, () => new Float64Array(termCount + 1));
  }

  add(terms: readonly number[], target: number, weight = 1): void {
    for (let i = 0; i < this.termCount; i++) {
      const row = this.rows[i];
      const weighted = terms[i] * weight;
      for (let j = 0; j < this.termCount; j++) row[j] += weighted * terms[j];
      row[this.termCount] += weighted * target;
    }
  }

  /** `stiffness` draws each weight towards 0, which also settles those that the samples leave open. */
  solve(stiffness: number): number[] {
    const { rows, termCount } = this;
    rows.forEach((row, i) => (row[i] += stiffness));
    rows.forEach((pivot, i) => {
      for (const row of rows) {
        const factor = row === pivot ? 0 : row[i] / pivot[i];
        for (let j = i; j <= termCount; j++) row[j] -= factor * pivot[j];
      }
    });
    return rows.map((row, i) => row[termCount] / row[i]);
  }
}
