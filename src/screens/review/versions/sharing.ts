import type { Review } from '../review';

export interface Loan<T> {
  value: T;
  /** Call it once. */
  release(): void;
}

type Lender<T> = (review: Review, assetId: string) => Loan<T>;

/** Shares what `start` makes for a version among its borrowers in one review, and releases it after the last. */
export function sharedBy<T>(start: Lender<T>): Lender<T> {
  const reviews = new WeakMap<Review, Map<string, Loan<T> & { borrowers: number }>>();
  return (review, assetId) => {
    if (!reviews.has(review)) reviews.set(review, new Map());
    const loans = reviews.get(review)!;
    const loan = loans.get(assetId) ?? { ...start(review, assetId), borrowers: 0 };
    loans.set(assetId, loan);
    loan.borrowers++;
    return {
      value: loan.value,
      release() {
        if (--loan.borrowers > 0) return;
        loans.delete(assetId);
        loan.release();
      },
    };
  };
}
