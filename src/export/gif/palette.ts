import { lastAtMost } from '@/time/frames';
import { cellOf, chooseColors, eachStretch, SAMPLE_STEP, type Breathe } from './chooseColors';

/** The last of a GIF's 256 entries, which shows the frame before. */
export const UNCHANGED = 255;

/** An ordered dither is the same in every frame, so nothing crawls where the picture holds still. */
const THRESHOLDS = Uint8Array.of(0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5);
const LEVELS = 16;
const LEARNT = 1 << 24;
/** Squared distances between colours. */
const ERROR = { unseen: 6, glaring: 24 ** 2, largest: 0xffff };
/** Samples. A pin is a few dozen. */
const GLARING_ALLOWED = 8;

interface Fit {
  meanError: number;
  glaring: number;
}

/**
 * The colours of one picture, and how to mix any other colour from two of them. Hermes has no JIT, so the loops avoid
 * calls and make no arrays.
 */
export class Palette {
  /** For each cell, once a pixel has fallen in it: a flag, the share of the second entry, the second, the first. */
  private readonly mixes = new Int32Array(1 << 18);
  private readonly errors = new Uint16Array(1 << 18);
  /** For each level of green, the first entry that has at least as much. */
  private readonly fromGreen: Uint8Array;
  private ownFit!: Fit;

  /** `colors` are ordered by green. */
  private constructor(readonly colors: number[][]) {
    const firstFrom = (green: number): number => lastAtMost(colors.length, (at) => colors[at][1], green - 1) + 1;
    this.fromGreen = Uint8Array.from({ length: 256 }, (_, green) => firstFrom(green));
  }

  static async of(pixels: Int32Array, breathe: Breathe): Promise<Palette> {
    const colors = await chooseColors(pixels, UNCHANGED, breathe);
    const palette = new Palette(colors.sort((a, b) => a[1] - b[1]));
    palette.ownFit = await palette.fit(pixels, breathe);
    return palette;
  }

  /** Whether it serves another picture about as well as its own. Keeping it saves bytes, and nothing flickers. */
  async suits(pixels: Int32Array, breathe: Breathe): Promise<boolean> {
    const { meanError, glaring } = await this.fit(pixels, breathe);
    const own = this.ownFit;
    return meanError <= 1.5 * own.meanError + ERROR.unseen && glaring <= 2 * own.glaring + GLARING_ALLOWED;
  }

  /** Brings rows `top` to `bottom`, exclusive, of `shown` up to date. Returns them, with `UNCHANGED` where they were. */
  dither(pixels: Int32Array, shown: Uint8Array, width: number, top: number, bottom: number): Uint8Array {
    const { mixes } = this;
    const start = top * width;
    const changes = new Uint8Array((bottom - top) * width).fill(UNCHANGED);
    for (let y = top; y < bottom; y++) {
      for (let column = 0; column < 4; column++) {
        const secondFrom = LEARNT | ((THRESHOLDS[((y & 3) << 2) | column] + 1) << 16);
        for (let at = y * width + column, end = (y + 1) * width; at < end; at += 4) {
          const pixel = pixels[at];
          // This is `cellOf`, spelt out.
          const mix =
            mixes[((pixel >> 2) & 0x3f) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000)] || this.learn(pixel);
          const entry = (mix >= secondFrom ? mix >> 8 : mix) & 0xff;
          if (shown[at] !== entry) shown[at] = changes[at - start] = entry;
        }
      }
    }
    return changes;
  }

  private async fit(pixels: Int32Array, breathe: Breathe): Promise<Fit> {
    const { mixes, errors } = this;
    let [sum, glaring] = [0, 0];
    await eachStretch(pixels, breathe, (stretch) => {
      for (let at = 0, end = stretch.length; at < end; at += SAMPLE_STEP) {
        const cell = cellOf(stretch[at]);
        if (!mixes[cell]) this.learn(stretch[at]);
        const error = errors[cell];
        sum += error;
        if (error > ERROR.glaring) glaring++;
      }
    });
    return { meanError: (sum * SAMPLE_STEP) / pixels.length, glaring };
  }

  /** Pairs the nearest entry with the one that best makes up for it. */
  private learn(pixel: number): number {
    const red = pixel & 0xff;
    const green = (pixel >> 8) & 0xff;
    const blue = (pixel >> 16) & 0xff;
    const first = this.nearest(red, green, blue);
    const a = this.colors[first];
    const offR = red - a[0];
    const offG = green - a[1];
    const offB = blue - a[2];
    const second = this.nearest(red + 2 * offR, green + 2 * offG, blue + 2 * offB);
    const b = this.colors[second];
    const toR = b[0] - a[0];
    const toG = b[1] - a[1];
    const toB = b[2] - a[2];
    const share = first === second ? 0 : (offR * toR + offG * toG + offB * toB) / (toR * toR + toG * toG + toB * toB);
    const cell = cellOf(pixel);
    this.errors[cell] = Math.min(ERROR.largest, offR * offR + offG * offG + offB * offB);
    return (this.mixes[cell] = LEARNT | (Math.max(0, Math.floor(share * LEVELS)) << 16) | (second << 8) | first);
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
