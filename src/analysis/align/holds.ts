import type { FrameIndex } from '@/time/frames';
import { spanAt } from '../exposureSheet';
import { eachOf, stage, type Work } from '../slices';
import type { FrameMap } from './frameMap';
import type { Likeness } from './likeness';
import { isHeld } from './proof';

/** A held frame has strayed into the next hold if it fits this many times worse than the best of its own. */
const STRAYED = 1.5;

/** A hold may be shorter in the other version. Its spare frames go where the nearest of the others did. */
export function* spreadOverHolds(likeness: Likeness, map: FrameMap): Work<void> {
  const { drawings, frameCount } = likeness.from.sheet;
  for (const start of drawings) {
    const { first, last } = spanAt(drawings, frameCount, start);
    if (first === last) continue;
    const misfits = new Float32Array(last - first + 1);
    let best = Infinity;
    const measure = (i: number): void => {
      misfits[i] = map.isSure(first + i) ? likeness.misfit(first + i, map.placeOf(first + i).index) : Infinity;
      best = Math.min(best, misfits[i]);
    };
    yield* stage(eachOf(misfits.length, measure), 1, 1);
    if (best === Infinity) continue;
    const isRight = (index: FrameIndex): boolean =>
      misfits[index - first] <= STRAYED * best || (map.isSure(index) && !isHeld(likeness.to, map.placeOf(index).index));
    let nearest = first;
    while (!isRight(nearest)) nearest++;
    const spread = (i: number): void => {
      if (isRight(first + i)) nearest = first + i;
      else map.set(first + i, map.placeOf(nearest).index, 'sure');
    };
    yield* stage(eachOf(misfits.length, spread, 512), 1, 1);
  }
}
