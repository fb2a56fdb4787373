import { exportFileName } from '@/export/fileName';
import { planArchive } from '@/library/archive/writeArchive';
import type { Library } from '@/library/library';
import type { Project } from '@/library/records';
import type { LocalFile, Task } from '@/platform/files/port';
import { share } from '@/platform/share/share';
import { showMessage } from '@/ui/toast';
import { storeFile, type NamedExport } from '../export/deliver';

/** Of one project, or with null of the whole library. It names no project, so that deleting one does not take it along. */
export async function archiveExport(
  library: Library,
  project: Project | null,
  withMedia: boolean,
  task: Task,
): Promise<NamedExport> {
  const { estimatedBytes, write } = await planArchive(library, project?.id ?? null, { withMedia, signal: task.signal });
  // Sweden writes dates as ISO does, and this gives the local day.
  const today = new Date().toLocaleDateString('sv');
  return {
    names: [project?.name ?? 'Frame Review', today],
    ending: `${project ? 'archive' : 'backup'}${withMedia ? '' : '_no_media'}.zip`,
    mimeType: 'application/zip',
    estimatedBytes,
    write: (writer) => write(writer, task),
  };
}

/**
 * A stored copy outlasts the deleting of its projects. But a backup is wanted most when there is no room for one, and a
 * browser can then download it straight from the library's files.
 */
export async function saveArchive(library: Library, made: NamedExport, signal: AbortSignal): Promise<void> {
  let copy: LocalFile;
  try {
    copy = await storeFile(library, made, signal);
  } catch (error) {
    if (!share.shareUnstored || signal.aborted) throw error;
    await share.shareUnstored(exportFileName(made.names, made.ending), made.mimeType, made.write);
    return showMessage('The download reads from the Library. Delete nothing until it has finished.');
  }
  await share.share(copy, made.mimeType);
}
