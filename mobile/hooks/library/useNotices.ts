import { copyOf } from '@tertius/core/sermon';
import { newId } from '@/lib/ids';
import type { Notice } from '@/services/library/notices';
import { useSyncStatus } from './queries';
import { useLibrary } from './useLibrary';

export type { Notice };

/** What sync has to say, about one sermon or about all. */
export function useNotices(sermonId?: string) {
  const library = useLibrary();
  const { notices, storageFailed } = useSyncStatus();
  return {
    notices: notices.filter((notice) => sermonId === undefined || notice.sermonId === sermonId),
    storageFailed,
    dismiss: (notice: Notice) => {
      library.dismiss(notice);
    },
    /** Makes a new sermon of a notice's words, and returns its id. */
    recover: (notice: Extract<Notice, { words: unknown }>) => {
      const copy = copyOf(notice.words, newId);
      library.apply(copy);
      library.dismiss(notice);
      return copy.sermonId;
    },
  };
}
