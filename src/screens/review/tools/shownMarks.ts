import { arcCovers } from '@/notes/arcs';
import { edited } from '@/notes/drawings';
import { drawingsOn } from '@/notes/noteRules';
import { pinsOn } from '@/notes/pins';
import type { Arc, Drawing, Edit } from '@/notes/records';
import type { Marks } from '@/notes/tools/tool';
import { markupOf, type Review } from '../review';

/** The marks of the frame that is shown, as `draft` would leave them. The arc being plotted shows on every frame. */
export function shownMarks(review: Review, draft: Edit | null = null): Marks {
  const { shown } = review.player.state.getState();
  if (!shown) return { drawings: [], arcs: [], pins: [] };
  const { scope } = review.desk.getState();
  const { tool, selection } = review.tools.getState();
  const markup = markupOf(review);
  const plotted = tool === 'arc' ? selection?.id : undefined;
  return {
    drawings: drawingsOn({ ...markup, drawings: edited(markup.drawings, 'drawing', draft) }, shown.index, scope),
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
