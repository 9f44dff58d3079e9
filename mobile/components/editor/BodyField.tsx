import { LIMITS, type Section } from '@tertius/core/schemas';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { QuotationMarkers } from '@/components/scripture/QuotationMarkers';
import { TextArea } from '@/components/ui';
import { useAutosave } from '@/hooks/editor/useAutosave';
import type { Spot } from '@/hooks/editor/useLooseEnds';
import { useLibrary } from '@/hooks/library';
import { oneLine } from '@/lib/oneLine';
import { writeByHand } from '@/lib/sectionChanges';
import { selectText } from '@/lib/selectText';
import { SaveProblem } from './SaveProblem';

interface BodyFieldProps {
  section: Section;
  label: string;
  passages: string | null;
  /** Each new spot is focused and selected. */
  spot: Spot | undefined;
  onCaretMove: (offset: number) => void;
}

export function BodyField({ section, label, passages, spot, onCaretMove }: BodyFieldProps) {
  const { t } = useTranslation('editor');
  const library = useLibrary();
  const input = useRef<TextInput>(null);
  const field = useAutosave({
    stored: section.body,
    row: section,
    limit: LIMITS.body,
    write: (body, base) => library.apply(writeByHand(section, body, base)),
  });

  useEffect(() => {
    if (spot && input.current) selectText(input.current, spot.start, spot.end);
  }, [spot]);

  function mend(text: string) {
    field.change(text);
    field.save();
  }

  const isTitle = section.kind === 'title';
  return (
    <>
      <TextArea
        ref={input}
        aria-label={t('section.text', { label })}
        placeholder={t(`placeholder.${section.kind}`)}
        value={field.text}
        // The page scrolls, not the field, so that it can keep the caret above the keyboard.
        scrollEnabled={false}
        onChangeText={field.change}
        {...(isTitle && oneLine(field.change))}
        onBlur={field.save}
        onSelectionChange={({ nativeEvent }) => onCaretMove(nativeEvent.selection.start)}
        className={
          isTitle
            ? 'min-h-11 font-serif-bold text-[26px] leading-9'
            : 'min-h-20 text-[17px] leading-7'
        }
      />
      <SaveProblem field={field} />
      <QuotationMarkers text={field.text} passages={passages} onMend={mend} />
    </>
  );
}
