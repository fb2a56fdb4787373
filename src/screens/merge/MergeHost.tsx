import type { ReactElement } from 'react';

export function MergeHost(): ReactElement | null {
  return null;
}
