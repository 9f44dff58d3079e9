import { compareTexts, type Stretch } from '@tertius/core/revision';
import { countWords } from '@tertius/core/text';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span, View } from 'react-native';
import { Text } from '@/components/ui';

export function SideBySide({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <View className="flex-row">
      <View className="w-1/2 border-r border-line pb-3 pr-3">{left}</View>
      <View className="w-1/2 pb-3 pl-3">{right}</View>
    </View>
  );
}

function ColumnTitle({ title, text }: { title: string; text: string }) {
  const { t } = useTranslation('editor');
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
      <Text variant="caption" className="text-ink">
        {title}
      </Text>
      <Text variant="meta" className="text-xs">
        {t('words', { count: countWords(text) })}
      </Text>
    </View>
  );
}

function Marked({ stretches, mark }: { stretches: Stretch[]; mark: string }) {
  return (
    <Text selectable className="text-[15px] leading-[22px] text-ink">
      {stretches.map(({ text, changed }, index) =>
        changed ? (
          <Span key={index} className={mark}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

interface ComparisonProps {
  current: string;
  other: string;
  otherTitle: string;
}

/** A section's text beside the one that would replace it, with the changed words marked. */
export const Comparison = memo(function Comparison({
  current,
  other,
  otherTitle,
}: ComparisonProps) {
  const { t } = useTranslation('editor');
  return (
    <View>
      <SideBySide
        left={<ColumnTitle title={t('revise.current')} text={current} />}
        right={<ColumnTitle title={otherTitle} text={other} />}
      />
      {compareTexts(current, other).map(({ before, after }, index) => (
        <SideBySide
          key={index}
          left={<Marked stretches={before} mark="bg-danger-tint text-danger line-through" />}
          right={<Marked stretches={after} mark="bg-success-tint font-medium text-success" />}
        />
      ))}
    </View>
  );
});
