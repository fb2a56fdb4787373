import type { Segment } from '@/platform/whisper/port';
import { clamp } from '@/time/frames';
import { bare } from './words';

/** In seconds: how far apart two readings may put one word. */
const DRIFT = 2.5;
/** In seconds: how far outside the shared sound a reading may put a word of it. */
const SLOP = 1;
/** In seconds, for a word that the join has squeezed. */
const SHORTEST = 0.05;

const middleOf = ({ startSec, endSec }: Segment): number => (startSec + endSec) / 2;

/**
 * Each reading mishears the word that its own edge cuts through. So they meet inside the longest run of words on which
 * they agree, or else at the middle: after `kept` words of the earlier, and `skipped` of the later.
 */
function seamOf(
  earlier: readonly Segment[],
  later: readonly Segment[],
  fromSec: number,
  toSec: number,
): { kept: number; skipped: number } {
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

  return best;
}

/** With their times moved, where they must be, so that none begins before `sec` or the one before it has ended. */
function following(sec: number, words: readonly Segment[]): Segment[] {
  return words.map((word) => {
    const startSec = Math.max(word.startSec, sec);
    sec = Math.max(word.endSec, startSec + SHORTEST);
    return { ...word, startSec, endSec: sec };
  });
}

/** Joins two readings that both cover the sound from `fromSec` to `toSec`. */
export function spliceWords(
  earlier: readonly Segment[],
  later: readonly Segment[],
  fromSec: number,
  toSec: number,
): Segment[] {
  const { kept, skipped } = seamOf(earlier, later, fromSec, toSec);
  return [...earlier.slice(0, kept), ...following(earlier[kept - 1]?.endSec ?? 0, later.slice(skipped))];
}

/** What a reading that begins at `fromSec` adds to words that are stored already, and so cannot give way. */
export function wordsAfter(stored: readonly Segment[], later: readonly Segment[], fromSec: number): Segment[] {
  const { endSec } = stored[stored.length - 1];
  const { kept, skipped } = seamOf(stored, later, fromSec, endSec);
  // The stored words may have been edited, so counting them holds only as far as the times allow.
  const endedBy = (sec: number): number => later.filter((word) => word.endSec < sec).length;
  const known = clamp(skipped + stored.length - kept, endedBy(endSec - DRIFT), endedBy(endSec + DRIFT));
  return following(endSec, later.slice(known));
}
