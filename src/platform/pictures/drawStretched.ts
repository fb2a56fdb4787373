import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Rect } from '@/notes/frameRect';

export interface Sampling {
  /** Shows pixels as squares. */
  crisp?: boolean;
  /** Averages all the pixels of a picture that is drawn small, at some cost. */
  fine?: boolean;
}

/** `drawImageRectOptions` would ignore the mipmaps, and thin lines would drop out. */
export function drawStretched(canvas: SkCanvas, image: SkImage, place: Rect, { crisp, fine }: Sampling): void {
  canvas.save();
  canvas.translate(place.x, place.y);
  canvas.scale(place.width / image.width(), place.height / image.height());
  const filter = crisp ? FilterMode.Nearest : FilterMode.Linear;
  canvas.drawImageOptions(image, 0, 0, filter, fine ? MipmapMode.Linear : MipmapMode.None);
  canvas.restore();
}
