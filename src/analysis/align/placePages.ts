import { CELLS, RECORD_BYTES, type Fingerprints } from '@/media/fingerprints/fingerprints';
import type { FrameIndex } from '@/time/frames';
import { eachOf, stage, type Work } from '../slices';
import type { FrameMap } from './frameMap';

/** In pages: how far one is looked for, which keeps the work in proportion to the length. */
const REACH = 1000;
/** In levels, summed over the cells. Pages as alike as this, such as blank ones, are told apart by their order. */
const TWIN = 8;
/** A match's distance, as a share of that to the next nearest page. */
const LEAD = { sure: 0.5, unsure: 0.8 };

interface Nearest {
  /** The nearest page, and those as near. */
  twins: FrameIndex[];
  distance: number;
  /** To the nearest of the rest. */
  runnerUp: number;
}

function nearestTo(page: FrameIndex, own: Fingerprints, other: Fingerprints): Nearest {
  const [a, b] = [own.bytes, other.bytes];
  const found: { match: FrameIndex; distance: number }[] = [];
  for (let match = Math.max(0, page - REACH); match <= page + REACH && match < other.frameCount; match++) {
    if (!own.hasPicture(page) || !other.hasPicture(match)) continue;
    let distance = 0;
    for (let i = page * RECORD_BYTES, j = match * RECORD_BYTES, end = i + CELLS; i < end; i++, j++) {
      const gap = a[i] - b[j];
      distance += gap < 0 ? -gap : gap;
    }
    found.push({ match, distance });
  }
  const distance = Math.min(...found.map((each) => each.distance));
  const isTwin = (each: { distance: number }): boolean => each.distance <= distance + TWIN;
  return {
    twins: found.filter(isTwin).map(({ match }) => match),
    distance,
    runnerUp: Math.min(...found.filter((each) => !isTwin(each)).map((each) => each.distance)),
  };
}

function* nearestOfEach(own: Fingerprints, other: Fingerprints): Work<Nearest[]> {
  const nearest: Nearest[] = [];
  yield* eachOf(own.frameCount, (page) => nearest.push(nearestTo(page, own, other)), 1);
  return nearest;
}

function place(map: FrameMap, forth: readonly Nearest[], back: readonly Nearest[]): Work<void> {
  let expected = 0;
  return eachOf(
    map.frameCount,
    (page) => {
      const { twins, distance, runnerUp } = forth[page];
      const mutual = twins.filter((twin) => back[twin].twins.includes(page));
      if (mutual.length === 0) return;
      const match = mutual.find((twin) => twin >= expected) ?? mutual[mutual.length - 1];
      const lead = distance / Math.min(runnerUp, back[match].runnerUp);
      if (lead > LEAD.unsure) return;
      const alone = mutual.length === 1 && back[match].twins.length === 1;
      map.set(page, match, lead < LEAD.sure && (alone || match === expected) ? 'sure' : 'unsure');
      expected = match + 1;
    },
    1,
  );
}

/**
 * Pages have no motion to go by, and share a template. Two match when each is the other's nearest, and far nearer than
 * the next, as they still are with a panel redrawn.
 */
export function* placePages(
  first: Fingerprints,
  second: Fingerprints,
  forward: FrameMap,
  backward: FrameMap,
): Work<void> {
  const forth = yield* stage(nearestOfEach(first, second), 0, 0.5);
  const back = yield* stage(nearestOfEach(second, first), 0.5, 1);
  yield* stage(place(forward, forth, back), 1, 1);
  yield* stage(place(backward, back, forth), 1, 1);
}
