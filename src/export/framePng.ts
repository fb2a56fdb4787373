import { ImageFormat, Skia, type SkTypeface } from '@shopify/react-native-skia';
import type { Size } from '@/notes/geometry';
import type { PinnedNote } from '@/notes/pins';
import type { Picture } from '@/platform/pictures/port';
import { paintPicture } from '@/render/paintPicture';
import { paintPin } from '@/render/paintPin';

export interface FrameScene {
  picture: Picture;
  /** The upright frame's, in square pixels. */
  size: Size;
  pins: readonly PinnedNote[];
  typeface: SkTypeface;
}

/** In points. Pins cover as much of a large capture as they do of a picture that is shown this wide. */
const TYPICAL_STAGE = 960;

/** Paints in memory: on the web, each GPU surface would leak a WebGL context. */
export function framePng({ picture, size: { width, height }, pins, typeface }: FrameScene): Uint8Array {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Not enough memory for a picture of ${width} × ${height}.`);
  try {
    const canvas = surface.getCanvas();
    const frame = { x: 0, y: 0, width, height };
    paintPicture(canvas, picture, frame);
    const scale = Math.max(1, Math.max(width, height) / TYPICAL_STAGE);
    for (const pin of pins) paintPin(canvas, pin, { frame, typeface, scale });
    const image = surface.makeImageSnapshot();
    try {
      return image.encodeToBytes(ImageFormat.PNG);
    } finally {
      image.dispose();
    }
  } finally {
    surface.dispose();
  }
}
