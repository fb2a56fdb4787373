import type { ReactElement } from 'react';

export function ShotButtons(): ReactElement | null {
  return null;
}
