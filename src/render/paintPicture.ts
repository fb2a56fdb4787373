import { FilterMode, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '@/notes/frameRect';
import type { Picture } from '@/platform/pictures/port';
import { stretchOver } from './markupScene';

export interface Sampling {
  /** Shows pixels as squares. */
  crisp?: boolean;
  /** Averages all the pixels of a picture that is drawn small, at some cost. */
  fine?: boolean;
}

/** Stretches the picture over `frame`. One with alpha shows over black. */
export function paintPicture(canvas: SkCanvas, picture: Picture, frame: Rect, { crisp, fine }: Sampling = {}): void {
  const black = Skia.Paint();
  canvas.drawRect(frame, black);
  black.dispose();
  stretchOver(canvas, frame, picture);
  // `drawImageRectOptions` would ignore the mipmaps, and thin lines would drop out.
  const filter = crisp ? FilterMode.Nearest : FilterMode.Linear;
  canvas.drawImageOptions(picture.image(), 0, 0, filter, fine ? MipmapMode.Linear : MipmapMode.None);
  canvas.restore();
}
