import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode, Ref } from 'react';
import type { FrameRect, Rect } from '@/notes/frameRect';
import type { ScreenPoint, Size } from '@/notes/geometry';
import type { Picture } from '../pictures/port';
import type { SystemPlayer } from '../video/port';

export interface Source {
  picture: Picture;
  /** In fractions of the scene's frame. */
  place: Rect;
}

/** What one pane of the stage shows. Rectangles are in points. */
export interface Scene {
  picture: Picture;
  /** The further pictures that its look reads. Null stands for black. */
  others: readonly (Source | null)[];
  /** Where the whole picture lies. */
  frame: FrameRect;
  /** The part of `frame` that is in the pane. */
  bounds: Rect;
  /** The part of `bounds` that a wipe leaves uncovered. */
  visible: Rect;
  /** Whether pixels show as squares. */
  crisp: boolean;
  /** Whether another picture follows at once, so that speed counts for more than the best filter. */
  moving: boolean;
  /** Whether the look must see the picture's own pixels, and not ones that were scaled down for the screen. */
  exact: boolean;
}

export interface Shading {
  /** Equal keys give equal results. */
  key: string;
  /** Takes the opaque RGBA pixels of the picture and of the others, all of one size, and overwrites the first. */
  apply(pixels: readonly Int32Array[]): void;
}

/** A platform takes whichever way to the screen is cheaper there: Skia's `paint`, or the pictures and `shading`. */
export interface PlacedScene extends Scene {
  shading: Shading | null;
  paint(canvas: SkCanvas): void;
}

export interface PictureLayerHandle {
  /** At most two. Their pictures may be released as soon as this returns. None uncovers the system player's view. */
  show(scenes: readonly PlacedScene[]): void;
}

export interface PictureLayerProps {
  ref: Ref<PictureLayerHandle>;
  systemPlayer: SystemPlayer | null;
  /** The stage's size and the picture's place on it, for the system player's view. Null hides that view. */
  size: Size;
  frame: FrameRect | null;
}

/** Red, green and blue (0–255, over black) of the pixel in that column and row. */
export type ReadPixel = (picture: Picture, column: number, row: number) => number[];

/** Fills its parent, and tells where a mouse or a pen hovers or a finger lands, without taking the press. */
export interface HoverAreaProps {
  /** Null while nobody wants to know. */
  onPoint: ((at: ScreenPoint) => void) | null;
  children: ReactNode;
}
