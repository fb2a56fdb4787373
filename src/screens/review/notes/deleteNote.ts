import { deleteNotes, restoreNote } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { showError, showMessage } from '@/ui/toast';
import { markupOf, type Review } from '../review';

export function deleteNote(review: Review, note: Note): void {
  const before = markupOf(review);
  review.project.apply(deleteNotes(before, [note.id]));
  // The toast outlives this screen, so it opens the project for itself.
  const restore = async (): Promise<void> => {
    const project = await review.library.openProject(note.projectId);
    project.apply(restoreNote(markupOf({ project, assetId: note.assetId }), before, note));
    project.close();
  };
  showMessage('Note deleted.', { name: 'Undo delete', run: () => void restore().catch(showError) });
}
