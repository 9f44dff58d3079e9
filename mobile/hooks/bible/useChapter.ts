import { noop, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { loadChapter } from '@tertius/core/scripture';
import { useEffect } from 'react';
import { BUNDLED_QUERY } from '@/hooks/scripture/bundledQuery';
import { adjacentChapter, type ChapterPlace } from '@/lib/bible/places';
import { queryKeys } from '@/lib/queryKeys';

const chapterQuery = ({ book, chapter }: ChapterPlace) =>
  queryOptions({
    ...BUNDLED_QUERY,
    queryKey: queryKeys.feature('bible', 'chapter', book, chapter),
    queryFn: () => loadChapter(book, chapter),
    // Long enough to read a chapter before turning to the next.
    gcTime: 30 * 60_000,
  });

/** Also readies the chapters on either side in the same book, so that a page turns without a blank. */
export function useChapter({ book, chapter }: ChapterPlace) {
  const client = useQueryClient();
  useEffect(() => {
    for (const step of [-1, 1] as const) {
      const neighbour = adjacentChapter({ book, chapter }, step);
      // A failure shows when that chapter is opened.
      if (neighbour?.book === book) client.query(chapterQuery(neighbour)).catch(noop);
    }
  }, [client, book, chapter]);
  return useQuery(chapterQuery({ book, chapter }));
}
