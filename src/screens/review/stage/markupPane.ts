import type { FrameRect, Rect } from '@/notes/frameRect';
import type { ScreenPoint } from '@/notes/geometry';
import type { Pinch } from '@/notes/tools/pointers';
import { ghostStyle } from '@/render/look';
import type { FrameIndex } from '@/time/frames';
import type { Review } from '../review';
import { onionNeighbours, onionReachOf } from './onion';
import { paneAt, panesOf } from './panes';
import { pinched } from './viewport';

/** Where the version under review lies on the stage, in points. */
export interface Pane {
  frame: FrameRect;
  /** The part of the stage that its drawings may cover. */
  area: Rect;
}

/** Null while the stage has no size, or shows another version alone. */
export function markupPane({ stage }: Review): Pane | null {
  const pane = panesOf(stage.state.getState()).find(({ side }) => side === 'a');
  return pane ? { frame: pane.frame, area: pane.area } : null;
}

export function pinchStage({ stage }: Review, { from, to, factor }: Pinch): void {
  const pane = paneAt(stage.state.getState(), from);
  if (!pane) return;
  const inPane = ({ x, y }: ScreenPoint): ScreenPoint => ({ x: x - pane.area.x, y: y - pane.area.y });
  stage.changeViewport((viewport, layout) => pinched(viewport, layout, { from: inPane(from), to: inPane(to), factor }));
}

export interface Ghost {
  index: FrameIndex;
  /** #RRGGBB. */
  tint: string;
  opacity: number;
}

/** The frames whose marks onion skin shows: those of its pictures, and the nearest ones even within a hold. */
export function ghostsOf({ player, stage, clip }: Review): Ghost[] {
  const { shown } = player.state.getState();
  if (!shown) return [];
  const pictured = shown.companions.flatMap(({ role, index }) => (role === 'b' ? [] : [{ place: role, index }]));
  const nearest = onionNeighbours(shown.index, onionReachOf(stage.state.getState()), clip.facts.frameCount);
  const places = new Map([...nearest, ...pictured].map(({ index, place }) => [index, place]));
  return [...places].map(([index, place]) => ({ index, ...ghostStyle(place) }));
}
