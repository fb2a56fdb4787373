import type { ReactElement } from 'react';
import { Text } from '@/ui/Text';
import type { ImportJob } from './importQueue';

export function Refusals({ job: { refusals } }: { job: ImportJob }): ReactElement | null {
  if (refusals.length === 0) return null;
  return (
    <Text role="alert" tone="danger">
      {refusals.join('\n')}
    </Text>
  );
}
