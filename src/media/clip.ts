import type { StoreApi } from 'zustand/vanilla';
import type { Picture } from '@/platform/pictures/port';
import type { SystemPlayer } from '@/platform/video/port';
import type { FrameIndex, FrameRange } from '@/time/frames';
import type { Timeline, Timing } from '@/time/timeline';
import type { ClipSound } from './audio/clipSound';
import type { MediaFacts } from './facts';
import type { ClipFingerprints } from './fingerprints/clipFingerprints';

export type Quality = 'preview' | 'full';

export interface Frame {
  index: FrameIndex;
  picture: Picture;
  quality: Quality;
}

export interface Preparation {
  /** The frames that have previews, in order. */
  ready: readonly FrameRange[];
  /** 0–1 while the background pass has work left, else null. */
  progress: number | null;
}

/** One version's media, open for reading. Each picture that it hands out must be released. */
export interface Clip {
  readonly facts: MediaFacts;
  readonly preparation: StoreApi<Preparation>;
  readonly fingerprints: ClipFingerprints;
  /** Null without audio. */
  readonly sound: ClipSound | null;
  readonly systemPlayer: SystemPlayer | null;
  timeline(timing: Timing): Timeline;
  /** The frame from whichever tier gives it soonest. */
  frame(index: FrameIndex, signal: AbortSignal): Promise<Frame>;
  /** The full picture, as captures and exports need it. */
  fullPicture(index: FrameIndex, signal?: AbortSignal): Promise<Picture>;
  /** The frame if it is in memory. Unlike the others, its picture is only lent: retain it to keep it. */
  peek(index: FrameIndex): Frame | null;
  /** Why the decoder last failed on this frame, if it did. */
  failureOf(index: FrameIndex): string | null;
  hasPreview(index: FrameIndex): boolean;
  /** Replaces the frames to fetch into memory while nothing else is asked for; most urgent first. */
  prefetch(wanted: Record<Quality, readonly FrameIndex[]>): void;
  /** Starts or steers the background pass, which begins around the playhead and at the annotated frames. */
  prepare(focus: { playhead?: FrameIndex; annotated?: readonly FrameIndex[] }): void;
  /** Resolves once nothing more will be written for this clip. */
  close(): Promise<void>;
}
