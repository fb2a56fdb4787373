import { isStorageFull } from '@/platform/files/storageFull';
import type { LibraryServices } from './services';
import { ensureSpace } from './space';

/** The same services, but a write that finds the disk full has the previews evicted, and is tried once more. */
export function makingRoom(services: LibraryServices): LibraryServices {
  const { store, files, previews } = services;

  async function withRoom(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch (error) {
      // A browser's figure for the free space is rough on purpose, so its refusal is all there is to go by.
      if (isStorageFull(error)) await previews.evict(Infinity);
      else if (!(await ensureSpace(0, files, previews))) throw error;
      await write();
    }
  }

  return {
    ...services,
    store: { ...store, write: (changes) => withRoom(() => store.write(changes)) },
    files: {
      ...files,
      write: (path, bytes) => withRoom(() => files.write(path, bytes)),
      copyIn: (file, path, task) => withRoom(() => files.copyIn(file, path, task)),
    },
  };
}
