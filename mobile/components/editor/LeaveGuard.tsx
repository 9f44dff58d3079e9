import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { overallSaveState, useUnsaved } from '@/stores/unsaved';

/** Asks before the screen closes on text that could not be saved. */
export function LeaveGuard() {
  const { t } = useTranslation('editor');
  const { asking, stay, leave } = useLeaveGuard(
    useUnsaved((fields) => overallSaveState(fields) === 'failed'),
  );
  return (
    <ConfirmDialog
      open={asking}
      destructive
      title={t('save.leaveTitle')}
      message={t('save.leaveMessage')}
      confirmLabel={t('save.leave')}
      cancelLabel={t('save.stay')}
      onConfirm={leave}
      onClose={stay}
    />
  );
}
