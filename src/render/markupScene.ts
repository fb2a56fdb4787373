import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkTypeface,
} from '@shopify/react-native-skia';
import type { FrameRect, Rect } from '@/notes/frameRect';
import type { ScreenPoint, Size } from '@/notes/geometry';
import type { LetteringPort } from '@/platform/lettering/port';

/** What the painters of drawings, arcs and pins need, on the stage and in exports. */
export interface MarkupScene {
  /** Where the whole picture lies on the canvas. */
  frame: FrameRect;
  /** The picture's size in its own pixels. */
  size: Size;
  /** Canvas units to a point, for what keeps its size at any zoom. */
  scale: number;
  /** For numbers. */
  typeface: SkTypeface;
  lettering: LetteringPort;
}

/** Lends a paint that fills, or with `lineWidth` draws round-ended lines. */
export function withPaint(color: string, lineWidth: number | null, draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (lineWidth !== null) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(lineWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  draw(paint);
  paint.dispose();
}

/** Lays a space of `size` units over `box`, until the canvas is restored. */
export function stretchOver(canvas: SkCanvas, box: Rect, size: Size, mirrored = false): void {
  canvas.save();
  canvas.translate(mirrored ? box.x + box.width : box.x, box.y);
  canvas.scale((mirrored ? -box.width : box.width) / size.width, box.height / size.height);
}

/** SVG's notation carries a whole path to Skia in one call. */
export function paintPath(canvas: SkCanvas, svg: string, paint: SkPaint): void {
  const path = Skia.Path.MakeFromSVGString(svg)!;
  canvas.drawPath(path, paint);
  path.dispose();
}

export function paintLines(canvas: SkCanvas, lines: readonly (readonly ScreenPoint[])[], paint: SkPaint): void {
  const svg = lines.map((line) => `M${line.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`);
  if (svg.length > 0) paintPath(canvas, svg.join(''), paint);
}

export function paintDisc(canvas: SkCanvas, { x, y }: ScreenPoint, radius: number, color: string): void {
  withPaint(color, null, (paint) => canvas.drawCircle(x, y, radius, paint));
}
