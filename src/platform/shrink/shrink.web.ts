import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { Size } from '@/notes/geometry';
import type { Shrink } from './port';

// The browser scales several times as fast as CanvasKit, and the full-size pixels are never copied.
/** One for each step of scaling. They are kept, since an export asks for the same sizes again and again. */
const contexts: OffscreenCanvasRenderingContext2D[] = [];

/** Bilinear scaling only skips pixels below half size, and halving with it is twice as fast as the browser's mipmaps. */
function scaled(source: ImageBitmap | OffscreenCanvas, size: Size, step = 0): OffscreenCanvasRenderingContext2D {
  const width = Math.max(size.width, Math.ceil(source.width / 2));
  const height = Math.max(size.height, Math.ceil(source.height / 2));
  const context = (contexts[step] ??= new OffscreenCanvas(1, 1).getContext('2d', {
    willReadFrequently: true,
    alpha: false,
  })!);
  const { canvas } = context;
  if (canvas.width === width && canvas.height === height) context.clearRect(0, 0, width, height);
  else Object.assign(canvas, { width, height });
  context.drawImage(source, 0, 0, width, height);
  return width === size.width && height === size.height ? context : scaled(canvas, size, step + 1);
}

export const shrink: Shrink = (picture, { width, height }) => {
  const context = scaled(picture.bitmap!, { width, height });
  const pixels = Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  // CanvasKit copies an opaque image onto a surface, and blends any other, which takes hundreds of times as long.
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, pixels, width * 4);
  if (!image) throw new Error(`Not enough memory for a picture of ${width} × ${height}.`);
  return image;
};
