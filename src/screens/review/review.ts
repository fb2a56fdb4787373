import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Library } from '@/library/library';
import type { OpenProject } from '@/library/openProject';
import type { Asset } from '@/library/records';
import type { Clip } from '@/media/clip';
import type { LoopMode, Player } from '@/media/playback/playerState';
import type { Label, Markup, Scope } from '@/notes/records';
import type { FrameIndex } from '@/time/frames';
import type { Timeline } from '@/time/timeline';
import type { StageControl } from './stage/stageControl';

export type SheetName = 'goTo' | 'playback' | 'label' | 'export' | 'more' | 'timing' | 'keys' | 'note';

/** The choices that the stage, the notes panel and the transport share. */
export interface Desk {
  /** For new notes and pins. */
  label: Label;
  /** The note being written. Setting it focuses the Note field, and new drawings on its frames belong to it. */
  writingNoteId: string | null;
  /** Which notes' pins and drawings show. */
  scope: Scope;
  /** The name of the sheet or menu that is open over Review. */
  sheet: SheetName | null;
  /** Only the stage and the transport show. */
  fullScreen: boolean;
  notesOpen: boolean;
  /** The Notes panel lists resolved notes alone. */
  resolvedOnly: boolean;
  /** The note whose menu the 'note' sheet shows. */
  menuNoteId: string | null;
  /** Asks the Note field to take the focus; the field clears it. */
  wantsNoteField: boolean;
  /** A field outside any sheet has the focus. */
  typing: boolean;
  /** The reviewer chose not to give a name for now. */
  nameDeclined: boolean;
  /** The speed that Play uses, times the clip's rate. */
  pace: number;
  loop: LoopMode;
  muted: boolean;
}

/** One version under review. */
export interface Review {
  library: Library;
  project: OpenProject;
  assetId: string;
  clip: Clip;
  player: Player;
  desk: StoreApi<Desk>;
  stage: StageControl;
}

export const ReviewContext = createContext<Review | null>(null);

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
