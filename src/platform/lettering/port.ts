import type { SkCanvas } from '@shopify/react-native-skia';
import type { ScreenPoint } from '@/notes/geometry';

export interface LetterStyle {
  /** The font size, in canvas units. */
  size: number;
  /** #RRGGBB. */
  color: string;
  bold?: boolean;
  /** A rim that keeps the text readable on any picture. */
  outline?: string;
  /** For a line of a longer paragraph. Otherwise the line's first letter decides. */
  rightToLeft?: boolean;
}

/** The width of the stroke that makes the rim, as a fraction of the font size. Half of it shows. */
export const OUTLINE_WIDTH = 0.18;

/** Sets a line of users' text in any script, shaped by the system's text engine and fonts. Skia alone has neither. */
export interface LetteringPort {
  /** The line's width, in canvas units. */
  measure(line: string, style: LetterStyle): number;
  /** `at` is the left end of the baseline. The line is sharp at the canvas's current scale. */
  draw(canvas: SkCanvas, line: string, at: ScreenPoint, style: LetterStyle): void;
}
