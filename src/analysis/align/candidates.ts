import type { FrameIndex, FrameRange } from '@/time/frames';
import { eachOf, stage, type Work } from '../slices';
import type { Keys } from './keys';
import { UNRELATED, type Fit, type Likeness } from './likeness';

const WINDOW_FRAMES = 24;
/** Of the offsets that keys suggest for a window, this many get a glance, and this many a full comparison. */
const TRIED = { glanced: 32, fitted: 6 };
const MOST_CLIMBS = 12;
/** A page whose keys changed has no neighbours to lead to its match, so clips up to this long are searched whole. */
const SHORT_FRAMES = 300;
/** No other offset is tried where every frame slips, and misfits, by less than this share of its motion in one frame. */
const PLAIN_SLIP = 0.5;

/** A few frames of one shot, and the offsets that were tried for them. */
export interface Window extends FrameRange {
  fits: Map<number, Fit>;
}

/** Covers the ranges, and never spans a cut. */
function windowsOver(ranges: readonly FrameRange[], shots: readonly FrameIndex[]): Window[] {
  const cuts = new Set(shots);
  const windows: Window[] = [];
  for (const range of ranges) {
    for (let first = range.first, last = first; last <= range.last; last++) {
      if (last < range.last && last - first + 1 < WINDOW_FRAMES && !cuts.has(last + 1)) continue;
      windows.push({ first, last, fits: new Map() });
      first = last + 1;
    }
  }
  return windows;
}

const gainOf = ({ cost }: Fit): number => cost.reduce((sum, each) => sum - Math.min(0, each), 0);

/** The offsets that fit some frame of the window best, the best overall first. */
function leaders({ first, last, fits }: Window): Fit[] {
  const all = [...fits.values()];
  if (all.length <= 1) return all.filter((fit) => gainOf(fit) > 0);
  const wins = new Map<Fit, number>();
  for (let i = 0; i <= last - first; i++) {
    const best = all.reduce((one, other) => (other.cost[i] < one.cost[i] ? other : one));
    if (best.cost[i] < 0) wins.set(best, (wins.get(best) ?? 0) - best.cost[i]);
  }
  return [...wins.keys()].sort((one, other) => wins.get(other)! - wins.get(one)!);
}

/** Finds, for each window, the few offsets worth choosing between. The work is bounded for each. */
export function* findCandidates(
  likeness: Likeness,
  keys: { from: Keys; to: Keys },
  ranges: readonly FrameRange[],
): Work<Window[]> {
  const windows = windowsOver(ranges, likeness.from.sheet.shots);
  const { motion, contrast } = likeness.from.levels;
  const isSettled = ({ first, fits }: Window): boolean =>
    [...fits.values()].some(({ slip, misfit }) =>
      slip.every((levels, i) => {
        const least = PLAIN_SLIP * Math.min(motion[first + i], motion[first + i + 1]);
        return levels < least && misfit[i] * contrast[first + i] < least;
      }),
    );
  const isShort = Math.max(likeness.from.sheet.frameCount, likeness.to.sheet.frameCount) <= SHORT_FRAMES;
  const tryOffset = (window: Window, offset: number): void => {
    if (!window.fits.has(offset)) window.fits.set(offset, likeness.fit(window, offset));
  };

  function lookUp(window: Window, expected: number): void {
    const votes = new Map<number, { offset: number; weight: number; index: FrameIndex }>();
    for (let index = window.first; index <= window.last; index++) {
      const voteFor = (match: FrameIndex, weight: number): void => {
        const vote = votes.get(match - index);
        if (vote) vote.weight += weight;
        else votes.set(match - index, { offset: match - index, weight, index });
      };
      keys.from.matches(index, keys.to, index + expected, voteFor);
      if (!isShort) continue;
      const misfits = Array.from({ length: likeness.to.sheet.frameCount }, (_, match) => likeness.misfit(index, match));
      voteFor(misfits.indexOf(Math.min(...misfits)), 1);
    }
    const glanced = [...votes.values()]
      .sort((one, other) => other.weight - one.weight)
      .slice(0, TRIED.glanced)
      .map((vote) => ({ ...vote, misfit: likeness.misfit(vote.index, vote.index + vote.offset) }))
      .filter(({ misfit }) => misfit < UNRELATED)
      .sort((one, other) => other.weight / other.misfit - one.weight / one.misfit);
    // Pages of a board may each have an offset of their own.
    const isFarBetter = (index: FrameIndex, misfit: number): boolean =>
      [...window.fits.values()].every((fit) => 2 * misfit < fit.misfit[index - window.first]);
    glanced.forEach(({ offset, index, misfit }, rank) => {
      if (!isSettled(window) && (rank < TRIED.fitted || isFarBetter(index, misfit))) tryOffset(window, offset);
    });
  }

  /** Keys may be a few frames out, and a choice is only sure once its neighbours have been tried. */
  function climb(window: Window): void {
    for (let climbs = 0; climbs < MOST_CLIMBS && !isSettled(window); climbs++) {
      const tried = window.fits.size;
      for (const { offset } of leaders(window).slice(0, 2))
        for (const step of [-1, 1]) tryOffset(window, offset + step);
      if (window.fits.size === tried) return;
    }
  }

  function inherit(window: Window, neighbour: Window | undefined): void {
    for (const { offset } of neighbour ? leaders(neighbour).slice(0, 3) : []) {
      if (!isSettled(window)) tryOffset(window, offset);
    }
  }

  let expected = 0;
  const forward = (position: number): void => {
    const window = windows[position];
    tryOffset(window, expected);
    inherit(window, windows[position - 1]);
    if (!isSettled(window)) lookUp(window, expected);
    climb(window);
    expected = leaders(window)[0]?.offset ?? expected;
  };
  const backward = (fromEnd: number): void => {
    const position = windows.length - 1 - fromEnd;
    inherit(windows[position], windows[position + 1]);
    climb(windows[position]);
  };
  yield* stage(eachOf(windows.length, forward, 1), 0, 0.8);
  yield* stage(eachOf(windows.length, backward, 1), 0.8, 1);
  return windows;
}
