import { createContext, use } from 'react';
import type { Library } from '@/services/library/Library';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary needs a signed-in account.');
  return library;
}
