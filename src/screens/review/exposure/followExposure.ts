import { exposureSheetOf } from '@/analysis/exposureSheet';
import { showError } from '@/ui/toast';
import type { Review } from '../review';
import { watch } from '../session/watch';

/** Pages have no timing. */
export const hasExposure = ({ clip }: Review): boolean => clip.facts.type !== 'pdf';

/** Gives the stage the clip's exposure sheet once the background pass has seen every frame. Returns its stop. */
export function followExposure(review: Review): () => void {
  const { state } = review.clip.fingerprints;
  const control = new AbortController();
  const stop = watch(
    [state],
    () => [state.getState().whole],
    () => {
      const { whole } = state.getState();
      if (!whole || !hasExposure(review)) return;
      exposureSheetOf(whole, { signal: control.signal }).then(
        (exposureSheet) => review.stage.state.setState({ exposureSheet }),
        showError,
      );
    },
  );
  return () => {
    stop();
    control.abort();
  };
}
