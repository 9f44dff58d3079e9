import { LIMITS, SOURCE_TYPES, type Brief } from '@tertius/core/schemas';
import { readStartingPassage } from '@tertius/core/scripture';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PassageSuggestions } from '@/components/study/PassageSuggestions';
import { Card, Field, IconButton, Segments } from '@/components/ui';
import { useDebounced } from '@/hooks/useDebounced';
import { oneLine } from '@/lib/oneLine';
import { pickPassage } from '@/stores/passagePick';
import { PassagePreview } from './PassagePreview';

const PREVIEW_DELAY_MS = 300;
/** Until a number follows the book's name, the reference is unfinished, not wrong. */
const LOOKS_FINISHED = /[a-z].*\d\s*$/i;

export function StartingPoint() {
  const { t } = useTranslation('sermons');
  const { control, clearErrors } = useFormContext<Brief>();
  const { value: type, onChange: setType } = useController({ control, name: 'sourceType' }).field;
  const {
    field: { ref, value: text, onChange: setText, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'sourceText' });

  const isPassage = type === 'passage';
  const settled = useDebounced(text, PREVIEW_DELAY_MS);
  const passage = useMemo(
    () => (isPassage ? readStartingPassage(settled) : null),
    [isPassage, settled],
  );
  const cause =
    passage?.ok === false && settled === text && LOOKS_FINISHED.test(text)
      ? passage.message
      : undefined;
  const refusal = error?.type === 'too_small' ? t(`form.source.${type}.missing`) : error?.message;

  function openReader() {
    pickPassage(setText);
    router.navigate('/passage/pick');
  }

  /** The theme stays beside the passage, so that the draft is about both. */
  function takeSuggestion(reference: string) {
    setType('passage');
    setText(`${reference} (${text.trim()})`);
  }

  return (
    <Card className="gap-4">
      <Segments
        label={t('form.sourceType')}
        options={SOURCE_TYPES.map((value) => ({ value, label: t(`form.source.${value}.name`) }))}
        value={type}
        onChange={(next) => {
          setType(next);
          clearErrors('sourceText');
        }}
      />
      <Field
        ref={ref}
        label={t(`form.source.${type}.label`)}
        placeholder={t(`form.source.${type}.placeholder`)}
        limit={LIMITS.sourceText}
        error={refusal ?? cause}
        value={text}
        onBlur={onBlur}
        autoCorrect={!isPassage}
        multiline
        {...oneLine(setText)}
        inputClassName="min-h-[53px]"
        trailing={
          isPassage && (
            <IconButton
              icon={BookOpen}
              variant="tinted"
              className="rounded-lg"
              label={t('form.pick')}
              onPress={openReader}
            />
          )
        }
      />
      {passage?.ok && <PassagePreview references={passage.references} />}
      {!isPassage && <PassageSuggestions text={text} onPick={takeSuggestion} />}
    </Card>
  );
}
