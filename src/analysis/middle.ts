import { CELLS, COLUMNS, EDGE_ROWS, RECORD_BYTES, type Fingerprints } from '@/media/fingerprints/fingerprints';
import type { FrameIndex } from '@/time/frames';
import { eachOf, type Work } from './slices';

/** Frames are compared by their middle band, which counters and mattes usually leave alone. */
export const MIDDLE_CELLS = CELLS - 2 * EDGE_ROWS * COLUMNS;

/** Where a frame's middle band starts in the fingerprints' bytes. */
export const middleOf = (index: FrameIndex): number => index * RECORD_BYTES + EDGE_ROWS * COLUMNS;

/** For each frame's middle band, in levels of 255. */
export interface Levels {
  mean: Float32Array;
  /** The standard deviation. */
  contrast: Float32Array;
  /** How far a cell moved, on average, since the frame before. */
  motion: Float32Array;
}

/** The mean difference between the cells of two frames of one clip. */
export function difference({ bytes }: Fingerprints, one: FrameIndex, other: FrameIndex): number {
  let sum = 0;
  for (let i = middleOf(one), j = middleOf(other), end = i + MIDDLE_CELLS; i < end; i++, j++) {
    const gap = bytes[i] - bytes[j];
    sum += gap < 0 ? -gap : gap;
  }
  return sum / MIDDLE_CELLS;
}

export function* levelsOf(prints: Fingerprints): Work<Levels> {
  const { bytes, frameCount } = prints;
  const [mean, contrast, motion] = [0, 0, 0].map(() => new Float32Array(frameCount));
  yield* eachOf(frameCount, (index) => {
    let sum = 0;
    let squares = 0;
    for (let at = middleOf(index), end = at + MIDDLE_CELLS; at < end; at++) {
      const level = bytes[at];
      sum += level;
      squares += level * level;
    }
    mean[index] = sum / MIDDLE_CELLS;
    contrast[index] = Math.sqrt(Math.max(0, squares / MIDDLE_CELLS - (sum / MIDDLE_CELLS) ** 2));
    if (prints.hasPicture(index) && prints.hasPicture(index - 1)) motion[index] = difference(prints, index - 1, index);
  });
  return { mean, contrast, motion };
}
