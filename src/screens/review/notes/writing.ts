import { coversFrame, deleteNotes, isBlank, newNote, rewriteNote } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { markupOf, type Review } from '../review';

function noteById(review: Review, noteId: string | null): Note | undefined {
  return noteId === null ? undefined : markupOf(review).notes.find(({ id }) => id === noteId);
}

export function writingNoteOf(review: Review): Note | undefined {
  return noteById(review, review.desk.getState().writingNoteId);
}

/** Counts the spells of writing. Each undoes as one, apart from an earlier spell on the same note. */
let spell = 0;

const mergeKey = (): string => `writing ${spell}`;

/** Stores each keystroke, so that there is never a draft to lose. The first one makes a note on the frame shown. */
export function write(review: Review, text: string): void {
  const { project, player, desk } = review;
  const note = writingNoteOf(review);
  if (note) return project.apply(rewriteNote(note, text), { mergeKey: mergeKey() });
  const draft = { index: player.pause(), label: desk.getState().label, text, pinAt: null };
  const created = newNote(markupOf(review), project.author, draft);
  desk.setState({ writingNoteId: created.id });
  project.apply({ put: [created], remove: [] }, { mergeKey: mergeKey() });
}

export function finishWriting({ desk }: Review): void {
  desk.setState({ writingNoteId: null });
}

/** Brings up the Note field for whichever note is being written, and tidies up after it. Returns a way to stop. */
export function followWriting(review: Review): () => void {
  const { desk, player, project } = review;
  let textAtStart: string | undefined;
  const stopDesk = desk.subscribe(({ writingNoteId }, previous) => {
    if (writingNoteId === previous.writingNoteId) return;
    const left = noteById(review, previous.writingNoteId);
    if (left && isBlank(markupOf(review), left))
      project.apply(deleteNotes(markupOf(review), [left.id]), { mergeKey: mergeKey() });
    spell += 1;
    textAtStart = writingNoteOf(review)?.text;
    if (writingNoteId === null) return;
    const resolvedOnly = desk.getState().resolvedOnly && writingNoteOf(review)?.status === 'resolved';
    desk.setState({ wantsNoteField: true, notesOpen: true, fullScreen: false, resolvedOnly });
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
