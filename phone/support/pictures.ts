import { Buffer } from 'node:buffer';
import { readStamps } from '../../e2e/support/media/stamp.mjs';

export const stampsIn = (picture): number[] => readStamps(picture).map(({ value }) => value);

export function readPng(bytes: Uint8Array) {
  const { width, height, data } = machine.require('pngjs').PNG.sync.read(Buffer.from(bytes));
  return { width, height, rgb: data.filter((_, at) => at % 4 !== 3) };
}

/** How many pixels within 16 of a place, given in fractions, have the first label's red. */
export function redAround({ width, height, rgb }, x01: number, y01: number) {
  let count = 0;
  for (let dy = -16; dy <= 16; dy++)
    for (let dx = -16; dx <= 16; dx++) {
      const at = 3 * ((Math.round(y01 * height) + dy) * width + Math.round(x01 * width) + dx);
      if ([0xf2, 0x55, 0x5a].every((level, channel) => Math.abs(rgb[at + channel] - level) < 8)) count++;
    }
  return count;
}
