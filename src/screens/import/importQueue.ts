import { createStore } from 'zustand/vanilla';
import { gatherMedia, type Gathered } from '@/library/gather';
import type { LocalFile } from '@/platform/files/port';
import { picker } from '@/platform/picker/picker';
import { PhotosDeniedError, type PickedFolder } from '@/platform/picker/port';
import { showError } from '@/ui/toast';
import { offerRestore } from '../archive/restoreQueue';
import { offerMerge } from '../merge/mergeQueue';
import { discardAll, type OnLeft } from './leftFiles';

/** What was picked, dropped or received in one go. It gets one sheet. */
export interface ImportJob extends Gathered {
  key: number;
  /** The project that is to get a new version, when that was asked for. */
  projectId?: string;
  /** The files that the library has not taken over. */
  unclaimed: Set<LocalFile>;
  onLeft: OnLeft;
}

interface ImportQueue {
  /** The first is the one on screen. */
  jobs: readonly ImportJob[];
  photosDenied: boolean;
}

export const importQueue = createStore<ImportQueue>(() => ({ jobs: [], photosDenied: false }));

let queued = 0;

const isNotesFile = ({ name }: LocalFile): boolean => /\.json$/i.test(name);
const isArchive = ({ name }: LocalFile): boolean => /\.zip$/i.test(name);

export function enqueueFolders(
  picked: readonly PickedFolder[],
  { projectId, onLeft = discardAll }: { projectId?: string; onLeft?: OnLeft } = {},
): void {
  // Inside a folder of media, a JSON file or a zip is some other tool's, and a stray like any other.
  const loose = picked.flatMap(({ name, files }) => (name === '' ? files : []));
  offerMerge(loose.filter(isNotesFile), { onLeft });
  offerRestore(loose.filter(isArchive), onLeft);
  const folders = picked.map(({ name, files }) => ({
    name,
    files: name === '' ? files.filter((file) => !isNotesFile(file) && !isArchive(file)) : files,
  }));
  if (folders.every(({ name, files }) => name === '' && files.length === 0)) return;
  const unclaimed = new Set(folders.flatMap(({ files }) => files));
  const job = { ...gatherMedia(folders), key: queued++, projectId, unclaimed, onLeft };
  importQueue.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
}

export function claim({ unclaimed }: ImportJob, files: readonly (LocalFile | undefined)[]): void {
  for (const file of files) if (file) unclaimed.delete(file);
}

export function finishJob(job: ImportJob): void {
  importQueue.setState(({ jobs }) => ({ jobs: jobs.filter((other) => other !== job) }));
  const { items, unclaimed, onLeft } = job;
  const allTaken = items.length > 0 && !items.some(({ pick }) => unclaimed.has(pick.files[0]));
  // Once all the media is in the library, the rest are strays.
  (allTaken ? discardAll : onLeft)([...unclaimed]);
}

const PICKERS = {
  files: async () => [{ name: '', files: await picker.pickFiles() }],
  photos: async () => [{ name: '', files: await picker.pickPhotos() }],
  folder: () => picker.pickFolder(),
} satisfies Record<string, () => Promise<PickedFolder[]>>;

export type ImportSource = keyof typeof PICKERS;

/** `onPicked` runs once the picker has closed, before any sheet opens. */
export function importFrom(
  source: ImportSource,
  { onPicked, projectId }: { onPicked?: () => void; projectId?: string } = {},
): void {
  PICKERS[source]()
    .finally(onPicked)
    .then((folders) => enqueueFolders(folders, { projectId }))
    .catch((error) => {
      if (error instanceof PhotosDeniedError) importQueue.setState({ photosDenied: true });
      else showError(error);
    });
}
