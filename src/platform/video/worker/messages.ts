import type { Size } from '@/notes/geometry';
import type { Rgba } from '../../pixels/port';

export interface OpenOrder {
  type: 'open';
  file: File;
  /** The upright picture's, in square pixels. */
  size: Size;
  /** Bytes of decoded pictures that the worker may keep for stepping back. */
  historyBytes: number;
}

export interface FrameOrder {
  type: 'frame';
  id: number;
  /** The picture's packet timestamp, in seconds. */
  time: number;
  /** Asks for a JPEG of at most this side in place of a bitmap, and makes the worker ask for each turn. */
  previewSide?: number;
  /** Asks for the preview's pixels as well, at this size. */
  sampleSize?: Size;
}

export interface Preview {
  jpeg: Uint8Array;
  sample?: Rgba;
}

/** `cancel` ends the order with that id, and `go` answers a `turn`. */
export type Order = OpenOrder | FrameOrder | { type: 'cancel' | 'go'; id: number };

export type Answer =
  | { type: 'turn'; id: number }
  | { type: 'done'; id: number; result: ImageBitmap | Preview }
  | { type: 'failed'; id: number; reason: string };
