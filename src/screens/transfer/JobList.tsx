import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatBytes } from '@/library/space';
import type { Job } from '@/transfer/jobs';
import type { Transfer } from '@/transfer/transfer';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { FileLine } from './FileLine';

function describe({ direction, status, size, fraction, problem }: Job): string {
  const part = `${formatBytes(size * fraction)} of ${formatBytes(size)}`;
  const incoming = direction === 'in';
  switch (status) {
    case 'moving':
      return `${incoming ? 'Receiving' : 'Sending'} · ${part}`;
    case 'interrupted':
      return `Interrupted · ${part}`;
    case 'done':
      return `${incoming ? 'Received' : 'Sent'} · ${formatBytes(size)}`;
    case 'failed':
      return `Stopped. ${problem}`;
  }
}

export function JobList({ transfer }: { transfer: Transfer }): ReactElement | null {
  const jobs = useStore(transfer.jobs.state);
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
          </FileLine>
        );
      })}
    </>
  );
}
