import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { Shrink } from './port';

// The browser scales several times as fast as CanvasKit, and the full-size pixels are never copied.
const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true, alpha: false })!;

export const shrink: Shrink = (picture, { width, height }) => {
  Object.assign(context.canvas, { width, height });
  // Plain bilinear scaling is much faster, and only skips pixels below half size.
  context.imageSmoothingQuality = width * 2 < picture.width ? 'medium' : 'low';
  context.drawImage(picture.bitmap!, 0, 0, width, height);
  const pixels = Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  // CanvasKit copies an opaque image onto a surface, and blends any other, which takes hundreds of times as long.
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, pixels, width * 4);
  if (!image) throw new Error(`Not enough memory for a picture of ${width} × ${height}.`);
  return image;
};
