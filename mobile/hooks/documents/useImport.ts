import { useMutation } from '@tanstack/react-query';
import { ImportRefusal } from '@tertius/core/import';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '@/hooks/library';
import { useServices } from '@/hooks/useServices';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';
import { ApiError } from '@/services/api';
import { sermonFromFile, sermonFromText } from '@/services/documents/importSermon';

type Source = { from: 'file' } | { from: 'text'; text: string };

export function useImport(onImported: (sermonId: string, source: Source) => void) {
  const { t } = useTranslation('documents');
  const library = useLibrary();
  const { api } = useServices();

  const { mutate, reset, isPending, variables, error } = useMutation({
    networkMode: 'always',
    async mutationFn(source: Source) {
      const change =
        source.from === 'file' ? await sermonFromFile(api) : sermonFromText(source.text);
      if (!change) return;
      library.apply(change);
      toast.success(t('import.done'));
      return change.sermonId;
    },
    onSuccess: (sermonId, source) => sermonId && onImported(sermonId, source),
    onError: () => haptics.error(),
  });

  function explain(failure: Error): string {
    if (failure instanceof ApiError && failure.status === 0) return t('import.offline');
    const hasCause = failure instanceof ImportRefusal || failure instanceof ApiError;
    return hasCause ? failure.message : t('import.failed');
  }

  return {
    start: (source: Source) => {
      if (!isPending) mutate(source);
    },
    running: isPending ? variables.from : null,
    failure: error && { from: variables.from, message: explain(error) },
    clearFailure: () => {
      if (error) reset();
    },
  };
}
