import type { SermonSummary } from '@tertius/core/schemas';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useLibrary } from '@/hooks/library';
import { createDeepSearch, type Match } from '@/lib/sermons/deepSearch';
import { searchTitles } from '@/lib/sermons/titleSearch';

interface DeepResult {
  query: string;
  /** `null` when storage could not be read. */
  matches: Match[] | null;
}

/** Title matches come at once; matches by passage and text follow without holding up typing. */
export function useSermonSearch(sermons: readonly SermonSummary[], query: string) {
  const library = useLibrary();
  const deepSearch = useMemo(() => createDeepSearch((id) => library.readSermon(id)), [library]);
  const titles = useMemo(() => (query ? searchTitles(sermons, query) : []), [sermons, query]);
  const [latest, setLatest] = useState<DeepResult>();
  const deep = latest?.query === query ? latest.matches : undefined;

  useEffect(() => {
    if (!query) return;
    const search = new AbortController();
    const finish = (matches: Match[] | null) => {
      if (!search.signal.aborted) startTransition(() => setLatest({ query, matches }));
    };
    deepSearch(sermons, query, search.signal).then(finish, () => finish(null));
    return () => search.abort();
  }, [deepSearch, sermons, query]);

  const matches = useMemo((): Match[] => {
    if (!query) return sermons.map((sermon) => ({ sermon }));
    // Looked up afresh, so that a sermon deleted or changed since the search shows as it is now.
    const others = new Map(sermons.map((sermon) => [sermon.id, sermon]));
    for (const { id } of titles) others.delete(id);
    return [
      ...titles.map((sermon): Match => ({ sermon, by: 'title' })),
      ...(deep ?? []).flatMap((match) => {
        const sermon = others.get(match.sermon.id);
        return sermon ? [{ ...match, sermon }] : [];
      }),
    ];
  }, [sermons, query, titles, deep]);

  return { matches, searching: query !== '' && deep === undefined, failed: deep === null };
}
