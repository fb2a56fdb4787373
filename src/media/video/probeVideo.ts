import type { LocalFile } from '@/platform/files/port';
import type { FrameSource, VideoPort } from '@/platform/video/port';
import { UndecodableError, type ProbedMedia } from '../facts';
import { THUMBNAIL_SIDE } from '../frameSize';
import { throwIfAborted } from '../waiting';
import { readVideo } from './readVideo';
import { encodeTable } from './storedTable';

/** Decodes a picture too, since only that shows whether this device has the codec. */
export async function probeVideo(
  file: LocalFile,
  video: VideoPort,
  signal: AbortSignal = new AbortController().signal,
): Promise<ProbedMedia> {
  const { facts, table } = await readVideo(file, signal).catch((cause: Error) => {
    throwIfAborted(signal);
    throw new UndecodableError(cause instanceof RangeError ? 'It is damaged.' : cause.message, { cause });
  });
  let source: FrameSource | undefined;
  try {
    source = await video.open(file, table, facts);
    const request = { range: { first: 0, last: 0 }, longestSide: THUMBNAIL_SIDE, turn: () => Promise.resolve() };
    const [thumbnail] = await source.previews(request, signal);
    return { facts, table: encodeTable(table), thumbnail };
  } catch (cause) {
    throwIfAborted(signal);
    throw new UndecodableError(`This device cannot read its ${facts.codec} video. Export it again as H.264.`, {
      cause,
    });
  } finally {
    source?.close();
  }
}
