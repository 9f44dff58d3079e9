import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useSyncStatus } from '@/hooks/library';

// The device's locale decides the date order and the 12- or 24-hour clock.
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;
const TIME = new Intl.DateTimeFormat(undefined, TIME_OPTIONS);
const DATE_AND_TIME = new Intl.DateTimeFormat(undefined, {
  ...TIME_OPTIONS,
  day: 'numeric',
  month: 'short',
});

const formatSyncTime = (time: Date) => (isToday(time) ? TIME : DATE_AND_TIME).format(time);

/** One quiet line: when the library last synced, and what is waiting. */
export function SyncLine() {
  const { t } = useTranslation('sync');
  const { syncedAt, waiting } = useSyncStatus();
  const parts = [
    syncedAt ? t('synced', { when: formatSyncTime(new Date(syncedAt)) }) : t('neverSynced'),
    ...(waiting > 0 ? [t('waiting', { count: waiting })] : []),
  ];
  return <Text className="text-[13px] leading-5">{parts.join(' · ')}</Text>;
}
