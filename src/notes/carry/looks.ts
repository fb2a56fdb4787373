import { lastAtMost, type FrameRange } from '@/time/frames';
import { boxAround, type Rect } from '../frameRect';
import type { PicturePoint } from '../geometry';
import type { Move, Proposal } from './proposals';

/** Two pictures to compare. */
export interface Look extends Move {
  /** In fractions of the picture, which they may overhang. Undefined stands for the whole frame. */
  regions: (Rect | undefined)[];
}

/** Of the picture's sides: how far "around" reaches. */
const AROUND = { pin: 0.06, drawing: 0.04 };

function around(points: readonly PicturePoint[], margin: number): Rect[] {
  const places = points.map(({ x, y }) => ({ x, y }));
  return places.length > 0 ? [boxAround(places, margin)] : [];
}

/**
 * Where to look to tell whether the picture changed under an item. A range is sampled at its ends, in its middle, and
 * amid whatever of it lies in `suspects`: the new version's frames that seem to differ somewhere, in order.
 */
export function looksAt({ cargo, moves }: Proposal, suspects: readonly FrameRange[]): Look[] {
  const { notes, drawings, arcs } = cargo.markup;
  const suspected = moves.filter(
    ({ to }) => to <= (suspects[lastAtMost(suspects.length, (at) => suspects[at].first, to)]?.last ?? -1),
  );
  const spread = (some: readonly Move[]): Move[] =>
    some.length > 0 ? [some[0], some[some.length >> 1], some[some.length - 1]] : [];
  const fixed = [
    ...around(notes[0]?.pinAt ? [notes[0].pinAt] : [], AROUND.pin),
    ...around(
      drawings.flatMap(({ points }) => points),
      AROUND.drawing,
    ),
  ];
  return [...new Set([...spread(moves), ...spread(suspected)])]
    .sort((a, b) => a.from - b.from)
    .map((move) => {
      const regions = [
        ...fixed,
        ...around(arcs[0]?.points.filter(({ index }) => index === move.from) ?? [], AROUND.pin),
      ];
      return { ...move, regions: regions.length > 0 ? regions : [undefined] };
    });
}
