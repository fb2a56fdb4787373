import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Layout, Viewport } from './viewport';

export interface StageState {
  viewport: Viewport;
  /** Null while the stage has no size. */
  layout: Layout | null;
}

export interface StageControl {
  readonly state: StoreApi<StageState>;
  /** Does nothing while the stage has no size. */
  changeViewport(change: (viewport: Viewport, layout: Layout) => Viewport): void;
}

export function createStageControl(): StageControl {
  const state = createStore<StageState>(() => ({ viewport: 'fit', layout: null }));
  return {
    state,
    changeViewport(change) {
      const { viewport, layout } = state.getState();
      if (layout) state.setState({ viewport: change(viewport, layout) });
    },
  };
}
