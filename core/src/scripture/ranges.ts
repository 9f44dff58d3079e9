import type { PassageRef } from '../schemas';
import type { BibleVerse } from './types';

export const overlaps = (a: PassageRef, b: PassageRef): boolean =>
  a.book === b.book &&
  a.chapter === b.chapter &&
  a.verseStart <= b.verseEnd &&
  b.verseStart <= a.verseEnd;

/** Makes "5, 6" and "5-6" the same passage. */
export function joinAdjacent(references: readonly PassageRef[]): PassageRef[] {
  const joined: PassageRef[] = [];
  for (const ref of references) {
    const last = joined.at(-1);
    const sameChapter = last?.book === ref.book && last.chapter === ref.chapter;
    if (sameChapter && last.verseEnd + 1 === ref.verseStart) last.verseEnd = ref.verseEnd;
    else joined.push({ ...ref });
  }
  return joined;
}

export const referenceTo = ({ book, chapter, verse }: Omit<BibleVerse, 'text'>): PassageRef => ({
  book,
  chapter,
  verseStart: verse,
  verseEnd: verse,
  translation: 'KJV',
});

export const countVerses = (references: readonly PassageRef[]): number =>
  references.reduce((sum, { verseStart, verseEnd }) => sum + verseEnd - verseStart + 1, 0);
