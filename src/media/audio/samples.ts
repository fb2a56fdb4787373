import type { Samples } from '@/platform/audio/port';

const SURROUND_CHANNELS = 6;
const CENTRE = 2;
const FIRST_REAR = 4;

/**
 * Writes `source` into a mono or stereo `target` from sample `at`, leaving out what lies outside it. 5.1 and up are folded
 * down, so that dialogue is heard; of a smaller layout the first two channels are kept.
 */
export function mixInto(target: Samples, source: Samples, at: number): void {
  const first = Math.max(0, -at);
  const end = Math.min(source[0].length, target[0].length - at);
  if (first >= end) return;
  target.forEach((levels, side) => {
    levels.set((source[side] ?? source[0]).subarray(first, end), at + first);
    if (source.length < SURROUND_CHANNELS) return;
    const [centre, rear] = [source[CENTRE], source[FIRST_REAR + side]];
    for (let i = first; i < end; i++) levels[at + i] += Math.SQRT1_2 * (centre[i] + rear[i]);
  });
}

export function reversed(samples: Samples): Samples {
  return samples.map((levels) => levels.slice().reverse());
}

/** Ramps both ends over `length` samples, in place, since a hard cut clicks. */
export function fadeEnds(samples: Samples, length: number): void {
  for (const levels of samples) {
    for (let i = 0; i < Math.min(length, levels.length >> 1); i++) {
      levels[i] *= i / length;
      levels[levels.length - 1 - i] *= i / length;
    }
  }
}
