import { WHOLE } from '@/notes/placing';
import type { ReadPixel } from './picturePort';
import { samplePixels } from './webSampling';

export const readPixel: ReadPixel = (picture, x, y) => {
  const window = { grid: picture, crop: { x, y, width: 1, height: 1 }, size: { width: 1, height: 1 } };
  return [...samplePixels({ picture, place: WHOLE }, window).data.subarray(0, 3)];
};
