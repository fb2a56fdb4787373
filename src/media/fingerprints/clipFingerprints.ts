import type { StoreApi } from 'zustand/vanilla';
import type { Task } from '@/platform/files/port';
import type { Fingerprints } from './fingerprints';

export interface FingerprintState {
  /** The share of the frames that have one, 0–1. */
  progress: number;
  /** Null until every frame has been tried. */
  whole: Fingerprints | null;
}

/** A clip's fingerprints, which its preview pass takes. */
export interface ClipFingerprints {
  readonly state: StoreApi<FingerprintState>;
  /**
   * Takes those that are missing, also on a clip that nobody is watching. Frames that cannot be read count as having
   * no picture. Rejects if the task is cancelled or the clip is closed first.
   */
  whole(task?: Task): Promise<Fingerprints>;
}
