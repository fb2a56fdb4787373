export class MicrophoneDeniedError extends Error {}

export interface MicrophoneListener {
  /** Mono at the rate that was asked for, from -1 to 1, about every `PIECE_SECONDS`. The array is only lent. */
  onSamples(samples: Float32Array): void;
  /** The microphone has failed, or was unplugged. */
  onLost(): void;
}

export const PIECE_SECONDS = 0.04;

export interface MicrophonePort {
  /** Asks for permission if it must. Resolves to the function that stops it; rejects with `MicrophoneDeniedError`. */
  listen(sampleRate: number, listener: MicrophoneListener): Promise<() => Promise<void>>;
  /** Leads to the system's page for the permission. A web page cannot open its browser's. */
  openSettings?(): Promise<void>;
}
