import type { ReactElement, ReactNode } from 'react';
import { CaptionsPanel } from './CaptionsPanel';
import { useSpeechDesk } from './speechDesk';

/** Captions takes the Notes panel's place, so that the picture stays in view on every screen. */
export function CaptionsSwitch({ squeezed, children }: { squeezed: boolean; children: ReactNode }): ReactElement {
  return useSpeechDesk(({ panel }) => panel !== null) ? <CaptionsPanel squeezed={squeezed} /> : <>{children}</>;
}
