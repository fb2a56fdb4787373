import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { useDesk, useMarkup, useReview } from '../review';
import { NamePrompt } from './NamePrompt';
import { NoteField } from './NoteField';
import { NoteList } from './NoteList';

/** A second tap on the chosen chip lists all notes again. */
function Filters(): ReactElement {
  const { desk } = useReview();
  const { notes } = useMarkup();
  const openOnly = useDesk(({ scope }) => scope === 'open');
  const resolvedOnly = useDesk((state) => state.resolvedOnly);
  const openCount = notes.filter(({ status }) => status === 'open').length;
  return (
    <ChipRow>
      <Chip
        name="Open"
        text={`Open ${openCount}`}
        on={openOnly}
        onPress={() => desk.setState({ scope: openOnly ? 'all' : 'open', resolvedOnly: false })}
      />
      <Chip
        name="Resolved"
        text={`Resolved ${notes.length - openCount}`}
        on={resolvedOnly}
        onPress={() => desk.setState({ scope: 'all', resolvedOnly: !resolvedOnly })}
      />
    </ChipRow>
  );
}

export function NotesPanel({ fieldsOnly }: { fieldsOnly: boolean }): ReactElement {
  return (
    <>
      <View style={[styles.list, fieldsOnly && styles.hidden]}>
        <View style={styles.header}>
          <Text variant="heading" role="heading">
            Notes
          </Text>
          <Filters />
        </View>
        <NoteList />
      </View>
      <NamePrompt />
      <NoteField />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 2,
    paddingHorizontal: 14,
  },
});
