import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/bible/Loaded';
import { PassageCard } from '@/components/bible/PassageCard';
import { SheetList } from '@/components/bible/SheetList';
import { EmptyState } from '@/components/ui';
import { useRelated } from '@/hooks/study/queries';
import type { StudyTabProps } from './pages';
import { TabIntro } from './TabIntro';

export function RelatedTab({ passage, onRead, onLeave }: StudyTabProps) {
  const { t } = useTranslation('study');
  return (
    <Loaded query={useRelated(passage)}>
      {(related) => (
        <SheetList
          data={related}
          ListHeaderComponent={
            <TabIntro passage={passage} hint={t('related.hint')} onLeave={onLeave} />
          }
          ListEmptyComponent={
            <EmptyState icon={Link2Off} title={t('related.none')} message={t('related.noneHint')} />
          }
          renderItem={({ item }) => (
            <PassageCard references={[item]} onPress={() => onRead(item)} />
          )}
        />
      )}
    </Loaded>
  );
}
