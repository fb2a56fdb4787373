import { coversFrame, deleteNotes, isBlank, newNote, noteById, rewriteNote, type NoteDraft } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { NO_FILTERS } from '../desk';
import { markupOf, type Review } from '../review';

export function writingNoteOf(review: Review): Note | undefined {
  return noteById(markupOf(review), review.desk.getState().writingNoteId);
}

/** Counts the spells of writing. Each undoes as one, apart from an earlier spell on the same note. */
let spell = 0;

const mergeKey = (): string => `writing ${spell}`;

/** Pauses, and begins a note on the frame shown. It undoes as one with the words that follow. */
export function startNote(review: Review, content: Pick<NoteDraft, 'text' | 'pinAt'>): void {
  const { project, player, desk } = review;
  finishWriting(review);
  const draft = { ...content, index: player.pause(), label: desk.getState().label };
  const note = newNote(markupOf(review), project.author, draft);
  // No filter may hide the note that is being made.
  desk.setState({ ...NO_FILTERS, writingNoteId: note.id });
  project.apply({ put: [note], remove: [] }, { mergeKey: mergeKey() });
}

/** Stores each keystroke, so that there is never a draft to lose. */
export function write(review: Review, text: string): void {
  const note = writingNoteOf(review);
  if (note) review.project.apply(rewriteNote(note, text), { mergeKey: mergeKey() });
  else startNote(review, { text, pinAt: null });
}

export function finishWriting({ desk }: Review): void {
  desk.setState({ writingNoteId: null });
}

/** Brings up the Note field for whichever note is being written, and tidies up after it. Returns a way to stop. */
export function followWriting(review: Review): () => void {
  const { desk, player, project } = review;
  let textAtStart = '';
  const stopDesk = desk.subscribe(({ writingNoteId }, previous) => {
    if (writingNoteId === previous.writingNoteId) return;
    const left = noteById(markupOf(review), previous.writingNoteId);
    if (left && isBlank(markupOf(review), left))
      project.apply(deleteNotes(markupOf(review), [left.id]), { mergeKey: mergeKey() });
    spell += 1;
    textAtStart = writingNoteOf(review)?.text ?? '';
    if (writingNoteId === null) return;
    const resolvedOnly = desk.getState().resolvedOnly && writingNoteOf(review)?.status === 'resolved';
    desk.setState({ wantsNoteField: true, notesOpen: true, fullScreen: false, chosenNoteIds: null, resolvedOnly });
  });
  // A half-written note waits while the reviewer looks around. An untouched one must not collect another frame's words.
  const stopPlayer = player.state.subscribe(({ target }) => {
    const note = writingNoteOf(review);
    if (note && note.text === textAtStart && !coversFrame(note, target)) finishWriting(review);
  });
  return () => {
    finishWriting(review);
    stopDesk();
    stopPlayer();
  };
}
