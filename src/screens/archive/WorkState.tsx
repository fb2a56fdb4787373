import type { ReactElement } from 'react';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import type { Exporting } from '../export/useExporting';
import { KeepAwake } from '../KeepAwake';

/** How far a sheet's work has come, or why it failed. */
export function WorkState({
  name,
  work: { progress, failure },
}: {
  name: string;
  work: Exporting;
}): ReactElement | null {
  if (progress !== null) {
    return (
      <>
        <KeepAwake />
        <ProgressBar name={name} fraction={progress} />
      </>
    );
  }
  if (failure === null) return null;
  return (
    <Text role="alert" tone="danger">
      {failure}
    </Text>
  );
}
