import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { SermonSummary } from '@tertius/core/schemas';
import { useScrollToTop } from 'expo-router';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SyncLine } from '@/components/sync/SyncLine';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Column, Text } from '@/components/ui';
import { useLibrary } from '@/hooks/library';
import { useSermonSearch } from '@/hooks/sermons/useSermonSearch';
import type { Match } from '@/lib/sermons/deepSearch';
import { filterSermons, type Filter } from '@/lib/sermons/filters';
import { toast } from '@/lib/toast';
import { DeleteSermonDialog } from './DeleteSermonDialog';
import { EmptyList } from './EmptyList';
import { FilterPills } from './FilterPills';
import { SermonMenu } from './SermonMenu';
import { SermonRow } from './SermonRow';

// By default the list holds its place, which would hide a sermon that has just moved to the top.
const FOLLOW_TOP = { disabled: true };

interface SermonListProps {
  sermons: readonly SermonSummary[];
  query: string;
}

export const SermonList = memo(function SermonList({ sermons, query }: SermonListProps) {
  const { t } = useTranslation('sermons');
  const library = useLibrary();
  const [filter, setFilter] = useState<Filter>('all');
  const [menuFor, setMenuFor] = useState<SermonSummary | null>(null);
  const [deleting, setDeleting] = useState<SermonSummary | null>(null);

  const hasQuery = query !== '';
  const shown = useMemo(
    () => filterSermons(sermons, filter, hasQuery),
    [sermons, filter, hasQuery],
  );
  const { matches, excerptQuery, searching, failed } = useSermonSearch(shown, query);

  const refresh = useMutation({
    mutationFn: () => library.sync(),
    networkMode: 'always',
    onError: () => toast.error(t('refreshFailed')),
  });

  const list = useRef<FlashListRef<Match>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <>
      <FlashList
        ref={list}
        data={matches}
        keyExtractor={({ sermon }) => sermon.id}
        renderItem={({ item: { sermon, by }, index }) => (
          <SermonRow
            sermon={sermon}
            caption={by && by !== matches[index - 1]?.by ? t(`search.${by}`) : undefined}
            excerptFor={by === 'text' ? excerptQuery : undefined}
            onMenu={setMenuFor}
            onDelete={setDeleting}
          />
        )}
        maintainVisibleContentPosition={FOLLOW_TOP}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        ListHeaderComponent={
          <Column className="gap-1 pb-3 pt-3">
            {sermons.length > 0 && <FilterPills value={filter} onChange={setFilter} />}
            <View className="gap-3 px-5">
              <SyncLine />
              <SyncNotices />
            </View>
          </Column>
        }
        ListEmptyComponent={
          searching || failed ? null : (
            <EmptyList filter={filter} searched={hasQuery} onRetrySync={() => refresh.mutate()} />
          )
        }
        ListFooterComponent={
          searching || failed ? (
            <Text variant="meta" role="status" className="p-5 text-center">
              {t(failed ? 'loadFailed' : 'search.running')}
            </Text>
          ) : null
        }
      />
      {menuFor && (
        <SermonMenu sermon={menuFor} onDelete={setDeleting} onClosed={() => setMenuFor(null)} />
      )}
      {deleting && <DeleteSermonDialog sermon={deleting} onClose={() => setDeleting(null)} />}
    </>
  );
});
