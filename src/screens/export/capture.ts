import Camera from 'lucide-react-native/icons/camera';
import { framePng } from '@/export/framePng';
import type { Scope } from '@/notes/records';
import { pictures } from '@/platform/pictures/pictures';
import { shrink } from '@/platform/shrink/shrink';
import type { Overlay } from '@/render/overlay';
import type { FrameIndex } from '@/time/frames';
import type { Command } from '../review/commands/command';
import { markupOf, timelineOf, type Review } from '../review/review';
import { overlaysOf } from '../review/tools/overlays';
import { deliver, wholeContent, type Export } from './deliver';

export interface CaptureOptions {
  drawings: boolean;
  scope: Scope;
}

/** Stops on the frame that is shown, and encodes it at its full size. */
export async function shownFramePng(
  review: Review,
  { drawings, scope }: CaptureOptions,
  signal?: AbortSignal,
): Promise<{ bytes: Uint8Array; index: FrameIndex }> {
  const { player, clip, project } = review;
  const index = player.pause();
  const markup = markupOf(review);
  const picture = await clip.fullPicture(index, signal);
  let overlay: Overlay | null = null;
  try {
    if (drawings) overlay = await overlaysOf(project, clip.facts)(markup, index, scope);
    return { bytes: await framePng({ picture, size: clip.facts, overlay }, { pictures, shrink }), index };
  } finally {
    overlay?.release();
    picture.release();
  }
}

export async function pngExport(review: Review, options: CaptureOptions, signal?: AbortSignal): Promise<Export> {
  const { bytes, index } = await shownFramePng(review, options, signal);
  const ending = `${timelineOf(review).numberOf(index)}${options.drawings ? '' : '_clean'}.png`;
  return { ending, mimeType: 'image/png', ...wholeContent(bytes) };
}

export const capturePng: Command = {
  name: 'Capture PNG',
  icon: Camera,
  run: async (review) =>
    deliver(review, await pngExport(review, { drawings: true, scope: review.desk.getState().scope })),
  isEnabled: ({ player }) => player.state.getState().shown !== null,
};
