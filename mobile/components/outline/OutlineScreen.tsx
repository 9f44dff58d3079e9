import { outlineOf } from '@tertius/core/outline';
import type { SermonDoc } from '@tertius/core/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/editor/LeaveGuard';
import { SermonUnavailable } from '@/components/editor/SermonUnavailable';
import { Button, EmptyState, KeyboardScroll, Screen, ScreenHeader } from '@/components/ui';
import { useSectionLabels } from '@/hooks/editor/useSectionLabels';
import { useTopFirst } from '@/hooks/editor/useTopFirst';
import { useSermon } from '@/hooks/library';
import { OutlineBar } from './OutlineBar';
import { OutlineSection } from './OutlineSection';

export function OutlineScreen() {
  const { t } = useTranslation('outline');
  const query = useSermon(useLocalSearchParams<{ id: string }>().id);
  if (query.data?.sermon.deletedAt !== null)
    return <SermonUnavailable title={t('title')} query={query} />;
  return <Outline doc={query.data} />;
}

function Outline({ doc }: { doc: SermonDoc }) {
  const { sermon } = doc;
  const { t } = useTranslation('outline');
  const entries = useMemo(() => outlineOf(doc), [doc]);
  const shown = useTopFirst(entries);
  const labelOf = useSectionLabels(entries.map(({ section }) => section));
  const editor = `/sermon/${sermon.id}/edit`;
  return (
    <Screen className="bg-card">
      <ScreenHeader title={t('title')} subtitle={sermon.title} back={editor} />
      <KeyboardScroll className="grow px-5 pb-6" disableScrollOnKeyboardHide>
        {shown.map((entry) => (
          <OutlineSection
            key={entry.section.id}
            entry={entry}
            label={labelOf(entry.section)}
            passages={sermon.passages}
          />
        ))}
        {entries.length === 0 && (
          <EmptyState icon={ListOrdered} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.action')} onPress={() => router.dismissTo(editor)} />
          </EmptyState>
        )}
      </KeyboardScroll>
      {entries.length > 0 && <OutlineBar sermonId={sermon.id} />}
      <LeaveGuard />
    </Screen>
  );
}
