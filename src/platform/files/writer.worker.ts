// A worker's synchronous handle writes about ten times as fast as a page's `createWritable`.
import { answerCalls } from '../remote/remote';
import { PARTIAL_FOLDER } from './port';
import { folderAt, locate } from './privateFolders.web';
import { STORAGE_FULL, namingFullStorage } from './storageFull';

/** TypeScript's DOM library lacks what only workers have, and `move`. */
interface PartialFile extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(): Promise<{ write(bytes: Uint8Array): number; flush(): void; close(): void }>;
}

const open = new Map<
  string,
  { file: PartialFile; access: Awaited<ReturnType<PartialFile['createSyncAccessHandle']>> }
>();

function opened(name: string): NonNullable<ReturnType<typeof open.get>> {
  const found = open.get(name);
  if (!found) throw new Error('Writing the file was interrupted.');
  return found;
}

/** A new file would show as empty while it is written, so it is filled elsewhere and then moved. */
const calls = {
  async begin(): Promise<string> {
    const name = crypto.randomUUID();
    const file = (await (await folderAt([PARTIAL_FOLDER], true)).getFileHandle(name, { create: true })) as PartialFile;
    open.set(name, { file, access: await file.createSyncAccessHandle() });
    return name;
  },

  async append(name: string, data: Uint8Array | Blob): Promise<void> {
    const bytes = data instanceof Blob ? new Uint8Array(await data.arrayBuffer()) : data;
    if (opened(name).access.write(bytes) !== bytes.length) throw new Error(STORAGE_FULL);
  },

  async finish(name: string, path: string): Promise<void> {
    const { file, access } = opened(name);
    access.flush();
    access.close();
    open.delete(name);
    await file.move(...(await locate(path, true)));
  },

  async abort(name: string): Promise<void> {
    open.get(name)?.access.close();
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
