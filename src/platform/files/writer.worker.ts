// A worker's synchronous handle writes about ten times as fast as a page's `createWritable`.
import { answerCalls } from '../remote/remote';
import { PARTIAL_FOLDER } from './port';
import { folderAt, locate } from './privateFolders.web';
import { STORAGE_FULL, namingFullStorage } from './storageFull';

/** TypeScript's DOM library lacks what only workers have, and `move`. */
interface PartialFile extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(): Promise<Access>;
}

interface Access {
  write(bytes: Uint8Array, options: { at: number }): number;
  flush(): void;
  close(): void;
}

interface Writing {
  file: PartialFile;
  /** Null once the file is closed, and has only to be moved. */
  access: Access | null;
  /** Of the whole pieces so far. One that did not fit is written over when it is sent again. */
  size: number;
}

const open = new Map<string, Writing>();

function opened(name: string): Writing {
  const found = open.get(name);
  if (!found) throw new Error('Writing the file was interrupted.');
  return found;
}

/** A new file would show as empty while it is written, so it is filled elsewhere and then moved. */
const calls = {
  async begin(): Promise<string> {
    const name = crypto.randomUUID();
    const file = (await (await folderAt([PARTIAL_FOLDER], true)).getFileHandle(name, { create: true })) as PartialFile;
    open.set(name, { file, access: await file.createSyncAccessHandle(), size: 0 });
    return name;
  },

  async append(name: string, data: Uint8Array | Blob): Promise<void> {
    const bytes = data instanceof Blob ? new Uint8Array(await data.arrayBuffer()) : data;
    const writing = opened(name);
    if (writing.access!.write(bytes, { at: writing.size }) !== bytes.length) throw new Error(STORAGE_FULL);
    writing.size += bytes.length;
  },

  async finish(name: string, path: string): Promise<void> {
    const writing = opened(name);
    writing.access?.flush();
    writing.access?.close();
    writing.access = null;
    await writing.file.move(...(await locate(path, true)));
    open.delete(name);
  },

  async abort(name: string): Promise<void> {
    open.get(name)?.access?.close();
    open.delete(name);
    await (await folderAt([PARTIAL_FOLDER])).removeEntry(name);
  },
};

export type WriterCalls = typeof calls;

const explained = Object.fromEntries(
  Object.entries(calls).map(([name, call]: [string, (...args: never[]) => Promise<unknown>]) => [
    name,
    (...args: never[]): Promise<unknown> => call(...args).catch((error) => Promise.reject(namingFullStorage(error))),
  ]),
);

addEventListener('message', ({ data }) => void answerCalls(explained, data, (message) => postMessage(message)));
