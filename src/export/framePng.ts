import { ImageFormat, type SkTypeface } from '@shopify/react-native-skia';
import type { PinnedNote } from '@/notes/pins';
import { lettering } from '@/platform/lettering/lettering';
import { pinPainting } from '@/render/paintPin';
import type { Size } from '@/notes/geometry';
import { paintImage } from '@/platform/pictures/paintImage';
import type { Picture, PicturesPort } from '@/platform/pictures/port';
import type { Overlay } from '@/render/overlay';
import { paintPicture } from '@/render/paintPicture';

export interface FrameScene {
  picture: Picture;
  /** The upright frame's, in square pixels. */
  size: Size;
  overlay: Overlay | null;
}

export async function encodeFrame({ picture, size, overlay }: FrameScene, pictures: PicturesPort): Promise<Uint8Array> {
  const frame = { x: 0, y: 0, width: size.width, height: size.height };
  const image = paintImage(size, (canvas) => {
    paintPicture(canvas, picture, frame);
    overlay?.paint(canvas, frame);
  });
  try {
    return await pictures.encode(image, size, { format: 'png' });
  } finally {
    image.dispose();
  }
}

/** Pins alone. Use `encodeFrame`. */
export function framePng({
  picture,
  size,
  pins,
  typeface,
}: {
  picture: Picture;
  size: Size;
  pins: readonly PinnedNote[];
  typeface: SkTypeface;
}): Uint8Array {
  const frame = { x: 0, y: 0, width: size.width, height: size.height };
  const image = paintImage(size, (canvas) => {
    paintPicture(canvas, picture, frame);
    for (const pin of pins) pinPainting(pin, { frame, size, typeface, lettering, scale: 1 }).paint(canvas);
  });
  const bytes = image.encodeToBytes(ImageFormat.PNG);
  image.dispose();
  return bytes;
}
