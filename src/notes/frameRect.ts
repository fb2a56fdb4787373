import type { PicturePoint, ScreenPoint, Size } from './geometry';

/** On the stage or in an export; `x` and `y` are its top left corner. */
export interface Rect extends Size {
  x: number;
  y: number;
}

/** Where the whole picture lies. */
export interface FrameRect extends Rect {
  /** The picture's left edge is at the rectangle's right. */
  mirrored?: boolean;
}

export function toScreen(point: PicturePoint, frame: FrameRect): ScreenPoint {
  return { x: frame.x + (frame.mirrored ? 1 - point.x : point.x) * frame.width, y: frame.y + point.y * frame.height };
}

/** Outside 0–1 for a point beside the picture. */
export function toPicture(point: ScreenPoint, frame: FrameRect): PicturePoint {
  const x = (point.x - frame.x) / frame.width;
  return { x: frame.mirrored ? 1 - x : x, y: (point.y - frame.y) / frame.height };
}

export function distance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The whole units that the rectangle touches between the origin and `limit`; null when there are none. */
export function cellsWithin(rect: Rect, limit: Size): Rect | null {
  const x = Math.max(0, Math.floor(rect.x));
  const y = Math.max(0, Math.floor(rect.y));
  const width = Math.min(Math.ceil(limit.width), Math.ceil(rect.x + rect.width)) - x;
  const height = Math.min(Math.ceil(limit.height), Math.ceil(rect.y + rect.height)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
