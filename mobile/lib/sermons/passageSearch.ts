import type { PassageRef, SermonSummary } from '@tertius/core/schemas';
import { overlaps, passagesOf } from '@tertius/core/scripture';

/** A test for sermons on the verses, or anywhere in the book, that a query names. */
export function onPassage(query: string): (sermon: SermonSummary) => boolean {
  const wanted = passagesOf(query);
  const book = passagesOf(`${query} 1`)[0]?.book;
  if (wanted.length === 0 && !book) return () => false;

  const matches = (own: PassageRef) =>
    wanted.length > 0 ? wanted.some((reference) => overlaps(reference, own)) : own.book === book;
  return (sermon) => passagesOf(sermon.passages).some(matches);
}
