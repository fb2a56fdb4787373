import type { Size } from '@/notes/geometry';
import { countedPicture } from '@/platform/pictures/countedPicture';
import type { PixelsPort } from '@/platform/pixels/port';

/** The phone's own pixel reader, running on Skia's WebAssembly build, and pictures for it. */
export async function skiaPixels() {
  const kit = await jest.requireActual('canvaskit-wasm/bin/full/canvaskit')();
  Object.assign(globalThis, { CanvasKit: kit });
  const types = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types');
  const Skia = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(kit);
  jest.doMock('@shopify/react-native-skia', () => ({ ...types, Skia }));
  const pixels: PixelsPort = jest.requireActual('@/platform/pixels/pixels.native').pixels;
  const held = new Set<unknown>();
  function pictureOf(rgba: Uint8Array, { width, height }: Size) {
    const info = { width, height, colorType: types.ColorType.RGBA_8888, alphaType: types.AlphaType.Unpremul };
    const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(rgba), width * 4);
    held.add(image);
    return countedPicture({ width, height, image: () => image }, () => held.delete(image));
  }
  return { pixels, pictureOf, held };
}
