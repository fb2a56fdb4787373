import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { Rect } from '@/notes/frameRect';
import type { LetteringPort } from '@/platform/lettering/port';
import { paintImage } from '@/platform/pictures/paintImage';
import { letterStyle, printable, type Run, type TextStyle } from './typesetter';

/** 360 dots an inch. */
const PIXELS_A_POINT = 5;
/** Room for marks and swashes, in font sizes. */
const REACH = { above: 1.25, below: 0.6, beside: 0.2 };

/** Where a run's image lies, from the left end of its baseline. */
export function inkBox({ width }: Run, { size }: TextStyle): Rect {
  return {
    x: -REACH.beside * size,
    y: -REACH.above * size,
    width: Math.ceil(width + 2 * REACH.beside * size),
    height: Math.ceil((REACH.above + REACH.below) * size),
  };
}

/** The run on white, as the system's text engine shapes it. Dispose the result. */
export function paintRun(run: Run, rightToLeft: boolean, style: TextStyle, lettering: LetteringPort): SkImage {
  const { x, y, width, height } = inkBox(run, style);
  return paintImage({ width: width * PIXELS_A_POINT, height: height * PIXELS_A_POINT }, (canvas) => {
    canvas.clear(Skia.Color('white'));
    canvas.scale(PIXELS_A_POINT, PIXELS_A_POINT);
    lettering.draw(canvas, printable(run.text), { x: -x, y: -y }, { ...letterStyle(style), rightToLeft });
  });
}
