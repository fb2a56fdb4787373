import { shallow } from 'zustand/vanilla/shallow';
import type { FrameRect } from '@/notes/frameRect';
import type { Edit } from '@/notes/records';
import type { Painting, PaintLayerHandle } from '@/platform/layers/port';
import { markupOf, type Review } from '../review';
import { ghostsOf, markupPane } from '../stage/markupPane';

/** In milliseconds: how long the view must rest before drawings are sharp again. */
const REST = 120;

interface StretchingLayer {
  show(paintings: readonly Painting[], draft: Edit | null): void;
  stop(): void;
}

/** While the view alone changes, as in a pinch, stretches the stored drawings rather than paint them at every step. */
export function stretchingLayer(review: Review, layer: PaintLayerHandle): StretchingLayer {
  let latest: readonly Painting[] = [];
  let painted: { frame: FrameRect; content: unknown[] } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function contentOf(frame: FrameRect, draft: Edit | null): unknown[] {
    const index = review.player.state.getState().shown?.index;
    const { scope } = review.desk.getState();
    return [markupOf(review), draft, index, scope, review.tools.getState(), ghostsOf(review).length, frame.mirrored];
  }

  return {
    show(paintings, draft) {
      if (shallow(paintings, latest)) return;
      latest = paintings;
      const pane = markupPane(review);
      const wanted = pane && { frame: pane.frame, content: contentOf(pane.frame, draft) };
      function paint(): void {
        painted = paintings.length > 0 ? wanted : null;
        layer.show(paintings);
      }
      clearTimeout(timer);
      if (!layer.stretch || !pane || !painted || !shallow(painted.content, wanted!.content)) return paint();
      layer.stretch(painted.frame, pane.frame, pane.area);
      timer = setTimeout(paint, REST);
    },
    stop: () => clearTimeout(timer),
  };
}
