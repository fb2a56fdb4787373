import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { deleteNotes, relabelNote, restoreNote } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showError, showMessage } from '@/ui/toast';
import { LabelChoices } from './labels';
import { describeNote } from './NoteSummary';
import { markupOf, useDesk, useMarkup, useReview, useTimeline, type Review } from '../review';

function deleteNote(review: Review, note: Note): void {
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

export function NoteSheet({ onClose }: { onClose(): void }): ReactElement | null {
  const review = useReview();
  const timeline = useTimeline();
  const noteId = useDesk(({ menuNoteId }) => menuNoteId);
  const note = useMarkup().notes.find(({ id }) => id === noteId);
  if (!note) return null;

  const closeAnd = (act: () => void): void => {
    onClose();
    act();
  };
  const edit = (): void => {
    review.player.seek(note.index);
    review.desk.setState({ writingNoteId: note.id, wantsNoteField: true });
  };
  const title = describeNote(note, timeline.numberOf(note.index)).replace(/^./, (first) => first.toUpperCase());

  return (
    <Sheet title={title} width={380} onClose={onClose}>
      {note.reviewer !== '' && <Text tone="secondary">By {note.reviewer}</Text>}
      <View>
        <Row name="Edit text" icon={Pencil} onPress={() => closeAnd(edit)} />
        <Row name="Delete note" icon={Trash} danger onPress={() => closeAnd(() => deleteNote(review, note))} />
      </View>
      <LabelChoices
        chosen={note.label}
        onChoose={(label) => closeAnd(() => review.project.apply(relabelNote(note, label)))}
      />
    </Sheet>
  );
}
