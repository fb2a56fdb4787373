import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Library } from '@/library/library';
import type { OpenProject } from '@/library/openProject';
import type { Asset } from '@/library/records';
import type { Clip } from '@/media/clip';
import type { Player } from '@/media/playback/playerState';
import type { Markup } from '@/notes/records';
import type { FrameIndex, FrameRange } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import type { Desk } from './desk';
import type { StageControl } from './stage/stageControl';
import type { ToolState } from './tools/toolState';

/** One version under review. */
export interface Review {
  library: Library;
  project: OpenProject;
  assetId: string;
  clip: Clip;
  player: Player;
  desk: StoreApi<Desk>;
  stage: StageControl;
  tools: StoreApi<ToolState>;
}

export const ReviewContext = createContext<Review | null>(null);

/** Calls the listener whenever one of the review's stores changes. Returns the function that stops it. */
export function onReviewChange(review: Review, listener: () => void): () => void {
  const { project, player, desk, stage, tools, library } = review;
  const stores = [project.state, player.state, desk, stage.state, tools, library.settings];
  const stops = stores.map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

export function useReview(): Review {
  return use(ReviewContext)!;
}

type Version = Pick<Review, 'project' | 'assetId'>;

export function assetOf({ project, assetId }: Version): Asset {
  return project.state.getState().assets.find(({ id }) => id === assetId)!;
}

export function markupOf({ project, assetId }: Version): Markup {
  return project.state.getState().markup[assetId];
}

export function timelineOf(review: Version & Pick<Review, 'clip'>): Timeline {
  return review.clip.timeline(assetOf(review).timing);
}

/** In to Out, or the whole clip where they are not set or Out is before In. */
export function playRangeOf(review: Version): FrameRange {
  const { inIndex, outIndex, facts } = assetOf(review);
  const whole = { first: 0, last: facts.frameCount - 1 };
  const marked = { first: inIndex ?? whole.first, last: outIndex ?? whole.last };
  return marked.last < marked.first ? whole : marked;
}

export function useAsset(): Asset {
  const review = useReview();
  return useStore(review.project.state, () => assetOf(review));
}

export function useMarkup(): Markup {
  const review = useReview();
  return useStore(review.project.state, () => markupOf(review));
}

export function useTimeline(): Timeline {
  const review = useReview();
  return useStore(review.project.state, () => timelineOf(review));
}

/** Re-renders on every frame of playback, so keep it in small leaves. */
export function useShownIndex(): FrameIndex | null {
  return useStore(useReview().player.state, ({ shown }) => shown?.index ?? null);
}

export function useDesk<T>(select: (desk: Desk) => T): T {
  return useStore(useReview().desk, select);
}

/** Set-up is not undoable: Undo is for notes and drawings. */
export function changeAsset(review: Version, changes: Partial<Asset>): void {
  review.project.apply({ put: [{ ...assetOf(review), ...changes }], remove: [] }, { undoable: false });
}
