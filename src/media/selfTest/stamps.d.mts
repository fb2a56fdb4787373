export const BITS: number;
export const COLUMNS: number;
export const ROWS: number;

/** A stamp's number, and its box in pixels. */
export interface Stamp {
  value: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Every upright stamp in a picture, left to right. `rgb` has three bytes a pixel, or four with alpha. */
export function readStamps(picture: { width: number; height: number; rgb: ArrayLike<number> }): Stamp[];
