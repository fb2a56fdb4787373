import type { Pacer } from '@/media/audio/pacer';
import { SPEECH_RATE } from '@/platform/whisper/port';
import { clamp } from '@/time/frames';

/** An unbroken stretch of sound that may be speech. */
export interface Burst {
  startSec: number;
  endSec: number;
}

const HOP = 320;
const HOP_SEC = HOP / SPEECH_RATE;
/** A one-pole filter that takes out hum and rumble below about 130 Hz. */
const HIGH_PASS = 0.95;
/** In dB below full scale. Nothing quieter is speech. */
const QUIETEST = -60;
/** A shorter gap lies inside a phrase. */
const PAUSE_HOPS = 9;
/** A shorter sound is a click. */
const SYLLABLE_HOPS = 5;
/** In dB. Speech swings by much more; a tone or a hiss, by less. */
const STEADY = 3;
/** A room's own sound stays within this many dB for this long, and speech does not. */
const ROOM = { swing: 8, hops: 30 };
/** In dB below the peak. A louder steady sound may be a held note. */
const ROOM_BELOW_PEAK = 12;

/** The level of each 20 ms, in dB below full scale. */
async function levelsOf(samples: Int16Array, pace: Pacer): Promise<number[]> {
  const levels: number[] = [];
  let [before, filtered] = [0, 0];
  for (let first = 0; first + HOP <= samples.length; first += HOP) {
    let energy = 0;
    for (let i = first; i < first + HOP; i++) {
      filtered = HIGH_PASS * (filtered + samples[i] - before);
      before = samples[i];
      energy += filtered * filtered;
    }
    levels.push(10 * Math.log10(energy / HOP / 2 ** 30 + 1e-10));
    if (levels.length % 50 === 0) await pace();
  }
  return levels;
}

function percentiles(levels: readonly number[], ...fractions: number[]): number[] {
  const sorted = [...levels].sort((a, b) => a - b);
  return fractions.map((fraction) => sorted[Math.round(fraction * (sorted.length - 1))]);
}

function swings(levels: readonly number[]): boolean {
  // The ends are left out, since even a beep begins and ends inside a hop.
  const [low, high] = percentiles(levels.slice(1, -1), 0.05, 0.95);
  return high - low > STEADY;
}

/** Marks the hops that hold a room's sound alone. One floor cannot do that where a slate or a quieter scene sets it. */
function roomSound(levels: readonly number[], peak: number): boolean[] {
  const marks = levels.map(() => false);
  for (let first = 0; first + ROOM.hops <= levels.length; first++) {
    const stretch = levels.slice(first, first + ROOM.hops);
    const high = Math.max(...stretch);
    if (high < peak - ROOM_BELOW_PEAK && high - Math.min(...stretch) < ROOM.swing)
      marks.fill(true, first, first + ROOM.hops);
  }
  return marks;
}

/** Finds where the sound stands out from its own background. It cannot tell speech from music; Whisper does that. */
export async function findBursts(samples: Int16Array, pace: Pacer): Promise<Burst[]> {
  const levels = await levelsOf(samples, pace);
  const [floor, peak] = percentiles(levels, 0.1, 0.99);
  const threshold = Math.max(QUIETEST, floor + clamp((peak - floor) / 4, STEADY, 12));
  const room = roomSound(levels, peak);
  const runs: { first: number; last: number; loud: number }[] = [];
  levels.forEach((level, hop) => {
    if (level <= threshold || room[hop]) return;
    const run = runs.at(-1);
    if (run && hop - run.last <= PAUSE_HOPS) Object.assign(run, { last: hop, loud: run.loud + 1 });
    else runs.push({ first: hop, last: hop, loud: 1 });
  });
  return runs
    .filter(({ first, last, loud }) => loud >= SYLLABLE_HOPS && swings(levels.slice(first, last + 1)))
    .map(({ first, last }) => ({ startSec: first * HOP_SEC, endSec: (last + 1) * HOP_SEC }));
}
