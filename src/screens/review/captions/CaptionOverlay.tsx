import type { ReactElement } from 'react';

export function CaptionOverlay(): ReactElement | null {
  return null;
}
