import type { Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import { partOf } from '@/notes/placing';
import type { Source } from './picturePort';

/** Shows `crop`, which is in the pixels of a picture of size `grid`, on a canvas of `size`. */
export interface SampleWindow {
  grid: Size;
  crop: Rect;
  size: Size;
  mirrored?: boolean;
  /** Whether to average all the pixels of a picture that is drawn small, at some cost. */
  fine?: boolean;
}

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** Stretches the image over a place in the grid. One with alpha shows over black, and not over the frame before. */
export function sample(
  context: Context,
  image: ImageBitmap | OffscreenCanvas,
  place: Rect,
  window: SampleWindow,
): void {
  const { grid, crop, size, mirrored, fine } = window;
  const [across, down] = [size.width / crop.width, size.height / crop.height];
  const whole = { x: -crop.x * across, y: -crop.y * down, width: grid.width * across, height: grid.height * down };
  const { x, y, width, height } = partOf(whole, place);
  context.setTransform(mirrored ? -1 : 1, 0, 0, 1, mirrored ? size.width : 0, 0);
  // Down to half size, the cheapest filter still reads every pixel.
  context.imageSmoothingQuality = fine && width * 2 < image.width ? 'medium' : 'low';
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(image, x, y, width, height);
}

let scratch: OffscreenCanvasRenderingContext2D | undefined;

/** Null gives black. */
export function samplePixels(source: Source | null, window: SampleWindow): ImageData {
  const { width, height } = window.size;
  if (!source) return new ImageData(width, height);
  scratch ??= new OffscreenCanvas(width, height).getContext('2d', { alpha: false, willReadFrequently: true })!;
  // It only grows, since assigning a size reallocates it.
  if (scratch.canvas.width < width) scratch.canvas.width = width;
  if (scratch.canvas.height < height) scratch.canvas.height = height;
  scratch.save();
  scratch.beginPath();
  scratch.rect(0, 0, width, height);
  scratch.clip();
  sample(scratch, source.picture.bitmap!, source.place, window);
  scratch.restore();
  return scratch.getImageData(0, 0, width, height);
}
