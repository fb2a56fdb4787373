import type { FrameRange } from '@/time/frames';
import { spacingsOf } from './arcs';
import type { Size } from './geometry';
import type { Arc } from './records';

/** One tick of a spacing chart: a place on the arc, and the frames for which the point stays there. */
export interface ChartTick extends FrameRange {
  /** Along the arc from its start, in the picture's pixels. */
  travelled: number;
}

/** In pixels: a point that moves less than this is being held. */
const HELD = 0.5;

/** The arc, pulled straight. */
export function spacingChartOf(arc: Arc, picture: Size): ChartTick[] {
  const ticks = arc.points.slice(0, 1).map(({ index }) => ({ first: index, last: index, travelled: 0 }));
  let travelled = 0;
  for (const { to, pixels } of spacingsOf(arc, picture)) {
    travelled += pixels;
    const latest = ticks[ticks.length - 1];
    if (travelled - latest.travelled < HELD) latest.last = to.index;
    else ticks.push({ first: to.index, last: to.index, travelled });
  }
  return ticks;
}
