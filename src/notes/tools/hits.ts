import { clamp } from '@/time/frames';
import { extentOf, linesOf, lineWidthOf } from '../drawingShapes';
import { contains, distance, toScreen } from '../frameRect';
import type { PicturePoint, ScreenPoint } from '../geometry';
import type { PinnedNote } from '../pins';
import type { Arc, ArcPoint, Drawing } from '../records';
import type { Contact } from './pointers';
import type { ToolHost } from './tool';

/** In points: half a touch target for a finger, and less for what points exactly. */
export function reachOf({ kind = 'touch' }: Contact): number {
  return kind === 'touch' ? 22 : 12;
}

function distanceToSegment(at: ScreenPoint, a: ScreenPoint, b: ScreenPoint): number {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = clamp(((at.x - a.x) * dx + (at.y - a.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(at.x - a.x - along * dx, at.y - a.y - along * dy);
}

function distanceToLines(at: ScreenPoint, lines: readonly (readonly ScreenPoint[])[]): number {
  let least = Infinity;
  for (const line of lines)
    for (let i = 0; i < line.length; i++)
      least = Math.min(least, distanceToSegment(at, line[i - 1] ?? line[i], line[i]));
  return least;
}

/** The nearest within `reach` points; of two equally near, the later. */
function nearest<T>(items: readonly T[], reach: number, distanceOf: (item: T) => number): T | null {
  let found: T | null = null;
  let least = reach;
  for (const item of items) {
    const away = distanceOf(item);
    if (away <= least) [found, least] = [item, away];
  }
  return found;
}

export function nearestPoint<T extends PicturePoint>(
  host: ToolHost,
  points: readonly T[],
  at: ScreenPoint,
  reach: number,
): T | null {
  const frame = host.frame();
  return nearest(points, reach, (point) => distance(at, toScreen(point, frame)));
}

export function pinNear(host: ToolHost, at: ScreenPoint, reach: number): PinnedNote | null {
  const spots = host.marks().pins.map((pin) => ({ ...pin.pinAt, pin }));
  return nearestPoint(host, spots, at, reach)?.pin ?? null;
}

export function arcPointNear(host: ToolHost, at: ScreenPoint, reach: number): { arc: Arc; point: ArcPoint } | null {
  const spots = host.marks().arcs.flatMap((arc) => arc.points.map((point) => ({ ...point, arc, point })));
  return nearestPoint(host, spots, at, reach);
}

export function arcNear(host: ToolHost, at: ScreenPoint, reach: number): Arc | null {
  const frame = host.frame();
  return nearest(host.marks().arcs, reach, ({ points }) =>
    distanceToLines(at, [points.map((point) => toScreen(point, frame))]),
  );
}

/** Gives the distance of any point from the drawing. A box is its edges alone; a label or an image is solid. */
export function distanceFrom(host: ToolHost, drawing: Drawing): (at: ScreenPoint) => number {
  const frame = host.frame();
  if (drawing.type === 'text' || drawing.type === 'image') {
    const box = extentOf(drawing, frame, host.measure);
    return (at) => (contains(box, at) ? 0 : Infinity);
  }
  const lines = linesOf(drawing, frame);
  return (at) => Math.max(0, distanceToLines(at, lines) - lineWidthOf(drawing, frame) / 2);
}

export function drawingNear(
  host: ToolHost,
  at: ScreenPoint,
  reach: number,
  types: readonly Drawing['type'][],
): Drawing | null {
  const drawings = host.marks().drawings.filter(({ type }) => types.includes(type));
  return nearest(drawings, reach, (drawing) => distanceFrom(host, drawing)(at));
}
