import type { Clip } from '@/media/clip';
import { throwIfAborted } from '@/media/waiting';
import type { ArcPoint } from '@/notes/records';
import type { Task } from '@/platform/files/port';
import type { PixelsPort } from '@/platform/pixels/port';
import type { FrameIndex, FrameRange } from '@/time/frames';
import { inSlices } from './slices';
import { Follower } from './track/follower';
import { patchReader, type PatchReader } from './track/patch';

export interface Track {
  /** One for each frame that the point was followed through, the tapped one too, in order. */
  points: ArcPoint[];
  /** The frames on which it was lost, going back and going forward; null where it reached the range's end. */
  lostBefore: FrameIndex | null;
  lostAfter: FrameIndex | null;
  /** There was nothing to hold on to where the user tapped, so only that point is given. */
  featureless: boolean;
}

/** Follows a tapped point both ways to the ends of a range, through the clip's full pictures. */
export async function trackPoint(
  clip: Pick<Clip, 'facts' | 'fullPicture'>,
  tap: ArcPoint,
  range: FrameRange,
  pixels: PixelsPort,
  { signal, onProgress }: Task = {},
): Promise<Track> {
  const frame = { width: clip.facts.width, height: clip.facts.height };
  const points = [tap];

  /** Undefined for a missing or unreadable frame. */
  async function withPicture<T>(
    index: FrameIndex,
    look: (read: PatchReader) => T | Promise<T>,
  ): Promise<T | undefined> {
    const picture = await clip.fullPicture(index, signal).catch(() => undefined);
    try {
      throwIfAborted(signal);
      return picture && (await look(patchReader(picture, frame, pixels)));
    } finally {
      picture?.release();
    }
  }

  async function follow(follower: Follower, step: 1 | -1): Promise<FrameIndex | null> {
    for (let index = tap.index + step; step > 0 ? index <= range.last : index >= range.first; index += step) {
      const place = await withPicture(index, (read) => inSlices(follower.next(read), { signal }));
      // There would be nothing to tap on a frame with no picture, so the point is looked for on the next.
      if (place === undefined) continue;
      if (place === null) return index;
      points.push({ index, x: place.x / frame.width, y: place.y / frame.height });
      onProgress?.(Math.min(1, points.length / (range.last - range.first + 1)));
    }
    return null;
  }

  const start = { x: tap.x * frame.width, y: tap.y * frame.height };
  const [forward, backward] =
    (await withPicture(tap.index, (read) => [Follower.at(read, start, frame), Follower.at(read, start, frame)])) ?? [];
  if (!forward || !backward) return { points, lostBefore: null, lostAfter: null, featureless: true };
  const lostAfter = await follow(forward, 1);
  const lostBefore = await follow(backward, -1);
  return { points: points.sort((one, other) => one.index - other.index), lostBefore, lostAfter, featureless: false };
}
