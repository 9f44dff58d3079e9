import type { PassageRef, SermonSummary } from '@tertius/core/schemas';
import { BOOKS, overlaps, passagesOf } from '@tertius/core/scripture';

const MIN_BOOK_PREFIX_LENGTH = 3;

function findBookNames(prefix: string): string[] {
  if (prefix.length < MIN_BOOK_PREFIX_LENGTH) return [];
  const names = BOOKS.map(({ name }) => name);
  return names.filter((name) => name.toLowerCase().startsWith(prefix.toLowerCase()));
}

/** Returns a predicate for sermons on the verses, or anywhere in the book, that `query` names. */
export function createPassageFilter(query: string): (sermon: SermonSummary) => boolean {
  // Parsing a reference is too slow to run on every keystroke of a plain-text query.
  const references = /\d/.test(query) ? passagesOf(query) : [];
  const bookNames = findBookNames(query);
  if (references.length === 0 && bookNames.length === 0) return () => false;

  const matchesQuery = (passage: PassageRef) =>
    bookNames.includes(passage.book) ||
    references.some((reference) => overlaps(reference, passage));
  return (sermon) => passagesOf(sermon.passages).some(matchesQuery);
}
