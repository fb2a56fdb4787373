import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { paintImage } from '../pictures/paintImage';
import type { Shrink } from './port';

export const shrink: Shrink = (picture, { width, height }) =>
  paintImage({ width, height }, (canvas) => {
    const whole = { x: 0, y: 0, width: picture.width, height: picture.height };
    const target = { x: 0, y: 0, width, height };
    canvas.clear(Skia.Color('black'));
    canvas.drawImageRectOptions(picture.image(), whole, target, FilterMode.Linear, MipmapMode.Linear);
  });
