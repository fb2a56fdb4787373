import type { FrameIndex } from '@/time/frames';
import { arcCovers } from './arcs';
import { drawingsOn } from './noteRules';
import type { ArcPoint, Markup } from './records';

function differing<T>(before: readonly T[], after: readonly T[], keyOf: (item: T) => unknown): T[] {
  const lacking = (these: readonly T[], those: readonly T[]): T[] => {
    const known = new Set(those.map(keyOf));
    return these.filter((item) => !known.has(keyOf(item)));
  };
  return [...lacking(after, before), ...lacking(before, after)];
}

/** Where to go from frame `index` to see how drawings or arcs changed; null when it shows there, or nothing did. */
export function frameOfMarkChange(before: Markup, after: Markup, index: FrameIndex): FrameIndex | null {
  const [drawing] = differing(before.drawings, after.drawings, (each) => each);
  if (drawing) {
    const seen = [before, after].some((markup) => drawingsOn(markup, index, 'all').includes(drawing));
    return seen ? null : drawing.index;
  }
  const arcs = differing(before.arcs, after.arcs, (each) => each);
  const pointsIn = (markup: Markup): ArcPoint[] =>
    markup.arcs.filter((arc) => arcs.includes(arc)).flatMap(({ points }) => points);
  const points = differing(pointsIn(before), pointsIn(after), (point) => `${point.index} ${point.x} ${point.y}`);
  // Going to a lone point lets the next tap put it right.
  if (points.length > 0 && points.every((point) => point.index === points[0].index)) return points[0].index;
  return arcs.length === 0 || arcs.some((arc) => arcCovers(arc, index)) ? null : arcs[0].points[0].index;
}
