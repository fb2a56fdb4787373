import type { ReactElement, ReactNode } from 'react';
import { useBack } from '@/platform/back/back';
import { useReview } from '../review';
import { CaptionsPanel } from './CaptionsPanel';
import { speechDeskOf, useSpeechDesk } from './speechDesk';

/** Captions takes the Notes panel's place, so that the picture stays in view on every screen. */
export function CaptionsSwitch({ squeezed, children }: { squeezed: boolean; children: ReactNode }): ReactElement {
  const review = useReview();
  const open = useSpeechDesk(({ panel }) => panel !== null);
  useBack(open, () => speechDeskOf(review).setState({ panel: null }));
  return open ? <CaptionsPanel squeezed={squeezed} /> : <>{children}</>;
}
