import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, diskFile } from './diskFile.native';
import { PARTIAL_FOLDER, type FilesPort } from './port';

const PROGRESS_INTERVAL_MS = 250;

export const filesRoot = new Directory(Paths.document, 'library');

const fileAt = (path: string): File => new File(filesRoot, path);

function makeFolderFor(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function writeWhole(path: string, fill: (partial: File) => Promise<void>): Promise<void> {
  const partial = makeFolderFor(fileAt(`${PARTIAL_FOLDER}/${randomUUID()}`));
  try {
    await fill(partial);
    await partial.move(makeFolderFor(fileAt(path)), { overwrite: true });
  } catch (error) {
    deleteIfPresent(partial);
    throw error;
  }
}

export const files: FilesPort = {
  async open(path) {
    const file = fileAt(path);
    return file.exists ? diskFile(file) : null;
  },

  write: (path, bytes) => writeWhole(path, (partial) => partial.write(bytes)),

  // The system's copy keeps the bytes out of JavaScript. It cannot be stopped, so an abort takes effect at its end.
  copyIn: (file, path, { signal, onProgress } = {}) =>
    writeWhole(path, async (partial) => {
      const timer = setInterval(
        () => onProgress?.(partial.exists ? partial.size / file.size : 0),
        PROGRESS_INTERVAL_MS,
      );
      await new File(file.location as string).copy(partial).finally(() => clearInterval(timer));
      if (signal?.aborted) throw Object.assign(new Error('The copy was cancelled.'), { name: 'AbortError' });
    }),

  async remove(path) {
    const folder = new Directory(filesRoot, path);
    deleteIfPresent(folder.exists ? folder : fileAt(path));
  },

  async list(path) {
    const folder = new Directory(filesRoot, path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
