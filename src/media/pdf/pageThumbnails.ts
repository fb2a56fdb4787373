import type { Size } from '@/notes/geometry';
import { shrunkTo } from '@/platform/pictures/fitting';
import type { FrameIndex } from '@/time/frames';
import { giveWay } from '../foreground';
import type { Pages } from './pdfClip';

/** In pixels. */
const SIDE = 240;

/** Resolves to a small JPEG, or to null if the page cannot be drawn or is no longer wanted. */
export type ThumbnailMaker = (index: FrameIndex, signal: AbortSignal) => Promise<Uint8Array | null>;

/** Draws one page at a time, after any that the stage is waiting for, and each page once. */
export function pageThumbnails(pages: Pages, frame: Size): ThumbnailMaker {
  const made = new Map<FrameIndex, Uint8Array>();
  let queue: Promise<Uint8Array | null> = Promise.resolve(null);
  async function make(index: FrameIndex, signal: AbortSignal): Promise<Uint8Array> {
    await giveWay();
    const jpeg = await pages.jpeg({ index, frame: shrunkTo(frame, SIDE) }, signal);
    made.set(index, jpeg);
    return jpeg;
  }
  return async (index, signal) =>
    made.get(index) ?? (queue = queue.then(() => (signal.aborted ? null : make(index, signal).catch(() => null))));
}
