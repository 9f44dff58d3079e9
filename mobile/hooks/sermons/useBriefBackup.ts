import type { Brief } from '@tertius/core/schemas';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useLibrary } from '@/hooks/library';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/**
 * Restores the form after the system has terminated the app in the background.
 * The backup is cleared when `hasUnsavedText` turns false or the form unmounts.
 */
export function useBriefBackup(
  { getValues, reset }: UseFormReturn<Brief>,
  hasUnsavedText: boolean,
) {
  const library = useLibrary();
  const { briefBackup } = library.device;

  useEffect(() => {
    const backup = briefBackup.read();
    const passage = getValues('sourceText');
    const isOtherSermon = passage !== '' && passage !== backup?.sourceText;
    if (!backup || isOtherSermon) return;
    reset(backup, { keepDefaultValues: true });
    toast.info(i18n.t('sermons:form.restored'));
  }, [briefBackup, getValues, reset]);

  useEffect(() => {
    if (!hasUnsavedText) return;
    const unsubscribe = library.onFlush(() => briefBackup.write(getValues()));
    return () => {
      unsubscribe();
      briefBackup.clear();
    };
  }, [hasUnsavedText, library, briefBackup, getValues]);
}
