import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode, Ref } from 'react';
import type { Rect } from '@/notes/frameRect';
import type { ScreenPoint } from '@/notes/geometry';
import type { PointerSink } from '@/notes/tools/pointers';

// Layers fill their parent, measure in points, and draw at once when told to, without rendering through React.

export interface Painting {
  /** All that `paint` touches lies inside; a smaller area is cheaper. */
  bounds: Rect;
  paint(canvas: SkCanvas): void;
}

export interface PaintLayerHandle {
  /** Replaces what the layer shows. The last painting lies on top. One that it already shows is not painted again. */
  show(paintings: readonly Painting[]): void;
  /**
   * Until the next `show`, stretches what was painted over `from` to lie over `to`, cut to `area`. Only a merged layer
   * that is slow to paint offers it.
   */
  stretch?(from: Rect, to: Rect, area: Rect): void;
}

export interface PaintLayerProps {
  ref: Ref<PaintLayerHandle>;
  /** For many paintings that overlap and seldom change: they share their pixels, and recent sets are remembered. */
  merged?: boolean;
}

/** One turn of a wheel, or one step of a scroll or a pinch on a trackpad. */
export interface WheelTurn {
  at: ScreenPoint;
  /** Above 1 to zoom in. */
  factor: number;
  /** In points; positive when the content should move right. */
  sideways: number;
}

export interface PointerAreaProps {
  pointers: PointerSink;
  onWheel(turn: WheelTurn): void;
  /** Whether a press leaves the keyboard's focus where it is. */
  keepsFocus?: boolean;
  cursor: 'default' | 'crosshair' | 'pointer';
  children: ReactNode;
}
