import type { SkTypeface } from '@shopify/react-native-skia';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { pointOn } from '@/notes/arcs';
import { drawingsOn } from '@/notes/noteRules';
import type { Arc, Drawing, Edit } from '@/notes/records';
import type { Marks } from '@/notes/tools/tool';
import type { Painting, PaintLayerHandle } from '@/platform/layers/port';
import { lettering } from '@/platform/lettering/lettering';
import { StagePainter } from '@/render/stagePainter';
import { markupOf, onReviewChange, type Review } from '../review';
import { ghostsOf, markupPane } from '../stage/markupPane';
import { NearImages } from './nearImages';
import { shownMarks } from './shownMarks';
import { stretchingLayer } from './stretchingLayer';

/** From the bottom: stored drawings and arcs; what a pointer is changing; pins and handles. */
export type MarkupLayers<T> = Record<'saved' | 'live' | 'top', T>;

const SELECTED = '#333333';

/** Images have no ghosts, as they would hide the picture. Nor has what holds over the shown frame too. */
function ghostPaintings(review: Review, painter: StagePainter): Painting[] {
  const ghosts = ghostsOf(review);
  if (ghosts.length === 0) return [];
  const seen = new Set(shownMarks(review).drawings);
  // The nearest frame gives a held drawing its tint, and lies on top.
  return [...ghosts]
    .sort((a, b) => b.opacity - a.opacity)
    .map(({ index, tint, opacity }) =>
      drawingsOn(markupOf(review), index, review.desk.getState().scope)
        .filter((drawing) => drawing.type !== 'image' && !seen.has(drawing) && seen.add(drawing))
        .flatMap((drawing) => painter.ghost(drawing, tint, opacity)),
    )
    .reverse()
    .flat();
}

function topPaintings(review: Review, painter: StagePainter, { drawings, arcs, pins }: Marks): Painting[] {
  const { selection, label, tool } = review.tools.getState();
  const { writingNoteId } = review.desk.getState();
  const { index } = review.player.state.getState().shown!;
  const selected = drawings.find(({ id }) => id === selection?.id);

  function rings(arc: Arc): Painting[] {
    const current = pointOn(arc, index);
    const picked = tool === 'select' && arc.id === selection?.id ? arc.points : [];
    return [
      ...(current ? painter.ring(current, arc.color) : []),
      ...picked
        .filter((point) => point.index === (selection?.index ?? point.index))
        .flatMap((point) => painter.ring(point, SELECTED)),
    ];
  }

  return [
    ...pins.flatMap((pin) => painter.pin(pin, pin.id === writingNoteId)),
    ...arcs.flatMap(rings),
    ...(selected ? painter.selection(selected) : label ? painter.ring(label.points[0], label.color) : []),
  ];
}

/**
 * Draws inside the stores' listeners, so that picture and drawings change in one display frame, and React has no part
 * in it. Returns the function that stops it.
 */
export function keepMarkupDrawn(
  review: Review,
  drafts: StoreApi<Edit | null>,
  layers: MarkupLayers<PaintLayerHandle>,
  typeface: SkTypeface,
): () => void {
  const images = new NearImages(review.project, update);
  const saved = stretchingLayer(review, layers.saved);
  const drawn: Record<'live' | 'top', Painting[]> = { live: [], top: [] };
  let view: { key: string; painter: StagePainter } | undefined;

  function paintings(): MarkupLayers<Painting[]> {
    const pane = markupPane(review);
    const { shown } = review.player.state.getState();
    if (!pane || !shown) return { saved: [], live: [], top: [] };
    const key = JSON.stringify(pane);
    if (view?.key !== key) {
      const scene = { frame: pane.frame, size: review.clip.facts, scale: 1, typeface, lettering };
      view = { key, painter: new StagePainter(scene, pane.area) };
    }
    const { painter } = view;
    const draft = drafts.getState();
    const marks = shownMarks(review, draft);
    const stored = markupOf(review).drawings;
    images.keep(marks.drawings, stored, shown.index);

    function paint(mark: Drawing | Arc): Painting[] {
      if (mark.kind === 'arc') return painter.arc(mark);
      const picture = mark.imageName ? images.get(mark.imageName) : null;
      return picture === undefined ? [] : painter.drawing(mark, picture);
    }
    const isDraft = (mark: Drawing | Arc): boolean => draft?.put.includes(mark) ?? false;
    const paintDraft = (mark: Drawing | Arc): Painting[] =>
      mark.kind === 'drawing' && mark.type === 'stroke' && !stored.some(({ id }) => id === mark.id)
        ? painter.growingStroke(mark)
        : paint(mark);

    const all = [...marks.drawings, ...marks.arcs];
    return {
      saved: [...ghostPaintings(review, painter), ...all.filter((mark) => !isDraft(mark)).flatMap(paint)],
      live: all.filter(isDraft).flatMap(paintDraft),
      top: topPaintings(review, painter, marks),
    };
  }

  function update(): void {
    const next = paintings();
    saved.show(next.saved, drafts.getState());
    for (const name of ['live', 'top'] as const) {
      if (!shallow(next[name], drawn[name])) layers[name].show(next[name]);
      drawn[name] = next[name];
    }
  }

  update();
  const stops = [onReviewChange(review, update), drafts.subscribe(update), () => images.release(), saved.stop];
  return () => stops.forEach((stop) => stop());
}
