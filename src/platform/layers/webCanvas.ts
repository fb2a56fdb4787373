import type { Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';

/** A rectangle in points, as whole device pixels, so that the browser need not resample a canvas that lies on it. */
export function toDevicePixels({ x, y, width, height }: Rect): Rect {
  const snap = (points: number): number => Math.round(points * devicePixelRatio);
  const [left, top] = [snap(x), snap(y)];
  return { x: left, y: top, width: Math.max(1, snap(x + width) - left), height: Math.max(1, snap(y + height) - top) };
}

/** Shows a canvas of so many pixels over `box`, which is in device pixels. */
export function placeCanvas(canvas: HTMLCanvasElement, box: Rect, pixels: Size): void {
  // Assigning a size reallocates the canvas even when it is the same.
  if (canvas.width !== pixels.width) canvas.width = pixels.width;
  if (canvas.height !== pixels.height) canvas.height = pixels.height;
  const css = (length: number): string => `${length / devicePixelRatio}px`;
  Object.assign(canvas.style, {
    display: 'block',
    position: 'absolute',
    pointerEvents: 'none',
    left: css(box.x),
    top: css(box.y),
    width: css(box.width),
    height: css(box.height),
  });
}

/** A canvas comes back blank after the browser has lost it, as when the GPU resets, so `repaint` runs then. */
export function newCanvas(repaint: () => void): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.addEventListener('contextrestored', repaint);
  return canvas;
}
