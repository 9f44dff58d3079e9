import type { PassageRef } from '@tertius/core/schemas';
import { formatReferences, type TextRange } from '@tertius/core/scripture';
import { View, type PressableProps } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { usePassage } from '@/hooks/scripture';
import { classNames } from '@/lib/classNames';
import { MarkedText } from './MarkedText';

interface PassageCardProps extends Omit<PressableProps, 'children'> {
  references: readonly PassageRef[];
  /** A few words opposite the reference. */
  note?: string;
  lines?: number;
}

interface VerseCardProps extends PassageCardProps {
  /** Undefined while it loads. */
  text: string | undefined;
  marks?: readonly TextRange[];
}

export function VerseCard({
  references,
  text,
  marks = [],
  note,
  lines,
  className,
  ...props
}: VerseCardProps) {
  return (
    <Tappable
      {...props}
      className={classNames('gap-1 rounded-2xl border border-line bg-card px-4 py-3', className)}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="shrink text-sm font-semibold text-primary">
          {formatReferences(references)}
        </Text>
        {note ? (
          <Text variant="meta" className="shrink text-xs">
            {note}
          </Text>
        ) : null}
      </View>
      {text === undefined ? (
        <View className="h-12" />
      ) : (
        <Text numberOfLines={lines} className="font-serif text-[15px] leading-6 text-ink">
          <MarkedText text={text} marks={marks} markClassName="bg-highlight" />
        </Text>
      )}
    </Tappable>
  );
}

/** A card that loads its own text, so that a long list opens only the books in view. */
export function PassageCard(props: PassageCardProps) {
  const { data: verses } = usePassage(props.references);
  // No verse is shorter than a line, so the rest would be cut off unseen, yet read aloud.
  const text = verses
    ?.slice(0, props.lines)
    .map((verse) => verse.text)
    .join(' ');
  return <VerseCard {...props} text={text} />;
}
