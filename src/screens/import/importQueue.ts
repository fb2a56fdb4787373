import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '@/platform/files/port';
import { picker } from '@/platform/picker/picker';
import { PhotosDeniedError } from '@/platform/picker/port';
import { showError } from '@/ui/toast';

interface ImportQueue {
  /** Picked or dropped files, each waiting for its import sheet. */
  files: readonly LocalFile[];
  /** How many have left the queue, which tells one sheet from the next. */
  served: number;
  photosDenied: boolean;
}

export const importQueue = createStore<ImportQueue>(() => ({ files: [], served: 0, photosDenied: false }));

export function enqueue(added: readonly LocalFile[]): void {
  importQueue.setState(({ files }) => ({ files: [...files, ...added] }));
}

/** Returns the files that it took from the front. */
export function dequeue(count: number): LocalFile[] {
  const { files, served } = importQueue.getState();
  importQueue.setState({ files: files.slice(count), served: served + count });
  return files.slice(0, count);
}

/** `onPicked` runs once the picker has closed, before any sheet opens. */
export function importFrom(source: 'files' | 'photos', onPicked?: () => void): void {
  (source === 'files' ? picker.pickFiles() : picker.pickPhotos()).finally(onPicked).then(enqueue, (error) => {
    if (error instanceof PhotosDeniedError) importQueue.setState({ photosDenied: true });
    else showError(error);
  });
}
