import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Note } from '@/notes/records';
import { Button } from '@/ui/Button';
import { LongList } from '@/ui/LongList';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { NO_FILTERS } from '../desk';
import { useReview } from '../review';
import { NoteRow } from './NoteRow';
import { useCurrentInSight } from './useCurrentInSight';
import type { Listing } from './useListed';

const EMPTY_TEXT = {
  all: 'No notes yet. Write one below, or choose Pin and tap the picture.',
  open: 'No open notes.',
  resolved: 'No resolved notes.',
};

const renderRow = (note: Note): ReactElement => <NoteRow note={note} />;

/** A heading, lines of about 40 characters, and the reviewer's name. */
const estimate = ({ text, reviewer }: Note): number =>
  48 + 20 * (1 + Math.floor(text.length / 40)) + (reviewer ? 21 : 0);

function NothingListed({ filter }: Listing): ReactElement {
  const { desk } = useReview();
  const narrowed = filter.search.trim() !== '' || filter.labels.length + filter.reviewers.length > 0;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
      <Text tone="secondary" style={styles.words}>
        {narrowed ? 'No notes match.' : EMPTY_TEXT[filter.status]}
      </Text>
      {narrowed && <Button name="Clear search and filters" look="filled" onPress={() => desk.setState(NO_FILTERS)} />}
    </ScrollView>
  );
}

export function NoteList(listing: Listing): ReactElement {
  const { listed, filter } = listing;
  const list = useCurrentInSight(listed);
  if (listed.length === 0) return <NothingListed {...listing} />;
  // Another filter makes another list, which starts at its top.
  return <LongList key={JSON.stringify(filter)} ref={list} items={listed} estimate={estimate} renderRow={renderRow} />;
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.m, padding: space.xl },
  words: { textAlign: 'center' },
});
