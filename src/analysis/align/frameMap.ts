import type { FrameIndex } from '@/time/frames';

/**
 * Where a frame is in the other version. An unsure `index` is the best guess. A removed frame's is where it would have
 * been, going by the frames around it.
 */
export interface Place {
  index: FrameIndex;
  status: 'sure' | 'unsure' | 'removed';
}

const STATUSES = ['removed', 'unsure', 'sure'] as const;

/** A place for every frame of one version. */
export class FrameMap {
  private readonly indices: Int32Array;
  private readonly statuses: Uint8Array;

  constructor(readonly frameCount: number) {
    this.indices = new Int32Array(frameCount);
    this.statuses = new Uint8Array(frameCount);
  }

  placeOf(index: FrameIndex): Place {
    return { index: this.indices[index], status: STATUSES[this.statuses[index]] };
  }

  offsetAt(index: FrameIndex): number {
    return this.indices[index] - index;
  }

  isSure(index: FrameIndex): boolean {
    return STATUSES[this.statuses[index]] === 'sure';
  }

  set(index: FrameIndex, match: FrameIndex, status: Place['status']): void {
    this.indices[index] = match;
    this.statuses[index] = STATUSES.indexOf(status);
  }
}
