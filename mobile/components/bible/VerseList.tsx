import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import type { PassageRef } from '@tertius/core/schemas';
import type { Chapter, ChapterVerse } from '@tertius/core/scripture';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import type { Reading } from '@/hooks/bible/useReading';
import { includesVerse } from '@/lib/bible/selection';
import { ChapterFooter, ChapterHeading } from './ChapterEnds';
import { VerseRow } from './VerseRow';

export interface VerseListProps {
  chapter: Chapter;
  reading: Reading;
  asked: readonly PassageRef[];
  /** A plain tap starts a selection too. */
  picking: boolean;
  /** Room under the last verse for whatever floats there. */
  bottomInset: number;
  /** Read once: the verse to open at. */
  firstVerse: () => number;
  onTopVerse: (verse: number) => void;
}

const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 150 };

export function VerseList({
  chapter,
  reading,
  asked,
  picking,
  bottomInset,
  firstVerse,
  onTopVerse,
}: VerseListProps) {
  const { selection, toggle, open } = reading;
  const [opensAt] = useState(firstVerse);
  const list = useRef<FlashListRef<ChapterVerse>>(null);
  useScrollToTop(list);

  function notePlace({ viewableItems }: { viewableItems: ViewToken<ChapterVerse>[] }) {
    if (viewableItems.length > 0)
      onTopVerse(Math.min(...viewableItems.map(({ item }) => item.verse)));
  }

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={chapter.verses}
      initialScrollIndex={opensAt > 1 ? opensAt - 1 : undefined}
      // Recycled rows fall out of order for the Tab key and for screen readers.
      maxItemsInRecyclePool={0}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={notePlace}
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
  );
}
