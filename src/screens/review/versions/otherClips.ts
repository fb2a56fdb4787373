import { useEffect, useState } from 'react';
import { MissingMediaError } from '@/library/openProject';
import type { Clip } from '@/media/clip';
import { messageOf, showError } from '@/ui/toast';
import { assetOf, useReview, type Review } from '../review';
import { sharedBy, type Loan } from './sharing';

/** Opens another version's media once, however many parts of the review look at it. */
export const borrowClip: (review: Review, assetId: string) => Loan<Promise<Clip>> = sharedBy((review, assetId) => {
  if (assetId === review.assetId) return { value: Promise.resolve(review.clip), release() {} };
  const value = review.project.openClip(assetId);
  const close = (clip: Clip): Promise<void> => clip.close().catch(showError);
  return { value, release: () => void value.then(close, () => {}) };
});

export function whyNotOpened(review: Review, assetId: string, error: unknown): string {
  if (!(error instanceof MissingMediaError)) return messageOf(error);
  return `${assetOf({ ...review, assetId }).name}’s media is missing. Switch to it to relink it.`;
}

/** Null until it has opened, and if it cannot. */
export function useOtherClip(assetId: string): Clip | null {
  const review = useReview();
  const [opened, setOpened] = useState<{ assetId: string; clip: Clip } | null>(null);
  useEffect(() => {
    const loan = borrowClip(review, assetId);
    loan.value.then(
      (clip) => setOpened({ assetId, clip }),
      () => {},
    );
    return loan.release;
  }, [review, assetId]);
  return opened?.assetId === assetId ? opened.clip : null;
}
