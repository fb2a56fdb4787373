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

export async function framePng({ picture, size, overlay }: FrameScene, pictures: PicturesPort): Promise<Uint8Array> {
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
