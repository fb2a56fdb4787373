import { clamp } from '@/time/frames';
import { extentOf } from '../drawingShapes';
import { boxAround, toPicture } from '../frameRect';
import type { PicturePoint, ScreenPoint } from '../geometry';
import type { Drawing } from '../records';
import type { Press } from './pointers';
import { carry, editingDrag, putting } from './presses';
import type { ToolHost } from './tool';

/** A spot by which a selected drawing is resized, and the one that then stays put. */
export interface Handle extends PicturePoint {
  opposite: PicturePoint;
}

/** Of the picture's side. */
const SMALLEST_IMAGE = 0.03;

/** An arrow's ends, and the corners of a box or an image. */
export function handlesOf({ type, points }: Drawing): Handle[] {
  if (type === 'stroke' || type === 'text') return [];
  const [a, b] = [points[0], points[points.length - 1]];
  const pair = (one: PicturePoint, other: PicturePoint): Handle[] => [
    { x: one.x, y: one.y, opposite: other },
    { x: other.x, y: other.y, opposite: one },
  ];
  return type === 'arrow' ? pair(a, b) : [...pair(a, b), ...pair({ x: a.x, y: b.y }, { x: b.x, y: a.y })];
}

/** The corner nearest to `to` that keeps an image's shape, and keeps it on the picture. */
function inProportion({ x, y, opposite }: Handle, to: PicturePoint): PicturePoint {
  const [dx, dy] = [x - opposite.x, y - opposite.y];
  const room = (from: number, span: number): number => (span > 0 ? 1 - from : from) / Math.abs(span);
  const wanted = ((to.x - opposite.x) * dx + (to.y - opposite.y) * dy) / (dx * dx + dy * dy);
  const least = SMALLEST_IMAGE / Math.max(Math.abs(dx), Math.abs(dy));
  const factor = Math.min(Math.max(wanted, least), room(opposite.x, dx), room(opposite.y, dy)) || 1;
  return { x: clamp(opposite.x + dx * factor, 0, 1), y: clamp(opposite.y + dy * factor, 0, 1) };
}

export function carryHandle(host: ToolHost, drawing: Drawing, handle: Handle, start: ScreenPoint): Press {
  const [first] = drawing.points;
  const isFirst = handle.x === first.x && handle.y === first.y;
  return carry(host, handle, start, (to) => {
    const moved = drawing.type === 'image' ? inProportion(handle, to) : to;
    const ends = isFirst ? [moved, handle.opposite] : [handle.opposite, moved];
    return putting({ ...drawing, points: ends.map(({ x, y }) => ({ x, y, p: first.p })) });
  });
}

/** Moves a whole drawing, as far as the picture's edges. */
export function carryDrawing(host: ToolHost, drawing: Drawing, start: ScreenPoint): Press {
  const grabbed = toPicture(start, host.frame());
  const upright = { ...host.frame(), x: 0, y: 0, mirrored: false };
  const extent = extentOf(drawing, upright, host.measure);
  // A label may be shown away from its point, to keep it on the picture. It moves from where it shows.
  const corner = { ...drawing.points[0], ...toPicture(extent, upright) };
  const points = drawing.type === 'text' ? [corner] : drawing.points;
  const box = boxAround(points.map(({ x, y }) => ({ x, y })));
  return editingDrag(host, (at) => {
    const { x, y } = toPicture(at, host.frame());
    const dx = clamp(x - grabbed.x, -box.x, 1 - box.x - box.width);
    const dy = clamp(y - grabbed.y, -box.y, 1 - box.y - box.height);
    const moved = points.map((point) => ({ x: clamp(point.x + dx, 0, 1), y: clamp(point.y + dy, 0, 1), p: point.p }));
    return putting({ ...drawing, points: moved });
  });
}
