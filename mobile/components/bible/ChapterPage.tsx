import { useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useChapter } from '@/hooks/bible/useChapter';
import { useReader } from '@/stores/reader';
import { Loaded } from './Loaded';
import { VerseList, type VerseListProps } from './VerseList';

/** One visit to a chapter. It keeps the place through rotation and a change of type size. */
export function ChapterPage(props: Omit<VerseListProps, 'chapter' | 'firstVerse' | 'onTopVerse'>) {
  const {
    reading: { visit },
    picking,
  } = props;
  const query = useChapter(visit);
  const fontSize = useReader((reader) => reader.fontSize);
  const { width, fontScale } = useWindowDimensions();
  const topVerse = useRef(visit.verse);

  const keepPlace = useCallback(
    (verse: number) => {
      topVerse.current = verse;
      // Looking up a sermon's text does not move the preacher's own bookmark.
      if (!picking)
        useReader.setState({ place: { book: visit.book, chapter: visit.chapter, verse } });
    },
    [visit, picking],
  );
  useEffect(() => keepPlace(topVerse.current), [keepPlace]);

  return (
    <Loaded query={query}>
      {(chapter) => (
        <VerseList
          // Every row's height changes with these, so the list starts afresh at the same verse.
          key={`${width} ${fontScale} ${fontSize}`}
          {...props}
          chapter={chapter}
          firstVerse={() => topVerse.current}
          onTopVerse={keepPlace}
        />
      )}
    </Loaded>
  );
}
