import { LIMITS, type SermonSummary } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useSermonActions } from '@/hooks/sermons/useSermonActions';

export function DeleteSermonDialog({
  sermon,
  onClose,
}: {
  sermon: SermonSummary;
  onClose: () => void;
}) {
  const { t } = useTranslation('sermons');
  const actions = useSermonActions();
  return (
    <ConfirmDialog
      open
      destructive
      title={t('confirmDelete.title')}
      message={t('confirmDelete.message', { title: sermon.title, days: LIMITS.deletedDays })}
      confirmLabel={t('menu.delete')}
      onConfirm={() => {
        actions.remove(sermon);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
