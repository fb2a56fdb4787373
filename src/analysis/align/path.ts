import type { FrameIndex } from '@/time/frames';
import { eachOf, stage, type Work } from '../slices';
import type { Window } from './candidates';
import type { Fit } from './likeness';

/** What a change of offset costs, in the units of a fit's cost. Edits mostly fall on cuts. */
const SWITCH = { inShot: 4, atCut: 1 };
const UNMATCHED = Number.NaN;

/** A frame's part in the cheapest path. */
export interface Choice {
  index: FrameIndex;
  offset: number;
  misfit: number;
  slip: number;
  /** How much dearer the cheapest path is that shows another picture here. */
  margin: number;
  /** How much dearer this frame alone is one frame earlier, and one later; null where that shows the same picture. */
  leads: (number | null)[];
}

/** The cheapest cost of reaching each offset; `UNMATCHED` is a key as well. */
type Reach = Map<number, number>;

/** Walks a window one way, and returns the cost of reaching each state of each frame, that frame's own left out. */
function walk(
  window: Window,
  states: readonly (Fit | null)[],
  entry: Reach,
  toll: number,
  step: 1 | -1,
): { reached: Float64Array; exit: Reach } {
  const length = window.last - window.first + 1;
  const reached = new Float64Array(length * states.length);
  let cheapest = Math.min(...entry.values());
  const costs = states.map((fit) => entry.get(fit?.offset ?? UNMATCHED) ?? Infinity);
  for (let walked = 0, i = step > 0 ? 0 : length - 1; walked < length; walked++, i += step) {
    const switched = cheapest + (walked === 0 ? toll : SWITCH.inShot);
    cheapest = Infinity;
    for (let state = 0; state < states.length; state++) {
      const cost = (reached[i * states.length + state] = Math.min(costs[state], switched));
      costs[state] = cost + (states[state]?.cost[i] ?? 0);
      if (costs[state] < cheapest) cheapest = costs[state];
    }
  }
  const exit: Reach = new Map(states.map((fit, state) => [fit?.offset ?? UNMATCHED, costs[state]]));
  return { reached, exit };
}

/**
 * Chooses an offset, or none, for every frame, so that the frames fit best with the fewest edits. Walking both ways
 * gives the cost of the best path through every state, and so how narrowly each choice won.
 */
export function* choosePath(
  windows: readonly Window[],
  shots: readonly FrameIndex[],
  samePicture: (one: FrameIndex, other: FrameIndex) => boolean,
): Work<Choice[]> {
  const cuts = new Set(shots);
  const tollAt = (index: FrameIndex): number => (cuts.has(index) ? SWITCH.atCut : SWITCH.inShot);
  const statesOf = ({ fits }: Window): (Fit | null)[] => [...fits.values(), null];
  const fromEnd: Float64Array[] = new Array(windows.length);
  const choices: Choice[] = [];

  let reach: Reach = new Map([[Infinity, 0]]);
  const backward = (count: number): void => {
    const position = windows.length - 1 - count;
    const window = windows[position];
    ({ reached: fromEnd[position], exit: reach } = walk(window, statesOf(window), reach, tollAt(window.last + 1), -1));
  };
  yield* stage(eachOf(windows.length, backward, 8), 0, 0.4);

  reach = new Map([[Infinity, 0]]);
  const forward = (position: number): void => {
    const window = windows[position];
    const states = statesOf(window);
    const { reached, exit } = walk(window, states, reach, tollAt(window.first), 1);
    reach = exit;
    for (let index = window.first, i = 0; index <= window.last; index++, i++) {
      const at = i * states.length;
      const totals = states.map(
        (fit, state) => reached[at + state] + (fit?.cost[i] ?? 0) + fromEnd[position][at + state],
      );
      const best = Math.min(...totals);
      const chosen = states[totals.indexOf(best)];
      if (!chosen) continue;
      const rivals = totals.filter((_, state) => {
        const fit = states[state];
        return !fit || !samePicture(index + fit.offset, index + chosen.offset);
      });
      const { offset, misfit, slip } = chosen;
      const leads = [offset - 1, offset + 1].map((next) =>
        samePicture(index + next, index + offset)
          ? null
          : (window.fits.get(next)?.cost[i] ?? Infinity) - chosen.cost[i],
      );
      choices.push({ index, leads, offset, misfit: misfit[i], slip: slip[i], margin: Math.min(...rivals) - best });
    }
  };
  yield* stage(eachOf(windows.length, forward, 8), 0.4, 1);
  return choices;
}
