import type { FilesPort, FileWriter, Task } from '@/platform/files/port';
import type { Library } from '../library';
import type { ProjectState } from '../openProject';
import { projectFolder } from '../paths';
import type { ProjectRecord } from '../records';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION, MANIFEST_PATH, isMedia, recordsPath } from './layout';
import { paceOf } from './pieces';
import { inMemory, writeZip, type ZipEntry } from './zipWriter';

/** What zip adds to each file, at most, in bytes. */
const ENTRY_OVERHEAD = 400;

/** A zip that is ready to be written. */
export interface PlannedZip {
  estimatedBytes: number;
  write(writer: Pick<FileWriter, 'append'>, task: Task): Promise<void>;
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

/** From memory, so that a backup also rescues edits that could not be saved. */
function recordsOf({ project, assets, markup, speech }: ProjectState): ProjectRecord[] {
  const marks = Object.values(markup).flatMap(({ notes, replies, drawings, arcs }) =>
    [notes, replies, drawings, arcs].flat(),
  );
  return [project, ...assets, ...marks, ...speech];
}

/** `ids` are the projects'. Playlists go along where all their shots do. */
export async function planArchive(
  library: Library,
  files: FilesPort,
  ids: readonly string[],
  { withMedia, signal }: { withMedia: boolean; signal?: AbortSignal },
): Promise<PlannedZip> {
  const pace = paceOf(1, { signal });
  const entries: ZipEntry[] = [];
  const listed: { id: string; name: string; fileCount: number }[] = [];

  async function addFolder(root: string, folder: string, wanted: (path: string) => boolean): Promise<void> {
    for (const name of await files.list(folder)) {
      const path = `${folder}/${name}`;
      if (!wanted(path.slice(root.length + 1))) continue;
      const file = await files.open(path);
      if (file) entries.push([path, file]);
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
      entries.push(jsonEntry(recordsPath(id), recordsOf(state)));
      const [folder, before] = [projectFolder(id), entries.length];
      await addFolder(
        folder,
        folder,
        (path) => !isMedia(path) || (withMedia && status[path.split('/')[0]] === undefined),
      );
      listed.push({ id, name: state.project.name, fileCount: entries.length - before });
    } finally {
      open.close();
    }
  }

  const included = new Set(ids);
  const playlists = library.playlists
    .getState()
    .filter(({ projectIds }) => ids.length > 1 && projectIds.every((id) => included.has(id)))
    .map(({ name, projectIds }) => ({ name, projectIds }));
  const manifest = { format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION, projects: listed, playlists };
  return planZip([jsonEntry(MANIFEST_PATH, manifest), ...entries]);
}
