import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { arcCovers, pointOn } from '@/notes/arcs';
import type { Rect } from '@/notes/frameRect';
import { drawingsOn } from '@/notes/noteRules';
import { pinsOn } from '@/notes/pins';
import type { Markup, Scope } from '@/notes/records';
import type { Picture } from '@/platform/pictures/port';
import type { FrameIndex } from '@/time/frames';
import type { MarkupScene } from './markupScene';
import { arcPainting, ringPainting } from './paintArc';
import { drawingPainting } from './paintDrawing';
import { pinPainting } from './paintPin';

/** One frame's drawings, arcs and pins as exports show them: no ghosts, guides or filters. */
export interface Overlay {
  /** `frame` is where the whole picture lies on the canvas. */
  paint(canvas: SkCanvas, frame: Rect): void;
  release(): void;
}

/** Resolves to null where the frame has nothing on it. */
export type OverlaySource = (markup: Markup, index: FrameIndex, scope: Scope) => Promise<Overlay | null>;

export interface OverlayKit extends Omit<MarkupScene, 'frame' | 'scale'> {
  /** A pasted image; null when it is gone or damaged. */
  loadImage(name: string): Promise<Picture | null>;
}

/** In points. Pins cover as much of a large export as they do of a picture that is shown this wide. */
const TYPICAL_STAGE = 960;

export async function overlayOf(
  kit: OverlayKit,
  markup: Markup,
  index: FrameIndex,
  scope: Scope,
): Promise<Overlay | null> {
  const drawings = drawingsOn(markup, index, scope);
  const arcs = markup.arcs.filter((arc) => arcCovers(arc, index));
  const pins = pinsOn(markup.notes, index, scope);
  if (drawings.length + arcs.length + pins.length === 0) return null;
  const images = await Promise.all(drawings.map(({ imageName }) => (imageName ? kit.loadImage(imageName) : null)));
  return {
    paint(canvas, frame) {
      const scene = { ...kit, frame, scale: Math.max(1, Math.max(frame.width, frame.height) / TYPICAL_STAGE) };
      canvas.save();
      canvas.clipRect(frame, ClipOp.Intersect, false);
      drawings.forEach((drawing, i) => drawingPainting(drawing, scene, images[i]).paint(canvas));
      for (const arc of arcs) {
        arcPainting(arc, scene).paint(canvas);
        const current = pointOn(arc, index);
        if (current) ringPainting(current, arc.color, scene).paint(canvas);
      }
      for (const pin of pins) pinPainting(pin, scene).paint(canvas);
      canvas.restore();
    },
    release: () => images.forEach((image) => image?.release()),
  };
}
