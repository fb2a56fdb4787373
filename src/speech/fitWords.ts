import type { Segment } from '@/platform/whisper/port';
import { clamp } from '@/time/frames';
import type { Burst } from './bursts';
import { bare, endsClause, endsSentence, spokenLength, wordsOf } from './words';

interface Word {
  text: string;
  length: number;
  /** Whisper's, which tells roughly when it was said. */
  segment: Segment;
  /** How unlikely a pause is after it. */
  pauseCost: number;
}

/** Whisper describes what is not speech in brackets, between stars or with notes. */
const DESCRIPTION = /\[[^\]]*\]?|\([^)]*\)?|（[^）]*）|\*[^*]*\*|[♪♫]/g;
/** In seconds: how far off Whisper's times are as a matter of course. */
const SLACK = 0.5;
/** In seconds a letter. Sound beyond what this pace accounts for is not speech. */
const SLOWEST = 0.12;

function distance(a: Burst, b: Burst): number {
  return Math.max(0, a.startSec - b.endSec, b.startSec - a.endSec);
}

function spokenWords(segments: readonly Segment[], bursts: readonly Burst[]): Word[] {
  return segments.flatMap((segment) => {
    const spoken = segment.text.replace(DESCRIPTION, '');
    // Whisper makes up words for silence.
    if (bare(spoken) === '' || bursts.every((burst) => distance(segment, burst) > SLACK / 2)) return [];
    return wordsOf(spoken).map((text, position, all) => {
      const pauseCost = endsSentence(text) ? 0 : position === all.length - 1 ? 0.2 : endsClause(text) ? 0.3 : 1;
      return { text, length: spokenLength(text), segment, pauseCost };
    });
  });
}

function runningTotals(values: readonly number[]): number[] {
  const totals = [0];
  for (const value of values) totals.push(totals[totals.length - 1] + value);
  return totals;
}

/**
 * Deals the words out to the bursts, in order, at the least cost: each burst should last about as long as its words
 * take to say, end where the text has a stop, and lie near Whisper's times. A burst may get none, as a cough would.
 */
function deal(words: readonly Word[], bursts: readonly Burst[]): Word[][] {
  const lengths = runningTotals(words.map(({ length }) => length));
  const sounding = bursts.reduce((sum, { startSec, endSec }) => sum + endSec - startSec, 0);
  const pace = Math.min(SLOWEST, sounding / lengths[words.length]);
  // costs[n] is the least cost of giving the first n words to the bursts so far.
  let costs = lengths.map((_, count): number => (count === 0 ? 0 : Infinity));
  const firsts = bursts.map((burst, position) => {
    const duration = burst.endSec - burst.startSec;
    const pause = (bursts[position + 1]?.startSec ?? burst.endSec) - burst.endSec;
    const strays = runningTotals(words.map(({ segment }) => Math.max(0, distance(segment, burst) - SLACK)));
    const next = costs.map((cost) => cost + duration / 2);
    const chosen = costs.map((_, count) => count);
    for (let end = 1; end <= words.length; end++) {
      const stopCost = words[end - 1].pauseCost * Math.min(2 * pause, 2);
      for (let first = 0; first < end; first++) {
        const expected = (lengths[end] - lengths[first]) * pace;
        const misfit = (2 * (expected - duration) ** 2) / (expected + duration);
        const cost = costs[first] + misfit + stopCost + strays[end] - strays[first];
        if (cost >= next[end]) continue;
        next[end] = cost;
        chosen[end] = first;
      }
    }
    costs = next;
    return chosen;
  });

  const dealt: Word[][] = [];
  for (let position = bursts.length - 1, end = words.length; position >= 0; end = firsts[position--][end])
    dealt[position] = words.slice(firsts[position][end], end);
  return dealt;
}

function spread(words: readonly Word[], { startSec, endSec }: Burst): Segment[] {
  const lengths = runningTotals(words.map(({ length }) => length));
  const timeAt = (position: number): number =>
    startSec + ((endSec - startSec) * lengths[position]) / lengths[words.length];
  return words.map(({ text }, position) => ({ text, startSec: timeAt(position), endSec: timeAt(position + 1) }));
}

/** A burst that its words cannot fill has music or noise in it. There, Whisper's times are all there is to go by. */
function timeWords(words: readonly Word[], burst: Burst): Segment[] {
  const longest = words.reduce((sum, { length }) => sum + length * SLOWEST, SLACK);
  const segments = [...new Set(words.map(({ segment }) => segment))];
  const inside = segments.every(
    ({ startSec, endSec }) => Math.max(startSec, burst.startSec) < Math.min(endSec, burst.endSec),
  );
  if (burst.endSec - burst.startSec <= longest || !inside) return spread(words, burst);
  return segments.flatMap((segment) => {
    const [startSec, endSec] = [segment.startSec, segment.endSec].map((time) =>
      clamp(time, burst.startSec, burst.endSec),
    );
    return spread(
      words.filter((word) => word.segment === segment),
      { startSec, endSec },
    );
  });
}

/**
 * Whisper's segments abut, and run through pauses of several seconds; its times for single words are no better. This
 * gives each word a time inside the sound in which it was said.
 */
export function fitWords(segments: readonly Segment[], bursts: readonly Burst[]): Segment[] {
  const words = spokenWords(segments, bursts);
  if (words.length === 0) return [];
  return deal(words, bursts).flatMap((dealt, position) => timeWords(dealt, bursts[position]));
}
