import { applyChanges, changesOf } from '@/notes/edit';
import type { FilesPort } from '@/platform/files/port';
import { COPYING_FOLDER, MISSING_FOLDER, copyingPath, mediaPath, missingPath } from './paths';
import { editedProject, viewOf } from './projectView';
import type { Asset, Project } from './records';
import type { LibraryServices } from './services';
import type { RecordStore } from './storage/recordStore';
import { withoutVersion } from './versions';

export interface ProjectContents {
  project: Project;
  assets: Asset[];
}

export async function eraseRecords(store: RecordStore, projectId: string): Promise<void> {
  const remove = (await store.ofProject(projectId)).map(({ id }) => id);
  await store.write(changesOf({ put: [], remove }));
}

/** For a version whose media is whole, or that is gone. The copy's mark goes last: it has start-up look again. */
export async function removeMarks(files: FilesPort, assetId: string): Promise<void> {
  for (const path of [missingPath(assetId), copyingPath(assetId)]) await files.remove(path);
}

/** Drops a version, and with the last one its project, unless someone has worked on it. Says whether it did. */
async function dropIfUntouched(store: RecordStore, asset: Asset): Promise<boolean> {
  const { id: assetId, projectId } = asset;
  const records = await store.ofProject(projectId);
  const view = viewOf(records);
  const touched =
    records.some((record) => 'assetId' in record && record.assetId === assetId) ||
    (asset.inIndex ?? asset.outIndex) !== null ||
    (view.assets.length === 1 && view.project.updatedAt !== view.project.createdAt);
  if (touched) return false;
  if (view.assets.length === 1) await eraseRecords(store, projectId);
  else {
    const changes = new Map(changesOf(withoutVersion(view, assetId)));
    const left = new Map(records.map((record) => [record.id, record]));
    applyChanges(left, changes);
    const project = editedProject(left.get(projectId) as Project, left.values(), view.project.updatedAt);
    await store.write(changes.set(projectId, project));
  }
  return true;
}

/** Reads what the Library lists, and the ids of the versions that need relinking. */
export async function readContents({
  store,
  files,
  onError,
}: LibraryServices): Promise<{ contents: ProjectContents[]; missing: Set<string> }> {
  const [stored, copying, marked] = await Promise.all([
    store.ofKind('asset'),
    files.list(COPYING_FOLDER),
    files.list(MISSING_FOLDER),
  ]);
  const assets = new Map(stored.map((asset) => [asset.id, asset]));
  const missing = new Set(marked);

  async function settle(assetId: string): Promise<void> {
    const asset = assets.get(assetId);
    if (asset && !(await files.open(mediaPath(asset)))) {
      // A relink that was cut short is no first import: the version was in the library before it.
      if (missing.has(assetId)) return;
      missing.add(assetId);
      if (!(await dropIfUntouched(store, asset))) return;
      assets.delete(assetId);
    }
    missing.delete(assetId);
    await removeMarks(files, assetId);
  }
  // A disk that refuses the tidying must not keep the user from their notes.
  for (const assetId of [...copying, ...marked.filter((id) => !assets.has(id))]) await settle(assetId).catch(onError);

  const projects = await store.ofKind('project');
  const contents = new Map(projects.map((project): [string, ProjectContents] => [project.id, { project, assets: [] }]));
  for (const asset of assets.values()) contents.get(asset.projectId)?.assets.push(asset);
  return { contents: [...contents.values()], missing };
}
