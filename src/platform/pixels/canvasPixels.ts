import type { Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import { placeOfWhole } from './placeOfWhole';
import type { Rgba } from './port';

/** For browsers and their workers. */
export function canvasPixels(source: ImageBitmap | OffscreenCanvas, region: Rect, size: Size): Rgba {
  const context = new OffscreenCanvas(size.width, size.height).getContext('2d', {
    willReadFrequently: true,
    alpha: false,
  })!;
  const { x, y, width, height } = placeOfWhole(region, size);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, x, y, width, height);
  return context.getImageData(0, 0, size.width, size.height).data;
}
