import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, diskFile } from './diskFile.native';
import { PARTIAL_FOLDER, type FilesPort, type FileWriter } from './port';
import { writeWhole } from './writeWhole';

const PROGRESS_INTERVAL_MS = 250;

export const filesRoot = new Directory(Paths.document, 'library');

const fileAt = (path: string): File => new File(filesRoot, path);

function makeFolderFor(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function newWriter(path: string): FileWriter & { partial: File } {
  const partial = makeFolderFor(fileAt(`${PARTIAL_FOLDER}/${randomUUID()}`));
  return {
    partial,
    append: (data) =>
      'base64' in data
        ? partial.write(data.base64, { encoding: 'base64', append: true })
        : partial.write(data, { append: true }),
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
    const folder = new Directory(filesRoot, path);
    deleteIfPresent(folder.exists ? folder : fileAt(path));
  },

  async list(path) {
    const folder = new Directory(filesRoot, path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
