import type { Section, Version } from '@tertius/core/schemas';
import { countWords } from '@tertius/core/text';
import { format } from 'date-fns/format';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, EmptyState, Problem, Skeleton, Tappable, Text } from '@/components/ui';
import { useVersions } from '@/hooks/editor/useVersions';
import { openingWords } from '@/lib/openingWords';

const PAGE = 20;

export const writtenAt = ({ updatedAt }: Version) => format(updatedAt, 'PP, p');

function VersionRow({ version, onPress }: { version: Version; onPress: () => void }) {
  const { t } = useTranslation('editor');
  const { body, writtenBy } = version;
  return (
    <Tappable className="gap-2 rounded-2xl border border-line p-4" onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">{writtenAt(version)}</Text>
        <Badge
          label={t(`history.author.${writtenBy}`)}
          tone={writtenBy === 'assistant' ? 'assistant' : 'primary'}
        />
      </View>
      <Text numberOfLines={3} className="text-[15px]">
        {openingWords(body)}
      </Text>
      <Text variant="meta">{t('words', { count: countWords(body) })}</Text>
    </Tappable>
  );
}

export function VersionList({
  section,
  onChoose,
}: {
  section: Section;
  onChoose: (version: Version) => void;
}) {
  const { t } = useTranslation(['editor', 'common']);
  const { versions, online, loading, failed, retry } = useVersions(section);
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {!online && <Text variant="meta">{t('history.offline')}</Text>}
      {online && failed && (
        <Problem message={t('history.failed')}>
          <Button label={t('common:retry')} variant="outline" size="sm" onPress={retry} />
        </Problem>
      )}
      {versions.slice(0, shown).map((version) => (
        <VersionRow key={version.body} version={version} onPress={() => onChoose(version)} />
      ))}
      {versions.length > shown && (
        <Button label={t('history.more')} variant="ghost" onPress={() => setShown(shown + PAGE)} />
      )}
      {loading && <Skeleton className="p-4" />}
      {!loading && versions.length === 0 && (
        <EmptyState
          icon={History}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      )}
    </>
  );
}
