import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { pageThumbnails, type ThumbnailMaker } from '@/media/pdf/pageThumbnails';
import { pagesOf } from '@/media/pdf/pdfClip';
import { LABEL_COLORS } from '@/notes/records';
import { isInScope } from '@/notes/pins';
import { clamp, type FrameIndex } from '@/time/frames';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Thumbnail } from '../../import/Thumbnail';
import { useNotesApartFromText } from '../notes/useNotesApartFromText';
import { useDesk, useReview, useTimeline } from '../review';
import { useStripOpen } from './stripState';

/** In points. */
const PICTURE_HEIGHT = 56;
const PADDING = 5;

interface CellProps {
  index: FrameIndex;
  width: number;
  thumbnailOf: ThumbnailMaker;
}

function Cell({ index, width, thumbnailOf }: CellProps): ReactElement {
  const { player } = useReview();
  const number = useTimeline().numberOf(index);
  const current = useStore(player.state, ({ shown }) => shown?.index === index);
  const scope = useDesk((desk) => desk.scope);
  const note = useNotesApartFromText().find(
    (one) => one.index <= index && index <= one.lastIndex && isInScope(one, scope),
  );
  const [jpeg, setJpeg] = useState<Uint8Array | null>(null);
  useEffect(() => {
    const control = new AbortController();
    void thumbnailOf(index, control.signal).then((made) => control.signal.aborted || setJpeg(made));
    return () => control.abort();
  }, [index, thumbnailOf]);
  return (
    <Touchable
      name={`Page ${number}`}
      on={current}
      onPress={() => player.seek(index)}
      style={[styles.cell, { width }, current && styles.current]}
      activeStyle={styles.active}
    >
      <Thumbnail jpeg={jpeg} style={{ aspectRatio: (width - 2 * PADDING) / PICTURE_HEIGHT }} />
      <View style={styles.caption}>
        {note && <View style={[styles.dot, { backgroundColor: LABEL_COLORS[note.label] }]} />}
        <Text
          variant="number"
          tone={current ? undefined : 'secondary'}
          maxFontSizeMultiplier={1.2}
          style={styles.number}
        >
          {number}
        </Text>
      </View>
    </Touchable>
  );
}

function Strip({ thumbnailOf }: Pick<CellProps, 'thumbnailOf'>): ReactElement {
  const { player, clip } = useReview();
  const { width, height, frameCount } = clip.facts;
  const cellWidth = Math.round(clamp(width / height, 0.7, 2) * PICTURE_HEIGHT) + 2 * PADDING;
  const indices = useMemo(() => Array.from({ length: frameCount }, (_, index) => index), [frameCount]);
  const list = useRef<FlatList<FrameIndex>>(null);
  const seen = useRef({ start: 0, width: 0 });

  // The strip stays where it is while the page is in sight, so that a thumbnail never moves from under a finger.
  function keepInSight(index: FrameIndex): void {
    const left = index * cellWidth - seen.current.start;
    if (left >= 0 && left + cellWidth <= seen.current.width) return;
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }
  useEffect(() => player.state.subscribe(({ target }, before) => target !== before.target && keepInSight(target)));

  return (
    <FlatList
      ref={list}
      horizontal
      data={indices}
      keyExtractor={String}
      renderItem={({ item }) => <Cell index={item} width={cellWidth} thumbnailOf={thumbnailOf} />}
      getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (seen.current.start = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => {
        seen.current.width = nativeEvent.layout.width;
        keepInSight(player.state.getState().target);
      }}
      style={styles.strip}
    />
  );
}

/** A PDF's pages, to jump by. Nothing for other media. */
export function PageStrip(): ReactElement | null {
  const { clip } = useReview();
  const open = useStripOpen();
  const fullScreen = useDesk((desk) => desk.fullScreen);
  const thumbnailOf = useMemo(() => {
    const pages = pagesOf(clip);
    return pages && pageThumbnails(pages, clip.facts);
  }, [clip]);
  return thumbnailOf && open && !fullScreen ? <Strip thumbnailOf={thumbnailOf} /> : null;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: space.s, marginHorizontal: space.l - PADDING },
  cell: { padding: PADDING, paddingBottom: 2, gap: 2, borderRadius: 8 },
  current: { backgroundColor: colors.selected },
  active: { backgroundColor: colors.raised },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  dot: { width: 6, height: 6, borderRadius: 3 },
  number: { fontSize: 11, lineHeight: 16 },
});
