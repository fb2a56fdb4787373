import { useStore } from 'zustand';
import type { Caption, SpeechRecord, Transcript } from '@/notes/speechRecords';
import { silenceCuts } from '@/speech/silences';
import { captionsOf, transcriptOf } from '@/speech/transcript';
import type { FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import { assetOf, useReview, type Review } from '../review';

/** What is said in the version under review. */
export interface Spoken {
  transcript: Transcript | undefined;
  captions: readonly Caption[];
  cuts: readonly FrameRange[];
  /** Turns the captions' times into frames. It runs at the file's own rate, whatever rate the user has set. */
  clock: Timeline;
}

const latest = new WeakMap<Review, { speech: readonly SpeechRecord[]; spoken: Spoken }>();

/** Keeps its identity until a speech record changes. */
export function spokenOf(review: Review): Spoken {
  const { speech } = review.project.state.getState();
  const known = latest.get(review);
  if (known?.speech === speech) return known.spoken;
  const { timing, facts } = assetOf(review);
  const clock = review.clip.timeline({ ...timing, rate: facts.detectedRate ?? timing.rate });
  // A sequence's sound may have been taken off since.
  const transcript = review.clip.sound ? transcriptOf(speech, review.assetId) : undefined;
  const captions = captionsOf(speech, transcript);
  const spoken = { transcript, captions, cuts: silenceCuts(captions, clock), clock };
  latest.set(review, { speech, spoken });
  return spoken;
}

export function useSpoken(): Spoken {
  const review = useReview();
  return useStore(review.project.state, () => spokenOf(review));
}
