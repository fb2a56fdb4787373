import { changesOf } from '@/notes/edit';
import { PARTIAL_FOLDER } from '@/platform/files/port';
import { EXPORTS_FOLDER, PROJECTS_FOLDER, mediaPath, projectFolder } from './paths';
import type { Asset, Project } from './records';
import type { LibraryServices } from './services';
import type { RecordStore } from './storage/recordStore';

export interface Contents {
  projects: Project[];
  assets: Asset[];
  /** Those of the assets whose media has to be relinked. */
  missing: Asset[];
}

export async function eraseRecords(store: RecordStore, projectId: string): Promise<void> {
  const remove = (await store.ofProject(projectId)).map(({ id }) => id);
  await store.write(changesOf({ put: [], remove }));
}

/** Reads what the Library lists. An import that was cut short is dropped, unless someone has worked on it. */
export async function readContents({ store, files }: LibraryServices): Promise<Contents> {
  const [projects, assets] = await Promise.all([store.ofKind('project'), store.ofKind('asset')]);
  const media = await Promise.all(assets.map((asset) => files.open(mediaPath(asset))));
  const missing = assets.filter((_, position) => !media[position]);

  const dropped = new Set<string>();
  for (const { id: assetId, projectId } of missing) {
    const records = await store.ofProject(projectId);
    if (records.some(({ id }) => id !== projectId && id !== assetId)) continue;
    await eraseRecords(store, projectId);
    dropped.add(projectId);
  }
  const kept = ({ projectId }: Project | Asset): boolean => !dropped.has(projectId);
  return { projects: projects.filter(kept), assets: assets.filter(kept), missing: missing.filter(kept) };
}

/** Removes the files that no record accounts for. `contents` must be the whole library, and nothing may be writing. */
export async function sweepOrphans({ files, previews, picker }: LibraryServices, contents: Contents): Promise<void> {
  picker.sweep();
  const projectIds = new Set(contents.projects.map(({ id }) => id));
  const orphans = (await files.list(PROJECTS_FOLDER)).filter((id) => !projectIds.has(id));
  for (const path of [...orphans.map(projectFolder), EXPORTS_FOLDER, PARTIAL_FOLDER]) await files.remove(path);
  await previews.sweep(new Set(contents.assets.map(({ id }) => id)));
}
