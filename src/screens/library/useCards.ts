import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { ProjectCard } from '@/library/library';
import { useLibrary } from '../LibraryContext';

/** Every stroke and keystroke changes a card, so the Library stops listening while Review covers it. */
export function useCards(): readonly ProjectCard[] {
  const { cards } = useLibrary();
  const focused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (focused ? cards.subscribe(onChange) : () => {}),
    [cards, focused],
  );
  return useSyncExternalStore(subscribe, cards.getState);
}
