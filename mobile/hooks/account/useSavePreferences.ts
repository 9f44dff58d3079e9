import type { ChangeOf } from '@tertius/core/schemas';
import { useCallback } from 'react';
import { useLibrary } from '@/hooks/library';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';

type Preferences = Pick<ChangeOf<'account.update'>, 'defaultLengthMin' | 'preaching'>;

/** Saves on the device, offline too, and says whether that worked. A failure is also shown. */
export function useSavePreferences() {
  const library = useLibrary();
  return useCallback(
    (preferences: Preferences) => {
      try {
        library.apply({ type: 'account.update', ...preferences });
        return true;
      } catch {
        toast.error(i18n.t('account:settings.notSaved'));
        return false;
      }
    },
    [library],
  );
}
