import { useStore } from 'zustand';
import type { Entitlement } from '@/library/settings';
import { useLibrary } from '../LibraryContext';

export function useEntitlement(): Entitlement {
  return useStore(useLibrary().settings, ({ entitlement }) => entitlement);
}
