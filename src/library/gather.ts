import type { MediaPick } from '@/media/mediaPick';
import { byName } from '@/media/sequence/fileNames';
import { sortFiles } from '@/media/sortFiles';
import type { LocalFile } from '@/platform/files/port';
import type { PickedFolder } from '@/platform/picker/port';
import { namedAfterFolder } from './shotNames';

export interface ImportItem {
  pick: MediaPick;
  /** For a sequence, the sound file that lay beside it, if there was just one. */
  audio: LocalFile | undefined;
}

export interface Gathered {
  /** In name order. */
  items: ImportItem[];
  /** Why some media cannot be imported, for the user. */
  refusals: string[];
  /** The folder that held all the items, if one did; else empty. */
  folderName: string;
  /** The items are sequences from one folder, such as a render's passes, of which usually one is wanted. */
  rivals: boolean;
}

/** Each folder is sorted by itself, so that "0001.png" in two of them never makes one sequence. */
export function gatherMedia(folders: readonly PickedFolder[]): Gathered {
  const sorted = folders.map(({ name, files }) => ({ name, ...sortFiles(files) }));
  const withMedia = sorted.filter(({ picks }) => picks.length > 0);
  const found = withMedia.flatMap(({ name, picks, audio }) =>
    picks.map((bare) => {
      const pick = namedAfterFolder(bare, name);
      return { name: pick.name, pick, audio: pick.type === 'sequence' && audio.length === 1 ? audio[0] : undefined };
    }),
  );
  const items = byName(found).map(({ pick, audio }) => ({ pick, audio }));
  const refusals = sorted.flatMap((folder) => folder.refusals);
  const sound = sorted.flatMap(({ audio }) => audio);
  if (sound.length > 0 && !items.some(({ pick }) => pick.type === 'sequence'))
    refusals.push(`“${sound[0].name}” is sound alone. Sound can be attached to a sequence, from its version menu.`);
  return {
    items,
    refusals,
    folderName: withMedia.length === 1 ? withMedia[0].name : '',
    rivals: withMedia.length === 1 && items.length > 1 && items.every(({ pick }) => pick.type === 'sequence'),
  };
}
