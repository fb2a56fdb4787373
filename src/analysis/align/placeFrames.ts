import type { Fingerprints } from '@/media/fingerprints/fingerprints';
import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Study } from '../exposureSheet';
import { rangesWhere } from '../numbers';
import { eachOf, stage, type Work } from '../slices';
import { findCandidates } from './candidates';
import type { FrameMap } from './frameMap';
import { spreadOverHolds } from './holds';
import type { Keys } from './keys';
import { UNRELATED, type Likeness } from './likeness';
import { choosePath, type Choice } from './path';
import { provenRuns, runsOf } from './proof';
import { slotOf } from './redone';
import { fillSlots } from './slots';

/**
 * A run that lands on frames which another has is a second use of them if it fits within `twin` times as well and is
 * long enough to tell. From `outdone` times worse, its own frames are gone, and it only found their lookalikes.
 * If it fits that much better, it is the other that was mistaken.
 */
const RIVAL = { twin: 1.1, outdone: 1.3, frames: 12 };
const LEAST_MARGIN = 0.8;

/** Which drawing each frame shows. */
function drawingNumbers({ sheet }: Study): Int32Array {
  const numbers = new Int32Array(sheet.frameCount);
  sheet.drawings.forEach((first, number) => numbers.fill(number, first, sheet.drawings[number + 1]));
  return numbers;
}

/** Gives a place to the frames of the map that have no sure one yet. `back` holds what is known the other way. */
export function* placeFrames(
  likeness: Likeness,
  keys: { from: Keys; to: Keys },
  map: FrameMap,
  back: FrameMap,
): Work<void> {
  const { from, to } = likeness;
  const [drawingsFrom, drawingsTo] = [drawingNumbers(from), drawingNumbers(to)];
  const open = rangesWhere(map.frameCount, (index) => !map.isSure(index));
  const windows = yield* stage(findCandidates(likeness, keys, open), 0, 0.8);
  const samePicture = (one: FrameIndex, other: FrameIndex): boolean => drawingsTo[one] === drawingsTo[other];
  const choices = yield* stage(choosePath(windows, from.sheet.shots, samePicture), 0.8, 0.9);
  const runs = yield* stage(runsOf(likeness, choices), 0.9, 0.9);
  const proofs = yield* stage(provenRuns(likeness, runs), 0.9, 0.95);

  /** How many times worse a run fits than the frames that already have its matches. */
  function* handicapOf(contested: readonly Choice[]): Work<number> {
    let [own, theirs] = [0, 0];
    const compare = (position: number): void => {
      const { index, offset, misfit } = contested[position];
      own += misfit;
      theirs += likeness.misfit(back.placeOf(index + offset).index, index + offset);
    };
    yield* stage(eachOf(contested.length, compare), 1, 1);
    return own / theirs;
  }

  // The strongest runs claim their frames first.
  proofs.sort((one, other) => other.last - other.first - (one.last - one.first));
  for (const { run, first, last, framed } of proofs) {
    const isContested = ({ index, offset }: Choice): boolean =>
      back.isSure(index + offset) && drawingsFrom[back.placeOf(index + offset).index] !== drawingsFrom[index];
    const contested = run.filter(isContested);
    const handicap = yield* handicapOf(contested);
    const twin = handicap < RIVAL.twin && contested.length >= RIVAL.frames;
    const record = (position: number): void => {
      const choice = run[position];
      const match = choice.index + choice.offset;
      if (isContested(choice) && handicap < 1 / RIVAL.outdone) {
        map.set(back.placeOf(match).index, match, 'unsure');
        back.set(match, choice.index, 'unsure');
      }
      const yields = isContested(choice) && !twin;
      if (choice.misfit > UNRELATED || (yields && handicap > RIVAL.outdone)) return;
      const sure = !yields && first <= position && position <= last && (framed || choice.margin >= LEAST_MARGIN);
      map.set(choice.index, match, sure ? 'sure' : 'unsure');
      if (sure && !back.isSure(match)) back.set(match, choice.index, 'sure');
    };
    yield* stage(eachOf(run.length, record, 512), 1, 1);
  }
  yield* stage(fillSlots(likeness, map, back), 1, 1);
  yield* spreadOverHolds(likeness, map);
}

/**
 * Gives the frames that matched nothing the place where they would be. They are unsure, not removed, if the other
 * version has new pictures in that very place, which may be the same shot redone; so is a frame with no picture.
 */
export function* placeLeftovers(map: FrameMap, back: FrameMap, prints: Fingerprints): Work<void> {
  const lastThere = back.frameCount - 1;
  const gaps = rangesWhere(map.frameCount, (index) => map.placeOf(index).status === 'removed');
  const place = ({ first, last }: FrameRange): void => {
    const { first: start, last: end } = slotOf({ first, last }, map, back);
    const whole = last - first + 1 === map.frameCount;
    const redone = whole || (end - start === last - first && !back.isSure(start) && !back.isSure(end));
    for (let index = first; index <= last; index++) {
      const guess = clamp(redone ? start + index - first : start, 0, lastThere);
      map.set(index, guess, redone || !prints.hasPicture(index) ? 'unsure' : 'removed');
    }
  };
  yield* eachOf(gaps.length, (position) => place(gaps[position]));
}
