import { applyChanges, changesOf } from '@/notes/edit';
import { COPYING_FOLDER, copyingPath, mediaPath } from './paths';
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

/** Drops a version, and with the last one its project, unless someone has worked on it. Says whether it did. */
async function dropIfUntouched(store: RecordStore, { id: assetId, projectId }: Asset): Promise<boolean> {
  const records = await store.ofProject(projectId);
  if (records.some((record) => 'assetId' in record && record.assetId === assetId)) return false;
  const view = viewOf(records);
  if (view.assets.length === 1) await eraseRecords(store, projectId);
  else {
    const changes = new Map(changesOf(withoutVersion(view, records, assetId)));
    const left = new Map(records.map((record) => [record.id, record]));
    applyChanges(left, changes);
    const project = editedProject(left.get(projectId) as Project, left.values(), view.project.updatedAt);
    await store.write(changes.set(projectId, project));
  }
  return true;
}

/** Reads what the Library lists, and which versions need relinking because their copy was cut short. */
export async function readContents({
  store,
  files,
}: LibraryServices): Promise<{ contents: ProjectContents[]; missing: Asset[] }> {
  const [stored, copying] = await Promise.all([store.ofKind('asset'), files.list(COPYING_FOLDER)]);
  const assets = new Map(stored.map((asset) => [asset.id, asset]));
  const missing: Asset[] = [];
  for (const assetId of copying) {
    const asset = assets.get(assetId);
    if (asset && !(await files.open(mediaPath(asset)))) {
      if (!(await dropIfUntouched(store, asset))) {
        missing.push(asset);
        continue;
      }
      assets.delete(assetId);
    }
    await files.remove(copyingPath(assetId));
  }

  const projects = await store.ofKind('project');
  const contents = new Map(projects.map((project): [string, ProjectContents] => [project.id, { project, assets: [] }]));
  for (const asset of assets.values()) contents.get(asset.projectId)?.assets.push(asset);
  return { contents: [...contents.values()], missing };
}
