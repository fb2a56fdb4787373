import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { coversFrame } from '@/notes/noteRules';
import type { Note } from '@/notes/records';
import type { LongListHandle } from '@/ui/LongList';
import { useDesk, useReview } from '../review';

/** Keeps the list still under a held step key. */
const SETTLE_MS = 80;

/** The ref for a list that scrolls to the note being written, or else to the notes of the resting frame. */
export function useCurrentInSight(listed: readonly Note[]): RefObject<LongListHandle | null> {
  const { player, desk } = useReview();
  const list = useRef<LongListHandle>(null);
  // Turning the device gives the list another shape.
  const { width } = useWindowDimensions();
  const notes = useRef(listed);
  useEffect(() => {
    notes.current = listed;
  }, [listed]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const revealSoon = (): void => {
      const { shown, speed } = player.state.getState();
      clearTimeout(timer);
      if (!shown || speed !== 0 || desk.getState().writingNoteId) return;
      timer = setTimeout(() => {
        const here = notes.current.filter((note) => coversFrame(note, shown.index));
        // A long range that merely passes through must not pull the list away from the notes that start here.
        const starting = here.filter(({ index }) => index === shown.index);
        list.current?.reveal((starting.length > 0 ? starting : here).map(({ id }) => id));
      }, SETTLE_MS);
    };
    revealSoon();
    const stop = player.state.subscribe(
      (now, before) => (now.shown?.index !== before.shown?.index || now.speed !== before.speed) && revealSoon(),
    );
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [desk, player, width]);

  const writingNoteId = useDesk((state) => state.writingNoteId);
  const writingListed = writingNoteId !== null && listed.some(({ id }) => id === writingNoteId);
  useEffect(() => {
    if (writingListed) list.current?.reveal([writingNoteId]);
  }, [writingListed, writingNoteId, width]);

  return list;
}
