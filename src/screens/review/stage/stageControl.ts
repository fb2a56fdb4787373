import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ExposureSheet } from '@/analysis/exposureSheet';
import type { Clip } from '@/media/clip';
import type { CompareSetup } from '@/notes/compareSetup';
import type { PicturePoint } from '@/notes/geometry';
import type { SharpPatch } from '../pages/sharpPage';
import type { Matching } from '../versions/match';
import { paneLayout, type Side } from './panes';
import { PLAIN_VIEW, type Switch, type View } from './view';
import type { Layout, Viewport } from './viewport';

export interface StageState {
  viewport: Viewport;
  /** Of the whole stage. Null while it has no size. */
  layout: Layout | null;
  view: View;
  /** The switch whose options show above the stage. */
  options: Switch | null;
  /** The pixel readout's place in A's picture, and the pane that shows it. */
  probe: { side: Side; at: PicturePoint };
  /** Null while not comparing. */
  compare: CompareSetup | null;
  /** Whether the flip shows B. */
  flipped: boolean;
  /** Null until B has opened, and if it cannot. */
  clipB: Clip | null;
  /** Why B did not open, for the user. */
  problemB: string | null;
  /** Null unless B is another version. */
  matchingB: Matching | null;
  /** Null until every frame has been seen, and for pages. */
  exposureSheet: ExposureSheet | null;
  /** Stands in for a PDF's page while that is zoomed. Lent until it is replaced. */
  patch: SharpPatch | null;
}

export function shownOptions({ view, options }: StageState): Switch | null {
  return options && view[options] ? options : null;
}

/** Whether a switch of the view shows its options or the timing bar. */
export function hasViewBars(state: StageState): boolean {
  return state.view.timing || shownOptions(state) !== null;
}

/** Whether bars beside the picture are taking some of its height. */
export function isCrowded(state: StageState): boolean {
  return state.compare !== null || hasViewBars(state);
}

export interface StageControl {
  readonly state: StoreApi<StageState>;
  /** `layout` is that of one pane. Does nothing while the stage has no size. */
  changeViewport(change: (viewport: Viewport, layout: Layout) => Viewport): void;
  changeView(changes: Partial<View>): void;
}

export function createStageControl(): StageControl {
  const state = createStore<StageState>(() => ({
    viewport: 'fit',
    layout: null,
    view: PLAIN_VIEW,
    options: null,
    probe: { side: 'a', at: { x: 0.5, y: 0.5 } },
    compare: null,
    flipped: false,
    clipB: null,
    problemB: null,
    matchingB: null,
    exposureSheet: null,
    patch: null,
  }));
  return {
    state,
    changeViewport(change) {
      const layout = paneLayout(state.getState());
      if (layout) state.setState(({ viewport }) => ({ viewport: change(viewport, layout) }));
    },
    changeView: (changes) => state.setState(({ view }) => ({ view: { ...view, ...changes } })),
  };
}
