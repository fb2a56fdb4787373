import type { Review } from '../review';
import { watch } from '../session/watch';
import { followMatch } from '../versions/match';
import { borrowClip, whyNotOpened } from '../versions/otherClips';

/** Puts the version's clip on the stage as B, and matches it with A. Returns the function that takes it off. */
function openB(review: Review, assetBId: string | undefined): () => void {
  const { stage, clip, assetId } = review;
  // A clip that is compared with itself shares its pictures.
  stage.state.setState({ clipB: assetBId === assetId ? clip : null, problemB: null, matchingB: null });
  if (assetBId === undefined || assetBId === assetId) return () => {};
  let wanted = true;
  const loan = borrowClip(review, assetBId);
  loan.value.then(
    (clipB) => wanted && stage.state.setState({ clipB }),
    (error: unknown) => wanted && stage.state.setState({ problemB: whyNotOpened(review, assetBId, error) }),
  );
  const stopMatching = followMatch(review, assetBId, (matchingB) => stage.state.setState({ matchingB }));
  return () => {
    wanted = false;
    stopMatching();
    loan.release();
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
