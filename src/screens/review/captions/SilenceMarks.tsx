import type { ReactElement } from 'react';

export function SilenceMarks(_props: { ruler: import('../scrub/ruler').Ruler }): ReactElement | null {
  return null;
}
