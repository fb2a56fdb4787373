import type { ReactElement } from 'react';

export function CompareBar(): ReactElement | null {
  return null;
}
