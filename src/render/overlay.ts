import type { SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '@/notes/frameRect';
import type { Markup, Scope } from '@/notes/records';
import type { FrameIndex } from '@/time/frames';

/** One frame's drawings, arcs and pins as exports show them: no ghosts, guides or filters. */
export interface Overlay {
  /** `frame` is where the whole picture lies on the canvas. */
  paint(canvas: SkCanvas, frame: Rect): void;
  release(): void;
}

/** Resolves to null where the frame has nothing on it. */
export type OverlaySource = (markup: Markup, index: FrameIndex, scope: Scope) => Promise<Overlay | null>;
