import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/bible/Loaded';
import { SheetList } from '@/components/bible/SheetList';
import { EmptyState } from '@/components/ui';
import { useTopics } from '@/hooks/study/queries';
import { LinkRow } from './LinkRow';
import type { StudyTabProps } from './pages';
import { TabIntro } from './TabIntro';

export function TopicsTab({ passage, onPage, onLeave }: StudyTabProps) {
  const { t } = useTranslation('study');
  return (
    <Loaded query={useTopics(passage)}>
      {(topics) => (
        <SheetList
          data={topics}
          ListHeaderComponent={
            <TabIntro passage={passage} hint={t('topics.hint')} onLeave={onLeave} />
          }
          ListEmptyComponent={
            <EmptyState icon={Tags} title={t('topics.none')} message={t('topics.noneHint')} />
          }
          renderItem={({ item: { name, label, subtopic } }) => (
            <LinkRow
              label={name}
              hint={label || t('topics.general')}
              onPress={() => onPage({ kind: 'topic', title: name, subtopic })}
            />
          )}
        />
      )}
    </Loaded>
  );
}
