import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, diskFile } from '../files/diskFile.native';
import type { LocalFile } from '../files/port';

const picked = new Directory(Paths.cache, 'picked');

/** An empty folder, which goes with the next sweep. */
export function newScratchFolder(): Directory {
  const folder = new Directory(picked, randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

/**
 * Each picker leaves its copy in a temporary folder of its own. Gathering them lets one sweep find them all, and a
 * generated name suits Android's video decoder, which does not percent-decode paths.
 */
export async function gather(copy: File, name: string = copy.name): Promise<LocalFile> {
  const gathered = new File(picked, randomUUID() + (/\.\w+$/.exec(name)?.[0] ?? ''));
  picked.create({ idempotent: true });
  await copy.move(gathered);
  return diskFile(gathered, name);
}

/** Android's Photos picker copies each video twice, and names only the second copy. */
export function dropSpareCopies(): void {
  for (const entry of Paths.cache.list()) if (entry.name.startsWith('rn_image_picker_lib_temp_')) entry.delete();
}

export function sweepCopies(): void {
  // The others hold what the libraries were still writing when the app was ended.
  const leftovers = ['DocumentPicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));
  [picked, ...leftovers].forEach(deleteIfPresent);
  dropSpareCopies();
}
