import type { FrameNumber } from '@/time/frames';
import type { Rate } from '@/time/rate';
import type { EmbeddedImage } from '../embeddedImage';
import type { Markup } from '../records';
import type { ResponseItem } from '../responseFile';

/** What a file says about the version that it was written on. */
export interface VersionHints {
  /** For people. */
  mediaName: string;
  projectId?: string;
  assetId?: string;
  mediaFingerprint?: string;
}

/** A notes file. Its records keep the file's ids, and their indices count from its start frame at its rate. */
export interface IncomingNotes extends VersionHints, Omit<Markup, 'projectId' | 'assetId'> {
  kind: 'notes';
  /** Null for pages, which have no time. */
  rate: Rate | null;
  startFrame: FrameNumber;
  labelNames?: readonly string[];
  /** By drawing id. An image that the file only points to has none. */
  images: ReadonlyMap<string, EmbeddedImage>;
}

/** One shot of a response file. */
export interface IncomingResponse extends VersionHints {
  kind: 'response';
  responder: string;
  savedAt: string;
  items: readonly ResponseItem[];
}

export type Incoming = IncomingNotes | IncomingResponse;
