import type { Planes } from './planes';

export interface DecodeRequest {
  /** The picture's packet timestamp, in seconds. */
  time: number;
  /** Awaited before each packet. It rejects when the request is cancelled. */
  turn(): Promise<void>;
}

/** Decodes one picture of a track at a time. */
export type TrackDecoder = (request: DecodeRequest) => Promise<Planes | ImageBitmap>;
