import type { Segment } from '@/platform/whisper/port';
import { bare } from './words';

/** In seconds: how far apart two readings may put one word. */
const DRIFT = 2.5;
/** In seconds: how far outside the shared sound a reading may put a word of it. */
const SLOP = 1;
/** In seconds, for a word that the join has squeezed. */
const SHORTEST = 0.05;

const middleOf = ({ startSec, endSec }: Segment): number => (startSec + endSec) / 2;

/**
 * Joins two readings that both cover the sound from `fromSec` to `toSec`. Each mishears the word that its own edge cuts
 * through, so they are joined inside the longest run of words on which they agree, or else at the middle.
 */
export function spliceWords(
  earlier: readonly Segment[],
  later: readonly Segment[],
  fromSec: number,
  toSec: number,
): Segment[] {
  const [a, b] = [earlier, later].map((words) => words.map(({ text }) => bare(text)));
  // Where only one of them heard anything, its words stand.
  const middle = Math.max(later[0]?.startSec ?? Infinity, Math.min((fromSec + toSec) / 2, earlier.at(-1)?.endSec ?? 0));
  let best = {
    score: 0,
    kept: earlier.filter((word) => middleOf(word) < middle).length,
    skipped: later.filter((word) => middleOf(word) < middle).length,
  };
  earlier.forEach((word, i) => {
    if (word.endSec < fromSec - SLOP) return;
    later.forEach((other, j) => {
      const apart = Math.abs(middleOf(word) - middleOf(other));
      if (apart > DRIFT || other.startSec > toSec + SLOP) return;
      let run = 0;
      while (i + run < a.length && a[i + run] === b[j + run]) run++;
      // One word in common means little, unless both put it at the same moment.
      const score = run - apart / (run > 1 ? 2 * DRIFT : SLOP / 2);
      const half = Math.ceil(run / 2);
      if (score > best.score) best = { score, kept: i + half, skipped: j + half };
    });
  });

  const words = earlier.slice(0, best.kept);
  for (const word of later.slice(best.skipped)) {
    const startSec = Math.max(word.startSec, words.at(-1)?.endSec ?? 0);
    words.push({ ...word, startSec, endSec: Math.max(word.endSec, startSec + SHORTEST) });
  }
  return words;
}
