import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PicturePoint } from '@/notes/geometry';
import type { Layout, Viewport } from './viewport';

export type ToolName = 'select' | 'pin';

export interface StageState {
  tool: ToolName;
  viewport: Viewport;
  /** Null while the stage has no size. */
  layout: Layout | null;
  /** The pin that is being dragged, and where it is for now. */
  heldPin: { noteId: string; at: PicturePoint } | null;
}

export interface StageControl {
  readonly state: StoreApi<StageState>;
  /** Does nothing while the stage has no size. */
  changeViewport(change: (viewport: Viewport, layout: Layout) => Viewport): void;
}

export function createStageControl(): StageControl {
  const state = createStore<StageState>(() => ({ tool: 'select', viewport: 'fit', layout: null, heldPin: null }));
  return {
    state,
    changeViewport(change) {
      const { viewport, layout } = state.getState();
      if (layout) state.setState({ viewport: change(viewport, layout) });
    },
  };
}
