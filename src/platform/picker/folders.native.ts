import { Directory } from 'expo-file-system';
import { diskFile } from '../files/diskFile.native';
import type { LocalFile } from '../files/port';
import { checkFileCount, type PickedFolder } from './port';

/** Asking a file's size blocks, and on Android goes to another process, so the screen gets a turn now and then. */
const FILES_PER_TURN = 25;

const originals = new WeakSet<LocalFile>();

/** Unlike the other pickers, the folder's makes no copies: its files are read where they lie. */
export const isUsersOwn = (file: LocalFile): boolean => originals.has(file);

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
    const files: LocalFile[] = [];
    for (const [position, entry] of entries.entries()) {
      if (position % FILES_PER_TURN === 0) await new Promise((resolve) => setTimeout(resolve));
      if (entry.name.startsWith('.')) continue;
      if (entry instanceof Directory) waiting.push(entry);
      else files.push(diskFile(entry));
    }
    for (const file of files) originals.add(file);
    // Android names a folder at the top of a volume "primary:Renders".
    folders.push({ name: folder.name.replace(/^.*:/, ''), files });
  }
  return folders;
}
