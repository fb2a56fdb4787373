import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { mergeQueue } from './mergeQueue';
import { MergeSheet } from './MergeSheet';

/** Shows the Merge sheet over any screen, for one offer after another. */
export function MergeHost(): ReactElement | null {
  const offer = useStore(mergeQueue, (offers) => offers.at(0));
  return offer ? <MergeSheet key={offer.key} offer={offer} /> : null;
}
