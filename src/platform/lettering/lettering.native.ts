import {
  FontWeight,
  PaintStyle,
  Skia,
  StrokeJoin,
  TextAlign,
  TextDirection,
  type SkPaint,
  type SkParagraph,
} from '@shopify/react-native-skia';
import { isRightToLeft } from './direction';
import { OUTLINE_WIDTH, type LetteringPort, type LetterStyle } from './port';

/** In canvas units: wide enough that no line wraps. */
const UNBOUNDED = 1e6;

/** A builder that is given no fonts takes the system's, and falls back among them for each script. */
function withParagraph<T>(
  line: string,
  style: LetterStyle,
  rim: SkPaint | undefined,
  read: (set: SkParagraph) => T,
): T {
  const { size, color, bold, rightToLeft = isRightToLeft(line) } = style;
  const builder = Skia.ParagraphBuilder.Make({
    textAlign: TextAlign.Left,
    textDirection: rightToLeft ? TextDirection.RTL : TextDirection.LTR,
  });
  const fontStyle = { weight: bold ? FontWeight.SemiBold : FontWeight.Normal };
  const paragraph = builder
    .pushStyle({ fontSize: size, color: Skia.Color(color), fontStyle }, rim)
    .addText(line)
    .build();
  try {
    paragraph.layout(UNBOUNDED);
    return read(paragraph);
  } finally {
    paragraph.dispose();
  }
}

export const lettering: LetteringPort = {
  measure: (line, style) => withParagraph(line, style, undefined, (set) => set.getMaxIntrinsicWidth()),

  draw(canvas, line, at, style) {
    const paint = (set: SkParagraph): void => set.paint(canvas, at.x, at.y - (set.getLineMetrics()[0]?.baseline ?? 0));
    if (style.outline) {
      const rim = Skia.Paint();
      rim.setStyle(PaintStyle.Stroke);
      rim.setStrokeJoin(StrokeJoin.Round);
      rim.setStrokeWidth(OUTLINE_WIDTH * style.size);
      rim.setColor(Skia.Color(style.outline));
      withParagraph(line, style, rim, paint);
      rim.dispose();
    }
    withParagraph(line, style, undefined, paint);
  },
};
