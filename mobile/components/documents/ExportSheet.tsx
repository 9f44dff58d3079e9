import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { ExportChoices } from './ExportChoices';

interface ExportSheetProps {
  sermonId: string;
  open: boolean;
  onClose: () => void;
}

export function ExportSheet({ sermonId, open, onClose }: ExportSheetProps) {
  const { t } = useTranslation('documents');
  return (
    <Sheet open={open} onClose={onClose} title={t('export.title')}>
      <ExportChoices sermonId={sermonId} active={open} onDone={onClose} />
    </Sheet>
  );
}
