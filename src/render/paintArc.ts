import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { spacingsOf, type Spacing } from '@/notes/arcs';
import { boxAround, distance, grown, overlapOf, toScreen, type Rect } from '@/notes/frameRect';
import type { PicturePoint } from '@/notes/geometry';
import type { Arc } from '@/notes/records';
import type { Painting } from '@/platform/layers/port';
import { clamp } from '@/time/frames';
import { paintDisc, paintLines, withPaint, type MarkupScene } from './markupScene';

// In points.
const DOT_RADIUS = 3.5;
const CURRENT_RADIUS = 5;
const LINE_WIDTH = 1.5;
const FONT_SIZE = 12;
const LABEL_GAP = 8;
/** The furthest that a label reaches from its line. */
const LABEL_REACH = 100;
/** Of the font size. */
const DIGIT_HEIGHT = 0.73;

const DARK = '#161616';

/** Pixels travelled; over a gap, in how many frames. */
function spacingText({ pixels, frames }: Spacing): string {
  const travel = pixels < 9.95 ? pixels.toFixed(1) : String(Math.round(pixels));
  return frames === 1 ? travel : `${travel} / ${frames}f`;
}

/** Above the middle of each stretch, or else below. A label with room on neither side waits for a closer zoom. */
function paintSpacings(canvas: SkCanvas, arc: Arc, { frame, size, scale, typeface }: MarkupScene): void {
  const font = Skia.Font(typeface, FONT_SIZE * scale);
  const height = FONT_SIZE * DIGIT_HEIGHT * scale;
  const taken: Rect[] = [];
  for (const spacing of spacingsOf(arc, size)) {
    const [from, to] = [toScreen(spacing.from, frame), toScreen(spacing.to, frame)];
    const text = spacingText(spacing);
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, advance) => sum + advance);
    const length = distance(from, to) * (to.x < from.x ? -1 : 1);
    const up = length === 0 ? { x: 0, y: -1 } : { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
    const away = Math.abs(up.x) * (width / 2) + Math.abs(up.y) * (height / 2) + LABEL_GAP * scale;
    const place = [away, -away]
      .map((offset) => ({
        x: clamp((from.x + to.x - width) / 2 + up.x * offset, frame.x, frame.x + frame.width - width),
        y: clamp((from.y + to.y - height) / 2 + up.y * offset, frame.y, frame.y + frame.height - height),
        width,
        height,
      }))
      .find((box) => !taken.some((other) => overlapOf(other, box)));
    if (!place) continue;
    taken.push(grown(place, LABEL_GAP * scale));
    const { x, y } = place;
    withPaint(DARK, 3 * scale, (paint) => canvas.drawText(text, x, y + height, paint, font));
    withPaint('white', null, (paint) => canvas.drawText(text, x, y + height, paint, font));
  }
  font.dispose();
}

/** The same on every frame. */
export function arcPainting(arc: Arc, scene: MarkupScene): Painting {
  const { frame, scale } = scene;
  const dots = arc.points.map((point) => toScreen(point, frame));
  return {
    bounds: boxAround(dots, LABEL_REACH * scale),
    paint(canvas) {
      withPaint('rgba(0, 0, 0, 0.35)', (LINE_WIDTH + 1.5) * scale, (paint) => paintLines(canvas, [dots], paint));
      withPaint(arc.color, LINE_WIDTH * scale, (paint) => paintLines(canvas, [dots], paint));
      for (const dot of dots) {
        paintDisc(canvas, dot, (DOT_RADIUS + 1) * scale, DARK);
        paintDisc(canvas, dot, DOT_RADIUS * scale, arc.color);
      }
      paintSpacings(canvas, arc, scene);
    },
  };
}

/** A white ring: the arc's point on the frame that is shown, or a handle of the selection. */
export function ringPainting(point: PicturePoint, color: string, { frame, scale }: MarkupScene): Painting {
  const at = toScreen(point, frame);
  return {
    bounds: boxAround([at], (CURRENT_RADIUS + 4) * scale),
    paint(canvas) {
      paintDisc(canvas, at, (CURRENT_RADIUS + 3) * scale, DARK);
      paintDisc(canvas, at, (CURRENT_RADIUS + 2) * scale, 'white');
      paintDisc(canvas, at, CURRENT_RADIUS * scale, color);
    },
  };
}
