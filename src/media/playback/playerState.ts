import type { StoreApi } from 'zustand/vanilla';
import type { Picture } from '@/platform/pictures/port';
import type { FrameIndex, FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import type { Clip, Quality } from '../clip';

/** One picture on the stage. */
export interface Part {
  index: FrameIndex;
  /** Null while the system player's view shows the picture, and when there is a problem. */
  picture: Picture | null;
  quality: Quality;
  /** Why this frame has no picture, for the user. */
  problem: string | null;
}

/** A frame to show with another. An index outside its clip gives no picture, and the problem "No frame". */
export interface Cue {
  /** The compared version, or an onion-skin neighbour so many places after the frame (before it, if negative). */
  role: 'b' | number;
  clip: Clip;
  index: FrameIndex;
}

export type Companion = Cue & Part;

/** What is on the stage. The player holds the pictures until just after its listeners have seen the next. */
export interface Shown extends Part {
  companions: readonly Companion[];
}

export type LoopMode = 'off' | 'loop' | 'pingPong';

export interface PlayerState {
  /** The readout, the drawings and new notes follow this. Null until the first picture arrives. */
  shown: Shown | null;
  /** Where the user has asked to be. Only the scrub handle follows this. */
  target: FrameIndex;
  /** Times the clip's rate: 0 when paused, negative in reverse. */
  speed: number;
  /** Whether the system player's view is showing the picture. */
  systemPlaying: boolean;
}

export interface PlayerOptions {
  timeline: Timeline;
  /** In–Out: playback keeps to it, stepping does not. */
  range: FrameRange | null;
  loop: LoopMode;
  muted: boolean;
  /** The frames that reach the stage in one change with each frame; null for none. */
  cues: ((index: FrameIndex) => readonly Cue[]) | null;
  /** Whether the stage alters or divides the picture, which it cannot do with the system player's view. */
  needsPixels: boolean;
}

export interface Player {
  readonly state: StoreApi<PlayerState>;
  configure(options: Partial<PlayerOptions>): void;
  /** Pauses, and goes to the frame. */
  seek(index: FrameIndex): void;
  /** Like `seek`, with the frame's sound. */
  scrub(index: FrameIndex): void;
  /** Pauses, and moves with sound. A repeat (a held key or button) never skips a frame: it waits for the picture. */
  step(delta: number, options?: { repeat?: boolean }): void;
  play(speed: number): void;
  /** Stops on the frame that is shown, dropping any frame on its way, and returns its index. */
  pause(): FrameIndex;
  close(): void;
}
