import { CELLS, COLUMNS, EDGE_ROWS, ROWS, bandOfRow, type Fingerprints } from '@/media/fingerprints/fingerprints';
import { grown, type Rect } from '@/notes/frameRect';
import type { FrameMap } from './align/frameMap';
import { CellChanges } from './cellChanges';
import { spanAt, type Study } from './exposureSheet';
import { eachOf, type Work } from './slices';

const SAMPLED_FRAMES = 200;
/** From the median, since a matte covers a third of the cells. */
const TOLERANCE = { share: 0.5, times: 7 };
/** A burn-in differs on at least this share of the matched frames. */
const SHARE = { edge: 0.5, middle: 0.7 };
/** In the middle of the picture, a lasting difference may be a reworked prop, unless it outlasts this many shots. */
const LEAST_SHOTS = 3;

const EDGE_HEIGHT = EDGE_ROWS / ROWS;
const EDGES = {
  top: { x: 0, y: 0, width: 1, height: EDGE_HEIGHT },
  bottom: { x: 0, y: 1 - EDGE_HEIGHT, width: 1, height: EDGE_HEIGHT },
};

export function rectOfCell(cell: number): Rect {
  return { x: (cell % COLUMNS) / COLUMNS, y: Math.floor(cell / COLUMNS) / ROWS, width: 1 / COLUMNS, height: 1 / ROWS };
}

export function* findBurnIns({ prints, sheet }: Study, second: Fingerprints, map: FrameMap): Work<Rect[]> {
  const changes = new CellChanges(prints, second, TOLERANCE);
  const counts = new Uint16Array(CELLS);
  const shots = new Set<number>();
  const samples = Math.min(SAMPLED_FRAMES, prints.frameCount);
  let matched = 0;
  const sample = (position: number): void => {
    const index = Math.floor((position * prints.frameCount) / samples);
    if (!map.isSure(index)) return;
    matched++;
    shots.add(spanAt(sheet.shots, sheet.frameCount, index).first);
    for (const cell of changes.between(index, map.placeOf(index).index)) counts[cell]++;
  };
  yield* eachOf(samples, sample, 2);

  const burnIns = new Set<Rect>();
  counts.forEach((count, cell) => {
    const band = bandOfRow(Math.floor(cell / COLUMNS));
    // A counter's slow digits seldom differ, so its whole band is taken.
    if (band !== 'middle' && count > SHARE.edge * matched) burnIns.add(EDGES[band]);
    else if (shots.size >= LEAST_SHOTS && count > SHARE.middle * matched)
      burnIns.add(grown(rectOfCell(cell), 1 / COLUMNS));
  });
  return [...burnIns];
}
