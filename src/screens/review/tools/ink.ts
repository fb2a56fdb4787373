import { newDrawing } from '@/notes/drawings';
import { relabelNote } from '@/notes/noteRules';
import { isInScope } from '@/notes/pins';
import { LABEL_COLORS, type Drawing, type Label } from '@/notes/records';
import { putting } from '@/notes/tools/presses';
import type { FrameIndex } from '@/time/frames';
import { writingNoteOf } from '../notes/writing';
import { markupOf, type Review } from '../review';
import { selectedMark } from './shownMarks';

export function inkColorOf({ tools, desk }: Review): string {
  return tools.getState().neutralInk ?? LABEL_COLORS[desk.getState().label];
}

/** In the chosen colour and width, with no points yet. */
export function startDrawing(review: Review, type: Drawing['type'], index: FrameIndex): Drawing {
  const writing = writingNoteOf(review);
  // A hidden note would take the drawing out of sight with it.
  const note = writing && isInScope(writing, review.desk.getState().scope) ? writing : undefined;
  const style = { color: inkColorOf(review), width: review.tools.getState().width };
  return newDrawing(markupOf(review), review.project.author, { type, index, note, ...style });
}

/** A choice of colour or width also changes what is selected or being typed. */
function restyle(review: Review, style: Pick<Drawing, 'color'> | Pick<Drawing, 'width'>): void {
  const { label } = review.tools.getState();
  if (label) review.tools.setState({ label: { ...label, ...style } });
  const mark = selectedMark(review);
  if (!mark || (mark.kind === 'arc' ? 'width' in style : mark.type === 'image')) return;
  review.project.apply(putting({ ...mark, ...style }));
}

export function chooseWidth(review: Review, width: number): void {
  review.tools.setState({ width });
  restyle(review, { width });
}

export function chooseNeutralInk(review: Review, neutralInk: string | null): void {
  review.tools.setState({ neutralInk });
  restyle(review, { color: inkColorOf(review) });
}

/** The label of the notes to come and of the one being written, and the ink with it. */
export function chooseLabelInk(review: Review, label: Label): void {
  review.desk.setState({ label });
  const note = writingNoteOf(review);
  if (note && note.label !== label) review.project.apply(relabelNote(note, label));
  chooseNeutralInk(review, null);
}

/** Ends the typing of a text label when its frame is left. Returns a way to stop. */
export function endLabelWithFrame({ player, tools }: Review): () => void {
  return player.state.subscribe(({ target }, before) => {
    if (target !== before.target && tools.getState().label) tools.setState({ label: null });
  });
}
