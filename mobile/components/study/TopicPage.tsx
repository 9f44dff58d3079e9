import type { Topic } from '@tertius/core/study';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/bible/Loaded';
import { PassageCard } from '@/components/bible/PassageCard';
import { SheetList } from '@/components/bible/SheetList';
import { Pill, Text } from '@/components/ui';
import { useTopic } from '@/hooks/study/queries';
import { LinkRow } from './LinkRow';
import type { StudyLinks } from './pages';

interface TopicProps extends StudyLinks {
  topic: Topic;
}

function Contents({ topic: { name, subtopics, see }, onPage }: TopicProps) {
  const { t } = useTranslation('study');
  return (
    <SheetList
      data={subtopics}
      renderItem={({ item: { label, passages }, index }) => (
        <LinkRow
          label={label || t('topics.general')}
          hint={t('topics.passages', { count: passages.length })}
          onPress={() => onPage({ kind: 'topic', title: name, subtopic: index })}
        />
      )}
      ListFooterComponent={
        <View className="flex-row flex-wrap gap-x-2">
          {see.length > 0 && (
            <Text variant="caption" className="w-full pb-1 pt-5">
              {t('topics.see')}
            </Text>
          )}
          {see.map((title) => (
            <Pill key={title} label={title} onPress={() => onPage({ kind: 'topic', title })} />
          ))}
        </View>
      }
    />
  );
}

function Passages({
  topic,
  label,
  passages,
  onPage,
  onRead,
}: TopicProps & Topic['subtopics'][number]) {
  const { t } = useTranslation('study');
  return (
    <SheetList
      data={passages}
      renderItem={({ item }) => (
        <PassageCard references={item} lines={6} onPress={() => item[0] && onRead(item[0])} />
      )}
      ListHeaderComponent={
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-3">
          <View className="shrink">
            <Text variant="label" role="heading" aria-level={2}>
              {label || t('topics.general')}
            </Text>
            <Text variant="meta">{t('topics.passages', { count: passages.length })}</Text>
          </View>
          {topic.subtopics.length + topic.see.length > 1 && (
            <Pill
              icon={List}
              label={t('topics.whole')}
              onPress={() => onPage({ kind: 'topic', title: topic.name })}
            />
          )}
        </View>
      }
    />
  );
}

export function TopicPage({
  name,
  subtopic,
  ...links
}: StudyLinks & { name: string; subtopic?: number }) {
  return (
    <Loaded query={useTopic(name)}>
      {(topic) => {
        const chosen = subtopic === undefined ? undefined : topic.subtopics[subtopic];
        return chosen ? (
          <Passages topic={topic} {...chosen} {...links} />
        ) : (
          <Contents topic={topic} {...links} />
        );
      }}
    </Loaded>
  );
}
