import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '@/platform/files/port';
import { picker } from '@/platform/picker/picker';

/** Zips that were picked, dropped or received. The first is the one on screen. */
export const restoreQueue = createStore<readonly LocalFile[]>(() => []);

/** Takes over the files. */
export function offerRestore(files: readonly LocalFile[]): void {
  restoreQueue.setState((waiting) => [...waiting, ...files], true);
}

export function finishRestore(file: LocalFile): void {
  restoreQueue.setState((waiting) => waiting.filter((other) => other !== file), true);
  picker.discard(file);
}
