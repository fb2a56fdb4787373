import type { ReactElement, ReactNode } from 'react';

export function CaptionsSwitch({ children }: { squeezed: boolean; children: ReactNode }): ReactElement {
  return <>{children}</>;
}
