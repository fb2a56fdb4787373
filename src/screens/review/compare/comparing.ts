import { useStore } from 'zustand';
import type { FrameMap } from '@/analysis/alignment';
import type { Asset } from '@/library/records';
import { setupFor, type CompareSetup } from '@/notes/compareSetup';
import { useReview, type Review } from '../review';
import type { StageState } from '../stage/stageControl';

export function rememberedSetup({ project, assetId }: Review): CompareSetup {
  const { assets, project: record } = project.state.getState();
  return setupFor(
    assetId,
    assets.map(({ id }) => id),
    record.compare,
  );
}

/** Starts comparing if need be. A drag passes `remember: false` until it ends. */
export function changeCompare(review: Review, changes: Partial<CompareSetup>, { remember = true } = {}): void {
  const { stage, project } = review;
  const compare = { ...(stage.state.getState().compare ?? rememberedSetup(review)), ...changes };
  stage.state.setState({ compare });
  if (remember)
    project.apply({ put: [{ ...project.state.getState().project, compare }], remove: [] }, { undoable: false });
}

/** A version that is compared with itself has only its offset. */
export function matchesCuts({ compare, matchingB }: StageState): boolean {
  return !!compare?.matchCuts && matchingB !== null;
}

/** Where A's frames are in B, once Match cuts is on and has found that out. */
export function matchedCuts({ compare, matchingB }: StageState): FrameMap | undefined {
  return compare?.matchCuts ? matchingB?.match?.toOther : undefined;
}

/** Undefined while not comparing. */
export function useAssetB(): Asset | undefined {
  const { stage, project } = useReview();
  const assetBId = useStore(stage.state, ({ compare }) => compare?.assetBId);
  return useStore(project.state, ({ assets }) => assets.find(({ id }) => id === assetBId));
}
