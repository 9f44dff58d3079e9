import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { PassageRef } from '@tertius/core/schemas';
import { BOOKS, parseReference, searchBible } from '@tertius/core/scripture';
import { BUNDLED_QUERY } from '@/hooks/scripture/bundledQuery';
import { wholeChapter } from '@/lib/bible/places';
import { queryKeys } from '@/lib/queryKeys';

export const MIN_QUERY_CHARACTERS = 3;
const MAX_PLACES = 10;

/** The passages that a query cites, or else the books whose names it begins. */
export function placesNamed(query: string): PassageRef[] {
  const parsed = parseReference(query);
  if (parsed.ok) return parsed.references.slice(0, MAX_PLACES);
  const typed = ` ${query.trim().toLowerCase()}`;
  const books = typed.length > MIN_QUERY_CHARACTERS ? BOOKS : [];
  return books
    .filter(({ name }) => ` ${name.toLowerCase()}`.includes(typed))
    .map(({ name }) => wholeChapter({ book: name, chapter: 1 }));
}

async function search(query: string) {
  const places = placesNamed(query);
  const parsed = parseReference(query);
  // The KJV spells out its numbers, so a digit can only belong to a reference.
  const cites = /\d/.test(query);
  const problem = cites && !parsed.ok ? parsed.message : null;
  return { query, places, problem, verses: cites ? [] : await searchBible(query) };
}

export type SearchOutcome = Awaited<ReturnType<typeof search>>;

export const useBibleSearch = (query: string) =>
  useQuery({
    ...BUNDLED_QUERY,
    queryKey: queryKeys.feature('bible', 'search', query),
    queryFn: () => search(query),
    placeholderData: keepPreviousData,
  });
