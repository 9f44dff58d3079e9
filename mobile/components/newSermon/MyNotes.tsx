import type { Brief } from '@tertius/core/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Tappable, Text } from '@/components/ui';
import { NoteField } from './NoteField';

export function MyNotes({ fromStudy }: { fromStudy: boolean }) {
  const { t } = useTranslation('sermons');
  const { getValues } = useFormContext<Brief>();
  const { errors, dirtyFields } = useFormState<Brief>({ name: 'notes' });
  const [open, setOpen] = useState(false);
  // An error must never be folded out of sight.
  if (errors.notes && !open) setOpen(true);
  const preview = !open && dirtyFields.notes ? getValues('notes')?.trim() : undefined;

  return (
    <Card className="p-0">
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 rounded-[20px] p-5"
      >
        <View className="flex-1">
          <Text variant="label">{t('form.notes')}</Text>
          {preview ? (
            <Text variant="meta" numberOfLines={2}>
              {preview}
            </Text>
          ) : (
            <Text variant="meta">{t(fromStudy ? 'form.notesFromStudy' : 'form.notesHint')}</Text>
          )}
        </View>
        <Icon as={open ? ChevronUp : ChevronDown} color="muted" />
      </Tappable>
      {open && (
        <View className="px-5 pb-5">
          <NoteField
            autoFocus
            name="notes"
            label={t('form.notesLabel')}
            placeholder={t('form.notesPlaceholder')}
            inputClassName="max-h-60"
          />
        </View>
      )}
    </Card>
  );
}
