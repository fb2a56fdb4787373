import type { Rect } from '@/notes/frameRect';
import type { Size } from '@/notes/geometry';
import type { FrameIndex } from '@/time/frames';
import type { LocalFile } from '../files/port';
import type { Picture } from '../pictures/port';

/** A page, cropped and turned as the file says, and fitted whole inside a frame. In pixels. */
export interface PageView {
  index: FrameIndex;
  frame: Size;
  /** The part of the frame to draw, in whole pixels, when not all of it. */
  region?: Rect;
}

export interface PdfDocument {
  readonly pageCount: number;
  /** As shown, in points. */
  pageSize(index: FrameIndex): Promise<Size>;
  picture(view: PageView, signal: AbortSignal): Promise<Picture>;
  jpeg(view: PageView, signal: AbortSignal): Promise<Uint8Array>;
  close(): void;
}

export interface PdfPort {
  /** The file is read in pieces until the document is closed. Errors give the cause as a sentence about the file. */
  open(file: LocalFile): Promise<PdfDocument>;
}
