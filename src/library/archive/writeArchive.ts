import type { Task } from '@/platform/files/port';
import type { Library } from '../library';
import { IMAGES_NAME, projectFolder } from '../paths';
import { recordsOf } from '../projectView';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  JSON_LIMIT_BYTES,
  MANIFEST_PATH,
  isMedia,
  isWrittenOnce,
  recordsPath,
} from './layout';
import { paceOf } from './pieces';
import { inMemory, writeZip, type ZipEntry, type ZipSink } from './zipWriter';

/** What zip adds to each file, at most, in bytes. */
const ENTRY_OVERHEAD = 400;

/** A zip that is ready to be written. */
export interface PlannedZip {
  estimatedBytes: number;
  write(writer: ZipSink, task: Task): Promise<void>;
}

export function planZip(entries: readonly ZipEntry[]): PlannedZip {
  const bytes = entries.reduce((sum, [, { size }]) => sum + size, 0);
  return {
    estimatedBytes: bytes + entries.length * ENTRY_OVERHEAD,
    write: (writer, task) => writeZip(entries, writer, paceOf(bytes, task)),
  };
}

const jsonEntry = (path: string, value: object): ZipEntry => [
  path,
  inMemory(new TextEncoder().encode(JSON.stringify(value))),
];

/** Of one project, or with null of every project and playlist. */
export async function planArchive(
  library: Library,
  projectId: string | null,
  { withMedia, signal }: { withMedia: boolean; signal?: AbortSignal },
): Promise<PlannedZip> {
  const { files } = library;
  const ids = projectId === null ? library.cards.getState().map(({ project }) => project.id) : [projectId];
  const pace = paceOf(1, { signal });
  const entries: ZipEntry[] = [];
  const listed: { id: string; name: string; fileCount: number }[] = [];

  async function addFolder(root: string, folder: string, wanted: (path: string) => boolean): Promise<void> {
    for (const name of await files.list(folder)) {
      const path = `${folder}/${name}`;
      const within = path.slice(root.length + 1);
      if (!wanted(within)) continue;
      const file = await files.open(path);
      if (file) entries.push([path, file, isWrittenOnce(within) ? file : undefined]);
      else await addFolder(root, path, wanted);
      await pace(0);
    }
  }

  for (const id of ids) {
    const open = await library.openProject(id);
    try {
      const state = open.state.getState();
      const status = library.mediaStatus.getState();
      if (withMedia && state.assets.some((asset) => typeof status[asset.id] === 'number'))
        throw new Error(`“${state.project.name}” is still being copied into the library. Try again in a moment.`);
      // From memory, so that a backup also rescues edits that could not be saved.
      const records = recordsOf(state);
      const [path, json] = jsonEntry(recordsPath(id), records);
      if (json.size > JSON_LIMIT_BYTES)
        throw new Error(`The notes and drawings of “${state.project.name}” are over an archive’s limit of 256 MiB.`);
      entries.push([path, json]);
      const images = new Set(records.map((record) => record.kind === 'drawing' && record.imageName));
      const wanted = (within: string): boolean => {
        const [first, second] = within.split('/');
        // A deleted image stays on disk until the next start.
        if (first === IMAGES_NAME) return !second || images.has(second);
        return !isMedia(within) || (withMedia && status[first] === undefined);
      };
      const [folder, before] = [projectFolder(id), entries.length];
      await addFolder(folder, folder, wanted);
      listed.push({ id, name: state.project.name, fileCount: entries.length - before });
    } finally {
      open.close();
    }
  }

  const playlists =
    projectId === null ? library.playlists.getState().map(({ name, projectIds }) => ({ name, projectIds })) : [];
  const manifest = { format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION, projects: listed, playlists };
  return planZip([jsonEntry(MANIFEST_PATH, manifest), ...entries]);
}
