import { storeArcs } from '../arcs';
import { distance, toScreen } from '../frameRect';
import type { ScreenPoint } from '../geometry';
import type { ArcPoint, Drawing, Edit } from '../records';
import { distanceFrom, drawingNear } from './hits';
import { TAP_SLOP } from './presses';
import type { Tool } from './tool';

/** In points. */
const RADIUS = 10;

/**
 * Rubs out whole drawings and single points of arcs, as one edit. Pins stay, as they carry words. An image goes only
 * with a tap that touches nothing else, so that lines over a reference can be cleaned up.
 */
export const eraserTool: Tool = (host, start) => {
  host.pause();
  const { drawings, arcs } = host.marks();
  const ink = drawings
    .filter(({ type }) => type !== 'image')
    .map((drawing) => ({ drawing, away: distanceFrom(host, drawing) }));
  const dots = arcs.flatMap(({ points }) => points);
  const erased = new Set<Drawing | ArcPoint>();
  let last: ScreenPoint = start;
  let dragged = false;

  function edit(): Edit {
    const touched = arcs.filter(({ points }) => points.some((point) => erased.has(point)));
    const { put, remove } = storeArcs(
      touched.map((arc) => ({ ...arc, points: arc.points.filter((point) => !erased.has(point)) })),
    );
    return { put, remove: [...remove, ...drawings.filter((drawing) => erased.has(drawing)).map(({ id }) => id)] };
  }

  /** A quick sweep reports places far apart, so all of the way between them is rubbed. */
  function rubTo(to: ScreenPoint): void {
    const [before, frame] = [erased.size, host.frame()];
    const steps = Math.max(1, Math.ceil(distance(last, to) / RADIUS));
    for (let step = 1; step <= steps; step++) {
      const at = { x: last.x + ((to.x - last.x) * step) / steps, y: last.y + ((to.y - last.y) * step) / steps };
      for (const { drawing, away } of ink) if (!erased.has(drawing) && away(at) <= RADIUS) erased.add(drawing);
      for (const dot of dots) if (distance(at, toScreen(dot, frame)) <= RADIUS) erased.add(dot);
    }
    last = to;
    dragged ||= distance(start, to) > TAP_SLOP;
    if (erased.size > before) host.preview(edit());
  }

  rubTo(start);
  return {
    marks: true,
    move: rubTo,
    release(at) {
      rubTo(at);
      const image = erased.size === 0 && !dragged && drawingNear(host, start, 0, ['image']);
      if (image) erased.add(image);
      host.apply(edit());
    },
    cancel: () => host.preview(null),
  };
};
