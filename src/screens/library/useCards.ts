import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { ProjectCard } from '@/library/library';
import { importQueue } from '../import/importQueue';
import { useLibrary } from '../LibraryContext';

/** Every stroke changes a card, and every imported shot moves them all, so the Library listens only while it shows. */
export function useCards(): readonly ProjectCard[] {
  const { cards } = useLibrary();
  const importing = useStore(importQueue, ({ jobs }) => jobs.length > 0);
  const showing = useIsFocused() && !importing;
  const subscribe = useCallback(
    (onChange: () => void) => (showing ? cards.subscribe(onChange) : () => {}),
    [cards, showing],
  );
  return useSyncExternalStore(subscribe, cards.getState);
}
