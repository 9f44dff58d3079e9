import { LIMITS } from '@tertius/core/schemas';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Feather from 'lucide-react-native/icons/feather';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';
import { useSyncStatus } from '@/hooks/library';
import { useOnline } from '@/hooks/useOnline';
import type { Filter } from '@/lib/sermons/filters';
import { ListSkeleton } from './ListSkeleton';

const ICONS = {
  all: Feather,
  drafting: Feather,
  ready: CircleCheck,
  archived: Archive,
  deleted: Trash,
};

interface EmptyListProps {
  filter: Filter;
  searched: boolean;
  onRetrySync: () => void;
}

export function EmptyList({ filter, searched, onRetrySync }: EmptyListProps) {
  const { t } = useTranslation(['sermons', 'common']);
  const { syncedAt, failed } = useSyncStatus();
  const online = useOnline();

  // Until a new device has synced once, an empty list says nothing about the account.
  if (syncedAt === null && online && !failed) return <ListSkeleton />;
  if (syncedAt === null)
    return (
      <EmptyState icon={CloudOff} title={t('unsynced.title')} message={t('unsynced.hint')}>
        <Button label={t('common:retry')} onPress={onRetrySync} />
      </EmptyState>
    );
  if (searched)
    return <EmptyState icon={SearchX} title={t('search.none')} message={t('search.noneHint')} />;
  return (
    <EmptyState
      icon={ICONS[filter]}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.hint`, { days: LIMITS.deletedDays })}
    >
      {filter === 'all' && (
        <Button
          size="lg"
          icon={Plus}
          label={t('new')}
          onPress={() => router.navigate('/sermon/new')}
        />
      )}
    </EmptyState>
  );
}
