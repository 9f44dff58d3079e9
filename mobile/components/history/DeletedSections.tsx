import { LIMITS, type Section, type SermonDoc } from '@tertius/core/schemas';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet, Text } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';
import { openingWords } from '@/lib/openingWords';
import { idsOf } from '@/lib/sectionChanges';
import { toast } from '@/lib/toast';

/** The way to the sections that the preacher or the assistant removed. */
export function DeletedSections({ doc, full }: { doc: SermonDoc; full: boolean }) {
  const { t } = useTranslation('editor');
  const edit = useEdit();
  const [open, setOpen] = useState(false);
  const deleted = doc.sections
    .filter(({ deletedAt, body, heading }) => deletedAt !== null && (body || heading))
    .sort((a, b) => Date.parse(b.deletedAt ?? '') - Date.parse(a.deletedAt ?? ''));

  function restore(section: Section) {
    if (!edit({ type: 'section.restore', ...idsOf(section) })) return;
    toast.success(t('history.restored'));
    setOpen(false);
  }

  return (
    <>
      {deleted.length > 0 && (
        <Button
          label={t('history.deletedLink', { count: deleted.length })}
          variant="ghost"
          size="sm"
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('history.deletedTitle')}
        subtitle={full ? t('section.full', { limit: LIMITS.sections }) : undefined}
      >
        {deleted.map((section) => (
          <View key={section.id} className="gap-2 rounded-2xl border border-line p-4">
            <Text variant="caption">{t(`kind.${section.kind}`)}</Text>
            {section.heading ? <Text variant="cardTitle">{section.heading}</Text> : null}
            <Text numberOfLines={5} className="text-[15px]">
              {openingWords(section.body)}
            </Text>
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Text variant="meta">{t('words', { count: section.wordCount })}</Text>
              <Button
                label={t('history.restoreSection')}
                aria-label={t('history.restoreNamed', {
                  label: section.heading || t(`kind.${section.kind}`),
                })}
                icon={Undo2}
                variant="tinted"
                size="sm"
                disabled={full}
                onPress={() => restore(section)}
              />
            </View>
          </View>
        ))}
      </Sheet>
    </>
  );
}
