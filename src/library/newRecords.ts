import type { Author } from '@/notes/records';
import type { NewVersion } from './library';
import type { Asset, Project } from './records';
import { suggestVersionName } from './shotNames';

export function newAsset(
  { versionName, timing, pick, probed }: NewVersion,
  { projectId, siblings }: { projectId: string; siblings: readonly Asset[] },
  author: Author,
): Asset {
  return {
    kind: 'asset',
    id: author.newId(),
    projectId,
    name: versionName ?? suggestVersionName(pick.name, siblings),
    fileName: pick.name,
    createdAt: author.now(),
    facts: probed.facts,
    timing,
    audio: null,
    inIndex: null,
    outIndex: null,
    playhead: 0,
  };
}

export function newProject(name: string, { id, projectId, createdAt }: Asset): Project {
  return {
    kind: 'project',
    id: projectId,
    projectId,
    name,
    createdAt,
    updatedAt: createdAt,
    currentAssetId: id,
    openNotes: 0,
    resolvedNotes: 0,
    compare: null,
  };
}
