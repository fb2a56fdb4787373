import type { ReactElement } from 'react';

export function DrawingSettings(): ReactElement | null {
  return null;
}
