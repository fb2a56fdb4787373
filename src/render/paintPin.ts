import { Skia, type SkCanvas, type SkTypeface } from '@shopify/react-native-skia';
import { toScreen, type Rect } from '@/notes/frameRect';
import { PIN_RADIUS, type PinnedNote } from '@/notes/pins';
import { LABEL_COLORS } from '@/notes/records';

export interface PinScene {
  /** Where the whole picture lies on the canvas. */
  frame: Rect;
  typeface: SkTypeface;
  /** Canvas units to a point of a pin's size. */
  scale: number;
  /** The note whose pin has a halo. */
  activeId?: string | null;
}

// In points.
const RING_WIDTH = 2;
const HALO_RADIUS = PIN_RADIUS + 5;
const FONT_SIZE = 14;
const WIDEST_NUMBER = 19;
/** Of the font size. */
const DIGIT_HEIGHT = 0.73;

const DARK = '#161616';

/** All that painting this pin touches. */
export function pinBounds({ pinAt }: PinnedNote, { frame, scale }: PinScene): Rect {
  const { x, y } = toScreen(pinAt, frame);
  const reach = (HALO_RADIUS + 1) * scale;
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}

/** An open note's pin is filled with its label's colour; a resolved one's is dark, with that colour as its ring. */
export function paintPin(canvas: SkCanvas, pin: PinnedNote, { frame, typeface, scale, activeId }: PinScene): void {
  const paint = Skia.Paint();
  const font = Skia.Font(typeface, FONT_SIZE);
  paint.setAntiAlias(true);

  function disc(radius: number, color: string): void {
    paint.setColor(Skia.Color(color));
    canvas.drawCircle(0, 0, radius, paint);
  }

  function number(text: string, color: string): void {
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, advance) => sum + advance);
    const squeeze = Math.min(1, WIDEST_NUMBER / width);
    canvas.scale(squeeze, squeeze);
    paint.setColor(Skia.Color(color));
    canvas.drawText(text, -width / 2, (FONT_SIZE * DIGIT_HEIGHT) / 2, paint, font);
  }

  const { x, y } = toScreen(pin.pinAt, frame);
  const color = LABEL_COLORS[pin.label];
  const open = pin.status === 'open';
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  if (pin.id === activeId) disc(HALO_RADIUS, 'rgba(255, 255, 255, 0.4)');
  // Keeps the white ring visible on a white picture.
  disc(PIN_RADIUS + 1, 'rgba(0, 0, 0, 0.35)');
  disc(PIN_RADIUS, open ? 'white' : color);
  disc(PIN_RADIUS - RING_WIDTH, open ? color : DARK);
  number(String(pin.pinNumber), open ? DARK : 'white');
  canvas.restore();
  font.dispose();
  paint.dispose();
}
