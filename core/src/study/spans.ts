import type { PassageRef } from '../schemas';
import { BOOKS } from '../scripture';
import { firstIndex } from '../scripture/sorted';

/** A run of verses by their place in the whole Bible: Genesis 1:1 is 0. Both ends are included. */
export interface Span {
  first: number;
  last: number;
}

let versesBefore = 0;
const CHAPTERS = BOOKS.flatMap(({ name, verseCounts }) =>
  verseCounts.map((count, index) => {
    const first = versesBefore;
    versesBefore += count;
    return { book: name, chapter: index + 1, first, last: versesBefore - 1 };
  }),
);

export const VERSE_TOTAL = versesBefore;

export const sizeOf = ({ first, last }: Span) => last - first + 1;

export const intersects = (a: Span, b: Span) => a.first <= b.last && b.first <= a.last;

/** A verse's chapter, counted through the whole Bible. */
export const chapterAt = (place: number) => firstIndex(CHAPTERS, ({ last }) => last >= place);

/** Throws a RangeError when there is no such chapter. */
export function spanOf(ref: PassageRef): Span {
  const found = CHAPTERS.find(({ book, chapter }) => chapter === ref.chapter && book === ref.book);
  if (!found) throw new RangeError(`The KJV has no ${ref.book} ${ref.chapter}`);
  return { first: found.first + ref.verseStart - 1, last: found.first + ref.verseEnd - 1 };
}

/** One reference for each chapter that the span touches. */
export const referencesOf = ({ first, last }: Span): PassageRef[] =>
  CHAPTERS.slice(chapterAt(first), chapterAt(last) + 1).map((chapter) => ({
    book: chapter.book,
    chapter: chapter.chapter,
    verseStart: Math.max(first, chapter.first) - chapter.first + 1,
    verseEnd: Math.min(last, chapter.last) - chapter.first + 1,
    translation: 'KJV',
  }));

/** In the data a span is its first place in base 36, then "+" and the number of further verses. */
export const encodeSpans = (spans: readonly Span[]) =>
  spans
    .map(
      ({ first, last }) =>
        first.toString(36) + (last > first ? `+${(last - first).toString(36)}` : ''),
    )
    .join(' ');

export function decodeSpans(text: string): Span[] {
  if (!text) return [];
  return text.split(' ').map((code) => {
    const first = parseInt(code, 36);
    const plus = code.indexOf('+');
    return { first, last: plus < 0 ? first : first + parseInt(code.slice(plus), 36) };
  });
}
