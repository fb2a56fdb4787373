import { canvasPixels } from './canvasPixels';
import type { PixelsPort } from './port';

export const pixels: PixelsPort = {
  read: (picture, region, size) => canvasPixels(picture.bitmap!, region, size),
};
