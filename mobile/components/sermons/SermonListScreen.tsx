import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '@/components/ui';
import { useSermons } from '@/hooks/library';
import { useResumePreaching } from '@/hooks/preach/useResumePreaching';
import { useDebounced } from '@/hooks/useDebounced';
import { filterSermons } from '@/lib/sermons/filters';
import { ListHeader } from './ListHeader';
import { ListSkeleton } from './ListSkeleton';
import { SermonList } from './SermonList';

const SEARCH_DELAY_MS = 200;

export function SermonListScreen() {
  const { t } = useTranslation('sermons');
  const { data: sermons, isError, refetch } = useSermons({ subscribed: useIsFocused() });
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim(), SEARCH_DELAY_MS);
  const count = useMemo(() => filterSermons(sermons ?? [], 'all').length, [sermons]);
  useResumePreaching();

  return (
    <Screen lightStatusBar className="bg-list">
      <ListHeader count={count} search={typed} onSearch={setTyped} />
      {sermons && <SermonList sermons={sermons} query={query} />}
      {!sermons && isError && (
        <ErrorState message={t('loadFailed')} onRetry={() => void refetch()} />
      )}
      {!sermons && !isError && <ListSkeleton />}
    </Screen>
  );
}
