import { clamp } from '@/time/frames';
import { boxAround, cornersOf, distance, toScreen, type FrameRect, type Rect } from './frameRect';
import type { ScreenPoint } from './geometry';
import type { Drawing } from './records';

/** The width of a line of a text label, in font sizes. */
export type MeasureLine = (line: string) => number;

/** Of the font size. */
export const LINE_HEIGHT = 1.25;
const FONT_SIZE_PER_WIDTH = 6;
/** In line widths. */
const BARB_LENGTH = 6;
const BARB_ANGLE = Math.PI / 6;

export function lineWidthOf({ width }: Pick<Drawing, 'width'>, frame: Rect): number {
  return width * Math.max(frame.width, frame.height);
}

/** The rectangle of a box or an image. */
export function rectOf({ points }: Drawing, frame: FrameRect): Rect {
  return boxAround(points.map((point) => toScreen(point, frame)));
}

/** The lines that a stroke, an arrow or a box is made of. */
export function linesOf(drawing: Drawing, frame: FrameRect): ScreenPoint[][] {
  if (drawing.type === 'box') {
    const corners = cornersOf(rectOf(drawing, frame));
    return [[...corners, corners[0]]];
  }
  const path = drawing.points.map((point) => toScreen(point, frame));
  if (drawing.type !== 'arrow') return [path];
  const [tail, tip] = [path[0], path[path.length - 1]];
  const length = Math.min(BARB_LENGTH * lineWidthOf(drawing, frame), distance(tail, tip) / 2);
  const back = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const barb = (turn: number): ScreenPoint => ({
    x: tip.x + length * Math.cos(back + turn),
    y: tip.y + length * Math.sin(back + turn),
  });
  return [
    [tail, tip],
    [barb(-BARB_ANGLE), tip, barb(BARB_ANGLE)],
  ];
}

export interface LabelLayout {
  box: Rect;
  fontSize: number;
  lines: string[];
}

/** A label moves, and at last shrinks, to stay whole on the picture. Mirrored, it covers the same part of it. */
export function layOutLabel(label: Drawing, frame: FrameRect, measure: MeasureLine): LabelLayout {
  const lines = (label.text ?? '').split('\n');
  const [wide, high] = [Math.max(0.5, ...lines.map(measure)), lines.length * LINE_HEIGHT];
  const fontSize = Math.min(FONT_SIZE_PER_WIDTH * lineWidthOf(label, frame), frame.width / wide, frame.height / high);
  const [width, height] = [wide * fontSize, high * fontSize];
  const anchor = toScreen(label.points[0], frame);
  const x = clamp(anchor.x - (frame.mirrored ? width : 0), frame.x, frame.x + frame.width - width);
  const y = clamp(anchor.y, frame.y, frame.y + frame.height - height);
  return { box: { x, y, width, height }, fontSize, lines };
}

/** The rectangle that a drawing takes up, without the width of its lines. */
export function extentOf(drawing: Drawing, frame: FrameRect, measure: MeasureLine): Rect {
  return drawing.type === 'text' ? layOutLabel(drawing, frame, measure).box : boxAround(linesOf(drawing, frame).flat());
}
