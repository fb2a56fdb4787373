import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '@/platform/files/port';
import { discardAll, type OnLeft } from '../import/leftFiles';

interface RestoreOffer {
  file: LocalFile;
  onLeft: OnLeft;
}

/** Zips that were picked, dropped or received. The first is the one on screen. */
export const restoreQueue = createStore<readonly RestoreOffer[]>(() => []);

/** Takes over the files. */
export function offerRestore(files: readonly LocalFile[], onLeft: OnLeft): void {
  restoreQueue.setState((waiting) => [...waiting, ...files.map((file) => ({ file, onLeft }))], true);
}

/** Does nothing the second time. */
export function finishRestore(offer: RestoreOffer, outcome: 'restored' | 'left'): void {
  if (!restoreQueue.getState().includes(offer)) return;
  restoreQueue.setState((waiting) => waiting.filter((other) => other !== offer), true);
  (outcome === 'restored' ? discardAll : offer.onLeft)([offer.file]);
}
