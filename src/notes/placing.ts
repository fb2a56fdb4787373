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
