import type { FrameIndex } from '@/time/frames';
import { spanAt, type Study } from '../exposureSheet';
import { quantile } from '../numbers';
import { eachOf, stage, type Work } from '../slices';
import type { Likeness } from './likeness';
import type { Choice } from './path';

/** Two moments under one locked camera look alike, but have less of their motion in common than this leaves. */
const PROVEN_DISCORD = 0.42;
/** In frames. Slow motion is judged over these spans. */
const SPANS = [4, 12];
/** A still picture has no motion to prove it, and must fit this well. */
const STILL_MISFIT = 0.2;
/** A frame is proven if its match is nearer than this share of the way to either of its own neighbours. */
const NEAREST_SHARE = 0.3;
/** At the ends of a run, frames may fit this many times worse than the proven frames beside them. */
const TAIL_SLACK = 1.35;
const LEAST_MARGIN = 0.4;

/** Frames in a row, in one shot, at one offset. */
function runsOf(choices: readonly Choice[], shots: readonly FrameIndex[]): Choice[][] {
  const cuts = new Set(shots);
  const runs: Choice[][] = [];
  choices.forEach((choice, i) => {
    const before = choices[i - 1];
    const follows = before?.index === choice.index - 1 && before.offset === choice.offset && !cuts.has(choice.index);
    if (follows) runs[runs.length - 1].push(choice);
    else runs.push([choice]);
  });
  return runs;
}

function isHeld({ sheet }: Study, index: FrameIndex): boolean {
  const { first, last } = spanAt(sheet.drawings, sheet.frameCount, index);
  return last - first >= SPANS[0] || sheet.frameCount === 1;
}

function isProven(likeness: Likeness, run: readonly Choice[], position: number): boolean {
  const { from, to } = likeness;
  const { index, offset, misfit, discord } = run[position];
  if (discord < PROVEN_DISCORD) return true;
  if (misfit < STILL_MISFIT && isHeld(from, index) && isHeld(to, index + offset)) return true;
  const { motion, contrast } = from.levels;
  if (
    misfit * contrast[index] <
    NEAREST_SHARE * Math.min(motion[index] || Infinity, motion[index + 1] ?? motion[index])
  )
    return true;
  return SPANS.some((span) =>
    [run[position - span], run[position + span]].some(
      (other) => other && likeness.discordBetween(other.index, index, offset) < PROVEN_DISCORD,
    ),
  );
}

/** Whether a shot begins on this frame in both clips. Each clip's end counts as one. */
function bothCut({ from, to }: Likeness, index: FrameIndex, offset: number): boolean {
  const cutsAt = ({ sheet }: Study, at: FrameIndex): boolean =>
    at === sheet.frameCount || spanAt(sheet.shots, sheet.frameCount, at).first === at;
  return cutsAt(from, index) && cutsAt(to, index + offset);
}

/**
 * Visits the choices that are beyond doubt. A frame needs no proof of its own between two that have it, or between one
 * and a cut that both versions share: that is how a reworked stretch keeps its place.
 */
export function* provenChoices(
  likeness: Likeness,
  choices: readonly Choice[],
  visit: (choice: Choice) => void,
): Work<void> {
  const runs = runsOf(choices, likeness.from.sheet.shots);
  for (const [count, run] of runs.entries()) {
    const { index: start, offset } = run[0];
    const opens = bothCut(likeness, start, offset);
    const closes = bothCut(likeness, start + run.length, offset);
    let [first, last] = [0, run.length - 1];
    if (!opens || !closes) {
      while (first <= last && !isProven(likeness, run, first)) if (++first % 64 === 0) yield count / runs.length;
      if (first > last) continue;
      while (!isProven(likeness, run, last)) if (--last % 64 === 0) yield count / runs.length;
      const limitOver = (from: number, to: number): number =>
        TAIL_SLACK *
        quantile(
          run.slice(Math.max(first, from), Math.min(last, to) + 1).map(({ misfit }) => misfit),
          0.5,
        );
      const [headLimit, tailLimit] = [limitOver(first, first + SPANS[1]), limitOver(last - SPANS[1], last)];
      while (first > 0 && (opens || run[first - 1].misfit < headLimit)) first--;
      while (last < run.length - 1 && (closes || run[last + 1].misfit < tailLimit)) last++;
    }
    const whole = opens && closes;
    yield* stage(
      eachOf(last - first + 1, (i) => {
        if (whole || run[first + i].margin >= LEAST_MARGIN) visit(run[first + i]);
      }),
      count / runs.length,
      (count + 1) / runs.length,
    );
  }
}
