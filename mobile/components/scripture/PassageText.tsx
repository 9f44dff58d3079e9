import type { PassageRef } from '@tertius/core/schemas';
import { formatReference, referenceTo, type BibleVerse } from '@tertius/core/scripture';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span, View } from 'react-native';
import { Button, Skeleton, Text } from '@/components/ui';
import { usePassage } from '@/hooks/scripture';

interface PassageTextProps {
  references: readonly PassageRef[];
  /** How many verses show at first. The rest are a tap away. */
  maxVerses?: number;
  fontSize?: number;
}

const VERSES_A_TAP = 50;

/** As much of its reference as a verse needs, given the one before it. */
function numberOf(verse: BibleVerse, previous = verse): string {
  if (verse.book !== previous.book) return formatReference(referenceTo(verse));
  return verse.chapter === previous.chapter ? `${verse.verse}` : `${verse.chapter}:${verse.verse}`;
}

export function PassageText({
  references,
  maxVerses = VERSES_A_TAP,
  fontSize = 17,
}: PassageTextProps) {
  const { t } = useTranslation(['scripture', 'common']);
  const { data: verses, isError, refetch } = usePassage(references);
  const [extra, setExtra] = useState(0);

  if (isError) {
    return (
      <View className="items-start gap-2">
        <Text role="alert">{t('loadFailed')}</Text>
        <Button
          label={t('common:retry')}
          variant="outline"
          size="sm"
          onPress={() => void refetch()}
        />
      </View>
    );
  }
  if (!verses) return <Skeleton lines={2} />;

  const shown = verses.slice(0, maxVerses + extra);
  const next = Math.min(verses.length - shown.length, VERSES_A_TAP);
  return (
    <View>
      <Text variant="scripture" style={{ fontSize, lineHeight: fontSize * 1.6 }}>
        {shown.map((verse, i) => (
          <Fragment key={i}>
            {i > 0 && ' '}
            {verses.length > 1 && (
              <Span className="font-serif-bold text-muted" style={{ fontSize: fontSize * 0.7 }}>
                {`${numberOf(verse, shown[i - 1])}\u00a0`}
              </Span>
            )}
            {verse.text}
          </Fragment>
        ))}
      </Text>
      {verses.length > maxVerses && (
        <Button
          label={next > 0 ? t('moreVerses', { count: next }) : t('fewerVerses')}
          variant="ghost"
          size="sm"
          className="-ml-3 self-start"
          onPress={() => setExtra(next > 0 ? extra + next : 0)}
        />
      )}
    </View>
  );
}
