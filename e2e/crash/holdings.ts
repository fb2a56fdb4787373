import { readFileSync } from 'node:fs';
import { checkRecord } from '../../src/library/archive/recordShapes';
import { fixture } from '../support/fixtures';
import { recordsIn, type Snapshot } from '../support/snapshot';

export interface Version {
  /** Their texts, sorted. */
  notes: string[];
  drawings: number;
}

/** Each project's versions, oldest first, by its name. */
export type Holdings = Record<string, Version[]>;

export function holdingsOf(snapshot: Snapshot): Holdings {
  const records = recordsIn(snapshot).sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  const all = (kind: string, field: string, id: string) =>
    records.filter((one) => one.kind === kind && one[field] === id);
  const versionOf = ({ id }: { id: string }) => ({
    notes: all('note', 'assetId', id)
      .map(({ text }) => text)
      .sort(),
    drawings: all('drawing', 'assetId', id).length,
  });
  const projects = records.filter(({ kind }) => kind === 'project');
  return Object.fromEntries(projects.map(({ id, name }) => [name, all('asset', 'projectId', id).map(versionOf)]));
}

/** Whatever is stray, missing or not whole. */
export function faultsOf(snapshot: Snapshot): string[] {
  const { files } = snapshot;
  const records = recordsIn(snapshot).filter((record) => 'projectId' in record);
  const ids = new Set([undefined, null, ...records.map(({ id }) => id)]);
  const assets = records.filter(({ kind }) => kind === 'asset');
  const images = records.flatMap(({ projectId, imageName }) =>
    imageName ? `projects/${projectId}/images/${imageName}` : [],
  );
  const folderOf = ({ projectId, id }: { projectId: string; id: string }) => `projects/${projectId}/${id}/`;
  const owned = [...images, ...assets.flatMap((asset) => [folderOf(asset), `previews/${asset.id}/`])];
  const needed = [
    ...images,
    ...assets.flatMap((asset) => ['frames.bin', 'thumbnail.jpg'].map((name) => folderOf(asset) + name)),
  ];
  return [
    ...Object.keys(files).flatMap((path) =>
      owned.some((start) => path.startsWith(start)) ? [] : `stray file ${path}`,
    ),
    ...needed.flatMap((path) => (files[path] ? [] : `missing file ${path}`)),
    ...assets.flatMap((asset) =>
      files[`${folderOf(asset)}media.mp4`] === readFileSync(fixture(asset.fileName), 'base64')
        ? []
        : `broken media ${asset.id}`,
    ),
    ...records.flatMap((record) => {
      const named = [record.projectId, record.assetId, record.noteId, record.currentAssetId];
      const checked = checkRecord(record);
      if (typeof checked === 'string') return `no backup could restore ${record.id}: ${checked}`;
      return named.every((id) => ids.has(id)) ? [] : `stray ${record.kind} ${record.id}`;
    }),
  ];
}
