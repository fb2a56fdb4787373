import type { ReactElement } from 'react';

export function CompareButton(_props: { compact: boolean }): ReactElement | null {
  return null;
}
