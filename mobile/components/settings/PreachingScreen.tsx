import { LIMITS } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/editor/LeaveGuard';
import { SaveProblem } from '@/components/editor/SaveProblem';
import { Card, Field, KeyboardScroll, Screen, ScreenHeader, Text } from '@/components/ui';
import { useAutosave } from '@/hooks/editor/useAutosave';
import { useAccount, useLibrary } from '@/hooks/library';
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
        <Text className="px-1 text-[15px] leading-[22px]">{t('preaching.intro')}</Text>
        <NoteCard name="convictions" />
        <NoteCard name="style" />
        <SampleSermons />
      </KeyboardScroll>
      <LeaveGuard />
    </Screen>
  );
}

function NoteCard({ name }: { name: 'convictions' | 'style' }) {
  const { t } = useTranslation('account');
  const library = useLibrary();
  const { preaching } = useAccount().user;
  const field = useAutosave({
    stored: preaching[name],
    row: preaching,
    limit: LIMITS.preachingNote,
    write: (text) => library.apply({ type: 'account.update', preaching: { [name]: text } }),
  });
  return (
    <Card className="gap-2 rounded-xl">
      <Field
        multiline
        label={t(`preaching.${name}.label`)}
        placeholder={t(`preaching.${name}.placeholder`)}
        limit={field.limit}
        error={field.state === 'tooLong' ? t('preaching.tooLong') : undefined}
        value={field.text}
        onChangeText={field.change}
        onBlur={field.save}
      />
      {field.state === 'failed' && <SaveProblem field={field} />}
    </Card>
  );
}
