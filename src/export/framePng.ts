import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/notes/geometry';
import { paintImage } from '@/platform/pictures/paintImage';
import type { Picture } from '@/platform/pictures/port';
import { nextTurn } from '@/platform/turn/turn';
import type { Overlay } from '@/render/overlay';
import type { Job } from './report/report';

export interface FrameScene {
  picture: Picture;
  /** The upright frame's, in square pixels. */
  size: Size;
  overlay: Overlay | null;
}

export async function framePng(
  { picture, size, overlay }: FrameScene,
  { pictures, shrink }: Pick<Job, 'pictures' | 'shrink'>,
): Promise<Uint8Array> {
  const clean = shrink(picture, size);
  let image: SkImage;
  try {
    await nextTurn();
    image = paintImage(size, (canvas) => {
      canvas.drawImage(clean, 0, 0);
      overlay?.paint(canvas, { x: 0, y: 0, width: size.width, height: size.height });
    });
  } finally {
    clean.dispose();
  }
  try {
    await nextTurn();
    return await pictures.encode(image, size, { format: 'png' });
  } finally {
    image.dispose();
  }
}
