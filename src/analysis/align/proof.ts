import type { FrameIndex } from '@/time/frames';
import { spanAt, type Study } from '../exposureSheet';
import { quantile } from '../numbers';
import { eachOf, stage, type Work } from '../slices';
import { LAG, SAME_SETUP, type Likeness } from './likeness';
import type { Choice } from './path';

/** Two moments under one locked camera look alike, but have less of their motion in common than this leaves. */
const PROVEN_DISCORD = 0.2;
/** In frames. Motion is judged over these spans. */
const SPANS = [1, LAG, 12];
/** A frame is proven if its match is nearer than this share of the way to either of its own neighbours. */
const NEAREST_SHARE = 0.15;
/** At the ends of a run, frames may slip this many times more than the proven frames beside them. */
const EDGE_SLACK = { proven: 2.5, unproven: 1.35 };
/** In cost a frame: the mean lead that a run needs over the next offsets, and the most that one frame adds to it. */
const LEAD = { least: 0.16, most: 1 };
/** A run is a hold, in which any offset is right, if fewer than this share of its frames tell offsets apart. */
const HELD_RUN = 0.2;
const EDGE_SAMPLE = 20;
const USUAL_SAMPLE = 2000;

/** Frames in a row, in one shot, at one offset. */
export type Run = Choice[];

export interface Proof {
  run: Run;
  /** The positions in the run between which it is beyond doubt; `last` is below `first` where it is nowhere. */
  first: number;
  last: number;
  /** It is a whole shot in both versions. */
  framed: boolean;
}

export function* runsOf({ from, to }: Likeness, choices: readonly Choice[]): Work<Run[]> {
  const [cuts, cutsThere] = [new Set(from.sheet.shots), new Set(to.sheet.shots)];
  const runs: Run[] = [];
  const add = (position: number): void => {
    const [before, choice] = [choices[position - 1], choices[position]];
    const follows = before?.index === choice.index - 1 && before.offset === choice.offset;
    if (follows && !cuts.has(choice.index) && !cutsThere.has(choice.index + choice.offset))
      runs[runs.length - 1].push(choice);
    else runs.push([choice]);
  };
  yield* eachOf(choices.length, add, 1024);
  return runs;
}

export function isHeld({ sheet }: Study, index: FrameIndex): boolean {
  const { first, last } = spanAt(sheet.drawings, sheet.frameCount, index);
  return last - first >= LAG || sheet.frameCount === 1;
}

function movesAlike(likeness: Likeness, run: Run, position: number): boolean {
  const { index, offset } = run[position];
  return SPANS.some((span) =>
    [run[position - span], run[position + span]].some(
      (other) => other && likeness.discord(other.index, index, offset) < PROVEN_DISCORD,
    ),
  );
}

function looksAlike({ from, to }: Likeness, { index, offset, misfit }: Choice): boolean {
  // A still picture has no motion to prove it.
  if (misfit < SAME_SETUP && isHeld(from, index) && isHeld(to, index + offset)) return true;
  const { motion, contrast } = from.levels;
  const nearest = Math.min(motion[index === 0 ? 1 : index], motion[index + 1] ?? Infinity);
  return misfit * contrast[index] < NEAREST_SHARE * nearest;
}

/** In a picture that barely moves, noise chooses the offset, and then the next one fits almost as well. */
function isPinned(run: Run): boolean {
  return [0, 1].every((way) => {
    let [sum, count] = [0, 0];
    for (const { leads } of run) {
      if (leads[way] === null) continue;
      sum += Math.min(leads[way], LEAD.most);
      count++;
    }
    return count < HELD_RUN * run.length || sum >= LEAD.least * count;
  });
}

/** Whether a shot begins on this frame in both clips. Each clip's end counts as one. */
export function bothCut({ from, to }: Likeness, index: FrameIndex, offset: number): boolean {
  const cutsAt = ({ sheet }: Study, at: FrameIndex): boolean =>
    at === sheet.frameCount || spanAt(sheet.shots, sheet.frameCount, at).first === at;
  return cutsAt(from, index) && cutsAt(to, index + offset);
}

/** The slip that the two versions' encoding and grade cause on frames that certainly match. */
function* usualSlip(likeness: Likeness, runs: readonly Run[]): Work<number> {
  const stride = Math.ceil(likeness.from.sheet.frameCount / USUAL_SAMPLE);
  const slips: number[] = [];
  for (const run of runs) {
    for (let position = 0; position < run.length; position += stride) {
      if (movesAlike(likeness, run, position)) slips.push(run[position].slip);
      yield 0;
    }
  }
  return quantile(slips, 0.5);
}

/**
 * A frame needs no proof of its own between two that have it, or between one and a cut that both versions share: that
 * is how a reworked stretch keeps its place.
 */
function* prove(likeness: Likeness, run: Run, usual: number): Work<Proof> {
  const { index: start, offset } = run[0];
  const opens = bothCut(likeness, start, offset);
  const closes = bothCut(likeness, start + run.length, offset);
  // A large new element spoils the fit, but then the rest of the picture must still single out this offset.
  const singledOut = (): boolean => run.length > LAG && !isHeld(likeness.from, start) && isPinned(run);
  const framed = opens && closes && (run.every(({ misfit }) => misfit < SAME_SETUP) || singledOut());
  let [first, last] = [0, run.length - 1];
  if (framed) return { run, first, last, framed };
  if (!isPinned(run)) return { run, first, last: -1, framed };
  const isProven = (position: number): boolean =>
    (run[position].slip < usual && run[position].misfit < SAME_SETUP) ||
    looksAlike(likeness, run[position]) ||
    movesAlike(likeness, run, position);
  for (; first <= last && !isProven(first); first++) yield 0;
  if (first > last) return { run, first, last, framed };
  for (; !isProven(last); last--) yield 0;
  const inside = run.slice(first, last + 1);
  // A run tends to overshoot an edit, since the frames beyond look alike. It ends where they stop fitting as well.
  const edge = (beside: Run, step: 1 | -1, atCut: boolean): number => {
    const typical = (field: 'slip' | 'misfit'): number =>
      quantile(
        beside.map((choice) => choice[field]),
        0.5,
      );
    const [slip, misfit] = [typical('slip'), Math.max(SAME_SETUP, EDGE_SLACK.unproven * typical('misfit'))];
    const fits = (choice: Choice | undefined, slack: number): boolean =>
      choice !== undefined && choice.misfit < misfit && (atCut || choice.slip <= slack * slip);
    let position = step > 0 ? last : first;
    while (run[position] && !fits(run[position], EDGE_SLACK.proven)) position -= step;
    while (fits(run[position + step], EDGE_SLACK.unproven)) position += step;
    return position;
  };
  return {
    run,
    first: edge(inside.slice(0, EDGE_SAMPLE), -1, opens),
    last: edge(inside.slice(-EDGE_SAMPLE), 1, closes),
    framed,
  };
}

export function* provenRuns(likeness: Likeness, runs: readonly Run[]): Work<Proof[]> {
  const usual = yield* usualSlip(likeness, runs);
  const proofs: Proof[] = [];
  for (const run of runs) {
    const done = proofs.length / runs.length;
    proofs.push(yield* stage(prove(likeness, run, usual), done, done));
    yield done;
  }
  return proofs;
}
