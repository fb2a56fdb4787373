import { extentOf, lineWidthOf } from '@/notes/drawingShapes';
import { boxAround, cornersOf, grown } from '@/notes/frameRect';
import type { Drawing } from '@/notes/records';
import { handlesOf } from '@/notes/tools/reshape';
import type { Painting } from '@/platform/layers/port';
import { paintLines, withPaint, type MarkupScene } from './markupScene';
import { ringPainting } from './paintArc';
import { labelMeasure } from './paintDrawing';

/** In points. */
const PADDING = 4;

/** Handles for what can be resized, else an outline. Each side is a painting, as the inside needs no pixels. */
export function selectionPaintings(drawing: Drawing, scene: MarkupScene): Painting[] {
  const handles = handlesOf(drawing);
  if (handles.length > 0) return handles.map((handle) => ringPainting(handle, '#333333', scene));
  const { frame, lettering } = scene;
  const margin = PADDING + (drawing.type === 'stroke' ? lineWidthOf(drawing, frame) : 0);
  const corners = cornersOf(grown(extentOf(drawing, frame, labelMeasure(lettering)), margin));
  return corners.map((corner, i) => {
    const side = [corner, corners[(i + 1) % 4]];
    return {
      bounds: boxAround(side, 2),
      paint(canvas) {
        withPaint('rgba(0, 0, 0, 0.5)', 3, (paint) => paintLines(canvas, [side], paint));
        withPaint('white', 1, (paint) => paintLines(canvas, [side], paint));
      },
    };
  });
}
