import type { LocalFile } from '@/platform/files/port';
import type { Rate } from '@/time/rate';
import type { MediaFacts } from './facts';

/** The files of one clip, sequence or PDF. */
export interface MediaPick {
  type: MediaFacts['type'];
  /** For people, with its extension: "sh010_v004.mov", "sh010_v004.####.png". */
  name: string;
  /** A clip or a PDF has one. A sequence's are in frame order; the library stores and serves them by position. */
  files: readonly LocalFile[];
  /** The frame number in each file's name, where a sequence's names have them. */
  numbers?: readonly number[];
}

/** A stored version, as the library hands it over for opening. */
export interface ClipRequest {
  facts: MediaFacts;
  /** As probing returned it. */
  table: Uint8Array;
  /** By its position in the pick. It stays readable until the clip is closed. */
  openFile(position: number): Promise<LocalFile>;
  /** Sound that was attached to a sequence. It starts `offsetFrames` after the first frame, which may be negative. */
  attachedAudio: { file: LocalFile; offsetFrames: number; rate: Rate } | null;
  /** The version's stored folder, for what is derived from its media. */
  folder: string;
  assetId: string;
}
