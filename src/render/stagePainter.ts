import { ClipOp } from '@shopify/react-native-skia';
import { grown, overlapOf, type Rect } from '@/notes/frameRect';
import type { PicturePoint } from '@/notes/geometry';
import type { PinnedNote } from '@/notes/pins';
import type { Arc, Drawing } from '@/notes/records';
import type { Painting } from '@/platform/layers/port';
import type { Picture } from '@/platform/pictures/port';
import type { MarkupScene } from './markupScene';
import { arcPainting, ringPainting } from './paintArc';
import { drawingPainting } from './paintDrawing';
import { pinPainting } from './paintPin';
import { selectionPaintings } from './paintSelection';

/** Of a stroke that is being drawn, only the last piece is painted again as the pen moves. */
const POINTS_A_PIECE = 24;

/** Cuts paintings to an area, and drops those outside it. */
export function clipped(paintings: readonly Painting[], area: Rect | null): Painting[] {
  return paintings.flatMap((painting): Painting[] => {
    const bounds = area && overlapOf(grown(painting.bounds, 1), area);
    if (!bounds) return [];
    const paint: Painting['paint'] = (canvas) => {
      canvas.save();
      canvas.clipRect(area, ClipOp.Intersect, false);
      painting.paint(canvas);
      canvas.restore();
    };
    return [{ bounds, paint }];
  });
}

/** Gives the very same paintings for the same marks, which is how layers know what they need not paint again. */
export class StagePainter {
  private readonly known = new WeakMap<object, Map<unknown, Painting[]>>();
  /** Drawings end at the picture's edge, as they do in exports. */
  private readonly onPicture: Rect | null;

  constructor(
    private readonly scene: MarkupScene,
    private readonly area: Rect,
  ) {
    this.onPicture = overlapOf(scene.frame, area);
  }

  drawing(drawing: Drawing, picture: Picture | null = null): Painting[] {
    return this.once(drawing, picture, this.onPicture, () => [drawingPainting(drawing, this.scene, picture)]);
  }

  ghost(drawing: Drawing, color: string, opacity: number): Painting[] {
    return this.once(drawing, color + opacity, this.onPicture, () => [
      drawingPainting({ ...drawing, color, opacity }, this.scene),
    ]);
  }

  growingStroke(stroke: Drawing): Painting[] {
    const pieces: Painting[] = [];
    for (let first = 0; first < stroke.points.length; first += POINTS_A_PIECE) {
      // The overlap hides the joint.
      const points = stroke.points.slice(Math.max(0, first - 2), first + POINTS_A_PIECE);
      const paint = (): Painting[] => [drawingPainting({ ...stroke, points }, this.scene)];
      pieces.push(...this.once(points[points.length - 1], first, this.onPicture, paint));
    }
    return pieces;
  }

  arc(arc: Arc): Painting[] {
    return this.once(arc, null, this.area, () => [arcPainting(arc, this.scene)]);
  }

  ring(point: PicturePoint, color: string): Painting[] {
    return this.once(point, color, this.area, () => [ringPainting(point, color, this.scene)]);
  }

  pin(pin: PinnedNote, halo: boolean): Painting[] {
    return this.once(pin, halo, this.area, () => [pinPainting(pin, this.scene, halo)]);
  }

  selection(drawing: Drawing): Painting[] {
    return this.once(drawing, 'selection', this.area, () => selectionPaintings(drawing, this.scene));
  }

  private once(subject: object, variant: unknown, area: Rect | null, make: () => Painting[]): Painting[] {
    const variants = this.known.get(subject) ?? new Map<unknown, Painting[]>();
    if (!variants.has(variant)) this.known.set(subject, variants.set(variant, clipped(make(), area)));
    return variants.get(variant)!;
  }
}
