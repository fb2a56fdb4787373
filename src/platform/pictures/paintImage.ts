import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/notes/geometry';

/** Paints over transparency, in memory: on the web, each GPU surface would leak a WebGL context. Dispose the result. */
export function paintImage({ width, height }: Size, paint: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Not enough memory for a picture of ${width} × ${height}.`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    paint(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
