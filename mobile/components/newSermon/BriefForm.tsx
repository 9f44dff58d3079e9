import type { Brief } from '@tertius/core/schemas';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmDialog, KeyboardScroll, LengthSlider } from '@/components/ui';
import { useBriefBackup } from '@/hooks/sermons/useBriefBackup';
import { useBriefForm } from '@/hooks/sermons/useBriefForm';
import { useStartSermon } from '@/hooks/sermons/useStartSermon';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { haptics } from '@/lib/haptics';
import { MyNotes } from './MyNotes';
import { NoteField } from './NoteField';
import { OccasionGrid } from './OccasionGrid';
import { StartBar } from './StartBar';
import { StartingPoint } from './StartingPoint';

export function BriefForm({ defaults }: { defaults: Brief }) {
  const { t } = useTranslation('sermons');
  const form = useBriefForm(defaults);
  const { start, started } = useStartSermon();
  const { sourceText, audienceNote, notes } = form.formState.dirtyFields;
  const hasUnsavedText = !started && [sourceText, audienceNote, notes].some(Boolean);
  const guard = useLeaveGuard(hasUnsavedText);
  useBriefBackup(form, hasUnsavedText);

  const submit = (byHand: boolean) =>
    void form.handleSubmit((brief) => start(brief, { byHand }), haptics.error)();

  return (
    <FormProvider {...form}>
      <KeyboardScroll className="gap-4 p-4">
        <StartingPoint />
        <Controller
          control={form.control}
          name="occasion"
          render={({ field }) => <OccasionGrid value={field.value} onChange={field.onChange} />}
        />
        <Card>
          <Controller
            control={form.control}
            name="targetLengthMin"
            render={({ field }) => (
              <LengthSlider
                label={t('form.length')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <Card>
          <NoteField
            name="audienceNote"
            label={t('form.audience')}
            placeholder={t('form.audiencePlaceholder')}
            inputClassName="min-h-20"
          />
        </Card>
        <MyNotes fromStudy={Boolean(defaults.notes)} />
      </KeyboardScroll>
      <StartBar onStart={() => submit(false)} onWrite={() => submit(true)} />
      <ConfirmDialog
        destructive
        open={guard.asking}
        title={t('form.discard.title')}
        message={t('form.discard.message')}
        confirmLabel={t('form.discard.confirm')}
        cancelLabel={t('form.discard.cancel')}
        onConfirm={guard.leave}
        onClose={guard.stay}
      />
    </FormProvider>
  );
}
