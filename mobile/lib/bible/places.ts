import type { PassageRef } from '@tertius/core/schemas';
import { BOOKS, citedName, verseCount } from '@tertius/core/scripture';

export interface ChapterPlace {
  book: string;
  chapter: number;
}

export const chapterName = ({ book, chapter }: ChapterPlace) => `${citedName(book)} ${chapter}`;

export const wholeChapter = ({ book, chapter }: ChapterPlace): PassageRef => ({
  book,
  chapter,
  verseStart: 1,
  verseEnd: verseCount(book, chapter),
  translation: 'KJV',
});

/** The chapter before or after, in the neighbouring book if need be. Null at the Bible's two ends. */
export function adjacentChapter(
  { book, chapter }: ChapterPlace,
  step: -1 | 1,
): ChapterPlace | null {
  if (verseCount(book, chapter + step) > 0) return { book, chapter: chapter + step };
  const neighbour = BOOKS[BOOKS.findIndex(({ name }) => name === book) + step];
  return neighbour
    ? { book: neighbour.name, chapter: step > 0 ? 1 : neighbour.verseCounts.length }
    : null;
}
