import type { Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';

/** Where to draw a whole picture so that its region fills a canvas. */
export function placeOfWhole(region: Rect, canvas: Size): Rect {
  const [width, height] = [canvas.width / region.width, canvas.height / region.height];
  return { x: -region.x * width, y: -region.y * height, width, height };
}
