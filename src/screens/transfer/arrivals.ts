import type { LocalFile } from '@/platform/files/port';
import type { PickedFolder } from '@/platform/picker/port';
import type { Job, Jobs } from '@/transfer/jobs';
import { openSheets } from '@/ui/Sheet';
import { showMessage } from '@/ui/toast';
import { enqueueFolders } from '../import/importQueue';
import { discardAll } from '../import/leftFiles';
import { reviewScreens } from '../review/session/reviewScreens';

export const filesIn = (folders: readonly PickedFolder[] = []): LocalFile[] => folders.flatMap(({ files }) => files);

/** Opens the sheets for what is waiting. Whatever they leave unused waits again. */
export function openArrival(jobs: Jobs, jobId: string): void {
  const folders = jobs.find(jobId)?.waiting;
  if (!folders) return;
  jobs.change(jobId, { waiting: undefined });
  enqueueFolders(folders, {
    onLeft(files) {
      if (files.length === 0) return;
      const left = new Set(files);
      const returned = folders.map(({ name, files }) => ({ name, files: files.filter((file) => left.has(file)) }));
      const waiting = [...(jobs.find(jobId)!.waiting ?? []), ...returned.filter(({ files }) => files.length > 0)];
      jobs.change(jobId, { status: 'done', waiting });
    },
  });
}

export function deleteArrival(jobs: Jobs, { id, waiting }: Job): void {
  jobs.change(id, { status: 'deleted', waiting: undefined });
  discardAll(filesIn(waiting));
}

/** No sheet comes between the pen and the picture: there, a message offers it. */
export function announceArrival(jobs: Jobs, jobId: string, folders: readonly PickedFolder[]): void {
  jobs.change(jobId, { waiting: folders });
  const open = (): void => openArrival(jobs, jobId);
  if (reviewScreens.getState() === 0 || openSheets.getState() > 0) return open();
  showMessage(`Received ${jobs.find(jobId)!.name}. It waits on the Transfer tab.`, { name: 'Open', run: open });
}
