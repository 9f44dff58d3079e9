import { FlashList } from '@shopify/flash-list';
import type { PassageRef } from '@tertius/core/schemas';
import type { Chapter, ChapterVerse } from '@tertius/core/scripture';
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useKeptPlace } from '@/hooks/bible/useKeptPlace';
import type { Reading } from '@/hooks/bible/useReading';
import { includesVerse } from '@/lib/bible/selection';
import { useReader } from '@/stores/reader';
import { ChapterFooter, ChapterHeading } from './ChapterEnds';
import { VerseRow } from './VerseRow';

interface VerseListProps {
  chapter: Chapter;
  reading: Reading;
  asked: readonly PassageRef[];
  picking: boolean;
  /** Room under the last verse for whatever floats there. */
  bottomInset: number;
}

/**
 * A browser's Tab key and screen readers follow the order of elements, which recycling shuffles, so
 * there the rest of the chapter is drawn after the first screen. Phones go by position.
 */
const DRAW_DISTANCE = Platform.select({ web: 100_000 });

export function VerseList({ chapter, reading, asked, picking, bottomInset }: VerseListProps) {
  const { visit, selection, toggle, open } = reading;
  const fontSize = useReader((reader) => reader.fontSize);
  const { fontScale } = useWindowDimensions();

  const bookmark = useCallback(
    (verse: number) => {
      // Looking up a sermon's text does not move the preacher's own place.
      if (!picking)
        useReader.setState({ place: { book: visit.book, chapter: visit.chapter, verse } });
    },
    [visit, picking],
  );
  useEffect(() => bookmark(visit.verse), [bookmark, visit]);

  const { list, placed, listProps } = useKeptPlace<ChapterVerse>(
    visit.verse - 1,
    fontSize * fontScale,
    (index) => bookmark(index + 1),
  );
  useScrollToTop(list);

  return (
    <View className="flex-1" style={{ opacity: placed ? 1 : 0 }}>
      <FlashList
        ref={list}
        {...listProps}
        tabIndex={0}
        data={chapter.verses}
        keyExtractor={({ verse }) => String(verse)}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={<ChapterHeading chapter={chapter} />}
        ListFooterComponent={<ChapterFooter chapter={chapter} onOpen={open} />}
        renderItem={({ item }) => (
          <VerseRow
            row={item}
            selected={includesVerse(selection, item.verse)}
            asked={asked.some((range) => includesVerse(range, item.verse))}
            tapSelects={picking || selection !== null}
            // Tab stops only in and beside a selection, so its actions are a few keys away.
            tabStop={
              !selection || [-1, 0, 1].some((step) => includesVerse(selection, item.verse + step))
            }
            onToggle={toggle}
          />
        )}
      />
    </View>
  );
}
