import type { Pinch } from '@/notes/tools/pointers';
import { clamp, type FrameIndex, type FrameRange } from '@/time/frames';

/** The stretch of a clip that lies along the bar. Frame i covers the positions from i up to i + 1. */
export interface Ruler {
  frameCount: number;
  /** The bar's, in points. */
  width: number;
  /** The position at the bar's left end. */
  start: number;
  /** In frames. */
  span: number;
}

/** In points: zoomed right in, a frame is as wide as a touch target. */
const WIDEST_FRAME = 44;
/** How much of the bar lies behind the playhead after it has run off one end. */
const TRAIL = 0.1;

function shortestSpan({ frameCount, width }: Ruler): number {
  return clamp(Math.floor(width / WIDEST_FRAME), 1, frameCount);
}

function startingAt(ruler: Ruler, start: number): Ruler {
  return { ...ruler, start: clamp(start, 0, ruler.frameCount - ruler.span) };
}

export function wholeClip(frameCount: number, width: number): Ruler {
  return { frameCount, width, start: 0, span: frameCount };
}

export function canZoomIn(ruler: Ruler): boolean {
  return ruler.span > shortestSpan(ruler);
}

export function isZoomed(ruler: Ruler): boolean {
  return ruler.span < ruler.frameCount;
}

export function xOf(ruler: Ruler, position: number): number {
  return ((position - ruler.start) / ruler.span) * ruler.width;
}

/** Where a frame's handle and tick stand. */
export function middleOf(ruler: Ruler, index: FrameIndex): number {
  return xOf(ruler, index + 0.5);
}

export function positionAt(ruler: Ruler, x: number): number {
  return ruler.start + (x / ruler.width) * ruler.span;
}

/** Beyond an end of the bar, this is a frame beyond that end, as long as the clip has one. */
export function indexAt(ruler: Ruler, x: number): FrameIndex {
  return clamp(Math.floor(positionAt(ruler, x)), 0, ruler.frameCount - 1);
}

export function framesOn(ruler: Ruler): FrameRange {
  return { first: indexAt(ruler, 0), last: Math.min(Math.ceil(ruler.start + ruler.span), ruler.frameCount) - 1 };
}

export function pinched(ruler: Ruler, { from, to, factor }: Pinch): Ruler {
  const span = clamp(ruler.span / factor, shortestSpan(ruler), ruler.frameCount);
  return startingAt({ ...ruler, span }, positionAt(ruler, from.x) - (to.x / ruler.width) * span);
}

/** Zooms, and brings the frame as near to the middle as the clip's ends allow. */
export function zoomedOn(ruler: Ruler, index: FrameIndex, factor: number): Ruler {
  return pinched(ruler, { from: { x: middleOf(ruler, index), y: 0 }, to: { x: ruler.width / 2, y: 0 }, factor });
}

/**
 * Brings a frame onto the bar, and returns the same ruler when it is there already. Turning a page keeps redraws rare
 * in playback; sliding keeps the bar under a finger that has been dragged off its end.
 */
export function following(ruler: Ruler, index: FrameIndex, how: 'page' | 'slide'): Ruler {
  const middle = index + 0.5;
  const room = how === 'page' ? (1 - TRAIL) * ruler.span : 0.5;
  if (middle < ruler.start) return startingAt(ruler, middle - room);
  if (middle > ruler.start + ruler.span) return startingAt(ruler, middle + room - ruler.span);
  return ruler;
}
