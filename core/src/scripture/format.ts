import type { PassageRef } from '../schemas';
import { verseCount } from './books';

type Range = Omit<PassageRef, 'translation'>;

/** One psalm is cited in the singular. */
export const citedName = (book: string): string => (book === 'Psalms' ? 'Psalm' : book);

const endsChapter = (ref: Range) => ref.verseEnd === verseCount(ref.book, ref.chapter);

const runsOn = (a: Range, b: Range) =>
  a.book === b.book && b.chapter === a.chapter + 1 && endsChapter(a) && b.verseStart === 1;

function formatNumbers(first: Range, last: Range): string {
  const sameChapter = first.chapter === last.chapter;
  // In a one-chapter book a bare number would be read back as a verse.
  if (first.verseStart === 1 && endsChapter(last) && verseCount(first.book, 2) > 0) {
    return sameChapter ? `${first.chapter}` : `${first.chapter}-${last.chapter}`;
  }
  const from = `${first.chapter}:${first.verseStart}`;
  if (!sameChapter) return `${from}-${last.chapter}:${last.verseEnd}`;
  return first.verseStart === last.verseEnd ? from : `${from}-${last.verseEnd}`;
}

/** The one spelling of a passage: "John 3:16", "Romans 8:28-39", "Psalm 23", "Jude 1:24". */
export const formatReference = (ref: Range): string => formatReferences([ref]);

/** "Hebrews 9:1-10:14", "John 3:16, 18", "Psalm 23; John 14:1-6". */
export function formatReferences(references: readonly Range[]): string {
  const runs: { first: Range; last: Range }[] = [];
  for (const ref of references) {
    const run = runs.at(-1);
    if (run && runsOn(run.last, ref)) run.last = ref;
    else runs.push({ first: ref, last: ref });
  }
  let text = '';
  let openChapter = '';
  for (const { first, last } of runs) {
    const chapter = `${citedName(first.book)} ${last.chapter}:`;
    const written = `${citedName(first.book)} ${formatNumbers(first, last)}`;
    const listsVerses = written.startsWith(chapter);
    if (listsVerses && chapter === openChapter) text += `, ${written.slice(chapter.length)}`;
    else text += text ? `; ${written}` : written;
    openChapter = listsVerses ? chapter : '';
  }
  return text;
}
