import type { Markup } from '@/notes/records';
import { SPEECH_KINDS, type SpeechRecord } from '@/notes/speechRecords';
import type { ProjectState } from './openProject';
import type { Project, ProjectRecord } from './records';

export type ProjectView = Pick<ProjectState, 'project' | 'assets' | 'markup' | 'speech'>;

function oldestFirst(a: ProjectRecord, b: ProjectRecord): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** The earlier list or object where it holds the very same things, so that screens can skip what has not changed. */
function reuse<T extends object>(next: T, earlier: T | undefined): T {
  const keys = Object.keys(next) as (keyof T)[];
  const same =
    earlier && Object.keys(earlier).length === keys.length && keys.every((key) => next[key] === earlier[key]);
  return same ? earlier : next;
}

function isSpeech(record: ProjectRecord): record is SpeechRecord {
  return (SPEECH_KINDS as readonly string[]).includes(record.kind);
}

/** Sorts a project's records into the lists that screens read. */
export function viewOf(records: Iterable<ProjectRecord>, earlier?: ProjectView): ProjectView {
  const sorted = [...records].sort(oldestFirst);
  const assets = sorted.filter((record) => record.kind === 'asset');
  const markup: Record<string, Markup> = {};
  for (const { id: assetId, projectId } of assets) {
    const own = sorted.filter((record) => 'assetId' in record && record.assetId === assetId);
    const before = earlier?.markup[assetId];
    markup[assetId] = reuse<Markup>(
      {
        projectId,
        assetId,
        notes: reuse<Markup['notes']>(
          own.filter((record) => record.kind === 'note'),
          before?.notes,
        ),
        replies: reuse<Markup['replies']>(
          own.filter((record) => record.kind === 'reply'),
          before?.replies,
        ),
        drawings: reuse<Markup['drawings']>(
          own.filter((record) => record.kind === 'drawing'),
          before?.drawings,
        ),
        arcs: reuse<Markup['arcs']>(
          own.filter((record) => record.kind === 'arc'),
          before?.arcs,
        ),
      },
      before,
    );
  }
  return {
    project: sorted.find((record) => record.kind === 'project')!,
    assets: reuse<ProjectView['assets']>(assets, earlier?.assets),
    markup: reuse(markup, earlier?.markup),
    speech: reuse<ProjectView['speech']>(sorted.filter(isSpeech), earlier?.speech),
  };
}

/** The project's record as an edit at that time leaves it. */
export function editedProject(project: Project, records: Iterable<ProjectRecord>, updatedAt: string): Project {
  const counts = { open: 0, resolved: 0 };
  for (const record of records)
    if (record.kind === 'note' && record.assetId === project.currentAssetId) counts[record.status]++;
  return { ...project, updatedAt, openNotes: counts.open, resolvedNotes: counts.resolved };
}
