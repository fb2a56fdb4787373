import type { FrameIndex } from '@/time/frames';
import type { Size } from './geometry';
import type { Arc, ArcPoint, Author, Edit, Markup } from './records';

/** The travel between two successive points of an arc. */
export interface Spacing {
  from: ArcPoint;
  to: ArcPoint;
  /** More than 1 where frames were passed over. */
  frames: number;
  /** In the picture's own pixels. */
  pixels: number;
}

export function newArc({ projectId, assetId }: Markup, author: Author, color: string): Arc {
  const id = author.newId();
  return { kind: 'arc', id, projectId, assetId, createdAt: author.now(), origin: null, color, points: [] };
}

export function pointOn({ points }: Arc, index: FrameIndex): ArcPoint | undefined {
  return points.find((point) => point.index === index);
}

/** Each point replaces the one that its frame had. */
export function withPoints(arc: Arc, points: readonly ArcPoint[]): Arc {
  const byFrame = new Map([...arc.points, ...points].map((point) => [point.index, point]));
  return { ...arc, points: [...byFrame.values()].sort((a, b) => a.index - b.index) };
}

export function withoutPoint(arc: Arc, index: FrameIndex): Arc {
  return { ...arc, points: arc.points.filter((point) => point.index !== index) };
}

/** An arc goes with its last point. */
export function storeArcs(arcs: readonly Arc[]): Edit {
  return {
    put: arcs.filter(({ points }) => points.length > 0),
    remove: arcs.filter(({ points }) => points.length === 0).map(({ id }) => id),
  };
}

/** An arc shows whole, from the frame of its first point to that of its last. */
export function arcCovers({ points }: Arc, index: FrameIndex): boolean {
  return points.length > 0 && points[0].index <= index && index <= points[points.length - 1].index;
}

export function spacingsOf({ points }: Arc, picture: Size): Spacing[] {
  return points.slice(1).map((to, i) => {
    const from = points[i];
    const pixels = Math.hypot((to.x - from.x) * picture.width, (to.y - from.y) * picture.height);
    return { from, to, frames: to.index - from.index, pixels };
  });
}
