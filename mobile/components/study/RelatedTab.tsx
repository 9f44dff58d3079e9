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
  const several = passage.verseEnd > passage.verseStart;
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
          renderItem={({ item: { reference, verses } }) => (
            <PassageCard
              references={[reference]}
              note={
                several
                  ? t('related.from', { count: verses.length, verses: verses.join(', ') })
                  : undefined
              }
              onPress={() => onRead(reference)}
            />
          )}
        />
      )}
    </Loaded>
  );
}
