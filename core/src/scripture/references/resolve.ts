import type { PassageRef } from '../../schemas';
import { verseCount, type Book } from '../books';
import { citedName } from '../format';
import { joinAdjacent } from '../ranges';
import type { FoundReference } from '../types';
import type { Entry, Point } from './numbers';

export type Resolved = Pick<FoundReference, 'references' | 'problem'>;

interface Place {
  chapter: number;
  verse?: number;
}

function placeOf({ chapter, verse, bare }: Point, last: Place): Place {
  if (bare === undefined) return { chapter: chapter ?? last.chapter, verse };
  return last.verse === undefined ? { chapter: bare } : { chapter: last.chapter, verse: bare };
}

/** A semicolon starts a new chapter ("Psalm 22:1; 23"), unless the number is plainly a verse. */
function startOf(book: Book, { joiner, from }: Entry, last: Place): Place {
  const { bare } = from;
  const chapters = book.verseCounts.length;
  const isChapter =
    joiner.startsWith(';') && bare && chapters > 1 && bare <= chapters && bare - 1 !== last.verse;
  return isChapter ? { chapter: bare } : placeOf(from, last);
}

function endOf(book: Book, { to }: Entry, from: Place): Place {
  if (to === undefined) return from;
  if (typeof to === 'string') {
    if (from.verse === undefined) return from;
    const last = verseCount(book.name, from.chapter);
    return { ...from, verse: to === 'next' ? Math.min(from.verse + 1, last) : last };
  }
  const place = placeOf(to, from);
  if (to.bare === undefined || from.verse === undefined || to.bare >= from.verse) return place;
  // "105-12" is short for "105-112".
  const digits = String(to.bare);
  return { ...place, verse: Number(String(from.verse).slice(0, -digits.length) + digits) };
}

function problemAt({ name, verseCounts }: Book, { chapter, verse = 1 }: Place): string | null {
  const chapters = verseCounts.length;
  const verses = verseCounts[chapter - 1];
  if (verses === undefined) {
    if (name === 'Psalms') return `There are ${chapters} psalms`;
    return chapters === 1 ? `${name} has one chapter` : `${name} has ${chapters} chapters`;
  }
  if (verse >= 1 && verse <= verses) return null;
  return `${chapters === 1 ? name : `${citedName(name)} ${chapter}`} has ${verses} verses`;
}

/** Turns written numbers into KJV ranges. With `chapter`, bare numbers are its verses. */
export function resolveEntries(book: Book, entries: readonly Entry[], chapter?: number): Resolved {
  const references: PassageRef[] = [];
  const inChapter = chapter !== undefined || book.verseCounts.length === 1;
  let last: Place = { chapter: chapter ?? 1, verse: inChapter ? 0 : undefined };
  for (const entry of entries) {
    const from = startOf(book, entry, last);
    const to = endOf(book, entry, from);
    const problem = problemAt(book, from) ?? problemAt(book, to);
    if (problem) return { references: [], problem };
    if ((to.chapter - from.chapter || (to.verse ?? Infinity) - (from.verse ?? 1)) < 0) {
      return { references: [], problem: 'That range ends before it starts' };
    }
    for (let current = from.chapter; current <= to.chapter; current++) {
      const verses = verseCount(book.name, current);
      references.push({
        book: book.name,
        chapter: current,
        verseStart: current === from.chapter ? (from.verse ?? 1) : 1,
        verseEnd: current === to.chapter ? (to.verse ?? verses) : verses,
        translation: 'KJV',
      });
    }
    last = to;
  }
  return { references: joinAdjacent(references), problem: null };
}
