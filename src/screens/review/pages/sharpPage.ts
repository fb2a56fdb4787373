import { shallow } from 'zustand/vanilla/shallow';
import { pagesOf } from '@/media/pdf/pdfClip';
import { cellsWithin, type FrameRect, type Rect } from '@/notes/frameRect';
import type { PageView } from '@/platform/pdf/port';
import type { Picture } from '@/platform/pictures/port';
import type { FrameIndex } from '@/time/frames';
import { onReviewChange, type Review } from '../review';
import { markupPane } from '../stage/markupPane';

/** How long the view must rest before the page is drawn again. */
const REST_MS = 120;
/** In points: drawn beyond the stage's edges, so that a small pan stays sharp. */
const MARGIN = 64;
/** In points; absorbs rounding at a page's edge. */
const SLACK = 0.5;

/** The part of a PDF's page that is on the stage, drawn at the screen's own resolution. */
export interface SharpPatch extends Required<PageView> {
  picture: Picture;
}

/** Where a patch lies, given where its whole frame does. Null unless it is of that page and covers all of `bounds`. */
export function placePatch(
  patch: SharpPatch | null,
  index: FrameIndex,
  frame: FrameRect,
  bounds: Rect,
): { picture: Picture; frame: FrameRect } | null {
  if (patch?.index !== index) return null;
  const { region, picture } = patch;
  const [across, down] = [frame.width / patch.frame.width, frame.height / patch.frame.height];
  const left = frame.mirrored ? patch.frame.width - region.x - region.width : region.x;
  const [x, y] = [frame.x + left * across, frame.y + region.y * down];
  const [width, height] = [region.width * across, region.height * down];
  const spare = [
    bounds.x - x,
    bounds.y - y,
    x + width - bounds.x - bounds.width,
    y + height - bounds.y - bounds.height,
  ];
  return Math.min(...spare) < -SLACK ? null : { picture, frame: { ...frame, x, y, width, height } };
}

/** Null while the clip's own picture is fine enough. */
function viewWanted(review: Review): Required<PageView> | null {
  const index = review.player.state.getState().shown?.index;
  const pixelRatio = review.stage.state.getState().layout?.pixelRatio;
  const pane = markupPane(review);
  if (index === undefined || !pixelRatio || !pane || pane.frame.width * pixelRatio <= review.clip.facts.width)
    return null;
  const { area, frame: placed } = pane;
  const frame = { width: Math.ceil(placed.width * pixelRatio), height: Math.ceil(placed.height * pixelRatio) };
  const left = placed.mirrored ? placed.x + placed.width - area.x - area.width : area.x - placed.x;
  const seen = {
    x: (left - MARGIN) * pixelRatio,
    y: (area.y - placed.y - MARGIN) * pixelRatio,
    width: (area.width + 2 * MARGIN) * pixelRatio,
    height: (area.height + 2 * MARGIN) * pixelRatio,
  };
  const region = cellsWithin(seen, frame);
  return region && { index, frame, region };
}

/** Publishes a patch whenever a zoomed PDF comes to rest. Each is lent until the next. Returns its stop function. */
export function followSharpPage(review: Review, publish: (patch: SharpPatch | null) => void): () => void {
  const pages = pagesOf(review.clip);
  if (!pages) return () => undefined;
  let held: SharpPatch | null = null;
  let asked: unknown[] = [];
  let control = new AbortController();

  function hold(patch: SharpPatch | null): void {
    const before = held;
    held = patch;
    if (before !== patch) publish(patch);
    before?.picture.release();
  }
  async function draw(view: Required<PageView>, signal: AbortSignal): Promise<void> {
    // Without a patch, the clip's own picture stays.
    const picture = signal.aborted ? null : await pages!.picture(view, signal).catch(() => null);
    if (signal.aborted) picture?.release();
    else hold(picture && { ...view, picture });
  }
  const stop = onReviewChange(review, () => {
    const view = viewWanted(review);
    const key = view ? [view.index, view.frame.width, ...Object.values(view.region)] : [];
    if (shallow(asked, key)) return;
    asked = key;
    control.abort();
    const { signal } = (control = new AbortController());
    if (view) setTimeout(() => void draw(view, signal), REST_MS);
    else hold(null);
  });
  return () => {
    stop();
    control.abort();
    hold(null);
  };
}
