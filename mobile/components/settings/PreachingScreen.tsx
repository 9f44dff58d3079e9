import { LIMITS } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { Card, Field, KeyboardScroll, Screen, ScreenHeader, Text } from '@/components/ui';
import { usePreachingNote } from '@/hooks/account/usePreachingNote';
import { SampleSermons } from './SampleSermons';

export function PreachingScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen edges={['bottom']}>
      <ScreenHeader
        title={t('preaching.title')}
        subtitle={t('preaching.subtitle')}
        back="/settings"
      />
      <KeyboardScroll className="gap-4 p-4">
        <Text className="px-1 text-[15px]">{t('preaching.intro')}</Text>
        <NoteCard name="convictions" />
        <NoteCard name="style" />
        <SampleSermons />
      </KeyboardScroll>
    </Screen>
  );
}

function NoteCard({ name }: { name: Parameters<typeof usePreachingNote>[0] }) {
  const { t } = useTranslation('account');
  const { tooLong, ...field } = usePreachingNote(name);
  return (
    <Card className="rounded-xl">
      <Field
        {...field}
        multiline
        label={t(`preaching.${name}.label`)}
        placeholder={t(`preaching.${name}.placeholder`)}
        limit={LIMITS.preachingNote}
        error={tooLong ? t('preaching.tooLong', { limit: LIMITS.preachingNote }) : undefined}
      />
    </Card>
  );
}
