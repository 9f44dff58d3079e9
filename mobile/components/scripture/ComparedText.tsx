import type { ComparedPart } from '@tertius/core/scripture';
import { useTranslation } from 'react-i18next';
import { Text as Span, View } from 'react-native';
import { Text } from '@/components/ui';

// Each side is marked by a line or a weight as well as by colour.
const SIDES = {
  written: { box: 'border-line', differs: 'bg-warning-tint text-warning underline' },
  kjv: { box: 'border-assistant', differs: 'bg-success-tint font-serif-bold text-success' },
};

interface ComparedTextProps {
  label: string;
  side: keyof typeof SIDES;
  parts: readonly ComparedPart[];
}

export function ComparedText({ label, side, parts }: ComparedTextProps) {
  const { t } = useTranslation('scripture');
  const words = parts.flatMap(({ text, differs }) => (differs ? [text] : [])).join('; ');
  return (
    <View className={`grow basis-64 gap-1 border-l-[3px] pl-3 ${SIDES[side].box}`}>
      <Text variant="caption">{label}</Text>
      <Text variant="scripture" className="text-[17px] leading-[27px]" selectable>
        {parts.map(({ text, differs }, i) =>
          differs ? (
            <Span key={i} className={SIDES[side].differs}>
              {text}
            </Span>
          ) : (
            text
          ),
        )}
      </Text>
      {/* A screen reader does not speak the marks. */}
      {words !== '' && (
        <Text className="absolute bottom-0 h-px w-px overflow-hidden">
          {t('review.differences', { words })}
        </Text>
      )}
    </View>
  );
}
