import type { ReactElement } from 'react';

export function LabelSettings(): ReactElement | null {
  return null;
}
