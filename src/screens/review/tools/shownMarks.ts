import { arcCovers } from '@/notes/arcs';
import { edited } from '@/notes/drawings';
import { drawingsOn } from '@/notes/noteRules';
import { pinsOn } from '@/notes/pins';
import type { Arc, Drawing, Edit, Markup, Scope } from '@/notes/records';
import type { Marks } from '@/notes/tools/tool';
import type { FrameIndex } from '@/time/frames';
import { markupOf, type Review } from '../review';

const latest = new WeakMap<Markup, { index: FrameIndex; scope: Scope; drawings: Drawing[] }>();

/** Asked for on every move of a pen and every change of a store, so a clip's drawings are searched once a frame. */
function storedDrawings(markup: Markup, index: FrameIndex, scope: Scope): Drawing[] {
  const known = latest.get(markup);
  if (known?.index === index && known.scope === scope) return known.drawings;
  const drawings = drawingsOn(markup, index, scope);
  latest.set(markup, { index, scope, drawings });
  return drawings;
}

/** The marks of the frame that is shown, as `draft` would leave them. The arc being plotted shows on every frame. */
export function shownMarks(review: Review, draft: Edit | null = null): Marks {
  const { shown } = review.player.state.getState();
  if (!shown) return { drawings: [], arcs: [], pins: [] };
  const { scope } = review.desk.getState();
  const { tool, selection } = review.tools.getState();
  const markup = markupOf(review);
  const plotted = tool === 'arc' ? selection?.id : undefined;
  const drawings = edited(storedDrawings(markup, shown.index, scope), 'drawing', draft);
  return {
    // A draft stays on its own frame if the user steps away in the middle of it.
    drawings: draft ? drawingsOn({ ...markup, drawings }, shown.index, scope) : drawings,
    arcs: edited(markup.arcs, 'arc', draft).filter((arc) => arc.id === plotted || arcCovers(arc, shown.index)),
    pins: pinsOn(edited(markup.notes, 'note', draft), shown.index, scope),
  };
}

/** A selection counts only while it is on the stage, so that nothing is changed out of sight. */
export function selectedMark(review: Review): Drawing | Arc | undefined {
  const { selection } = review.tools.getState();
  if (!selection) return undefined;
  const { drawings, arcs } = shownMarks(review);
  return [...drawings, ...arcs].find(({ id }) => id === selection.id);
}
