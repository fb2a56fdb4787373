import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatBytes } from '@/library/space';
import { counted } from '@/notes/counted';
import type { LocalFile } from '@/platform/files/port';
import type { Job } from '@/transfer/jobs';
import type { Transfer } from '@/transfer/transfer';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { deleteArrival, filesIn, openArrival } from './arrivals';
import { FileLine } from './FileLine';

function describeFiles(files: readonly LocalFile[]): string {
  return `${counted(files.length, 'file')}, ${formatBytes(files.reduce((sum, { size }) => sum + size, 0))}`;
}

function describe({ direction, status, size, fraction, problem, waiting }: Job): string {
  const part = `${formatBytes(size * fraction)} of ${formatBytes(size)}`;
  const incoming = direction === 'in';
  switch (status) {
    case 'moving':
      return `${incoming ? 'Receiving' : 'Sending'} · ${part}`;
    case 'interrupted':
      return `Interrupted · ${part}`;
    case 'done':
      if (waiting) return `Not imported · ${describeFiles(filesIn(waiting))} · kept until the app closes`;
      return `${incoming ? 'Received' : 'Sent'} · ${formatBytes(size)}`;
    case 'deleted':
      return 'Deleted';
    case 'failed':
      return `Stopped. ${problem}`;
  }
}

export function JobList({ transfer }: { transfer: Transfer }): ReactElement | null {
  const jobs = useStore(transfer.jobs.state);
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const deleting = jobs.find(({ id }) => id === deletingId);
  if (jobs.length === 0) return null;
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        Activity
      </Text>
      {jobs.map((job) => {
        const open = job.status === 'moving' || job.status === 'interrupted';
        return (
          <FileLine
            key={job.id}
            icon={job.direction === 'in' ? ArrowDownToLine : ArrowUpFromLine}
            name={job.name}
            detail={describe(job)}
            failed={job.status === 'failed'}
            fraction={open ? job.fraction : undefined}
          >
            {open && job.direction === 'in' && (
              <Button
                name={`Cancel ${job.name}`}
                icon={X}
                onPress={() => transfer.cancelUpload(job.id).catch(showError)}
              />
            )}
            {job.waiting && (
              <>
                <Button
                  name={`Open ${job.name}`}
                  text="Open"
                  look="filled"
                  onPress={() => openArrival(transfer.jobs, job.id)}
                />
                <Button name={`Delete ${job.name}`} icon={Trash} onPress={() => setDeletingId(job.id)} />
              </>
            )}
          </FileLine>
        );
      })}
      {deleting && (
        <ConfirmSheet
          title={`Delete “${deleting.name}”?`}
          text="What has not been imported would have to be sent again."
          action="Delete"
          onConfirm={async () => deleteArrival(transfer.jobs, deleting)}
          onClose={() => setDeletingId(null)}
        />
      )}
    </>
  );
}
