import type { Asset } from '@/library/records';
import type { Review } from '../review';

/** The other versions, nearest first: those before the one under review, then those after it. */
export function sourcesOf({ project, assetId }: Review): Asset[] {
  const { assets } = project.state.getState();
  const own = assets.findIndex(({ id }) => id === assetId);
  return [...assets.slice(0, own).reverse(), ...assets.slice(own + 1)];
}

/** The latest earlier version on which anything was written or drawn. One that was never reviewed is passed over. */
export function reviewedBefore({ project, assetId }: Review): Asset | undefined {
  const { assets, markup } = project.state.getState();
  const own = assets.findIndex(({ id }) => id === assetId);
  const isReviewed = ({ id }: Asset): boolean =>
    markup[id].notes.length + markup[id].drawings.length + markup[id].arcs.length > 0;
  return assets.slice(0, own).filter(isReviewed).at(-1);
}
