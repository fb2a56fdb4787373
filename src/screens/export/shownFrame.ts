import { framePng } from '@/export/framePng';
import { pictures } from '@/platform/pictures/pictures';
import type { Overlay } from '@/render/overlay';
import type { FrameIndex } from '@/time/frames';
import { markupOf, type Review } from '../review/review';
import { overlaysOf } from '../review/tools/overlays';

/** Stops on the frame that is shown, and encodes it at its full size. */
export async function shownFramePng(
  review: Review,
  { drawings }: { drawings: boolean },
  signal?: AbortSignal,
): Promise<{ bytes: Uint8Array; index: FrameIndex }> {
  const { player, clip, desk, project } = review;
  const index = player.pause();
  const markup = markupOf(review);
  const picture = await clip.fullPicture(index, signal);
  let overlay: Overlay | null = null;
  try {
    if (drawings) overlay = await overlaysOf(project, clip.facts)(markup, index, desk.getState().scope);
    return { bytes: await framePng({ picture, size: clip.facts, overlay }, pictures), index };
  } finally {
    overlay?.release();
    picture.release();
  }
}
