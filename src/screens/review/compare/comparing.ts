import { useStore } from 'zustand';
import type { Asset } from '@/library/records';
import { setupFor, type CompareSetup } from '@/notes/compareSetup';
import { useReview, type Review } from '../review';

export function rememberedSetup({ project, assetId }: Review): CompareSetup {
  const { assets, project: record } = project.state.getState();
  return setupFor(assetId, assets.map(({ id }) => id), record.compare);
}

/** Starts comparing if need be. A drag passes `remember: false` until it ends. */
export function changeCompare(review: Review, changes: Partial<CompareSetup>, { remember = true } = {}): void {
  const { stage, project } = review;
  const compare = { ...(stage.state.getState().compare ?? rememberedSetup(review)), ...changes };
  stage.state.setState({ compare });
  if (remember) project.apply({ put: [{ ...project.state.getState().project, compare }], remove: [] }, { undoable: false });
}

/** Undefined while not comparing. */
export function useAssetB(): Asset | undefined {
  const { stage, project } = useReview();
  const assetBId = useStore(stage.state, ({ compare }) => compare?.assetBId);
  return useStore(project.state, ({ assets }) => assets.find(({ id }) => id === assetBId));
}
