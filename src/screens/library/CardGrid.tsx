import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ProjectCard } from '@/library/library';
import type { Project } from '@/library/records';
import { space, useNarrow, useShort } from '@/ui/theme';
import { useAppNavigation } from '../routes';
import { Card } from './Card';
import { StorageNote } from './StorageNote';

const NARROWEST_CARD = 280;
const NARROWEST_LOW_CARD = 340;
const GAP = 18;

interface Props {
  cards: readonly ProjectCard[];
  /** The playlist that the cards are of. */
  playlistId: string | undefined;
  onMenu(project: Project): void;
}

export function CardGrid({ cards, playlistId, onMenu }: Props): ReactElement {
  const navigation = useAppNavigation();
  const onOpen = useCallback(
    ({ id }: Project) => navigation.navigate('Review', { projectId: id, playlistId }),
    [navigation, playlistId],
  );
  const [width, setWidth] = useState(0);
  // A phone, held either way, would show only one or two full-size cards.
  const [narrow, short] = [useNarrow(), useShort()];
  const low = narrow || short;
  const columns = Math.max(1, Math.floor(width / ((low ? NARROWEST_LOW_CARD : NARROWEST_CARD) + GAP)));
  return (
    // A screen that is covered measures nothing, and keeps its layout.
    <View style={styles.grid} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      {width > 0 && (
        <FlatList
          // A list cannot change its number of columns.
          key={columns}
          numColumns={columns}
          data={cards}
          // In rows and in screens. Each card reads its thumbnail, so few are kept ready.
          initialNumToRender={low ? 8 : 4}
          maxToRenderPerBatch={4}
          windowSize={5}
          keyExtractor={({ project }) => project.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListFooterComponent={StorageNote}
          ListFooterComponentStyle={styles.cell}
          renderItem={({ item }) => (
            <View style={[styles.cell, low && styles.lowCell, { width: `${100 / columns}%` }]}>
              <Card card={item} low={low} onOpen={onOpen} onMenu={onMenu} />
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -GAP / 2 },
  cell: { paddingHorizontal: GAP / 2, paddingBottom: GAP },
  lowCell: { paddingBottom: space.s },
});
