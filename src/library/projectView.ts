import { shallow } from 'zustand/vanilla/shallow';
import type { Markup, MarkupRecord } from '@/notes/records';
import { SPEECH_KINDS, type SpeechRecord } from '@/notes/speechRecords';
import type { ProjectState } from './openProject';
import type { Asset, Project, ProjectRecord } from './records';

export type ProjectView = Pick<ProjectState, 'project' | 'assets' | 'markup' | 'speech'>;

function oldestFirst(a: ProjectRecord, b: ProjectRecord): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** The earlier object where it holds the very same things. */
function reuse<T extends object>(next: T, earlier: T): T {
  return shallow(next, earlier) ? earlier : next;
}

function isSpeech(record: ProjectRecord): record is SpeechRecord {
  return (SPEECH_KINDS as readonly string[]).includes(record.kind);
}

type Slots = readonly (ProjectRecord | null)[];

/**
 * The view once the records `gone` have left it and those `come` have joined it. A list that neither touches keeps its
 * identity, so that screens can skip it, and costs nothing.
 */
export function viewAfter(view: ProjectView, gone: Slots, come: Slots): ProjectView {
  function listAfter<R extends ProjectRecord>(
    list: readonly R[],
    belongs: (record: ProjectRecord) => boolean,
  ): readonly R[] {
    const own = (slots: Slots): R[] => slots.filter((record): record is R => record !== null && belongs(record));
    const [left, joined] = [new Set(own(gone).map(({ id }) => id)), own(come).sort(oldestFirst)];
    if (left.size === 0 && joined.length === 0) return list;
    const merged: R[] = [];
    let next = 0;
    for (const record of list) {
      while (next < joined.length && oldestFirst(joined[next], record) < 0) merged.push(joined[next++]);
      if (!left.has(record.id)) merged.push(record);
    }
    return merged.concat(joined.slice(next));
  }

  function markupAfter({ id: assetId, projectId }: Asset): Markup {
    const before = view.markup[assetId] ?? { projectId, assetId, notes: [], replies: [], drawings: [], arcs: [] };
    const of =
      (kind: MarkupRecord['kind']) =>
      (record: ProjectRecord): boolean =>
        record.kind === kind && record.assetId === assetId;
    return reuse<Markup>(
      {
        ...before,
        notes: listAfter(before.notes, of('note')),
        replies: listAfter(before.replies, of('reply')),
        drawings: listAfter(before.drawings, of('drawing')),
        arcs: listAfter(before.arcs, of('arc')),
      },
      before,
    );
  }

  const assets = listAfter(view.assets, ({ kind }) => kind === 'asset');
  return {
    project: come.find((record) => record?.kind === 'project') ?? view.project,
    assets,
    markup: reuse(Object.fromEntries(assets.map((asset) => [asset.id, markupAfter(asset)])), view.markup),
    speech: listAfter(view.speech, isSpeech),
  };
}

/** Sorts a project's records into the lists that screens read. */
export function viewOf(records: readonly ProjectRecord[]): ProjectView {
  const project = records.find((record) => record.kind === 'project')!;
  return viewAfter({ project, assets: [], markup: {}, speech: [] }, [], records);
}

/** The opposite of `viewOf`. */
export function recordsOf({ project, assets, markup, speech }: ProjectView): ProjectRecord[] {
  const marks = Object.values(markup).flatMap(({ notes, replies, drawings, arcs }) =>
    [notes, replies, drawings, arcs].flat(),
  );
  return [project, ...assets, ...marks, ...speech];
}

/** The project's record as an edit at that time leaves it. */
export function editedProject(project: Project, records: Iterable<ProjectRecord>, updatedAt: string): Project {
  const counts = { open: 0, resolved: 0 };
  for (const record of records)
    if (record.kind === 'note' && record.assetId === project.currentAssetId) counts[record.status]++;
  return { ...project, updatedAt, openNotes: counts.open, resolvedNotes: counts.resolved };
}
