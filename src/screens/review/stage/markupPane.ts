import type { FrameRect, Rect } from '@/notes/frameRect';
import type { Pinch } from '@/notes/tools/pointers';
import type { FrameIndex } from '@/time/frames';
import type { Review } from '../review';
import { frameRect, pinched } from './viewport';

/** Where the version under review lies on the stage, in points. */
export interface Pane {
  frame: FrameRect;
  /** The part of the stage that its drawings may cover. */
  area: Rect;
}

/** Null while the stage has no size, or shows another version alone. */
export function markupPane({ stage }: Review): Pane | null {
  const { viewport, layout } = stage.state.getState();
  return layout && { frame: frameRect(viewport, layout), area: { ...layout.stage, x: 0, y: 0 } };
}

export function pinchStage({ stage }: Review, change: Pinch): void {
  stage.changeViewport((viewport, layout) => pinched(viewport, layout, change));
}

export interface Ghost {
  index: FrameIndex;
  /** #RRGGBB. */
  tint: string;
  opacity: number;
}

/** The frames that onion skin shows around the shown one. */
export function ghostsOf(_review: Review): Ghost[] {
  return [];
}
