import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Caption } from '@/notes/speechRecords';
import { captionOn, framesOf, lastBegun, searchCaptions } from '@/speech/transcript';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useReview, useTimeline } from '../review';
import { speechDeskOf } from './speechDesk';
import { useSpoken } from './spoken';

/** Lets new rows be measured, and keeps the list still under a scrub. */
const SETTLE_MS = 120;
const VIEWABILITY = { itemVisiblePercentThreshold: 90 };

function CaptionRow({ caption }: { caption: Caption }): ReactElement {
  const review = useReview();
  const timeline = useTimeline();
  const { captions, clock } = useSpoken();
  const current = useStore(
    review.player.state,
    ({ shown }) => !!shown && captionOn(captions, shown.index, clock) === caption,
  );
  const { first } = framesOf(caption, clock);
  const timecode = timeline.timecodeOf(first);
  return (
    <View testID="caption-row" style={[styles.row, current && styles.current]}>
      <Touchable name={`${timecode} ${caption.text}`} style={styles.words} onPress={() => review.player.seek(first)}>
        <Text variant="number">
          {timeline.numberOf(first)}{' '}
          <Text variant="number" tone="secondary">
            {timecode}
          </Text>
        </Text>
        <Text>{caption.text}</Text>
      </Touchable>
      <Button
        name={`Edit caption at ${timecode}`}
        icon={Ellipsis}
        onPress={() => {
          speechDeskOf(review).setState({ captionId: caption.id });
          review.desk.setState({ sheet: 'caption' });
        }}
      />
    </View>
  );
}

const renderRow = ({ item }: { item: Caption }): ReactElement => <CaptionRow caption={item} />;

/** Follows the playhead, unless it shows the results of a search. */
export function CaptionList({ query }: { query: string }): ReactElement {
  const { player } = useReview();
  const { captions, clock } = useSpoken();
  const listed = useMemo(() => searchCaptions(captions, query), [captions, query]);
  const position = useStore(player.state, ({ shown }) =>
    shown && query === '' ? lastBegun(captions, shown.index, clock) : -1,
  );
  const list = useRef<FlatList<Caption>>(null);
  const inSight = useRef<unknown[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const { current: following } = useRef({
    reveal(index: number): void {
      timer.current = setTimeout(() => {
        const wanted =
          index >= 0 && index < (list.current?.props.data?.length ?? 0) && !inSight.current.includes(index);
        if (wanted) list.current!.scrollToIndex({ index, animated: false });
      }, SETTLE_MS);
    },
    onViewable({ viewableItems }: { viewableItems: { index: unknown }[] }): void {
      inSight.current = viewableItems.map(({ index }) => index);
    },
  });
  useEffect(() => {
    following.reveal(position);
    return () => clearTimeout(timer.current);
  }, [following, position]);

  return (
    <FlatList
      ref={list}
      data={listed}
      // A browser reports no layout for a row that has only moved, so such a row is made anew.
      keyExtractor={({ id }, place) => `${place} ${id}`}
      renderItem={renderRow}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={following.onViewable}
      // The row is not laid out yet: go near it, then try again.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        following.reveal(index);
      }}
      ListEmptyComponent={
        <Text tone="secondary" style={styles.empty}>
          No caption has these words.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  current: { backgroundColor: colors.raised },
  words: { flex: 1, gap: 2, paddingVertical: space.s, paddingLeft: 14 },
  empty: { padding: space.xl, textAlign: 'center' },
});
