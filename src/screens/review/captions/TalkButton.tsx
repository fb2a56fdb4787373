import type { ReactElement } from 'react';

export function TalkButton(): ReactElement | null {
  return null;
}
