import type { FilesPort, Task } from '@/platform/files/port';
import { writeWhole } from '@/platform/files/writeWhole';
import { projectFolder } from '../paths';
import type { ProjectRecord } from '../records';
import { paceOf } from './pieces';
import { refusalOf, type Archive, type ArchivedProject } from './readArchive';
import { readItem } from './zipReader';

export interface RestoreServices {
  files: FilesPort;
  /** Whether the library has a record with any of these ids. */
  holdsAny(ids: string[]): Promise<boolean>;
  ensureSpace(bytes: number): Promise<void>;
  newId(): string;
  /** Stores all of it in one transaction, and shows it. */
  adopt(projects: readonly ArchivedProject[], playlists: Archive['playlists']): Promise<void>;
}

/** The same project under new ids, which stand in fields named `id` or ending in `Id`, and in its files' paths. */
function copyOf(project: ArchivedProject, newId: () => string): ArchivedProject {
  const ids = new Map(project.records.map(({ id }) => [id, newId()]));
  const renamed = (id: string): string => ids.get(id) ?? id;
  const name = `${project.name} (restored)`;
  const records = project.records.map((record): ProjectRecord => {
    const copy = JSON.parse(JSON.stringify(record), (key, value) => (/^id$|Id$/.test(key) ? renamed(value) : value));
    return record.kind === 'project' ? { ...copy, name } : copy;
  });
  const items = new Map([...project.items].map(([path, item]) => [path.replace(/^[^/]+/, renamed), item]));
  return { id: renamed(project.id), name, records, items, withoutMedia: project.withoutMedia.map(renamed) };
}

/**
 * Adds the archive's projects, all or none. One whose ids are taken becomes a copy; the rest keep theirs, so that notes
 * files from the first device still merge without duplicates. Run one at a time.
 */
export async function restoreArchive(
  { file, ...archive }: Archive,
  task: Task,
  services: RestoreServices,
): Promise<void> {
  const { files } = services;
  const taken = new Set<string>();
  const byOldId = new Map<string, ArchivedProject>();
  for (const archived of archive.projects) {
    const ids = archived.records.map(({ id }) => id);
    const clashes = ids.some((id) => taken.has(id)) || (await services.holdsAny(ids));
    byOldId.set(archived.id, clashes ? copyOf(archived, services.newId) : archived);
    for (const id of ids) taken.add(id);
  }
  const projects = [...byOldId.values()];
  const playlists = archive.playlists.map(({ name, projectIds }) => ({
    name,
    projectIds: projectIds.flatMap((id) => byOldId.get(id)?.id ?? []),
  }));
  const items = projects.flatMap((project) => [...project.items.values()]);
  await services.ensureSpace(items.reduce((sum, { size }) => sum + size, 0));

  // Files go first: without their records, the next start sweeps them.
  const pace = paceOf(
    items.reduce((sum, { packedSize }) => sum + packedSize, 0),
    task,
  );
  try {
    for (const { id, items: own } of projects)
      for (const [path, item] of own)
        await writeWhole(files.createWriter(`${projectFolder(id)}/${path}`), (writer) =>
          readItem(file, item, pace, (piece) => writer.append(piece)),
        );
    await pace(0);
    await services.adopt(projects, playlists);
  } catch (error) {
    for (const { id } of projects) await files.remove(projectFolder(id));
    throw refusalOf(file, error);
  }
}
