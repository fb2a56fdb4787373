import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { drawStretched } from '../pictures/drawStretched';
import { paintImage } from '../pictures/paintImage';
import { placeOfWhole } from './placeOfWhole';
import type { PixelsPort } from './port';

export const pixels: PixelsPort = {
  read(picture, region, { width, height }) {
    const place = placeOfWhole(region, { width, height });
    const image = paintImage({ width, height }, (canvas) => {
      canvas.clear(Skia.Color('black'));
      drawStretched(canvas, picture.image(), place, { fine: true });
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
