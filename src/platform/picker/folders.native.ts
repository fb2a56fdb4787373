import { Directory } from 'expo-file-system';
import { diskFile } from '../files/diskFile.native';
import type { LocalFile } from '../files/port';
import { checkFileCount, type PickedFolder } from './port';

/** Asking a file's size blocks, and on Android goes to another process, so the screen gets a turn now and then. */
const FILES_PER_TURN = 25;

const originals = new WeakSet<LocalFile>();

/** Unlike the other pickers, the folder's makes no copies: its files are read where they lie. */
export const isUsersOwn = (file: LocalFile): boolean => originals.has(file);

/** Some of Android's providers end a file's URI with an id, such as "msf:1042". Asking for the names is slower. */
function namesOf(folder: Directory, entries: readonly { name: string }[]): string[] {
  const names = entries.map(({ name }) => name);
  if (!names.some((name) => /^\w+:\d+$/.test(name))) return names;
  const asked = folder.info().files;
  if (asked?.length !== names.length) throw new Error('This folder does not name its files. Choose them under Files.');
  return asked;
}

export async function pickFolder(): Promise<PickedFolder[]> {
  const chosen = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code?.endsWith('CANCELLED')) return null;
    throw error;
  });
  const waiting = chosen ? [chosen] : [];
  const folders: PickedFolder[] = [];
  let count = 0;
  for (const folder of waiting) {
    const entries = folder.list();
    checkFileCount((count += entries.length));
    const names = namesOf(folder, entries);
    const files: LocalFile[] = [];
    for (const [position, entry] of entries.entries()) {
      if (position % FILES_PER_TURN === 0) await new Promise((resolve) => setTimeout(resolve));
      if (names[position].startsWith('.')) continue;
      if (entry instanceof Directory) waiting.push(entry);
      else files.push(diskFile(entry, names[position]));
    }
    for (const file of files) originals.add(file);
    // Android names a folder at the top of a volume "primary:Renders".
    folders.push({ name: folder.name.replace(/^.*:/, ''), files });
  }
  return folders;
}
