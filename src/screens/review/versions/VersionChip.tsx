import type { ReactElement } from 'react';

export function VersionChip(): ReactElement | null {
  return null;
}
