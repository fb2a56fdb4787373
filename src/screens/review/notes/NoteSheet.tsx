import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newReply, noteById, relabelNote, reorderNote, siblingsOf } from '@/notes/noteRules';
import { LABELS } from '@/notes/records';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { OriginRow } from '../carry/NoteOrigin';
import { useDesk, useMarkup, useReview } from '../review';
import type { SheetProps } from '../sheets/sheetProps';
import { deleteNote } from './deleteNote';
import { LabelDot, useLabelNames } from './labels';
import { capitalised, useNoteName } from './places';
import { RangeFields } from './RangeFields';
import { Replies, byline } from './Replies';

export function NoteSheet({ onClose }: SheetProps): ReactElement | null {
  const review = useReview();
  const { project, player, desk } = review;
  const markup = useMarkup();
  const nameOf = useNoteName();
  const labelNames = useLabelNames();
  const [draft, setDraft] = useState('');
  const noteId = useDesk(({ menuNoteId }) => menuNoteId);
  const note = noteById(markup, noteId);
  if (!note) return null;

  const send = (): void => {
    if (draft.trim()) project.apply({ put: [newReply(note, project.author, draft.trim())], remove: [] });
    setDraft('');
  };
  // Like a note, a reply is never a draft that could be lost.
  const closeAnd = (act?: () => void): void => {
    send();
    onClose();
    act?.();
  };
  const edit = (): void => {
    player.seek(note.index);
    desk.setState({ writingNoteId: note.id, wantsNoteField: true });
  };
  const siblings = siblingsOf(markup, note);
  const position = siblings.indexOf(note);
  const move = (by: -1 | 1): void => project.apply(reorderNote(markup, note, by));

  return (
    <Sheet
      title={capitalised(nameOf(note))}
      width={440}
      onClose={() => closeAnd()}
      actions={
        <>
          <Button
            name="Delete note"
            text="Delete note"
            icon={Trash}
            look="danger"
            onPress={() => closeAnd(() => deleteNote(review, note))}
          />
          <Button name="Edit text" text="Edit text" icon={Pencil} look="filled" onPress={() => closeAnd(edit)} />
        </>
      }
    >
      <View>
        {note.text !== '' && <Text selectable>{note.text}</Text>}
        <Text variant="caption" tone="secondary">
          {byline(note)}
        </Text>
      </View>
      <OriginRow note={note} onLeave={() => closeAnd()} />
      <Replies note={note} draft={draft} onDraft={setDraft} onSend={send} />
      <RangeFields key={`${note.index} ${note.lastIndex}`} note={note} />
      <View style={styles.line}>
        <Text variant="label" numberOfLines={2} style={styles.fill}>
          {labelNames[note.label]}
        </Text>
        {LABELS.map((label) => (
          <Button
            key={label}
            name={labelNames[label]}
            on={label === note.label}
            onPress={() => closeAnd(() => project.apply(relabelNote(note, label)))}
          >
            <LabelDot label={label} />
          </Button>
        ))}
      </View>
      {siblings.length > 1 && (
        <View style={styles.line}>
          <Text variant="label" style={styles.fill}>
            Listed {position + 1} of {siblings.length} here
          </Text>
          <Button name="Move up" icon={ArrowUp} disabled={position === 0} onPress={() => move(-1)} />
          <Button
            name="Move down"
            icon={ArrowDown}
            disabled={position === siblings.length - 1}
            onPress={() => move(1)}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
