import type { StoreApi } from 'zustand/vanilla';
import type { SoundTrack } from './soundTrack';

export interface Waveform {
  /** Peak levels, 0–255. Peak i starts i / `peaksPerSecond` seconds into the sound. */
  peaks: Uint8Array;
  peaksPerSecond: number;
  /** How many peaks, from the first, are known so far. */
  filled: number;
}

/** A clip's sound. Its times are sound seconds: 0 is the start of the clip's first picture, at the file's own rate. */
export interface ClipSound {
  readonly waveform: StoreApi<Waveform>;
  /** Turns true when some of the sound cannot be decoded or played. */
  readonly failed: StoreApi<boolean>;
  /** Any stretch at any rate, for transcription. */
  readonly read: SoundTrack['read'];
  /** Loads the stored waveform, or takes and stores it in the background. Later calls do nothing. */
  prepareWaveform(): void;
  /**
   * Called on each display frame of playback with the time on screen. Keeps what is heard in step with it, also across
   * a loop's jump. A negative speed plays backwards.
   */
  follow(seconds: number, speed: number): void;
  /** Plays a short stretch once, for a step or a scrub. It cuts off the one before. */
  blip(seconds: number, duration: number): void;
  stop(): void;
  /** Resolves once nothing more will be written. */
  close(): Promise<void>;
}
