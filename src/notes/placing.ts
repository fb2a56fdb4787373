import type { Rect } from './frameRect';
import type { Size } from './geometry';

// A place is a rectangle in fractions of another's width and height.

export const WHOLE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** The place of the largest centred rectangle of that shape inside `outer`. */
export function fitted(shape: Size, outer: Size): Rect {
  const ratio = (shape.width * outer.height) / (shape.height * outer.width);
  const [width, height] = ratio > 1 ? [1, 1 / ratio] : [ratio, 1];
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

export function partOf<R extends Rect>(rect: R, place: Rect): R {
  return {
    ...rect,
    x: rect.x + place.x * rect.width,
    y: rect.y + place.y * rect.height,
    width: place.width * rect.width,
    height: place.height * rect.height,
  };
}

/** Null when they do not meet. */
export function overlap(a: Rect, b: Rect): Rect | null {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
