import { planArchive } from '@/library/archive/writeArchive';
import type { Library } from '@/library/library';
import type { Project } from '@/library/records';
import { files } from '@/platform/files/files';
import type { Task } from '@/platform/files/port';
import type { NamedExport } from '../export/deliver';

/** Of one project, or with null of the whole library. */
export async function archiveExport(
  library: Library,
  project: Project | null,
  withMedia: boolean,
  task: Task,
): Promise<NamedExport> {
  const ids = project ? [project.id] : library.cards.getState().map((card) => card.project.id);
  const { estimatedBytes, write } = await planArchive(library, files, ids, { withMedia, signal: task.signal });
  // Sweden writes dates as ISO does, and this gives the local day.
  const today = new Date().toLocaleDateString('sv');
  return {
    names: [project?.name ?? 'Frame Review', today],
    ending: `${project ? 'archive' : 'backup'}${withMedia ? '' : '_no_media'}.zip`,
    mimeType: 'application/zip',
    projectId: project?.id,
    estimatedBytes,
    write: (writer) => write(writer, task),
  };
}
