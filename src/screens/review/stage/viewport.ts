import { toPicture, type FrameRect } from '@/notes/frameRect';
import type { PicturePoint, Size } from '@/notes/geometry';
import type { Pinch } from '@/notes/tools/pointers';
import { clamp } from '@/time/frames';

interface Zoom {
  /** Points to one pixel of the picture. */
  scale: number;
  /** What lies at the middle of the stage, and stays there when the stage is resized. */
  centre: PicturePoint;
}

export type Viewport = 'fit' | Zoom;

export interface Layout {
  /** In points. */
  stage: Size;
  /** In square pixels. */
  picture: Size;
  /** Device pixels to a point. */
  pixelRatio: number;
  mirrored?: boolean;
}

/** In points to a pixel. */
const LARGEST_SCALE = 32;

function zoomOf(viewport: Viewport, { stage, picture }: Layout): Zoom {
  if (viewport !== 'fit') return viewport;
  return { scale: Math.min(stage.width / picture.width, stage.height / picture.height), centre: { x: 0.5, y: 0.5 } };
}

/** Where the whole picture lies on the stage. */
export function frameRect(viewport: Viewport, layout: Layout): FrameRect {
  const { scale, centre } = zoomOf(viewport, layout);
  const [width, height] = [layout.picture.width * scale, layout.picture.height * scale];
  return {
    x: layout.stage.width / 2 - (layout.mirrored ? 1 - centre.x : centre.x) * width,
    y: layout.stage.height / 2 - centre.y * height,
    width,
    height,
    mirrored: layout.mirrored,
  };
}

/** The viewport that shows a picture of another size with the same spot in the middle, as far in from its own fit. */
export function matching(viewport: Viewport, layout: Layout, other: Layout): Viewport {
  if (viewport === 'fit') return viewport;
  return { ...viewport, scale: (viewport.scale * zoomOf('fit', other).scale) / zoomOf('fit', layout).scale };
}

/** Device pixels to one pixel of the picture. */
export function magnification(viewport: Viewport, layout: Layout): number {
  return zoomOf(viewport, layout).scale * layout.pixelRatio;
}

/** One pixel of the picture on each pixel of the screen. */
export function actualSize(viewport: Viewport, layout: Layout): Viewport {
  return { scale: 1 / layout.pixelRatio, centre: zoomOf(viewport, layout).centre };
}

/** Zooms and pans. Some part of the picture always stays at the middle of the stage, so it cannot be lost. */
export function pinched(viewport: Viewport, layout: Layout, { from, to, factor }: Pinch): Viewport {
  const { stage, picture, pixelRatio } = layout;
  const fit = zoomOf('fit', layout).scale;
  const wanted = zoomOf(viewport, layout).scale * factor;
  const scale = clamp(wanted, Math.min(fit / 2, 1 / pixelRatio), Math.max(fit, LARGEST_SCALE));
  const held = toPicture(from, frameRect(viewport, layout));
  const x = held.x + ((layout.mirrored ? -1 : 1) * (stage.width / 2 - to.x)) / (picture.width * scale);
  const y = held.y + (stage.height / 2 - to.y) / (picture.height * scale);
  return { scale, centre: { x: clamp(x, 0, 1), y: clamp(y, 0, 1) } };
}
