import { Skia } from '@shopify/react-native-skia';
import { drawStretched } from '../pictures/drawStretched';
import { paintImage } from '../pictures/paintImage';
import type { Shrink } from './port';

export const shrink: Shrink = (picture, { width, height }) =>
  paintImage({ width, height }, (canvas) => {
    const target = { x: 0, y: 0, width, height };
    canvas.clear(Skia.Color('black'));
    drawStretched(canvas, picture.image(), target, { fine: true });
  });
