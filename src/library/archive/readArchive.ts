import { type } from 'arktype';
import type { LocalFile } from '@/platform/files/port';
import { mediaPath, projectFolder } from '../paths';
import type { ProjectRecord } from '../records';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION, JSON_LIMIT_BYTES, MANIFEST_PATH, recordsPath } from './layout';
import { paceOf } from './pieces';
import { checkRecord, id } from './recordShapes';
import { DamagedError, listZip, readItem, type ZipItem } from './zipReader';

/** What the app writes. Anything else in a project's folder is a stray, such as .DS_Store. */
const STORED_PATH = /^(\w[\w-]*\/){1,3}\w[\w.-]*$/;

const manifestShape = type({
  projects: type({ id, fileCount: 'number.integer' }).array().atLeastLength(1),
  playlists: type({ name: 'string', projectIds: id.array() }).array(),
});

export interface ArchivedProject {
  id: string;
  name: string;
  records: ProjectRecord[];
  /** By path within the project's folder. */
  items: Map<string, ZipItem>;
  /** The ids of the versions that came without their media. */
  withoutMedia: string[];
}

export interface Archive {
  file: LocalFile;
  projects: ArchivedProject[];
  playlists: { name: string; projectIds: string[] }[];
}

async function readJson(file: LocalFile, item: ZipItem | undefined, signal?: AbortSignal): Promise<unknown> {
  if (!item) throw new DamagedError('A project’s notes are missing from it.');
  if (item.size > JSON_LIMIT_BYTES) throw new DamagedError(`“${item.path}” in it is over the limit of 256 MiB.`);
  const bytes = new Uint8Array(item.size);
  let filled = 0;
  await readItem(file, item, paceOf(item.size, { signal }), async (piece) =>
    bytes.set(piece, (filled += piece.length) - piece.length),
  );
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new DamagedError(`“${item.path}” in it is not JSON.`);
  }
}

/** The records, if they are one whole project with this id. */
function checkProject(projectId: string, json: unknown): { name: string; records: ProjectRecord[] } {
  const broken = (why: string): Error => new DamagedError(`“${recordsPath(projectId)}” in it is damaged: ${why}.`);
  if (!Array.isArray(json)) throw broken('it holds no list');
  const records = json.map((value) => {
    const checked = checkRecord(value);
    if (typeof checked === 'string') throw broken(checked);
    return checked;
  });
  const byId = new Map(records.map((record) => [record.id, record]));
  const project = byId.get(projectId);
  if (project?.kind !== 'project' || byId.get(project.currentAssetId)?.kind !== 'asset')
    throw broken('it holds no project');
  const belongs = (record: ProjectRecord): boolean =>
    record.projectId === projectId &&
    (record.kind !== 'project' || record === project) &&
    (!('assetId' in record) || byId.get(record.assetId)?.kind === 'asset');
  if (byId.size !== records.length || !records.every(belongs)) throw broken('its records do not belong together');
  return { name: project.name, records };
}

/** By path from the manifest's folder, since an archive that was unpacked and zipped again gains a folder. */
async function itemsOf(file: LocalFile): Promise<Map<string, ZipItem>> {
  const all = await listZip(file);
  const manifest = all.find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifest) throw new DamagedError('It is not a project archive. Unpack it, and import the media that it holds.');
  const root = manifest.path.slice(0, -MANIFEST_PATH.length);
  return new Map(all.filter(({ path }) => path.startsWith(root)).map((item) => [item.path.slice(root.length), item]));
}

async function read(file: LocalFile, signal?: AbortSignal): Promise<Archive> {
  const items = await itemsOf(file);
  const manifest = await readJson(file, items.get(MANIFEST_PATH), signal);
  const { format, version } = Object(manifest);
  if (format === ARCHIVE_FORMAT && version > ARCHIVE_VERSION)
    throw new DamagedError('It needs a newer version of Frame Review.');
  if (format !== ARCHIVE_FORMAT || version !== ARCHIVE_VERSION || !manifestShape.allows(manifest))
    throw new DamagedError('Its list of projects is damaged.');

  const folders = new Map(manifest.projects.map((project) => [projectFolder(project.id), new Map<string, ZipItem>()]));
  for (const [path, item] of items) {
    const [, folder, rest] = /^([^/]+\/[^/]+)\/(.+)$/.exec(path) ?? [];
    if (rest && STORED_PATH.test(rest)) folders.get(folder)?.set(rest, item);
  }
  const projects: ArchivedProject[] = [];
  for (const [projectId, fileCount] of new Map(manifest.projects.map((project) => [project.id, project.fileCount]))) {
    const { name, records } = checkProject(projectId, await readJson(file, items.get(recordsPath(projectId)), signal));
    const withoutMedia = records.flatMap((record) =>
      record.kind === 'asset' && !items.has(mediaPath(record)) ? [record.id] : [],
    );
    const own = folders.get(projectFolder(projectId))!;
    if (own.size < fileCount) throw new DamagedError(`Files of “${name}” are missing from it.`);
    projects.push({ id: projectId, name, records, items: own, withoutMedia });
  }
  return { file, projects, playlists: manifest.playlists };
}

/** Passes other errors on as they are. */
export function refusalOf(file: LocalFile, error: unknown): unknown {
  return error instanceof DamagedError ? new Error(`Cannot restore “${file.name}”. ${error.message}`) : error;
}

/** Reads and checks the records. The files are checked as they are restored. */
export function readArchive(file: LocalFile, signal?: AbortSignal): Promise<Archive> {
  return read(file, signal).catch((error) => Promise.reject(refusalOf(file, error)));
}
