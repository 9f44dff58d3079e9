import type { NewChange } from '@tertius/core/schemas';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '@/hooks/library';
import { toast } from '@/lib/toast';

/** Saves changes in turn. At the first that fails it tells the preacher, stops and returns false. */
export function useEdit() {
  const { t } = useTranslation('editor');
  const library = useLibrary();
  return useCallback(
    (...changes: NewChange[]) => {
      try {
        for (const change of changes) library.apply(change);
        return true;
      } catch {
        toast.error(t('save.changeFailed'));
        return false;
      }
    },
    [library, t],
  );
}
