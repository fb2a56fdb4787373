import { clamp } from '@/time/frames';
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

/** The smallest rectangle that holds the points, with `margin` to spare on every side. */
export function boxAround(points: Iterable<ScreenPoint>, margin = 0): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left - margin, y: top - margin, width: right - left + 2 * margin, height: bottom - top + 2 * margin };
}

/** Clockwise from the top left. */
export function cornersOf({ x, y, width, height }: Rect): ScreenPoint[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function grown({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function contains({ x, y, width, height }: Rect, point: ScreenPoint): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Null when they share no area. */
export function overlapOf(a: Rect, b: Rect): Rect | null {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** The nearest place on the picture. */
export function ontoPicture(point: ScreenPoint, frame: FrameRect): PicturePoint {
  const { x, y } = toPicture(point, frame);
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}
