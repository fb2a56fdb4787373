import type { ClipRequest, MediaPick } from '@/media/mediaPick';
import { extensionOf } from '@/media/sequence/fileNames';
import type { FilesPort, Task } from '@/platform/files/port';
import { mediaPath, picturePath } from './paths';
import type { Asset } from './records';

/** Small files spend most of their time waiting on the file system, so a few are copied side by side. */
const LANES = 4;

/** A sequence's `media.json`. It is written after the last picture, so it also says that the copy is whole. */
interface PictureList {
  version: 1;
  /** Of each picture, by position. */
  extensions: string[];
}

export const bytesOf = ({ files }: MediaPick): number => files.reduce((sum, { size }) => sum + size, 0);

async function copyPictures(files: FilesPort, asset: Asset, pick: MediaPick, task: Task): Promise<void> {
  const { signal, onProgress, turn } = task;
  const list: PictureList = { version: 1, extensions: pick.files.map(extensionOf) };
  const failures: unknown[] = [];
  let next = 0;
  let copied = 0;
  async function lane(): Promise<void> {
    while (next < pick.files.length && failures.length === 0 && !signal?.aborted) {
      const position = next++;
      await turn?.();
      await files.copyIn(pick.files[position], picturePath(asset, position, list.extensions[position]), { signal });
      onProgress?.(++copied / pick.files.length);
    }
  }
  // Every lane ends before a failure is told, so that nothing is written afterwards.
  await Promise.all(Array.from({ length: LANES }, () => lane().catch((error) => failures.push(error))));
  if (copied < pick.files.length) throw failures[0] ?? new Error('The copy was cancelled.');
  await files.write(mediaPath(asset), new TextEncoder().encode(JSON.stringify(list)));
}

export function copyMedia(files: FilesPort, asset: Asset, pick: MediaPick, task: Task): Promise<void> {
  return pick.type === 'sequence'
    ? copyPictures(files, asset, pick, task)
    : files.copyIn(pick.files[0], mediaPath(asset), task);
}

/** Null unless the media was copied whole. A sequence's pictures are opened as they are asked for. */
export async function openStoredMedia(files: FilesPort, asset: Asset): Promise<ClipRequest['openFile'] | null> {
  const media = await files.open(mediaPath(asset));
  if (!media) return null;
  if (asset.facts.type !== 'sequence') return async () => media;
  const { extensions } = JSON.parse(new TextDecoder().decode(await media.read(0, media.size))) as PictureList;
  return async (position) => {
    const picture = await files.open(picturePath(asset, position, extensions[position]));
    if (!picture) throw new Error('This picture is no longer in the library.');
    return picture;
  };
}
