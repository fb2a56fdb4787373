import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '@/notes/frameRect';
import { drawStretched, type Sampling } from '@/platform/pictures/drawStretched';
import type { Picture } from '@/platform/pictures/port';

/** Stretches the picture over `frame`. One with alpha shows over black. */
export function paintPicture(canvas: SkCanvas, picture: Picture, frame: Rect, sampling: Sampling = {}): void {
  const black = Skia.Paint();
  canvas.drawRect(frame, black);
  black.dispose();
  drawStretched(canvas, picture.image(), frame, sampling);
}
