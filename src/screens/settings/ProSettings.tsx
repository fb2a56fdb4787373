import type { ReactElement } from 'react';

export function ProSettings(): ReactElement | null {
  return null;
}
