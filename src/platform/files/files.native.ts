import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, diskFile } from './diskFile.native';
import { PARTIAL_FOLDER, type FilesPort, type FileWriter } from './port';
import { writeWhole } from './writeWhole';

const PROGRESS_INTERVAL_MS = 250;
/** For what others write between the check and the write. */
const SPARE_BYTES = 8 * 2 ** 20;

export const filesRoot = new Directory(Paths.document, 'library');

/** The library would leave brackets in a name as they are, and Android refuses such a URI. */
const uriOf = (path: string): string =>
  [filesRoot.uri.replace(/\/$/, ''), ...path.split('/').map(encodeURIComponent)].join('/');

const fileAt = (path: string): File => new File(uriOf(path));

/** On iOS, appending to a full disk raises an exception that ends the app. */
function checkRoomFor(bytes: number): void {
  if (Paths.availableDiskSpace < bytes + SPARE_BYTES) throw new Error('There is no space left on this device.');
}

function makeFolderFor(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function newWriter(path: string): FileWriter & { partial: File } {
  const partial = makeFolderFor(fileAt(`${PARTIAL_FOLDER}/${randomUUID()}`));
  return {
    partial,
    async append(data) {
      checkRoomFor('base64' in data ? data.base64.length : data.length);
      if ('base64' in data) await partial.write(data.base64, { encoding: 'base64', append: true });
      else await partial.write(data, { append: true });
    },
    async finish() {
      if (!partial.exists) partial.create();
      await partial.move(makeFolderFor(fileAt(path)), { overwrite: true });
    },
    async abort() {
      try {
        deleteIfPresent(partial);
      } catch {
        // Start-up sweeps whatever stays.
      }
    },
  };
}

export const files: FilesPort = {
  async open(path) {
    const file = fileAt(path);
    return file.exists ? diskFile(file) : null;
  },

  createWriter: async (path) => newWriter(path),

  write: async (path, bytes) => writeWhole(newWriter(path), (writer) => writer.append(bytes)),

  // The system's copy keeps the bytes out of JavaScript. It cannot be stopped, so an abort takes effect at its end.
  copyIn: async (file, path, { signal, onProgress } = {}) =>
    writeWhole(newWriter(path), async ({ partial }) => {
      const timer = setInterval(
        () => onProgress?.(partial.exists ? partial.size / file.size : 0),
        PROGRESS_INTERVAL_MS,
      );
      await new File(file.location as string).copy(partial).finally(() => clearInterval(timer));
      if (signal?.aborted) throw Object.assign(new Error('The copy was cancelled.'), { name: 'AbortError' });
    }),

  async remove(path) {
    const folder = new Directory(uriOf(path));
    deleteIfPresent(folder.exists ? folder : fileAt(path));
  },

  async list(path) {
    const folder = new Directory(uriOf(path));
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
