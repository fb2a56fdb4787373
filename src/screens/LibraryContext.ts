import { createContext, use } from 'react';
import type { Library } from '@/library/library';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  return use(LibraryContext)!;
}
