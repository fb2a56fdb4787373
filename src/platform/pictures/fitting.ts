import type { Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';

export const sameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

/** In whole pixels, and at least one each way. */
export function scaledBy({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Never enlarges. */
export function shrunkTo(size: Size, longestSide: number): Size {
  return scaledBy(size, Math.min(1, longestSide / Math.max(size.width, size.height)));
}

/** Where a picture lies when it is centred in a frame, whole and as large as will fit. */
export function fittedIn(frame: Size, picture: Size): Rect {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}
