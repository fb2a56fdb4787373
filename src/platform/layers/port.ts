import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode, Ref } from 'react';
import type { Rect } from '@/notes/frameRect';
import type { ScreenPoint, Size } from '@/notes/geometry';
import type { PointerSink } from '@/notes/tools/pointers';
import type { Picture } from '../pictures/port';
import type { SystemPlayer } from '../video/port';

// Layers fill their parent, measure in points, and draw at once when told to, without rendering through React.

export interface Painting {
  /** All that `paint` touches lies inside; a smaller area is cheaper. */
  bounds: Rect;
  paint(canvas: SkCanvas): void;
}

export interface PaintLayerHandle {
  /** Replaces what the layer shows. The last painting lies on top. One that it already shows is not painted again. */
  show(paintings: readonly Painting[]): void;
}

export interface PaintLayerProps {
  ref: Ref<PaintLayerHandle>;
  /** For many paintings that overlap and seldom change: they share their pixels, and recent sets are remembered. */
  merged?: boolean;
}

/** `paint` draws the picture where the platform has nothing cheaper than Skia. */
export interface PlacedPicture extends Painting {
  picture: Picture;
  /** Where the whole picture lies. `bounds` is the part of it that is on the stage. */
  frame: Rect;
  /** Whether pixels show as squares. */
  crisp: boolean;
  /** Whether another picture follows at once, so that speed counts for more than the best filter. */
  moving: boolean;
}

export interface PictureLayerHandle {
  /** The picture may be released as soon as this returns. Null uncovers the system player's view. */
  show(placed: PlacedPicture | null): void;
}

export interface PictureLayerProps {
  ref: Ref<PictureLayerHandle>;
  systemPlayer: SystemPlayer | null;
  /** The stage's size and the picture's place on it, for the system player's view. */
  size: Size;
  frame: Rect;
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
