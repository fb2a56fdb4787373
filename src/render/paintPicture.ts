import { FilterMode, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '@/notes/frameRect';
import type { Picture } from '@/platform/pictures/port';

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
  canvas.drawImageRectOptions(
    picture.image(),
    { x: 0, y: 0, width: picture.width, height: picture.height },
    frame,
    crisp ? FilterMode.Nearest : FilterMode.Linear,
    fine ? MipmapMode.Linear : MipmapMode.None,
  );
}
