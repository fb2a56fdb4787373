import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { inFrameOrder } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useDesk, useMarkup } from '../review';
import { NoteRow } from './NoteRow';
import { useCurrentInSight } from './useCurrentInSight';

const EMPTY_TEXT = {
  all: 'No notes yet. Write one below, or choose Pin and tap the picture.',
  open: 'No open notes.',
  resolved: 'No resolved notes.',
};

const renderRow = ({ item }: { item: Note }): ReactElement => <NoteRow note={item} />;

/** Not a FlashList: screen readers and the Tab key would meet its recycled rows out of frame order. */
export function NoteList(): ReactElement {
  const { notes } = useMarkup();
  const filter = useDesk(({ scope, resolvedOnly }) => (resolvedOnly ? 'resolved' : scope));
  const listed = useMemo(
    () => inFrameOrder(notes.filter(({ status }) => filter === 'all' || status === filter)),
    [notes, filter],
  );

  const following = useCurrentInSight(listed);

  return (
    <FlatList
      {...following}
      data={listed}
      // A browser reports no layout for a row that has only moved, so such a row is made anew.
      keyExtractor={({ id }, position) => `${position} ${id}`}
      renderItem={renderRow}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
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
