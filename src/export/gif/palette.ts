import { cellOf, chooseColors, SAMPLE_STEP } from './chooseColors';

/** The last of a GIF's 256 entries, which shows the frame before. */
export const UNCHANGED = 255;

/** An ordered dither is the same in every frame, so nothing crawls where the picture holds still. */
const THRESHOLDS = Uint8Array.of(0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5);
const LEVELS = 16;
/** Squared distances between colours. */
const ERROR = { unseen: 6, glaring: 24 ** 2, largest: 0xffff };
/** Samples. A pin is a few dozen. */
const GLARING_ALLOWED = 8;

interface Fit {
  meanError: number;
  glaring: number;
}

/** The colours of one picture, and how to mix any other colour from two of them. */
export class Palette {
  /** Ordered by green. */
  readonly colors: number[][];
  /** For each cell, once a pixel has fallen in it: a flag, the share of the second entry, the second, the first. */
  private readonly mixes = new Int32Array(1 << 18);
  private readonly errors = new Uint16Array(1 << 18);
  /** For each level of green, the first entry that has at least as much. */
  private readonly fromGreen: Uint8Array;
  private readonly ownFit: Fit;

  constructor(pixels: Int32Array) {
    const colors = chooseColors(pixels, UNCHANGED).sort((a, b) => a[1] - b[1]);
    this.colors = colors;
    this.fromGreen = Uint8Array.from({ length: 256 }, (_, green) => colors.filter((color) => color[1] < green).length);
    this.ownFit = this.fit(pixels);
  }

  /** Whether it serves another picture about as well as its own. Keeping it saves bytes, and nothing flickers. */
  suits(pixels: Int32Array): boolean {
    const { meanError, glaring } = this.fit(pixels);
    const own = this.ownFit;
    return meanError <= 1.5 * own.meanError + ERROR.unseen && glaring <= 2 * own.glaring + GLARING_ALLOWED;
  }

  /** Fills rows `top` to `bottom`, exclusive, of `indices`. */
  dither(pixels: Int32Array, indices: Uint8Array, width: number, top: number, bottom: number): void {
    const { mixes } = this;
    for (let y = top; y < bottom; y++) {
      const row = (y & 3) << 2;
      for (let x = 0, at = y * width; x < width; x++, at++) {
        const mix = mixes[cellOf(pixels[at])] || this.learn(pixels[at]);
        indices[at] = THRESHOLDS[row | (x & 3)] < ((mix >> 16) & 0xff) ? mix >> 8 : mix;
      }
    }
  }

  private fit(pixels: Int32Array): Fit {
    let [sum, glaring] = [0, 0];
    for (let at = 0; at < pixels.length; at += SAMPLE_STEP) {
      const cell = cellOf(pixels[at]);
      if (!this.mixes[cell]) this.learn(pixels[at]);
      sum += this.errors[cell];
      if (this.errors[cell] > ERROR.glaring) glaring++;
    }
    return { meanError: (sum * SAMPLE_STEP) / pixels.length, glaring };
  }

  /** Pairs the nearest entry with the one that best makes up for it. */
  private learn(pixel: number): number {
    const [red, green, blue] = [pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff];
    const first = this.nearest(red, green, blue);
    const a = this.colors[first];
    const [offR, offG, offB] = [red - a[0], green - a[1], blue - a[2]];
    const second = this.nearest(red + 2 * offR, green + 2 * offG, blue + 2 * offB);
    const b = this.colors[second];
    const [r, g, bl] = [b[0] - a[0], b[1] - a[1], b[2] - a[2]];
    const share = first === second ? 0 : (offR * r + offG * g + offB * bl) / (r * r + g * g + bl * bl);
    const cell = cellOf(pixel);
    this.errors[cell] = Math.min(ERROR.largest, offR * offR + offG * offG + offB * offB);
    return (this.mixes[cell] = (1 << 24) | (Math.max(0, Math.floor(share * LEVELS)) << 16) | (second << 8) | first);
  }

  /** Searches outwards by green, until green alone is farther off than the best so far. */
  private nearest(red: number, green: number, blue: number): number {
    const { colors } = this;
    const start = this.fromGreen[Math.min(255, Math.max(0, green))];
    let best = 0;
    let least = Infinity;
    for (let step = -1; step <= 1; step += 2) {
      for (let entry = step > 0 ? start : start - 1; entry >= 0 && entry < colors.length; entry += step) {
        const color = colors[entry];
        const g = color[1] - green;
        if (g * g >= least) break;
        const distance = g * g + (color[0] - red) * (color[0] - red) + (color[2] - blue) * (color[2] - blue);
        if (distance < least) {
          least = distance;
          best = entry;
        }
      }
    }
    return best;
  }
}
