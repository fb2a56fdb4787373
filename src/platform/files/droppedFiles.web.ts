export interface DroppedFolder {
  /** Empty for the files that were dropped by themselves. */
  name: string;
  files: File[];
}

async function entriesIn(folder: FileSystemEntry): Promise<FileSystemEntry[]> {
  const reader = (folder as FileSystemDirectoryEntry).createReader();
  const entries: FileSystemEntry[] = [];
  // A reader gives a hundred entries at a time, and then none.
  for (;;) {
    const more = await new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
    if (more.length === 0) return entries;
    entries.push(...more);
  }
}

const fileOf = (entry: FileSystemEntry): Promise<File> =>
  new Promise((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject));

/**
 * The dropped files, and each dropped folder at any depth, hidden ones aside. Call it within the drop's event.
 * `onCount` is told how many entries have been found, and may throw to stop the search.
 */
export async function droppedFolders(
  { items }: DataTransfer,
  onCount?: (count: number) => void,
): Promise<DroppedFolder[]> {
  const loose: DroppedFolder = { name: '', files: [] };
  const waiting: FileSystemEntry[] = [];
  for (const item of Array.from(items)) {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    if (entry?.isDirectory) waiting.push(entry);
    else if (file) loose.files.push(file);
  }

  const folders = [loose];
  let count = 0;
  for (const folder of waiting) {
    const entries = await entriesIn(folder);
    count += entries.length;
    onCount?.(count);
    waiting.push(...entries.filter(({ isDirectory, name }) => isDirectory && !name.startsWith('.')));
    folders.push({ name: folder.name, files: await Promise.all(entries.filter(({ isFile }) => isFile).map(fileOf)) });
  }
  return folders;
}

/** The same for the files of an input element. */
export function inputFolders(files: readonly File[]): DroppedFolder[] {
  const folders = new Map<string, DroppedFolder>();
  for (const file of files) {
    const names = file.webkitRelativePath.split('/').slice(0, -1);
    if (names.slice(1).some((name) => name.startsWith('.'))) continue;
    const path = names.join('/');
    if (!folders.has(path)) folders.set(path, { name: names.at(-1) ?? '', files: [] });
    folders.get(path)!.files.push(file);
  }
  return [...folders.values()];
}
