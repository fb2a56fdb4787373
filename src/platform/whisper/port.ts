import type { LocalFile } from '../files/port';

/** Whisper hears 16-bit mono at this rate, and nothing else. */
export const SPEECH_RATE = 16_000;

export interface Segment {
  startSec: number;
  endSec: number;
  text: string;
}

export interface Heard {
  /** Timed from the first sample, and only roughly. */
  segments: Segment[];
  /** Whisper's code for the language that it used. */
  language: string;
}

export class OutOfMemoryError extends Error {}

/** A model that is being loaded, or has been. A failure to load rejects `hear`. */
export interface Recogniser {
  /** Takes up to 30 seconds, one call at a time. `language` may be 'auto'. */
  hear(samples: Int16Array<ArrayBuffer>, language: string): Promise<Heard>;
  /** Stops the work in hand, whose promise may then never settle, and frees the model. */
  close(): void;
}

export interface WhisperPort {
  open(model: LocalFile): Recogniser;
}

/** Where a first reading fails, Whisper tries several more side by side. Its default of five is slow over music. */
export const DECODING = { bestOf: 2 } as const;
