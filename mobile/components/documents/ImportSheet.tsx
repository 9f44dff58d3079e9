import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, OptionRow, Problem, Sheet } from '@/components/ui';
import { useImport } from '@/hooks/documents/useImport';
import { useOnline } from '@/hooks/useOnline';

interface ImportSheetProps {
  open: boolean;
  onClose: () => void;
}

export function ImportSheet({ open, onClose }: ImportSheetProps) {
  const { t } = useTranslation('documents');
  const online = useOnline();
  // Held outside the sheet's content, so that closing it by accident loses no pasted text.
  const [text, setText] = useState('');

  const { start, running, failure, clearFailure } = useImport((sermonId, source) => {
    if (source.from === 'text') setText('');
    // Someone who closed the sheet during a slow upload has moved on, and the toast is enough.
    if (!open) return;
    onClose();
    router.push(`/sermon/${sermonId}/edit`);
  });

  function close() {
    clearFailure();
    onClose();
  }

  const formats = t(online ? 'import.formats' : 'import.formatsOffline');
  const importText = (
    <Button
      label={t('import.submit')}
      size="lg"
      loading={running === 'text'}
      disabled={text.trim() === ''}
      onPress={() => start({ from: 'text', text })}
    />
  );

  return (
    <Sheet open={open} onClose={close} title={t('import.title')} footer={importText}>
      <OptionRow
        icon={FileUp}
        label={t('import.file')}
        hint={running === 'file' ? t('import.reading') : formats}
        loading={running === 'file'}
        onPress={() => start({ from: 'file' })}
      />
      {failure?.from === 'file' && <Problem message={failure.message} />}
      <Field
        multiline
        className="mt-2"
        inputClassName="h-40"
        label={t('import.paste')}
        hint={t('import.promise')}
        error={failure?.from === 'text' ? failure.message : undefined}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
