import { PNG } from 'pngjs';
import { readStamps } from './media/stamp.mjs';

export interface Picture {
  width: number;
  height: number;
  /** Three bytes a pixel, row by row. */
  rgb: Uint8Array;
}

export function readPng(bytes: Uint8Array): Picture {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  const rgb = new Uint8Array(width * height * 3);
  for (let i = 0; i < rgb.length; i++) rgb[i] = data[i + Math.floor(i / 3)];
  return { width, height, rgb };
}

/** The numbers stamped in a picture, left to right. */
export function stampsIn(picture: Picture): number[] {
  return readStamps(picture).map((stamp) => stamp.value);
}

/** The stamp's value and its box in pixels, which tells where the picture lies and how large it is drawn. */
export function stampBoxIn(picture: Picture) {
  return readStamps(picture)[0];
}

/** Red, green and blue at a point given as fractions of the width and height. */
export function colourAt({ width, height, rgb }: Picture, x01: number, y01: number): number[] {
  const at = (Math.floor(y01 * height) * width + Math.floor(x01 * width)) * 3;
  return [...rgb.subarray(at, at + 3)];
}
