import {
  memo,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp, lastAtMost } from '@/time/frames';

/** In points: rows are made this far beyond the view, and the set of rows changes each time it moves by a band. */
const OVERSCAN = 600;
const BAND = 100;
/** How long a revealed row is held in sight while the rows around it are measured. */
const SETTLE_MS = 400;

export interface LongListHandle {
  /** Scrolls to the first of these rows, unless one of them is in sight. */
  reveal(ids: readonly string[]): void;
}

interface Props<Item> {
  items: readonly Item[];
  /** A guess at a row's height, used until the row has been laid out. It must keep its identity, like `renderRow`. */
  estimate(item: Item): number;
  renderRow(item: Item): ReactElement;
  ref?: Ref<LongListHandle>;
}

interface SlotProps<Item> extends Pick<Props<Item>, 'renderRow'> {
  item: Item;
  top: number;
  onHeight(id: string, height: number): void;
}

function Slot<Item extends { id: string }>({ item, top, renderRow, onHeight }: SlotProps<Item>): ReactElement {
  return (
    <View style={[styles.slot, { top }]} onLayout={({ nativeEvent }) => onHeight(item.id, nativeEvent.layout.height)}>
      {renderRow(item)}
    </View>
  );
}
const KeptSlot = memo(Slot) as typeof Slot;

/**
 * Rows of any height, of which only those near the view exist, in their true order. A FlatList can scroll no further
 * than it has measured, so it takes many seconds to reach a row thousands down; this goes there at once.
 */
export function LongList<Item extends { id: string }>({ items, estimate, renderRow, ref }: Props<Item>): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollY = useRef(0);
  const wanted = useRef({ ids: new Set<string>(), until: 0 });
  const [band, setBand] = useState(0);
  const [viewHeight, setViewHeight] = useState(0);
  const [measured, setMeasured] = useState(() => ({ heights: new Map<string, number>() }));
  const { heights } = measured;
  const onHeight = useCallback(
    (id: string, height: number) => {
      if (height === 0 || heights.get(id) === height) return;
      heights.set(id, height);
      setMeasured({ heights });
    },
    [heights],
  );

  /** Each row's top, then the end of the last. */
  const tops = useMemo(() => {
    const sums = new Float64Array(items.length + 1);
    items.forEach((item, at) => (sums[at + 1] = sums[at] + (measured.heights.get(item.id) ?? estimate(item))));
    return sums;
  }, [items, estimate, measured]);
  const lowest = Math.max(0, tops[items.length] - viewHeight);

  function noteScroll(y: number): void {
    scrollY.current = y;
    setBand(Math.floor(y / BAND));
  }

  function scrollTo(y: number): void {
    noteScroll(clamp(y, 0, lowest));
    scroller.current?.scrollTo({ y: scrollY.current, animated: false });
  }

  function showWanted(): void {
    const isWanted = ({ id }: Item): boolean => wanted.current.ids.has(id);
    const isInSight = (at: number): boolean => {
      const shown = Math.min(tops[at + 1], scrollY.current + viewHeight) - Math.max(tops[at], scrollY.current);
      return shown >= 0.8 * Math.min(tops[at + 1] - tops[at], viewHeight);
    };
    const first = items.findIndex(isWanted);
    if (first >= 0 && !items.some((item, at) => isWanted(item) && isInSight(at))) scrollTo(tops[first]);
  }

  useImperativeHandle(ref, () => ({
    reveal(ids) {
      wanted.current = { ids: new Set(ids), until: Date.now() + SETTLE_MS };
      showWanted();
    },
  }));

  // The top row in view stays where it is when rows above it come, go or turn out to have another height.
  const before = useRef({ items, tops });
  useLayoutEffect(() => {
    const earlier = before.current;
    if (earlier.tops === tops) return;
    before.current = { items, tops };
    const was = lastAtMost(earlier.items.length, (at) => earlier.tops[at], scrollY.current + 1);
    const is = scrollY.current > 0 ? items.findIndex(({ id }) => id === earlier.items[was]?.id) : -1;
    if (is >= 0 && tops[is] !== earlier.tops[was]) scrollTo(scrollY.current + tops[is] - earlier.tops[was]);
    if (Date.now() < wanted.current.until) showWanted();
  });

  const rowAt = (y: number): number =>
    Math.max(
      0,
      lastAtMost(items.length, (at) => tops[at], y),
    );
  const y = Math.min(band * BAND, lowest);
  const [first, last] = [rowAt(y - OVERSCAN), rowAt(y + viewHeight + OVERSCAN)];

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => (wanted.current.until = 0)}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
      contentContainerStyle={{ height: tops[items.length] }}
    >
      {items.slice(first, last + 1).map((item, at) => (
        <KeptSlot key={item.id} item={item} top={tops[first + at]} renderRow={renderRow} onHeight={onHeight} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ slot: { position: 'absolute', left: 0, right: 0 } });
