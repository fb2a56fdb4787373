import type { Size } from '@/notes/geometry';
import type { Rgba } from '@/platform/pixels/port';
import type { FrameIndex } from '@/time/frames';

/** A fingerprint is taken from the frame stretched to this size, whatever its shape. */
export const SAMPLE_SIZE: Size = { width: 64, height: 48 };
export const COLUMNS = 16;
export const ROWS = 12;
export const CELLS = COLUMNS * ROWS;
/** Rows of cells in the top band and in the bottom one, where counters and mattes usually lie. */
export const EDGE_ROWS = 2;
export const BANDS = { top: 0, middle: 1, bottom: 2 } as const;
export type Band = keyof typeof BANDS;

/**
 * A frame's record: each cell's mean luma, row by row; for each band, the most that one sample's luma moved since the
 * frame before; and the record's state.
 */
export const RECORD_BYTES = CELLS + 4;
const STEPS_AT = CELLS;
const STATE_AT = CELLS + 3;
const STATE = { untaken: 0, picture: 1, noPicture: 2 };
const SAMPLES_A_SIDE = SAMPLE_SIZE.width / COLUMNS;
const LARGEST_STEP = 255;

export function lumaOf(sample: Rgba): Uint8Array {
  const luma = new Uint8Array(sample.length / 4);
  for (let i = 0, at = 0; i < luma.length; i++, at += 4) {
    luma[i] = (54 * sample[at] + 183 * sample[at + 1] + 19 * sample[at + 2] + 128) >> 8;
  }
  return luma;
}

export function bandOfRow(row: number): Band {
  return row < EDGE_ROWS ? 'top' : row < ROWS - EDGE_ROWS ? 'middle' : 'bottom';
}

/** A tiny likeness of every frame of a clip. */
export class Fingerprints {
  /** Frame i's cells start at `i * RECORD_BYTES`. */
  readonly bytes: Uint8Array;

  constructor(readonly frameCount: number) {
    this.bytes = new Uint8Array(frameCount * RECORD_BYTES);
  }

  isTaken(index: FrameIndex): boolean {
    return this.bytes[index * RECORD_BYTES + STATE_AT] !== STATE.untaken;
  }

  /** False for a missing or unreadable frame, and beyond the clip's ends. */
  hasPicture(index: FrameIndex): boolean {
    return index >= 0 && index < this.frameCount && this.bytes[index * RECORD_BYTES + STATE_AT] === STATE.picture;
  }

  /** In levels of 255. */
  step(index: FrameIndex, band: Band): number {
    return this.bytes[index * RECORD_BYTES + STEPS_AT + BANDS[band]];
  }

  /** Gives a frame the picture of the one before it, unmoved. */
  repeat(index: FrameIndex): void {
    const start = index * RECORD_BYTES;
    this.bytes.copyWithin(start, start - RECORD_BYTES, start).fill(0, start + STEPS_AT, start + STATE_AT);
  }

  /** From the luma of a frame's sample and of the one before it. Null stands for a frame with no picture. */
  take(index: FrameIndex, luma: Uint8Array | null, before: Uint8Array | null): void {
    const record = this.bytes.subarray(index * RECORD_BYTES, (index + 1) * RECORD_BYTES).fill(0);
    record[STATE_AT] = luma ? STATE.picture : STATE.noPicture;
    if (!luma) return;
    const { width } = SAMPLE_SIZE;
    for (let cell = 0; cell < CELLS; cell++) {
      const row = Math.floor(cell / COLUMNS);
      const corner = (row * width + (cell % COLUMNS)) * SAMPLES_A_SIDE;
      let sum = 0;
      let step = before ? 0 : LARGEST_STEP;
      for (let line = corner; line < corner + SAMPLES_A_SIDE * width; line += width) {
        for (let at = line; at < line + SAMPLES_A_SIDE; at++) {
          sum += luma[at];
          const move = before ? luma[at] - before[at] : 0;
          if (move > step) step = move;
          else if (-move > step) step = -move;
        }
      }
      record[cell] = Math.round(sum / SAMPLES_A_SIDE ** 2);
      const stepAt = STEPS_AT + BANDS[bandOfRow(row)];
      if (step > record[stepAt]) record[stepAt] = step;
    }
  }
}
