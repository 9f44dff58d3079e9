import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LibraryContext } from '@/hooks/library';
import { useOpenLibrary } from '@/hooks/library/useOpenLibrary';

export function LibraryProvider({ children }: { children: ReactNode }) {
  const { library, queries } = useOpenLibrary();
  return (
    <QueryClientProvider client={queries}>
      <LibraryContext value={library}>{children}</LibraryContext>
    </QueryClientProvider>
  );
}
