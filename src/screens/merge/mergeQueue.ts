import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '@/platform/files/port';

export interface VersionRef {
  projectId: string;
  assetId: string;
}

export interface MergeOffer {
  /** Tells one sheet from the next. */
  key: number;
  files: readonly LocalFile[];
  /** The version under review, when the files were picked there. */
  from: VersionRef | null;
}

/** The first offer is the one on screen. */
export const mergeQueue = createStore<readonly MergeOffer[]>(() => []);

let offered = 0;

/** Opens the Merge sheet for notes files and response files. It takes over the files, and discards them. */
export function offerMerge(files: readonly LocalFile[], from: VersionRef | null = null): void {
  if (files.length > 0) mergeQueue.setState((offers) => [...offers, { key: offered++, files, from }], true);
}

export function dropOffer(offer: MergeOffer): void {
  mergeQueue.setState((offers) => offers.filter((other) => other !== offer), true);
}
