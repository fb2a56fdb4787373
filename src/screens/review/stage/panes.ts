import type { FrameRect, Rect } from '@/notes/frameRect';
import type { ScreenPoint } from '@/notes/geometry';
import { fitted, partOf, WHOLE } from '@/notes/placing';
import type { StageState } from './stageControl';
import { frameRect, matching, type Layout } from './viewport';

export type Side = 'a' | 'b';

/** In points. */
export interface StagePane {
  side: Side;
  /** The part of the stage in which its picture is fitted, zoomed and panned. */
  area: Rect;
  /** The part of `area` that a wipe leaves to it. */
  visible: Rect;
  /** Where its whole picture lies. A wipe's B has A's frame, and its own place in that. */
  frame: FrameRect;
}

/** Between two panes, in points. */
const GUTTER = 2;

/** The layout of each pane. They share one viewport, which locks their zoom and pan. */
export function paneLayout({ layout, view, compare }: StageState): Layout | null {
  if (!layout) return null;
  const { width, height } = layout.stage;
  const half = (length: number): number => Math.max(1, Math.floor((length - GUTTER) / 2));
  const stage = {
    width: compare?.mode === 'side' ? half(width) : width,
    height: compare?.mode === 'stacked' ? half(height) : height,
  };
  return { ...layout, stage, mirrored: view.mirror };
}

function overlaid({ compare }: StageState): boolean {
  return compare?.mode === 'wipe' || compare?.mode === 'diff';
}

/** A's first. None while the stage has no size. */
export function panesOf(state: StageState): StagePane[] {
  const layout = paneLayout(state);
  if (!layout) return [];
  const { compare, flipped, viewport, clipB } = state;
  const { width, height } = layout.stage;
  const layoutB = clipB && !overlaid(state) ? { ...layout, picture: clipB.facts } : layout;
  const frames = { a: frameRect(viewport, layout), b: frameRect(matching(viewport, layout, layoutB), layoutB) };
  const pane = (side: Side, x = 0, y = 0): StagePane => {
    const [area, frame] = [{ x, y, width, height }, frames[side]];
    return { side, area, visible: area, frame: { ...frame, x: frame.x + x, y: frame.y + y } };
  };
  switch (compare?.mode) {
    case 'side':
      return [pane('a'), pane('b', width + GUTTER, 0)];
    case 'stacked':
      return [pane('a'), pane('b', 0, height + GUTTER)];
    case 'wipe': {
      const divider = Math.round(compare.wipePos * width);
      return [
        { ...pane('a'), visible: { x: 0, y: 0, width: divider, height } },
        { ...pane('b'), visible: { x: divider, y: 0, width: width - divider, height } },
      ];
    }
    case 'flip':
      return [pane(flipped ? 'b' : 'a')];
    default:
      return [pane('a')];
  }
}

export function paneAt(state: StageState, { x, y }: ScreenPoint): StagePane | undefined {
  const [first, second] = panesOf(state);
  return second && x >= second.visible.x && y >= second.visible.y ? second : first;
}

/** Laid over A, B keeps its own shape, as large as fits. The result is in fractions of its pane's frame. */
export function placeOfB(state: StageState): Rect {
  const { layout, clipB } = state;
  return layout && clipB && overlaid(state) ? fitted(clipB.facts, layout.picture) : WHOLE;
}

/** Where the pane's own picture lies. */
export function pictureFrame(state: StageState, { side, frame }: StagePane): FrameRect {
  return side === 'a' ? frame : partOf(frame, placeOfB(state));
}
