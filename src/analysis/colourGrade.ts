import type { Rgba } from '@/platform/pixels/port';
import { LinearFit, quantile } from './numbers';
import type { Work } from './slices';

const REFITS = 3;
const CHANNELS = [0, 1, 2];

/** For each channel, the weights of `termsOf` that give how far a grade moves it. */
export type Grade = number[][];

/** A mix of the three channels, and a curve on this one. */
function termsOf(rgba: Rgba, at: number, channel: number): number[] {
  const own = rgba[at + channel] / 128 - 1;
  return [1, rgba[at] / 128 - 1, rgba[at + 1] / 128 - 1, rgba[at + 2] / 128 - 1, own * own, own * own * own];
}

export function* graded(rgba: Rgba, grade: Grade): Work<Rgba> {
  const out = new Uint8ClampedArray(rgba.length);
  for (let at = 0; at < rgba.length; at += 4) {
    const [red, green, blue] = [rgba[at] / 128 - 1, rgba[at + 1] / 128 - 1, rgba[at + 2] / 128 - 1];
    for (let channel = 0; channel < 3; channel++) {
      const w = grade[channel];
      const own = rgba[at + channel] / 128 - 1;
      out[at + channel] =
        rgba[at + channel] + w[0] + w[1] * red + w[2] * green + w[3] * blue + (w[4] + w[5] * own) * own * own;
    }
    if (at % 4096 === 0) yield at / rgba.length;
  }
  return out;
}

/** For each pixel, the largest difference of a channel, in levels. */
export function gapsBetween(one: Rgba, other: Rgba): number[] {
  return Array.from({ length: one.length / 4 }, (_, pixel) =>
    Math.max(...CHANNELS.map((channel) => Math.abs(one[pixel * 4 + channel] - other[pixel * 4 + channel]))),
  );
}

/** The grade that turns most of one picture into the other. Parts that changed in other ways do not sway it. */
export function* fitGrade(from: Rgba, to: Rgba): Work<Grade> {
  let grade: Grade = [];
  let gaps = gapsBetween(from, to);
  for (let refit = 0; refit < REFITS; refit++) {
    const usual = quantile(gaps, 0.5) + 1;
    grade = [];
    for (const channel of CHANNELS) {
      const fit = new LinearFit(6);
      gaps.forEach((gap, pixel) => {
        const at = pixel * 4;
        fit.add(
          termsOf(from, at, channel),
          to[at + channel] - from[at + channel],
          1 / (1 + (gap / (3 * usual)) ** 2) ** 2,
        );
      });
      grade.push(fit.solve(0.3));
      yield refit / REFITS;
    }
    gaps = gapsBetween(yield* graded(from, grade), to);
  }
  return grade;
}
