import { workerRemote } from '../remote/workerRemote.web';
import { blobFile } from './blobFile.web';
import type { Base64, FilesPort, FileWriter } from './port';
import { folderAt, locate, namesIn } from './privateFolders.web';
import type { WriterCalls } from './writer.worker';
import { writeWhole } from './writeWhole';

const COPY_CHUNK_BYTES = 4 * 2 ** 20;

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

const writing = workerRemote<WriterCalls>(
  () => new Worker(new URL('./writer.worker', window.location.href)),
  'The file could not be written.',
);

/** A message carries all of a view's buffer, however little of it the view shows. */
function sendable(data: Uint8Array | Base64 | Blob): Uint8Array | Blob {
  if ('base64' in data) return Uint8Array.fromBase64(data.base64);
  return data instanceof Blob || data.length * 2 > data.buffer.byteLength ? data : data.slice();
}

async function createWriter(path: string): Promise<BlobWriter> {
  const name = await writing.call('begin');
  return {
    append: (data) => writing.call('append', name, sendable(data)),
    finish: () => writing.call('finish', name, path),
    // Start-up sweeps whatever stays.
    abort: () => writing.call('abort', name).catch(() => {}),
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
