import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useReview, type Review } from '../review';

export interface Talk {
  /** Once the microphone is open. */
  live: boolean;
  seconds: number;
  /** 0–1. */
  level: number;
  end(how: 'keep' | 'discard'): void;
}

/** What Captions and talk-to-notes are doing in one review. */
export interface SpeechDesk {
  /** What shows in the Notes panel's place, if anything. */
  panel: 'transcript' | 'silences' | null;
  /** The clip's transcription while it runs; `fraction` is 0–1. */
  run: { fraction: number; cancel(): void } | null;
  /** Why the last run failed. */
  problem: string | null;
  /** The caption that the 'caption' sheet shows. */
  captionId: string | null;
  skipSilences: boolean;
  /** Set from the press of the button. */
  talk: Talk | null;
}

const FRESH: SpeechDesk = { panel: null, run: null, problem: null, captionId: null, skipSilences: false, talk: null };

const desks = new WeakMap<Review, StoreApi<SpeechDesk>>();

export function speechDeskOf(review: Review): StoreApi<SpeechDesk> {
  if (!desks.has(review))
    desks.set(
      review,
      createStore(() => FRESH),
    );
  return desks.get(review)!;
}

export function useSpeechDesk<T>(select: (desk: SpeechDesk) => T): T {
  return useStore(speechDeskOf(useReview()), select);
}
