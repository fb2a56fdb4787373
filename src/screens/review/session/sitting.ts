import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Desk } from '../desk';
import type { Review } from '../review';
import { PLAIN_VIEW, type View } from '../stage/view';
import { followPlayThrough } from '../versions/shots';

interface SittingState {
  /** The shot that was asked for last. The one on screen may still be the one before. */
  projectId: string;
  /** The playlist that Review was opened from. */
  playlistId: string | undefined;
  /** When a shot ends, the next one plays. */
  playThrough: boolean;
  /** The shot that is opening is to play at once. */
  rolling: boolean;
  /** How the last Review was arranged. */
  desk: Partial<Desk>;
  view: View;
}

/** One visit to the Review screen. It outlasts the Reviews of the shots and versions that are seen in it. */
export interface Sitting {
  state: StoreApi<SittingState>;
  show(shot: { projectId: string; playlistId: string }): void;
  /** Closes the Review, does the work, and opens it again. */
  whileClosed(work: () => Promise<void>): void;
}

export function createSitting(
  start: Pick<SittingState, 'projectId' | 'playlistId' | 'playThrough'>,
  actions: Omit<Sitting, 'state'>,
): Sitting {
  return {
    ...actions,
    state: createStore<SittingState>(() => ({ ...start, rolling: start.playThrough, desk: {}, view: PLAIN_VIEW })),
  };
}

export const SittingContext = createContext<Sitting | null>(null);

export function useSitting(): Sitting {
  return use(SittingContext)!;
}

/** Keeps the Review's arrangement for the next, and plays on if it should. Returns the function that parts them. */
export function joinSitting(review: Review, sitting: Sitting): () => void {
  const stopKeeping = review.desk.subscribe(({ label, fullScreen, notesOpen, nameDeclined, pace, loop, muted }) =>
    sitting.state.setState({ desk: { label, fullScreen, notesOpen, nameDeclined, pace, loop, muted } }),
  );
  const stopViewing = review.stage.state.subscribe(
    ({ view }, before) => view !== before.view && sitting.state.setState({ view }),
  );
  const stopFollowing = followPlayThrough(review, sitting);
  return () => {
    stopKeeping();
    stopViewing();
    stopFollowing();
  };
}
