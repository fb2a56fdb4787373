import { isStorageFull } from '@/platform/files/storageFull';
import type { LibraryServices } from './services';
import { ensureSpace } from './space';

/** The same services, but a write that finds the disk full has the previews evicted, and is tried once more. */
export function makingRoom(services: LibraryServices): LibraryServices {
  const { store, files, previews } = services;

  async function withRoom<T>(write: () => Promise<T>, canRepeat = (_error: unknown): boolean => true): Promise<T> {
    try {
      return await write();
    } catch (error) {
      if (!canRepeat(error)) throw error;
      // A browser's figure for the free space is rough on purpose, so its refusal is all there is to go by.
      if (isStorageFull(error)) await previews.evict(Infinity);
      else if (!(await ensureSpace(0, files, previews))) throw error;
      return write();
    }
  }

  return {
    ...services,
    store: { ...store, write: (changes) => withRoom(() => store.write(changes)) },
    files: {
      ...files,
      write: (path, bytes) => withRoom(() => files.write(path, bytes)),
      copyIn: (file, path, task) => withRoom(() => files.copyIn(file, path, task)),
      async createWriter(path) {
        const writer = await withRoom(() => files.createWriter(path));
        return {
          ...writer,
          // After any other failure, part of the piece may be in the file.
          append: (data) => withRoom(() => writer.append(data), isStorageFull),
          finish: () => withRoom(writer.finish, isStorageFull),
        };
      },
    },
  };
}
