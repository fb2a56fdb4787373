import { clamp } from '@/time/frames';

// A look is tables and whole numbers, so that the shader and the web's pixel loop give the very same levels.

export type Channel = 'red' | 'green' | 'blue';
export type Rgb = readonly [red: number, green: number, blue: number];

export interface Filters {
  grayscale: boolean;
  /** Levels below this (0–255) turn black, and the rest white. Null for no silhouette. */
  threshold: number | null;
  /** In stops of linear light. */
  exposure: number;
  gamma: number;
  channel: Channel | null;
}

export const NO_FILTERS: Filters = { grayscale: false, threshold: null, exposure: 0, gamma: 1, channel: null };

export interface GhostLook {
  tint: Rgb;
  /** Of `OPAQUE`. */
  opacity: number;
  /** The place, among the ghosts, of the one as far away on the frame's other side. */
  opposite: number | null;
}

/** Its steps, in order. It reads the frame, then B if there is a `gain`, then a picture for each ghost. */
export interface Look {
  /** Replaces the frame with |A − B| times this. */
  gain: number | null;
  /** Mixes the channels into one level. They sum to `FULL_WEIGHT`. */
  weights: Rgb | null;
  /** What each level becomes. */
  curve: Uint8Array | null;
  /**
   * Each tints the pixels where it differs both from the frame and from its opposite, which is where something stood
   * at that time alone. A still background and the frame's own subject keep their colours.
   */
  ghosts: readonly GhostLook[];
}

export const FULL_WEIGHT = 65536;
export const OPAQUE = 256;
/** A ghost ignores differences up to `noise` levels, and each level beyond adds `rise` to its strength. */
export const GHOST = { noise: 8, rise: 8 } as const;

const WEIGHTS: Record<Channel | 'luma', Rgb> = {
  // Rec. 709.
  luma: [13933, 46871, 4732],
  red: [FULL_WEIGHT, 0, 0],
  green: [0, FULL_WEIGHT, 0],
  blue: [0, 0, FULL_WEIGHT],
};

const toLinear = (value: number): number => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const toSrgb = (light: number): number => (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);

function curveOf({ exposure, gamma, threshold }: Filters): Uint8Array | null {
  if (exposure === 0 && gamma === 1 && threshold === null) return null;
  return Uint8Array.from({ length: 256 }, (_, level) => {
    const exposed = toSrgb(clamp(toLinear(level / 255) * 2 ** exposure, 0, 1));
    const graded = Math.round(255 * exposed ** (1 / gamma));
    return threshold === null ? graded : graded < threshold ? 0 : 255;
  });
}

/** How the neighbour so many places after the frame (before it, if negative) shows, and its drawings with it. */
export function ghostStyle(place: number): { tint: string; opacity: number } {
  return { tint: place < 0 ? '#F2555A' : '#46C37B', opacity: [0.5, 0.34, 0.22][Math.abs(place) - 1] };
}

function ghostAt(place: number, _: number, places: readonly number[]): GhostLook {
  const { tint, opacity } = ghostStyle(place);
  const level = (at: number): number => parseInt(tint.slice(at, at + 2), 16);
  const opposite = places.indexOf(-place);
  return {
    tint: [level(1), level(3), level(5)],
    opacity: Math.round(opacity * OPAQUE),
    opposite: opposite < 0 ? null : opposite,
  };
}

/** Null when the picture shows as it is. Later ghosts lie over earlier ones. */
export function lookOf(filters: Filters, gain: number | null = null, ghostPlaces: readonly number[] = []): Look | null {
  const mixed = filters.channel ?? (filters.grayscale || filters.threshold !== null ? 'luma' : null);
  const look = { gain, weights: mixed && WEIGHTS[mixed], curve: curveOf(filters), ghosts: ghostPlaces.map(ghostAt) };
  return gain !== null || look.weights || look.curve || look.ghosts.length > 0 ? look : null;
}
