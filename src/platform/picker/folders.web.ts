import { blobFile } from '../files/blobFile.web';
import { checkFileCount, type PickedFolder } from './port';

/** Groups the files that a folder input gives by the folder that each is in. */
export function foldersOf(files: readonly File[]): PickedFolder[] {
  checkFileCount(files.length);
  const folders = new Map<string, PickedFolder>();
  for (const file of files) {
    const names = file.webkitRelativePath.split('/').slice(0, -1);
    if (names.slice(1).some((name) => name.startsWith('.'))) continue;
    const path = names.join('/');
    if (!folders.has(path)) folders.set(path, { name: names.at(-1) ?? '', files: [] });
    folders.get(path)!.files.push(blobFile(file));
  }
  return [...folders.values()];
}

async function entriesIn(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  // Each call gives about a hundred, and none at the end.
  for (;;) {
    const more = await new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
    if (more.length === 0) return entries;
    entries.push(...more);
  }
}

const fileOf = (entry: FileSystemEntry): Promise<File> =>
  new Promise((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject));

/** Call it during the drop event: afterwards the browser empties the transfer. */
export async function droppedFolders({ items }: DataTransfer): Promise<PickedFolder[]> {
  const loose: PickedFolder = { name: '', files: [] };
  const waiting: FileSystemEntry[] = [];
  for (const item of Array.from(items)) {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    if (entry?.isDirectory) waiting.push(entry);
    else if (file) loose.files.push(blobFile(file));
  }

  const folders = [loose];
  let count = 0;
  for (const folder of waiting) {
    const entries = await entriesIn(folder as FileSystemDirectoryEntry);
    checkFileCount((count += entries.length));
    waiting.push(...entries.filter(({ isDirectory, name }) => isDirectory && !name.startsWith('.')));
    const files = await Promise.all(entries.filter(({ isFile }) => isFile).map(fileOf));
    folders.push({ name: folder.name, files: files.map(blobFile) });
  }
  return folders;
}
