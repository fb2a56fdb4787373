import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Rate } from '@/time/rate';
import type { ArcPoint } from '../records';

/** Takes a file's indices to a version's. */
export class FrameMap {
  constructor(
    private readonly frameCount: number,
    /** Null keeps each frame's position; otherwise each keeps its time. */
    private readonly rates: { from: Rate; to: Rate } | null,
  ) {}

  isOutside(index: FrameIndex): boolean {
    return this.scaled(index) !== this.index(index);
  }

  index(index: FrameIndex): FrameIndex {
    return clamp(this.scaled(index), 0, this.frameCount - 1);
  }

  /** A single frame stays one; a range lasts until the time at which its last frame ended. */
  range({ first, last }: FrameRange): FrameRange {
    const start = this.index(first);
    return {
      first: start,
      last: first === last ? start : clamp(this.scaled(last + 1) - 1, start, this.frameCount - 1),
    };
  }

  /** Of the points that land on one frame, the first stays. */
  arc(points: readonly ArcPoint[]): ArcPoint[] {
    return points
      .map((point) => ({ ...point, index: this.index(point.index) }))
      .filter(({ index }, position, mapped) => index !== mapped[position - 1]?.index);
  }

  private scaled(index: FrameIndex): number {
    if (!this.rates) return index;
    const { from, to } = this.rates;
    return Math.round((index * to.num * from.den) / (to.den * from.num));
  }
}
