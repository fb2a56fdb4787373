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
    const { assets, project: record } = project.state.getState();
    const version = assets.find(({ id }) => id === note.assetId);
    if (version) project.apply(restoreNote(markupOf({ project, assetId: version.id }), before, note));
    project.close();
    if (!version) showError('The note’s version has been removed.');
    else if (version.id !== record.currentAssetId) showMessage(`The note is back on ${version.name}.`);
  };
  showMessage('Note deleted.', { name: 'Undo delete', run: () => void restore().catch(showError) });
}
