import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { canvasBytes } from './canvasBytes';
import { countedPicture } from './countedPicture';
import type { Picture, PicturesPort } from './port';

/** A lazy texture image would be cheaper, but draws nothing on the CPU surfaces that exports use. */
function rasterImage(bitmap: ImageBitmap): SkImage {
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  context.drawImage(bitmap, 0, 0);
  const pixels = Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(info, pixels, width * 4);
  if (!image) throw new Error(`Not enough memory for a picture of ${width} × ${height}.`);
  return image;
}

/** Takes over the bitmap. */
export function bitmapPicture(bitmap: ImageBitmap): Picture {
  let image: SkImage | undefined;
  return countedPicture(
    { width: bitmap.width, height: bitmap.height, bitmap, image: () => (image ??= rasterImage(bitmap)) },
    () => {
      image?.dispose();
      bitmap.close();
    },
  );
}

function bitmapOf(image: SkImage): Promise<ImageBitmap> {
  const [width, height] = [image.width(), image.height()];
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  return createImageBitmap(new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), width, height));
}

export const pictures: PicturesPort = {
  decode: async (bytes) => bitmapPicture(await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]))),

  // Reading the bytes first would send them to the browser's main process and back a second time.
  decodePart: async ({ file, start, end }) =>
    bitmapPicture(await createImageBitmap((file.location as Blob).slice(start, end))),

  async encode(source, { width, height }, encoding) {
    const bitmap = 'retain' in source ? source.bitmap! : await bitmapOf(source);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, width, height);
    if (!('retain' in source)) bitmap.close();
    return canvasBytes(canvas, encoding);
  },
};
