import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Caption } from '@/notes/speechRecords';
import { captionOn, framesOf, lastBegun, searchCaptions } from '@/speech/transcript';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useReview, useTimeline } from '../review';
import { layOutRows, type RowLayout } from './rowLayout';
import { speechDeskOf } from './speechDesk';
import { useSpoken } from './spoken';

function CaptionRow({ caption, row }: { caption: Caption; row: RowLayout }): ReactElement {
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
    <View testID="caption-row" style={[styles.row, { height: row.length }, current && styles.current]}>
      <Touchable name={`${timecode} ${caption.text}`} style={styles.words} onPress={() => review.player.seek(first)}>
        <Text variant="number">
          {timeline.numberOf(first)}{' '}
          <Text variant="number" tone="secondary">
            {timecode}
          </Text>
        </Text>
        <Text numberOfLines={row.lines}>{caption.text}</Text>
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

/** Follows the playhead, unless it shows the results of a search. */
export function CaptionList({ query }: { query: string }): ReactElement {
  const { player } = useReview();
  const { captions, clock } = useSpoken();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(320);
  const listed = useMemo(() => searchCaptions(captions, query), [captions, query]);
  const rows = useMemo(() => layOutRows(listed, width, fontScale), [listed, width, fontScale]);
  const position = useStore(player.state, ({ shown }) =>
    shown && query === '' ? lastBegun(captions, shown.index, clock) : -1,
  );
  const list = useRef<FlatList<Caption>>(null);
  const view = useRef({ top: 0, height: 0 });

  const { offset = -1, length = 0 } = rows[position] ?? {};
  useEffect(() => {
    const { top, height } = view.current;
    if (offset >= 0 && (offset < top || offset + length > top + height))
      list.current?.scrollToOffset({ offset, animated: false });
  }, [offset, length]);

  return (
    <FlatList
      ref={list}
      data={listed}
      extraData={rows}
      renderItem={({ item, index }) => <CaptionRow caption={item} row={rows[index]} />}
      getItemLayout={(_, index) => rows[index]}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent: { layout } }) => {
        view.current.height = layout.height;
        setWidth(layout.width);
      }}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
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
