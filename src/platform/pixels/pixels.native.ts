import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { paintImage } from '../pictures/paintImage';
import { placeOfWhole } from './placeOfWhole';
import type { PixelsPort } from './port';

export const pixels: PixelsPort = {
  read(picture, region, { width, height }) {
    const whole = { x: 0, y: 0, width: picture.width, height: picture.height };
    const place = placeOfWhole(region, { width, height });
    const image = paintImage({ width, height }, (canvas) => {
      canvas.clear(Skia.Color('black'));
      canvas.drawImageRectOptions(picture.image(), whole, place, FilterMode.Linear, MipmapMode.Linear);
    });
    try {
      const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
      const rgba = image.readPixels(0, 0, info);
      if (!rgba) throw new Error('The picture’s pixels cannot be read.');
      return rgba as Uint8Array;
    } finally {
      image.dispose();
    }
  },
};
