import { blobFile } from './blobFile.web';
import { PARTIAL_FOLDER, type FilesPort, type FileWriter } from './port';
import { stopIfAborted, writeWhole } from './writing';

const COPY_CHUNK_BYTES = 8 * 2 ** 20;

/** TypeScript's DOM library lacks `move`. */
interface MovableFile extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

const namesIn = (path: string): string[] => path.split('/').filter(Boolean);

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = namesIn(path);
  return [await folderAt(names.slice(0, -1), create), names[names.length - 1]];
}

async function unlessMissing<T>(work: () => Promise<T>): Promise<T | null> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

async function createWriter(path: string): Promise<FileWriter> {
  const name = crypto.randomUUID();
  const folder = await folderAt([PARTIAL_FOLDER], true);
  const partial = (await folder.getFileHandle(name, { create: true })) as MovableFile;
  const stream = await partial.createWritable();
  return {
    write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
    async commit() {
      await stream.close();
      await partial.move(...(await locate(path, true)));
    },
    async abort() {
      await stream.abort();
      await unlessMissing(() => folder.removeEntry(name));
    },
  };
}

/** The origin private file system. */
export const files: FilesPort = {
  createWriter,

  open: (path) =>
    unlessMissing(async () => {
      const [folder, name] = await locate(path);
      return blobFile(await (await folder.getFileHandle(name)).getFile());
    }),

  write: async (path, bytes) => writeWhole(await createWriter(path), (writer) => writer.write(bytes)),

  copyIn: async (file, path, { signal, onProgress } = {}) =>
    writeWhole(await createWriter(path), async (writer) => {
      for (let start = 0; start < file.size; start += COPY_CHUNK_BYTES) {
        const end = Math.min(start + COPY_CHUNK_BYTES, file.size);
        await writer.write(await file.read(start, end));
        stopIfAborted(signal);
        onProgress?.(end / file.size);
      }
    }),

  async remove(path) {
    await unlessMissing(async () => {
      const [folder, name] = await locate(path);
      await folder.removeEntry(name, { recursive: true });
    });
  },

  async list(path) {
    const folder = await unlessMissing(() => folderAt(namesIn(path)));
    const names: string[] = [];
    if (folder) for await (const name of folder.keys()) names.push(name);
    return names;
  },

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return Math.max(0, quota - usage);
  },
};
