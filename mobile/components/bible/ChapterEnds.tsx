import { findBook, type Chapter } from '@tertius/core/scripture';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Column, Text } from '@/components/ui';
import type { Reading } from '@/hooks/bible/useReading';
import { adjacentChapter, chapterName, wholeChapter } from '@/lib/bible/places';

const Inscription = ({ text }: { text: string | null }) =>
  text ? <Text className="text-center font-serif-italic text-muted">{text}</Text> : null;

export function ChapterHeading({ chapter }: { chapter: Chapter }) {
  return (
    <Column className="gap-2 px-6 pb-3 pt-7">
      <Text role="heading" className="text-center font-serif-bold text-[28px] leading-9 text-ink">
        {chapterName(chapter)}
      </Text>
      <Inscription text={chapter.title} />
    </Column>
  );
}

export function ChapterFooter({ chapter, onOpen }: { chapter: Chapter; onOpen: Reading['open'] }) {
  const { t } = useTranslation('bible');

  function turn(step: -1 | 1) {
    const place = adjacentChapter(chapter, step);
    return {
      variant: 'outline',
      size: 'sm',
      disabled: !place,
      onPress: () => place && onOpen(wholeChapter(place)),
    } as const;
  }

  return (
    <Column className="gap-6 px-5 pb-8 pt-6">
      <Inscription text={chapter.subscription} />
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <Button
          {...turn(-1)}
          icon={ChevronLeft}
          label={t('previous')}
          aria-label={t('previousChapter')}
          className="min-w-[104px]"
        />
        <Text variant="meta">
          {t('position', {
            chapter: chapter.chapter,
            total: findBook(chapter.book)?.verseCounts.length,
          })}
        </Text>
        <Button
          {...turn(1)}
          icon={ChevronRight}
          label={t('next')}
          aria-label={t('nextChapter')}
          className="min-w-[104px] flex-row-reverse"
        />
      </View>
    </Column>
  );
}
