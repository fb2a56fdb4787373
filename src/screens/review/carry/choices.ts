import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Proposal } from '@/notes/carry/proposals';
import type { Review } from '../review';

/** What the user has decided, by the item's id. */
export type Choices = ReadonlyMap<string, Pick<Proposal, 'nudge' | 'carried'>>;

const stores = new WeakMap<Review, StoreApi<Choices>>();

/** They last as long as the review, so that closing the preview to look at a frame loses none. */
export function choicesOf(review: Review): StoreApi<Choices> {
  if (!stores.has(review))
    stores.set(
      review,
      createStore<Choices>(() => new Map()),
    );
  return stores.get(review)!;
}

export function choose(review: Review, proposals: readonly Proposal[]): void {
  const choices = new Map(choicesOf(review).getState());
  for (const { id, nudge, carried } of proposals) choices.set(id, { nudge, carried });
  choicesOf(review).setState(choices, true);
}

export function asChosen(proposals: readonly Proposal[], choices: Choices): Proposal[] {
  return proposals.map((proposal) =>
    choices.has(proposal.id) ? { ...proposal, ...choices.get(proposal.id) } : proposal,
  );
}
