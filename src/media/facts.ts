import type { Size } from '@/notes/geometry';
import type { FrameRange } from '@/time/frames';
import type { Rate } from '@/time/rate';

/** What import learns from the media itself. `width` and `height` are the upright picture's, in square pixels. */
export interface MediaFacts extends Size {
  type: 'video' | 'sequence' | 'pdf';
  frameCount: number;
  /** For people: "H.264". */
  codec: string;
  hasAudio: boolean;
  /** The rate that the file states or implies; null for stills and pages. */
  detectedRate: Rate | null;
  variableRate: boolean;
  /** From the `tmcd` track; `count` is in frames at the detected rate. */
  embeddedTimecode: { count: number; dropFrame: boolean } | null;
  /** The number in a sequence's first file name. */
  firstNumber?: number;
  /** The frames for which a sequence has no file, in order. */
  gaps?: readonly FrameRange[];
  /** Recognises the same media on another device, whatever its name. */
  fingerprint: string;
}

export interface ProbedMedia {
  facts: MediaFacts;
  /** The frame table, to be stored beside the media and handed back to `openClip`. */
  table: Uint8Array;
  /** A JPEG for the Library. */
  thumbnail: Uint8Array;
}

/** Sequences and PDFs need no frame table: their facts say it all. */
export const NO_TABLE = new Uint8Array();

/** Its message is for the user, and begins "Cannot decode this file". */
export class UndecodableError extends Error {
  constructor(reason: string, options?: ErrorOptions) {
    super(`Cannot decode this file. ${reason}`, options);
  }
}
