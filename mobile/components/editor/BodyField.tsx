import { LIMITS, type Section } from '@tertius/core/schemas';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { QuotationMarkers } from '@/components/scripture/QuotationMarkers';
import { TextArea } from '@/components/ui';
import { useAutosave } from '@/hooks/editor/useAutosave';
import type { Spot } from '@/hooks/editor/useLooseEnds';
import { useLibrary } from '@/hooks/library';
import { oneLine } from '@/lib/oneLine';
import { writeByHand } from '@/lib/sectionChanges';
import { selectText } from '@/lib/selectText';
import { MAX_HEADING_FONT_SCALE } from './fontScale';
import { SaveProblem } from './SaveProblem';
import { TintedInput } from './TintedInput';
import { TintedText } from './TintedText';

export interface BodyFieldProps {
  section: Section;
  label: string;
  passages: string | null;
  /** Each new spot is focused and selected. */
  spot: Spot | undefined;
  onCaretMove: (sectionId: string, offset: number) => void;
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

  const shared: TextInputProps = {
    'aria-label': t('section.text', { label }),
    placeholder: t(`placeholder.${section.kind}`),
    onBlur: field.save,
    onSelectionChange: ({ nativeEvent }) => {
      // A phone also reports the selection of a field that has merely been given new text.
      if (input.current?.isFocused()) onCaretMove(section.id, nativeEvent.selection.start);
    },
  };

  return (
    <>
      {section.kind === 'title' ? (
        <TextArea
          {...shared}
          {...oneLine(field.change)}
          ref={input}
          value={field.text}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          className="min-h-11 font-serif-bold text-[26px] leading-9"
        />
      ) : (
        <TintedInput
          {...shared}
          ref={input}
          value={field.text}
          onChangeText={field.change}
          className="min-h-20 text-[17px] leading-7"
        >
          <TintedText text={field.text} saved={section.body} passages={passages} />
        </TintedInput>
      )}
      <SaveProblem field={field} />
      <QuotationMarkers text={field.text} passages={passages} onMend={field.replace} />
    </>
  );
}
