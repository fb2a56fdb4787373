import GitMerge from 'lucide-react-native/icons/git-merge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { picker } from '@/platform/picker/picker';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/toast';
import { offerMerge } from '../../merge/mergeQueue';
import { useLayout } from '../layout/useLayout';
import { markupOf, useDesk, useReview, type Review } from '../review';
import type { Listing } from './useListed';
import { useTyping } from './useTyping';
import { finishWriting } from './writing';

function pickAndMerge(review: Review): void {
  const { projectId, assetId } = markupOf(review);
  finishWriting(review);
  review.player.pause();
  picker.pickFiles().then((files) => offerMerge(files, { from: { projectId, assetId } }), showError);
}

/** A second tap on the chosen status lists all notes again. */
function Filters({ filter, counts }: Listing): ReactElement {
  const { desk } = useReview();
  const [openOnly, resolvedOnly] = [filter.status === 'open', filter.status === 'resolved'];
  const narrowings = filter.labels.length + filter.reviewers.length;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip
        name="Open"
        text={`Open ${counts.open}`}
        on={openOnly}
        onPress={() => desk.setState({ scope: openOnly ? 'all' : 'open', resolvedOnly: false })}
      />
      <Chip
        name="Resolved"
        text={`Resolved ${counts.resolved}`}
        on={resolvedOnly}
        onPress={() => desk.setState({ scope: 'all', resolvedOnly: !resolvedOnly })}
      />
      <Chip
        name="Filter by label or reviewer"
        text={narrowings > 0 ? `Filter ${narrowings}` : 'Filter'}
        on={narrowings > 0}
        onPress={() => desk.setState({ sheet: 'noteFilters' })}
      />
    </ScrollView>
  );
}

function SearchBar({ onFocusChange }: { onFocusChange(focused: boolean): void }): ReactElement {
  const { desk } = useReview();
  const typing = useTyping(onFocusChange);
  const close = (): void => desk.setState({ search: null });
  return (
    <View style={styles.line}>
      <Field
        name="Search notes"
        bare
        icon={Search}
        placeholder="Search notes"
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        value={useDesk(({ search }) => search) ?? ''}
        onChangeText={(search) => desk.setState({ search })}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
        containerStyle={styles.search}
        {...typing}
      />
      <Button name="Close search" icon={X} shortcut="Escape" onPress={close} />
    </View>
  );
}

export function PanelHeader(props: { listing: Listing; onSearchFocus(focused: boolean): void }): ReactElement {
  const review = useReview();
  const { desk } = review;
  const { notesWidth } = useLayout();
  const searching = useDesk(({ search }) => search !== null);
  const choosing = useDesk(({ chosenNoteIds }) => chosenNoteIds !== null);
  const filters = <Filters {...props.listing} />;
  // Below the stage the panel is wide and low, so the filters take the title's place.
  const oneLine = notesWidth === null && !searching;
  const toggleChoosing = (): void => {
    finishWriting(review);
    desk.setState({ chosenNoteIds: choosing ? null : [] });
  };
  const chooseButton = <Button name="Choose several notes" icon={ListChecks} on={choosing} onPress={toggleChoosing} />;
  return (
    <View style={!oneLine && styles.roomy}>
      {searching ? (
        <View style={styles.line}>
          <SearchBar onFocusChange={props.onSearchFocus} />
          {chooseButton}
        </View>
      ) : (
        <View style={styles.line}>
          {oneLine ? (
            filters
          ) : (
            <Text variant="heading" role="heading" style={styles.title}>
              Notes
            </Text>
          )}
          <Button name="Search" icon={Search} onPress={() => desk.setState({ search: '' })} />
          {chooseButton}
          <Button name="Merge notes" icon={GitMerge} onPress={() => pickAndMerge(review)} />
        </View>
      )}
      {!oneLine && <View style={styles.line}>{filters}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingTop: 4 },
  line: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: 14 },
  chips: { gap: 6, paddingLeft: 14 },
  search: { flex: 1, marginLeft: 14 },
});
