import type { Size } from '@/notes/geometry';
import { shrunkTo } from '@/platform/pictures/fitting';
import type { FrameSource } from '@/platform/video/port';
import type { FrameIndex } from '@/time/frames';
import { throwIfAborted } from '../waiting';
import { NO_PREVIEW } from './chunkFile';

/** For media whose frames stand alone. One that cannot be read gets no preview, and spoils no other's. */
export function previewsOneByOne(
  frame: Size,
  jpegOf: (index: FrameIndex, size: Size, signal: AbortSignal) => Promise<Uint8Array>,
): FrameSource['previews'] {
  return async ({ range, longestSide, turn }, signal) => {
    const jpegs: Uint8Array[] = [];
    for (let index = range.first; index <= range.last; index++) {
      await turn();
      throwIfAborted(signal);
      jpegs.push(await jpegOf(index, shrunkTo(frame, longestSide), signal).catch(() => NO_PREVIEW));
    }
    return jpegs;
  };
}
