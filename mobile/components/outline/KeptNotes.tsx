import type { OutlineEntry } from '@tertius/core/outline';
import { fingerprint } from '@tertius/core/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Prose } from '@/components/scripture/Prose';
import { Button, ConfirmDialog, Text } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';
import { idsOf } from '@/lib/sectionChanges';
import type { ReadingProps } from './Points';

/** What the preacher had written in the notes before the outline was regenerated. */
export function KeptNotes({ entry, action, ...setting }: ReadingProps & { action?: ReactNode }) {
  const { t } = useTranslation('outline');
  if (entry.keptNotes.trim() === '') return null;
  return (
    <View className="rounded-2xl bg-fill px-4 pb-4 pt-1">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between">
        <Text variant="caption">{t('kept.title')}</Text>
        {action}
      </View>
      <Prose variant="reading" text={entry.keptNotes} {...setting} />
    </View>
  );
}

export function RemoveKeptNotes({ entry: { section, keptNotes } }: { entry: OutlineEntry }) {
  const { t } = useTranslation('outline');
  const edit = useEdit();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={t('kept.remove')}
        variant="ghost"
        size="sm"
        className="-mr-3"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        destructive
        title={t('kept.confirmTitle')}
        message={t('kept.confirmMessage')}
        confirmLabel={t('kept.remove')}
        onConfirm={() => {
          setAsking(false);
          edit({ type: 'outline.dropKeptNotes', ...idsOf(section), base: fingerprint(keptNotes) });
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
