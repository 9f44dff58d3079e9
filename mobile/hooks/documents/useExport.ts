import type { ExportContent, ExportFormat } from '@tertius/core/schemas';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '@/hooks/library';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';
import { ApiError } from '@/services/api';
import { exportSermon } from '@/services/documents/exportSermon';

interface Failure {
  choice: ExportFormat;
  message: string;
  /** The fault was the server's or the connection's, so plain text would still work. */
  textWouldWork: boolean;
}

/** Runs one export at a time. Unmounting calls it off, so no share sheet opens out of nowhere. */
export function useExport(sermonId: string, onDone: () => void) {
  const { t } = useTranslation('documents');
  const library = useLibrary();
  const { api } = useServices();
  const online = useOnline();
  const [running, setRunning] = useState<ExportFormat | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const current = useRef<AbortController | null>(null);

  useEffect(() => () => current.current?.abort(), []);

  async function run(choice: ExportFormat, content: ExportContent) {
    if (current.current) return;
    current.current = new AbortController();
    const { signal } = current.current;
    setRunning(choice);
    setFailure(null);
    try {
      const outcome = await exportSermon(library, api, {
        sermonId,
        choice,
        content,
        online,
        signal,
      });
      if (outcome === 'empty') toast.error(t('export.empty'));
      else if (choice === 'clipboard') toast.success(t('export.copied'));
      onDone();
    } catch (error) {
      if (signal.aborted) return;
      haptics.error();
      const textWouldWork = error instanceof ApiError;
      const onDevice = t(choice === 'clipboard' ? 'export.copyFailed' : 'export.saveFailed');
      setFailure({ choice, message: textWouldWork ? error.message : onDevice, textWouldWork });
    } finally {
      current.current = null;
      setRunning(null);
    }
  }

  return { run, running, failure, online };
}
