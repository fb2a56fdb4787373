/** One array of equal length for each channel, with levels from -1 to 1. */
export type Samples = readonly Float32Array[];

/** The output's only sample rate: a phone's audio engine does not resample what it plays. */
export const OUTPUT_RATE = 48_000;

export interface Cue {
  /** When to start, on the output's clock. */
  when: number;
  /** Seconds of the samples to leave out. */
  offset: number;
  /** Above 0. The pitch follows it. */
  speed: number;
}

export interface Voice {
  stop(): void;
}

export interface AudioOutput {
  /** Starts the device, or keeps it from going to sleep. */
  wake(): void;
  /** Seconds on the output's clock; null while the device is not running. */
  now(): number | null;
  /** Seconds from a moment on that clock until its sound is heard. */
  latency(): number;
  /** The samples are at `OUTPUT_RATE`. Without a cue they play as soon as they can. */
  play(samples: Samples, cue?: Cue): Voice;
}

export interface AudioPort {
  /** Decodes a whole, short sound file, and may detach its buffer. Rejects when the platform has no decoder for it. */
  decode(file: ArrayBuffer, sampleRate: number): Promise<Samples>;
  readonly output: AudioOutput;
}
