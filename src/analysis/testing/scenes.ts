import { Fingerprints, SAMPLE_SIZE } from '@/media/fingerprints/fingerprints';
import type { Shown } from './edits';
import { seeded } from './seeded';

const { width: WIDTH, height: HEIGHT } = SAMPLE_SIZE;
// Under jest, each use of a global costs more than a sine.
const { sin, cos, min, max, floor, sqrt } = Math;
const scenes = new Map<string, Uint8Array>();

/** A smooth, uneven pattern that never repeats, from about 40 to 215. */
export function backdrop(seed: number, roughness = 1) {
  const { fraction } = seeded(seed);
  const waves = Array.from({ length: 5 }, () => [fraction() - 0.5, fraction() - 0.5, fraction() * 7]);
  return (x: number, y: number) =>
    waves.reduce((sum, [u, v, phase]) => sum + 18 * sin((u * x + v * y) * 0.7 * roughness + phase), 128);
}

/** A figure wanders across each setup. Even ones have a locked camera, and odd ones pan. `acting` is another figure and walk. */
export function lumaOfScene({ setup, picture }: Pick<Shown, 'setup' | 'picture'>, acting = 0): Uint8Array {
  const key = `${setup} ${picture} ${acting}`;
  if (scenes.has(key)) return scenes.get(key)!;
  const back = backdrop(setup);
  const pan = setup % 2 === 1 ? picture * 0.3 : 0;
  const time = picture * (1 + 0.4 * acting) + setup * 100 + acting * 1037;
  const figureX = 32 + 17 * sin(time * 0.11) + 8 * sin(time * 0.263);
  const figureY = 24 + 7 * sin(time * 0.171) + 4 * cos(time * 0.059);
  const luma = new Uint8Array(WIDTH * HEIGHT).map((_, at) => {
    const [x, y] = [at % WIDTH, floor(at / WIDTH)];
    const cover = min(1, max(0, 5 - sqrt((x - figureX) ** 2 + (y - figureY) ** 2)));
    return back(x + pan, y) * (1 - cover) + (acting ? 60 : 250) * cover;
  });
  scenes.set(key, luma);
  return luma;
}

export interface Finish {
  gamma?: number;
  /** The most that noise moves a sample, in levels. */
  noise?: number;
  counter?: boolean;
}

function finished(lumas: (Uint8Array | null)[], { gamma = 1, noise = 1, counter }: Finish = {}) {
  const { between } = seeded(lumas.length);
  const grain = Array.from({ length: 9973 }, () => between(-noise, noise));
  const curve = Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** gamma);
  return lumas.map((luma) => {
    if (!luma) return null;
    const start = between(0, grain.length - luma.length);
    const out = new Uint8ClampedArray(luma.length);
    for (let at = 0; at < luma.length; at++) out[at] = curve[luma[at]] + grain[start + at];
    for (let y = 43; counter && y < 47; y++) for (let x = 26; x < 38; x++) out[y * WIDTH + x] = between(0, 1) * 255;
    return new Uint8Array(out.buffer);
  });
}

/** Null stands for a missing frame. */
export function printsOf(lumas: (Uint8Array | null)[], finish?: Finish): Fingerprints {
  const prints = new Fingerprints(lumas.length);
  finished(lumas, finish).forEach((luma, index, all) => prints.take(index, luma, all[index - 1] ?? null));
  return prints;
}

/** A setup's pictures, from the first up to but not including the end. */
export const shot = (setup: number, first: number, end: number, acting = 0) =>
  Array.from({ length: end - first }, (_, i) => lumaOfScene({ setup, picture: first + i }, acting));

export const flat = (level: number) => new Uint8Array(WIDTH * HEIGHT).fill(level);

/** A busy, bluish RGBA picture that is the same at any size. */
export function wallpaper({ width, height }: { width: number; height: number }, seed = 1): Uint8Array {
  const [green, blue] = [backdrop(seed, 0.5), backdrop(seed + 1, 0.15)];
  const rgba = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const [x, y] = [(((at % width) + 0.5) * 320) / width, ((floor(at / width) + 0.5) * 180) / height];
    const [g, b] = [green(x, y), blue(x, y)];
    rgba.set([(g + b) / 4, g, b, 255], at * 4);
  }
  return rgba;
}
