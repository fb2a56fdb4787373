import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { coversFrame, inFrameOrder } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useDesk, useMarkup, useReview } from '../review';
import { NoteRow } from './NoteRow';

const EMPTY_TEXT = {
  all: 'No notes yet. Write one below, or choose Pin and tap the picture.',
  open: 'No open notes.',
  resolved: 'No resolved notes.',
};

const renderRow = ({ item }: { item: Note }): ReactElement => <NoteRow note={item} />;

export function NoteList(): ReactElement {
  const { player } = useReview();
  const { notes } = useMarkup();
  const filter = useDesk(({ scope, resolvedOnly }) => (resolvedOnly ? 'resolved' : scope));
  const listed = useMemo(
    () => inFrameOrder(notes.filter(({ status }) => filter === 'all' || status === filter)),
    [notes, filter],
  );

  const list = useRef<FlashListRef<Note>>(null);
  const writingNoteId = useDesk((desk) => desk.writingNoteId);
  const rowToShow = useStore(player.state, ({ shown, speed }) => {
    if (speed !== 0 || !shown) return -1;
    return listed.findIndex((note) => (writingNoteId ? note.id === writingNoteId : coversFrame(note, shown.index)));
  });
  useEffect(() => {
    if (rowToShow < 0 || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (rowToShow < startIndex || rowToShow >= endIndex)
      void list.current.scrollToIndex({ index: rowToShow, viewPosition: 0.5 });
  }, [rowToShow]);

  return (
    <FlashList
      ref={list}
      data={listed}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <Text tone="secondary" style={styles.empty}>
          {EMPTY_TEXT[notes.length === 0 ? 'all' : filter]}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { padding: space.xl, textAlign: 'center' },
});
