import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useSyncStatus } from '@/hooks/library';

/** One quiet line: when the library last synced, and what is waiting. */
export function SyncLine() {
  const { t } = useTranslation('sync');
  const { syncedAt, waiting } = useSyncStatus();
  const parts = [
    syncedAt
      ? t('synced', { when: format(syncedAt, isToday(syncedAt) ? 'p' : 'MMM d, p') })
      : t('neverSynced'),
    ...(waiting > 0 ? [t('waiting', { count: waiting })] : []),
  ];
  return <Text className="text-[13px] leading-5">{parts.join(' · ')}</Text>;
}
