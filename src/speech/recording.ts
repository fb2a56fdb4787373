import type { Label } from '@/notes/records';
import { SPEECH_RATE } from '@/platform/whisper/port';
import type { FrameIndex } from '@/time/frames';
import type { Sound } from './transcribe';

/** From this second of a recording on, this frame was shown. */
export type Sighting = readonly [sec: number, index: FrameIndex];

export interface Recording {
  label: Label;
  /** In order; the first is at 0. */
  sightings: readonly Sighting[];
  samples: Int16Array<ArrayBuffer>;
}

/** 19 MB of samples. */
export const RECORDING_LIMIT_SEC = 600;

const VERSION = 1;
/** The version, then the length of the JSON that follows. After that come the samples. */
const HEADER_BYTES = 8;

export function encodeRecording({ samples, ...facts }: Recording): Uint8Array {
  const json = new TextEncoder().encode(JSON.stringify(facts));
  const bytes = new Uint8Array(HEADER_BYTES + json.length + samples.byteLength);
  bytes.set(new Uint8Array(Uint32Array.of(VERSION, json.length).buffer));
  bytes.set(json, HEADER_BYTES);
  bytes.set(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), HEADER_BYTES + json.length);
  return bytes;
}

export function decodeRecording(bytes: Uint8Array): Recording {
  const [version, length] = new Uint32Array(bytes.slice(0, HEADER_BYTES).buffer);
  if (version !== VERSION) throw new Error('This recording was made by another version of the app.');
  const facts = JSON.parse(new TextDecoder().decode(bytes.subarray(HEADER_BYTES, HEADER_BYTES + length)));
  return { ...facts, samples: new Int16Array(bytes.slice(HEADER_BYTES + length).buffer) };
}

export function soundOf({ samples }: Recording): Sound {
  const at = (sec: number): number => Math.round(sec * SPEECH_RATE);
  return {
    durationSec: samples.length / SPEECH_RATE,
    read: async (startSec, durationSec) => samples.subarray(at(startSec), at(startSec + durationSec)),
  };
}

/** Collects what the microphone hears, and which frames were shown meanwhile, on the clock of the samples. */
export class Take {
  private readonly pieces: Int16Array[] = [];
  private readonly sightings: Sighting[];
  private length = 0;

  constructor(firstIndex: FrameIndex) {
    this.sightings = [[0, firstIndex]];
  }

  get seconds(): number {
    return this.length / SPEECH_RATE;
  }

  hear(piece: Int16Array): void {
    this.pieces.push(piece);
    this.length += piece.length;
  }

  see(index: FrameIndex): void {
    if (index !== this.sightings[this.sightings.length - 1][1]) this.sightings.push([this.seconds, index]);
  }

  finish(label: Label): Recording {
    const samples = new Int16Array(this.length);
    let at = 0;
    for (const piece of this.pieces) {
      samples.set(piece, at);
      at += piece.length;
    }
    return { label, sightings: this.sightings, samples };
  }
}
