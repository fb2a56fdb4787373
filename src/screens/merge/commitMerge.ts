import type { Library } from '@/library/library';
import { throwIfAborted } from '@/media/waiting';
import { groupBy } from '@/notes/groupBy';
import type { Edit, MarkupRecord } from '@/notes/records';
import type { Task } from '@/platform/files/port';
import type { Preview } from './mergeParts';

function joined(edits: readonly Edit[]): Edit {
  return { put: edits.flatMap(({ put }) => put), remove: edits.flatMap(({ remove }) => remove) };
}

/** Whether a version has been edited since its plan was made. */
export function isStale({ plans }: Preview): boolean {
  return plans.some(({ project, plan }) => project.state.getState().markup[plan.markup.assetId] !== plan.markup);
}

/** Stores the images, then gives each project one edit. Until then a failure or a cancel leaves every note as it was. */
export async function commitMerge({ plans }: Preview, { signal, onProgress }: Task): Promise<MarkupRecord[]> {
  const images = plans.flatMap(({ project, plan }) => [...plan.images].map(([id, image]) => ({ project, id, image })));
  const imageNames = new Map<string, string>();
  for (const { project, id, image } of images) {
    imageNames.set(id, await project.addImage(image.bytes, image.format));
    throwIfAborted(signal);
    onProgress?.(imageNames.size / images.length);
  }
  return [...groupBy(plans, ({ project }) => project)].flatMap(([project, own]) => {
    const edit = joined(own.map(({ plan }) => plan.edit(imageNames)));
    project.apply(edit);
    return edit.put;
  });
}

/** Resolves to whether the merge is on disk. If not, its project shows "Not saved" and keeps trying. */
export async function mergeSaved({ plans }: Preview): Promise<boolean> {
  const results = await Promise.allSettled(plans.map(({ project }) => project.flush()));
  return results.every(({ status }) => status === 'fulfilled');
}

/** For a toast, which outlives the sheet, so it opens the projects for itself. */
export async function undoMerge({ plans }: Preview, library: Pick<Library, 'openProject'>): Promise<void> {
  for (const [projectId, own] of groupBy(plans, ({ plan }) => plan.markup.projectId)) {
    const project = await library.openProject(projectId);
    const { markup } = project.state.getState();
    const remaining = own.filter(({ plan }) => plan.markup.assetId in markup);
    project.apply(joined(remaining.map(({ plan }) => plan.undo(markup[plan.markup.assetId]))));
    project.close();
  }
}
