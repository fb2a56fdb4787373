import type { Author } from '@/notes/records';
import type { NewProject } from './library';
import type { Asset, Project } from './records';

/** The records of a project with its first version. */
export function newRecords(
  { name, timing, file, probed }: NewProject,
  author: Author,
): { project: Project; asset: Asset } {
  const [projectId, assetId, createdAt] = [author.newId(), author.newId(), author.now()];
  return {
    project: {
      kind: 'project',
      id: projectId,
      projectId,
      name,
      createdAt,
      updatedAt: createdAt,
      currentAssetId: assetId,
      openNotes: 0,
      resolvedNotes: 0,
      compare: null,
    },
    asset: {
      kind: 'asset',
      id: assetId,
      projectId,
      name: 'v1',
      fileName: file.name,
      createdAt,
      facts: probed.facts,
      timing,
      inIndex: null,
      outIndex: null,
      playhead: 0,
    },
  };
}
