import { MissingMediaError } from '@/library/openProject';
import { messageOf, showError } from '@/ui/toast';
import type { Review } from '../review';
import { watch } from '../session/watch';

const MISSING = 'This version’s media is missing. Switch to it to relink it.';

/** Puts the version's clip on the stage as B, and returns the function that takes it off. */
function openB({ project, stage, clip, assetId }: Review, assetBId: string | undefined): () => void {
  // A clip that is compared with itself shares its pictures.
  stage.state.setState({ clipB: assetBId === assetId ? clip : null, problemB: null });
  if (assetBId === undefined || assetBId === assetId) return () => {};
  let wanted = true;
  const opening = project.openClip(assetBId).then(
    (clipB) => {
      if (wanted) stage.state.setState({ clipB });
      return clipB;
    },
    (error: unknown) => {
      if (wanted) stage.state.setState({ problemB: error instanceof MissingMediaError ? MISSING : messageOf(error) });
    },
  );
  return () => {
    wanted = false;
    // By then the player has been told to do without it.
    opening.then((clipB) => clipB?.close()).catch(showError);
  };
}

/** Keeps the compared version's clip open. Returns the function that closes it. */
export function keepBOpen(review: Review): () => void {
  const assetBId = (): string | undefined => review.stage.state.getState().compare?.assetBId;
  let close = (): void => {};
  const stop = watch(
    [review.stage.state],
    () => [assetBId()],
    () => {
      close();
      close = openB(review, assetBId());
    },
  );
  return () => {
    stop();
    close();
  };
}
