import type { PassageRef, SermonSummary } from '@tertius/core/schemas';
import { overlaps, parseReference } from '@tertius/core/scripture';

function referencesIn(text: string | null) {
  const parsed = parseReference(text ?? '');
  return parsed.ok ? parsed.references : [];
}

/** A test for sermons on the verses, or anywhere in the book, that a query names. */
export function onPassage(query: string): (sermon: SermonSummary) => boolean {
  const wanted = referencesIn(query);
  const book = referencesIn(`${query} 1`)[0]?.book;
  if (wanted.length === 0 && !book) return () => false;

  const matches = (own: PassageRef) =>
    wanted.length > 0 ? wanted.some((reference) => overlaps(reference, own)) : own.book === book;
  return (sermon) => referencesIn(sermon.passages).some(matches);
}
