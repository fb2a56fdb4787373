import type { ReactElement } from 'react';

export function CaptionsButton(_props: { compact: boolean }): ReactElement | null {
  return null;
}
