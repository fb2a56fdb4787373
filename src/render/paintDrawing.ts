import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { layOutLabel, LINE_HEIGHT, linesOf, lineWidthOf, rectOf, type MeasureLine } from '@/notes/drawingShapes';
import { boxAround, cornersOf, grown, toScreen } from '@/notes/frameRect';
import type { Drawing } from '@/notes/records';
import type { Painting } from '@/platform/layers/port';
import type { LetteringPort } from '@/platform/lettering/port';
import type { Picture } from '@/platform/pictures/port';
import { paintLines, paintPath, stretchOver, withPaint, type MarkupScene } from './markupScene';
import { strokeOutline } from './strokeOutline';

/** Of the font size, from the top of a line. */
const BASELINE = 0.98;

export function labelMeasure(lettering: LetteringPort): MeasureLine {
  return (line) => lettering.measure(line, { size: 100, color: '#000000', bold: true }) / 100;
}

function strokePainting(stroke: Drawing, { frame, size }: MarkupScene): Painting {
  const outline = strokeOutline(stroke, size);
  const corners = cornersOf(outline.bounds).map(({ x, y }) =>
    toScreen({ x: x / outline.size.width, y: y / outline.size.height }, frame),
  );
  return {
    bounds: boxAround(corners, 1),
    paint(canvas) {
      stretchOver(canvas, frame, outline.size, frame.mirrored);
      withPaint(stroke.color, null, (paint) => {
        paint.setAlphaf(stroke.opacity);
        paintPath(canvas, outline.svg, paint);
      });
      canvas.restore();
    },
  };
}

function shapePainting(shape: Drawing, { frame }: MarkupScene): Painting {
  const [lines, lineWidth] = [linesOf(shape, frame), lineWidthOf(shape, frame)];
  return {
    bounds: boxAround(lines.flat(), lineWidth / 2 + 1),
    paint: (canvas) =>
      withPaint(shape.color, lineWidth, (paint) => {
        paint.setAlphaf(shape.opacity);
        paintLines(canvas, lines, paint);
      }),
  };
}

function rimFor(color: string): string {
  const dark = [1, 3, 5].every((at) => parseInt(color.slice(at, at + 2), 16) < 96);
  return dark ? '#FFFFFF' : '#161616';
}

function labelPainting(label: Drawing, { frame, lettering }: MarkupScene): Painting {
  const { box, fontSize, lines } = layOutLabel(label, frame, labelMeasure(lettering));
  const style = { size: fontSize, color: label.color, bold: true, outline: rimFor(label.color) };
  // Tall scripts reach beyond their line.
  const bounds = grown(box, fontSize / 2);
  return {
    bounds,
    paint(canvas) {
      withPaint('black', null, (veil) => {
        veil.setAlphaf(label.opacity);
        // On a phone, this call reads a plain rectangle after freeing it.
        canvas.saveLayer(veil, Skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height));
      });
      lines.forEach((line, i) => {
        if (line) lettering.draw(canvas, line, { x: box.x, y: box.y + (i * LINE_HEIGHT + BASELINE) * fontSize }, style);
      });
      canvas.restore();
    },
  };
}

/** An image whose file is gone shows as a crossed frame, so that it can still be found and deleted. */
function imagePainting(image: Drawing, { frame, scale }: MarkupScene, picture: Picture | null): Painting {
  const box = rectOf(image, frame);
  const [a, b, c, d] = cornersOf(box);
  return {
    bounds: grown(box, scale),
    paint(canvas) {
      if (!picture)
        return withPaint('#A0A0A0', scale, (paint) =>
          paintLines(
            canvas,
            [
              [a, b, c, d, a, c],
              [b, d],
            ],
            paint,
          ),
        );
      stretchOver(canvas, box, picture, frame.mirrored);
      withPaint('black', null, (paint) => {
        paint.setAlphaf(image.opacity);
        canvas.drawImageOptions(picture.image(), 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
      });
      canvas.restore();
    },
  };
}

/** `picture` holds an image's pixels, and must be held for as long as the painting is used. */
export function drawingPainting(drawing: Drawing, scene: MarkupScene, picture: Picture | null = null): Painting {
  if (drawing.type === 'stroke') return strokePainting(drawing, scene);
  if (drawing.type === 'text') return labelPainting(drawing, scene);
  return drawing.type === 'image' ? imagePainting(drawing, scene, picture) : shapePainting(drawing, scene);
}
