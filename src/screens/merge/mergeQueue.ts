import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '@/platform/files/port';
import { discardAll, type OnLeft } from '../import/leftFiles';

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
  onLeft: OnLeft;
}

/** The first offer is the one on screen. */
export const mergeQueue = createStore<readonly MergeOffer[]>(() => []);

let offered = 0;

/** Opens the Merge sheet for notes files and response files. It takes over the files, and discards the merged. */
export function offerMerge(
  files: readonly LocalFile[],
  { from = null, onLeft = discardAll }: Partial<Pick<MergeOffer, 'from' | 'onLeft'>>,
): void {
  if (files.length > 0) mergeQueue.setState((offers) => [...offers, { key: offered++, files, from, onLeft }], true);
}

/** Does nothing the second time. */
export function finishOffer(offer: MergeOffer, merged: readonly LocalFile[]): void {
  if (!mergeQueue.getState().includes(offer)) return;
  mergeQueue.setState((offers) => offers.filter((other) => other !== offer), true);
  discardAll(merged);
  offer.onLeft(offer.files.filter((file) => !merged.includes(file)));
}
