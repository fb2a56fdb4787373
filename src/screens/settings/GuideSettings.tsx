import type { ReactElement } from 'react';

export function GuideSettings(): ReactElement | null {
  return null;
}
