import type { Size } from '@/notes/geometry';
import type { FrameIndex, FrameRange } from '@/time/frames';
import type { FrameTable } from '@/time/frameTable';
import type { LocalFile } from '../files/port';
import type { Picture } from '../pictures/port';
import type { Rgba } from '../pixels/port';

/** The phone's own player, which plays forward with sound in a view of its own and gives no pixels. */
export interface SystemPlayer {
  /** For the platform's picture layer only. */
  readonly handle: unknown;
  /** Resolves once the view shows the frame and is moving. `speed` is relative to the file's own rate. */
  play(from: FrameIndex, speed: number): Promise<void>;
  pause(): void;
  setMuted(muted: boolean): void;
  /** The frame that the view is showing. */
  index(): FrameIndex;
}

export interface PreviewRequest {
  range: FrameRange;
  /** In pixels. The source keeps the frame's shape, and never enlarges. */
  longestSide: number;
  /** Resolves when background work may go on. Await it between frames. */
  turn(): Promise<void>;
  /** A source that has a frame's pixels at hand gives them too, stretched to `size`, which saves decoding its JPEG. */
  sampling?: { size: Size; take(index: FrameIndex, sample: Rgba): void };
}

/** Index in, picture out. Video, sequences and PDFs each have one. */
export interface FrameSource {
  /** The full picture. Callers ask for one at a time; an aborted request rejects promptly. */
  picture(index: FrameIndex, signal: AbortSignal): Promise<Picture>;
  /** An upright JPEG of each frame in the range, in order. One call at a time, perhaps beside `picture`. */
  previews(request: PreviewRequest, signal: AbortSignal): Promise<Uint8Array[]>;
  /** For people, where a platform has a choice of decoders: which have been used so far. */
  madeBy?(): { pictures: string; previews: string };
  readonly systemPlayer?: SystemPlayer;
  close(): void;
}

/** A second decoder, which fills in where the first fails and does not say which frame it gave. */
export interface Standby {
  /** That decoder alone. */
  video: VideoPort;
  /** From now on, each use of it waits for `proof`, and fails with it. */
  requireProof(proof: () => Promise<void>): void;
}

export interface VideoPort {
  /** `size` is the upright picture's, in square pixels. A codec that the device lacks fails here or at the first picture. */
  open(file: LocalFile, table: FrameTable, size: Size): Promise<FrameSource>;
  readonly standby?: Standby;
}
