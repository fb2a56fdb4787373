import { AlphaType, ColorType } from '@shopify/react-native-skia';
import type { ReadPixel } from './picturePort';

const ONE_PIXEL = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

export const readPixel: ReadPixel = (picture, x, y) =>
  Array.from(picture.image().readPixels(x, y, ONE_PIXEL)?.subarray(0, 3) ?? []);
