import type { ReactElement } from 'react';

export function TalkBar(): ReactElement | null {
  return null;
}
