import { blobFile } from './blobFile.web';
import { PARTIAL_FOLDER, type Base64, type FilesPort, type FileWriter } from './port';
import { writeWhole } from './writeWhole';

const COPY_CHUNK_BYTES = 4 * 2 ** 20;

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
    if (error instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(error.name)) return null;
    throw error;
  }
}

interface BlobWriter extends FileWriter {
  append(data: Uint8Array | Base64 | Blob): Promise<void>;
}

/** A new file would show as empty while it is written, so it is filled elsewhere and then moved. */
async function createWriter(path: string): Promise<BlobWriter> {
  const name = crypto.randomUUID();
  const folder = await folderAt([PARTIAL_FOLDER], true);
  const partial = (await folder.getFileHandle(name, { create: true })) as MovableFile;
  const stream = await partial.createWritable();
  return {
    append: (data) =>
      stream.write('base64' in data ? Uint8Array.fromBase64(data.base64) : (data as Uint8Array<ArrayBuffer> | Blob)),
    async finish() {
      await stream.close();
      await partial.move(...(await locate(path, true)));
    },
    // Start-up sweeps whatever stays.
    abort: () =>
      stream
        .abort()
        .then(() => folder.removeEntry(name))
        .catch(() => {}),
  };
}

/** The origin private file system. */
export const files: FilesPort = {
  open: (path) =>
    unlessMissing(async () => {
      const [folder, name] = await locate(path);
      return blobFile(await (await folder.getFileHandle(name)).getFile());
    }),

  createWriter,

  write: (path, bytes) => writeWhole(createWriter(path), (writer) => writer.append(bytes)),

  copyIn: (file, path, { signal, onProgress, turn } = {}) =>
    writeWhole(createWriter(path), async (writer) => {
      for (let start = 0; start < file.size; start += COPY_CHUNK_BYTES) {
        const end = Math.min(start + COPY_CHUNK_BYTES, file.size);
        await turn?.();
        // As a Blob, the bytes never pass through the page.
        await writer.append((file.location as Blob).slice(start, end));
        signal?.throwIfAborted();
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
