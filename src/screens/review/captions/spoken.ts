import { useStore } from 'zustand';
import type { Caption, SpeechRecord, Transcript } from '@/notes/speechRecords';
import { silenceCuts } from '@/speech/silences';
import { laidOnClip, soundStartOf } from '@/speech/soundTime';
import { captionsOf, transcriptOf } from '@/speech/transcript';
import type { FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import { assetOf, useReview, type Review } from '../review';

/** What is said in the version under review. Its times count from the first picture, unlike the stored records'. */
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
  const asset = assetOf(review);
  const { timing, facts } = asset;
  const clock = review.clip.timeline({ ...timing, rate: facts.detectedRate ?? timing.rate });
  const [soundStartSec, clipSec] = [soundStartOf(asset), clock.secondsOf(clock.frameCount)];
  // A sequence's sound file may be unreadable.
  const stored = review.clip.sound ? transcriptOf(speech, review.assetId) : undefined;
  const captions = laidOnClip(captionsOf(speech, stored), soundStartSec, clipSec);
  const resumeSec = stored?.resumeSec == null ? clipSec : Math.max(0, stored.resumeSec + soundStartSec);
  const transcript = stored && { ...stored, resumeSec: resumeSec < clipSec ? resumeSec : null };
  const spoken = { transcript, captions, cuts: silenceCuts(captions, clock), clock };
  latest.set(review, { speech, spoken });
  return spoken;
}

export function useSpoken(): Spoken {
  const review = useReview();
  return useStore(review.project.state, () => spokenOf(review));
}
