import { blobFile } from '../files/blobFile.web';
import { droppedFolders } from '../files/droppedFiles.web';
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

export async function foldersIn(drop: DataTransfer): Promise<PickedFolder[]> {
  return (await droppedFolders(drop, checkFileCount)).map(({ name, files }) => ({ name, files: files.map(blobFile) }));
}
