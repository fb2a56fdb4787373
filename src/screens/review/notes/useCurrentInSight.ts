import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { coversFrame } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import { useReview } from '../review';

/** Lets new rows be measured, and keeps the list still under a held step key. */
const SETTLE_MS = 80;
const VIEWABILITY = { itemVisiblePercentThreshold: 90 };

type ListProps = Required<
  Pick<FlatListProps<Note>, 'viewabilityConfig' | 'onViewableItemsChanged' | 'onScrollToIndexFailed'>
> & { ref: RefObject<FlatList<Note> | null> };

/** Props for a list that scrolls to the note being written, or else to the notes of the resting frame. */
export function useCurrentInSight(listed: readonly Note[]): ListProps {
  const { player, desk } = useReview();
  const ref = useRef<FlatList<Note>>(null);
  const notes = useRef(listed);
  const inSight = useRef<readonly Note[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    notes.current = listed;
  }, [listed]);

  const revealSoon = useCallback(() => {
    const { writingNoteId } = desk.getState();
    const { shown, speed } = player.state.getState();
    clearTimeout(timer.current);
    if (!shown || speed !== 0) return;
    const isCurrent = (note: Note): boolean =>
      writingNoteId ? note.id === writingNoteId : coversFrame(note, shown.index);
    timer.current = setTimeout(() => {
      const index = notes.current.findIndex(isCurrent);
      if (index >= 0 && !inSight.current.some(isCurrent)) ref.current?.scrollToIndex({ index, animated: false });
    }, SETTLE_MS);
  }, [desk, player]);

  useEffect(() => {
    revealSoon();
    const stops = [
      player.state.subscribe(
        (now, before) => (now.shown?.index !== before.shown?.index || now.speed !== before.speed) && revealSoon(),
      ),
      desk.subscribe((now, before) => now.writingNoteId && now.writingNoteId !== before.writingNoteId && revealSoon()),
    ];
    return () => {
      stops.forEach((stop) => stop());
      clearTimeout(timer.current);
    };
  }, [desk, player, revealSoon]);

  return {
    ref,
    viewabilityConfig: VIEWABILITY,
    onViewableItemsChanged: useCallback(({ viewableItems }: { viewableItems: { item: Note }[] }) => {
      inSight.current = viewableItems.map(({ item }) => item);
    }, []),
    // The row is not laid out yet: go near it, then try again.
    onScrollToIndexFailed({ index, averageItemLength }) {
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      revealSoon();
    },
  };
}
