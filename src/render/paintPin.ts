import { Skia, type SkCanvas, type SkTypeface } from '@shopify/react-native-skia';
import { boxAround, toScreen } from '@/notes/frameRect';
import { PIN_RADIUS, type PinnedNote } from '@/notes/pins';
import { LABEL_COLORS } from '@/notes/records';
import type { Painting } from '@/platform/layers/port';
import { paintDisc, withPaint, type MarkupScene } from './markupScene';

// In points.
const RING_WIDTH = 2;
const HALO_RADIUS = PIN_RADIUS + 5;
const FONT_SIZE = 14;
const WIDEST_NUMBER = 19;
/** Of the font size. */
const DIGIT_HEIGHT = 0.73;

const DARK = '#161616';
const ORIGIN = { x: 0, y: 0 };

function paintNumber(canvas: SkCanvas, text: string, color: string, typeface: SkTypeface): void {
  const font = Skia.Font(typeface, FONT_SIZE);
  const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, advance) => sum + advance);
  const squeeze = Math.min(1, WIDEST_NUMBER / width);
  canvas.scale(squeeze, squeeze);
  withPaint(color, null, (paint) => canvas.drawText(text, -width / 2, (FONT_SIZE * DIGIT_HEIGHT) / 2, paint, font));
  font.dispose();
}

/** An open note's pin is filled with its label's colour; a resolved one's is dark, with that colour as its ring. */
export function pinPainting(pin: PinnedNote, { frame, typeface, scale }: MarkupScene, halo = false): Painting {
  const at = toScreen(pin.pinAt, frame);
  const color = LABEL_COLORS[pin.label];
  const open = pin.status === 'open';
  return {
    bounds: boxAround([at], (HALO_RADIUS + 1) * scale),
    paint(canvas) {
      canvas.save();
      canvas.translate(at.x, at.y);
      canvas.scale(scale, scale);
      if (halo) paintDisc(canvas, ORIGIN, HALO_RADIUS, 'rgba(255, 255, 255, 0.4)');
      // Keeps the white ring visible on a white picture.
      paintDisc(canvas, ORIGIN, PIN_RADIUS + 1, 'rgba(0, 0, 0, 0.35)');
      paintDisc(canvas, ORIGIN, PIN_RADIUS, open ? 'white' : color);
      paintDisc(canvas, ORIGIN, PIN_RADIUS - RING_WIDTH, open ? color : DARK);
      paintNumber(canvas, String(pin.pinNumber), open ? DARK : 'white', typeface);
      canvas.restore();
    },
  };
}
