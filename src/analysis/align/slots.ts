import type { FrameIndex, FrameRange } from '@/time/frames';
import { spanAt } from '../exposureSheet';
import { quantile, rangesWhere } from '../numbers';
import { eachOf, stage, type Work } from '../slices';
import type { FrameMap } from './frameMap';
import { SAME_SETUP, UNRELATED, type Likeness } from './likeness';
import { bothCut } from './proof';

/** In frames. A shorter sure run may be a chance likeness, and fixes no slot. */
const ANCHOR_FRAMES = 6;
/** Such a run gives way to the slot unless that fits this many times worse. */
const SLOT_SLACK = 1.5;
const SAMPLED_AT = [0.1, 0.3, 0.5, 0.7, 0.9];

function* findAnchors(map: FrameMap): Work<Uint8Array> {
  const anchored = new Uint8Array(map.frameCount);
  let start = 0;
  const visit = (index: FrameIndex): void => {
    if (!map.isSure(index)) start = index + 1;
    else if (map.offsetAt(index) !== map.offsetAt(start)) start = index;
    if (index - start + 1 >= ANCHOR_FRAMES) anchored.fill(1, index + 1 - ANCHOR_FRAMES, index + 1);
  };
  yield* eachOf(map.frameCount, visit, 1024);
  return anchored;
}

export function isSameSetup(likeness: Likeness, { first, last }: FrameRange, offset: number): boolean {
  const indices = SAMPLED_AT.map((share) => first + Math.round(share * (last - first)));
  const misfits = indices.map((index) => likeness.misfit(index, index + offset));
  return quantile(misfits, 0.5) < SAME_SETUP;
}

/**
 * New acting has no motion in common with the old. It still keeps its place where the stretch is as long as before and
 * fixed at both ends, by sure frames or by cuts, and shows the same setup.
 */
export function* fillSlots(likeness: Likeness, map: FrameMap, back: FrameMap): Work<void> {
  const { shots, frameCount } = likeness.from.sheet;
  const there = likeness.to.sheet;
  const anchored = yield* findAnchors(map);
  const isFixed = ({ first, last }: FrameRange, offset: number): boolean =>
    spanAt(there.shots, there.frameCount, first + offset).last >= last + offset &&
    ((anchored[first - 1] === 1 && map.offsetAt(first - 1) === offset) || bothCut(likeness, first, offset)) &&
    ((anchored[last + 1] === 1 && map.offsetAt(last + 1) === offset) || bothCut(likeness, last + 1, offset));

  function fill(index: FrameIndex, match: FrameIndex): void {
    const misfit = likeness.misfit(index, match);
    const rival = back.placeOf(match).index;
    const beats = (one: FrameIndex, other: FrameIndex): boolean => SLOT_SLACK * likeness.misfit(one, other) < misfit;
    if (misfit > UNRELATED || (map.isSure(index) && beats(index, map.placeOf(index).index))) return;
    if (back.isSure(match) && beats(rival, match)) return;
    map.set(index, match, 'sure');
    back.set(match, index, 'sure');
  }

  for (const gap of rangesWhere(frameCount, (index) => !anchored[index])) {
    const offsets = [
      gap.first === 0 ? 0 : map.offsetAt(gap.first - 1),
      gap.last === frameCount - 1 ? back.frameCount - frameCount : map.offsetAt(gap.last + 1),
    ];
    for (let first = gap.first, last = first; first <= gap.last; first = last + 1) {
      last = Math.min(gap.last, spanAt(shots, frameCount, first).last);
      const offset = offsets.find((each) => isFixed({ first, last }, each));
      if (offset === undefined || !isSameSetup(likeness, { first, last }, offset)) yield 1;
      else
        yield* stage(
          eachOf(last - first + 1, (i) => fill(first + i, first + i + offset), 16),
          1,
          1,
        );
    }
  }
}
