import type { ScreenPoint, Size } from '@/notes/geometry';
import type { Picture } from '@/platform/pictures/port';
import type { PixelsPort, Rgba } from '@/platform/pixels/port';

/** A square of samples around a centre. Places are in the frame's own pixels. */
export interface Patch {
  rgba: Rgba;
  centre: ScreenPoint;
  /** Samples either side of the centre one. */
  reach: number;
  /** Pixels from one sample to the next. */
  pitch: number;
  /** Whether a sample lies wholly on the picture. Beside it there is black. */
  onPicture(column: number, row: number): boolean;
}

export type PatchReader = (centre: ScreenPoint, reach: number, pitch: number) => Patch;

export const sideOf = ({ reach }: Patch): number => 2 * reach + 1;

export function patchReader(picture: Picture, frame: Size, pixels: PixelsPort): PatchReader {
  return (centre, reach, pitch) => {
    const side = 2 * reach + 1;
    const span = side * pitch;
    const region = {
      x: (centre.x - span / 2) / frame.width,
      y: (centre.y - span / 2) / frame.height,
      width: span / frame.width,
      height: span / frame.height,
    };
    const fits = (sample: number, middle: number, length: number): boolean =>
      Math.abs(middle + (sample - reach) * pitch - length / 2) <= length / 2 - pitch;
    const onPicture: Patch['onPicture'] = (column, row) =>
      fits(column, centre.x, frame.width) && fits(row, centre.y, frame.height);
    return { rgba: pixels.read(picture, region, { width: side, height: side }), centre, reach, pitch, onPicture };
  };
}
