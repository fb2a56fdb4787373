import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { Rect } from '@/notes/frameRect';
import type { Painting } from './port';

/**
 * The pixels of `box`, which is in device pixels. Skia paints in memory: WebGL is slow without a GPU, and would show a
 * display frame later than the picture.
 */
export function rasterise(box: Rect, paintings: readonly Painting[]): ImageData {
  const { width, height } = box;
  const surface = Skia.Surface.Make(width, height)!;
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.translate(-box.x, -box.y);
    canvas.scale(devicePixelRatio, devicePixelRatio);
    for (const { paint } of paintings) paint(canvas);
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    return new ImageData(new Uint8ClampedArray(canvas.readPixels(0, 0, info)!.buffer as ArrayBuffer), width, height);
  } finally {
    surface.dispose();
  }
}
