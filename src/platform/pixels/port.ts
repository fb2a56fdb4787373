import type { Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import type { Picture } from '../pictures/port';

/** RGBA, a byte a channel, row by row from the top left. */
export type Rgba = Uint8Array | Uint8ClampedArray;

export const WHOLE_PICTURE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export interface PixelsPort {
  /**
   * Stretches a region (0–1 across and down) to `size`, averaging where it shrinks. Transparency, and whatever lies
   * beside the picture, reads as black.
   */
  read(picture: Picture, region: Rect, size: Size): Rgba;
}
