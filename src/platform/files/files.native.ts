import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, diskFile } from './diskFile.native';
import { PARTIAL_FOLDER, type FilesPort, type FileWriter } from './port';
import { stopIfAborted, writeWhole } from './writing';

const PROGRESS_INTERVAL_MS = 250;

export const filesRoot = new Directory(Paths.document, 'library');

const fileAt = (path: string): File => new File(filesRoot, path);

function makeFolderFor(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const newPartial = (): File => makeFolderFor(fileAt(`${PARTIAL_FOLDER}/${randomUUID()}`));

function writerOf(partial: File, path: string): FileWriter {
  return {
    write: (bytes) => partial.write(bytes, { append: true }),
    commit: () => partial.move(makeFolderFor(fileAt(path)), { overwrite: true }),
    abort: async () => deleteIfPresent(partial),
  };
}

async function createWriter(path: string): Promise<FileWriter> {
  const partial = newPartial();
  partial.create();
  return writerOf(partial, path);
}

export const files: FilesPort = {
  createWriter,

  async open(path) {
    const file = fileAt(path);
    return file.exists ? diskFile(file) : null;
  },

  write: async (path, bytes) => writeWhole(await createWriter(path), (writer) => writer.write(bytes)),

  // The system's copy keeps the bytes out of JavaScript. It cannot be stopped, so an abort takes effect at its end.
  async copyIn(file, path, { signal, onProgress } = {}) {
    const partial = newPartial();
    const timer = setInterval(() => onProgress?.(partial.exists ? partial.size / file.size : 0), PROGRESS_INTERVAL_MS);
    await writeWhole(writerOf(partial, path), async () => {
      await new File(file.location as string).copy(partial).finally(() => clearInterval(timer));
      stopIfAborted(signal);
    });
  },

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
