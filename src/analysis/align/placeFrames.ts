import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';
import type { Study } from '../exposureSheet';
import { rangesWhere } from '../numbers';
import { eachOf, stage, type Work } from '../slices';
import { findCandidates } from './candidates';
import type { FrameMap } from './frameMap';
import type { Keys } from './keys';
import type { Likeness } from './likeness';
import { choosePath, type Choice } from './path';
import { provenChoices } from './proof';

/** A frame loses its match to another frame that fits it this many times better. */
const OUTDONE = 1.5;

/** Which drawing each frame shows. */
function drawingNumbers({ sheet }: Study): Int32Array {
  const numbers = new Int32Array(sheet.frameCount);
  sheet.drawings.forEach((first, number) => numbers.fill(number, first, sheet.drawings[number + 1]));
  return numbers;
}

/** A hold may be shorter in the other version, and its spare frames then go where their neighbours did. */
function* spreadOverHolds(map: FrameMap, drawings: Int32Array): Work<void> {
  const spread = (index: FrameIndex, neighbour: FrameIndex): void => {
    if (drawings[index] === drawings[neighbour] && !map.isSure(index) && map.isSure(neighbour))
      map.set(index, map.placeOf(neighbour).index, 'sure');
  };
  yield* eachOf(map.frameCount, (index) => spread(index, index - 1), 1024);
  yield* eachOf(map.frameCount, (count) => spread(map.frameCount - 1 - count, map.frameCount - count), 1024);
}

/** Gives a place to the frames of the map that have no sure one yet. */
export function* placeFrames(likeness: Likeness, keys: { from: Keys; to: Keys }, map: FrameMap): Work<void> {
  const { from, to } = likeness;
  const drawingsTo = drawingNumbers(to);
  const open = rangesWhere(map.frameCount, (index) => !map.isSure(index));
  const windows = yield* stage(findCandidates(likeness, keys, open), 0, 0.8);
  const samePicture = (one: FrameIndex, other: FrameIndex): boolean => drawingsTo[one] === drawingsTo[other];
  const choices = yield* stage(choosePath(windows, from.sheet.shots, samePicture), 0.8, 0.9);

  const drawingOf = ({ index, offset }: Choice): number => drawingsTo[index + offset];
  const bestMisfit = new Float32Array(to.sheet.drawings.length).fill(Infinity);
  const proven = new Set<Choice>();
  const prove = (choice: Choice): void => {
    proven.add(choice);
    bestMisfit[drawingOf(choice)] = Math.min(bestMisfit[drawingOf(choice)], choice.misfit);
  };
  yield* stage(provenChoices(likeness, choices, prove), 0.9, 1);
  const record = (position: number): void => {
    const choice = choices[position];
    if (choice.misfit > OUTDONE * bestMisfit[drawingOf(choice)]) return;
    map.set(choice.index, choice.index + choice.offset, proven.has(choice) ? 'sure' : 'unsure');
  };
  yield* stage(eachOf(choices.length, record, 1024), 1, 1);
  yield* stage(spreadOverHolds(map, drawingNumbers(from)), 1, 1);
}

/**
 * Gives the frames that matched nothing the place where they would be. They are unsure, not removed, if the other
 * version has new pictures in that very place, which may be the same shot redone; so is a frame with no picture.
 */
export function* placeLeftovers(map: FrameMap, back: FrameMap, { prints }: Study): Work<void> {
  const lastThere = back.frameCount - 1;
  const gaps = rangesWhere(map.frameCount, (index) => map.placeOf(index).status === 'removed');
  const place = ({ first, last }: FrameRange): void => {
    const start = first === 0 ? 0 : map.placeOf(first - 1).index + 1;
    const end = last === map.frameCount - 1 ? lastThere : map.placeOf(last + 1).index - 1;
    const whole = last - first + 1 === map.frameCount;
    const redone = whole || (end - start === last - first && !back.isSure(start) && !back.isSure(end));
    for (let index = first; index <= last; index++) {
      const guess = clamp(redone ? start + index - first : start, 0, lastThere);
      map.set(index, guess, redone || !prints.hasPicture(index) ? 'unsure' : 'removed');
    }
  };
  yield* eachOf(gaps.length, (position) => place(gaps[position]));
}
