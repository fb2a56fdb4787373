import { framePng } from '@/export/framePng';
import { notesJson } from '@/export/notesJson';
import { pinsOn } from '@/notes/pins';
import type { Scope } from '@/notes/records';
import { assetOf, markupOf, timelineOf, type Review } from '../review/review';
import { pinTypeface } from '../review/tools/pinTypeface';
import { deliver, wholeContent } from './deliver';

/** Stops on the frame that is shown, and shares it at its full size. */
export async function savePng(review: Review, options: { drawings: boolean }, signal?: AbortSignal): Promise<void> {
  const { player, clip, desk } = review;
  const index = player.pause();
  const pins = options.drawings ? pinsOn(markupOf(review).notes, index, desk.getState().scope) : [];
  const ending = `${timelineOf(review).numberOf(index)}${options.drawings ? '' : '_clean'}.png`;
  const typeface = await pinTypeface();
  const picture = await clip.fullPicture(index, signal);
  let bytes: Uint8Array;
  try {
    bytes = framePng({ picture, size: clip.facts, pins, typeface });
  } finally {
    picture.release();
  }
  await deliver(review, { ending, mimeType: 'image/png', ...wholeContent(bytes) }, signal);
}

export async function saveNotesJson(review: Review, scope: Scope, signal?: AbortSignal): Promise<void> {
  const { fileName, facts } = assetOf(review);
  const { notes } = markupOf(review);
  const source = { assetName: fileName, mediaFingerprint: facts.fingerprint, timeline: timelineOf(review), notes };
  const ending = scope === 'open' ? 'open_notes.json' : 'notes.json';
  await deliver(review, { ending, mimeType: 'application/json', ...wholeContent(notesJson(source, scope)) }, signal);
}
