import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
} from '@/components/ui';
import type { useSermon } from '@/hooks/library';

interface SermonUnavailableProps {
  title: string;
  query: ReturnType<typeof useSermon>;
}

/** Stands in for a sermon's screen while the sermon is loading, unreadable or gone. */
export function SermonUnavailable({ title, query }: SermonUnavailableProps) {
  const { t } = useTranslation('editor');
  return (
    <Screen edges={['bottom']}>
      <ScreenHeader title={title} />
      {query.isFetching && (
        <Column className="p-6">
          <Skeleton lines={8} />
        </Column>
      )}
      {!query.isFetching && query.isError && (
        <ErrorState message={t('missing.unreadable')} onRetry={() => void query.refetch()} />
      )}
      {!query.isFetching && query.isSuccess && (
        <EmptyState
          icon={FileQuestionMark}
          title={t('missing.title')}
          message={t('missing.message')}
        >
          <Button label={t('missing.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
