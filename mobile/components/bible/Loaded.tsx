import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column, ErrorState, Skeleton } from '@/components/ui';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Bundled data fails to load only in a browser that has not yet stored it. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { t } = useTranslation('bible');
  if (query.isSuccess) return children(query.data);
  return query.isError ? (
    <ScrollView contentContainerClassName="grow">
      <ErrorState message={t('loadFailed')} onRetry={() => void query.refetch()} />
    </ScrollView>
  ) : (
    <Column className="p-5">
      <Skeleton lines={5} />
    </Column>
  );
}
