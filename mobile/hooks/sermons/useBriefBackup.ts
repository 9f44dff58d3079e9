import type { Brief } from '@tertius/core/schemas';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useLibrary } from '@/hooks/library';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useSession } from '@/stores/session';

/**
 * Restores the form after the app was terminated or its session expired.
 * The backup is cleared when `hasUnsavedText` turns false or the user closes the form.
 */
export function useBriefBackup(
  { getValues, reset, subscribe }: UseFormReturn<Brief>,
  hasUnsavedText: boolean,
) {
  const { briefBackup } = useLibrary().device;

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
    const writeBackup = () => briefBackup.write(getValues());
    writeBackup();
    const unsubscribe = subscribe({ formState: { values: true }, callback: writeBackup });
    return () => {
      unsubscribe();
      if (useSession.getState().ending !== 'expired') briefBackup.clear();
    };
  }, [hasUnsavedText, briefBackup, getValues, subscribe]);
}
