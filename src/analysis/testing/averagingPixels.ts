import type { Size } from '@/notes/geometry';
import type { PixelsPort } from '@/platform/pixels/port';

// Under jest, each use of a global costs more than a sum.
const { floor, ceil, max, min } = Math;

/** A gray picture, a byte a pixel. */
export const grayPicture = (levels: Uint8Array, size: Size) => ({ ...size, levels, release() {} });

/** Reads those pictures. Each sample is the mean of all the pixels under it, and beside the picture there is black. */
export const averagingPixels: PixelsPort = {
  read(picture, region, size) {
    const { levels, width, height } = picture as unknown as ReturnType<typeof grayPicture>;
    const [across, down] = [(region.width * width) / size.width, (region.height * height) / size.height];
    const rgba = new Uint8Array(size.width * size.height * 4);
    for (let at = 0; at < size.width * size.height; at++) {
      const left = region.x * width + (at % size.width) * across;
      const top = region.y * height + floor(at / size.width) * down;
      let sum = 0;
      for (let y = max(0, floor(top)); y < min(height, ceil(top + down)); y++) {
        const rowShare = min(y + 1, top + down) - max(y, top);
        for (let x = max(0, floor(left)); x < min(width, ceil(left + across)); x++)
          sum += levels[y * width + x] * rowShare * (min(x + 1, left + across) - max(x, left));
      }
      rgba.fill(sum / across / down + 0.5, at * 4, at * 4 + 3);
    }
    return rgba;
  },
};
