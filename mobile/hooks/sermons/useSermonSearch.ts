import type { SermonSummary } from '@tertius/core/schemas';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useLibrary } from '@/hooks/library';
import { createDeepSearch, type Match } from '@/lib/sermons/deepSearch';
import { searchTitles } from '@/lib/sermons/titleSearch';

interface DeepResult {
  query: string;
  matches: Match[];
  state: 'running' | 'done' | 'failed';
}

/** Title matches come at once; matches by passage and text follow without holding up typing. */
export function useSermonSearch(sermons: readonly SermonSummary[], query: string) {
  const library = useLibrary();
  const active = query !== '';
  // The texts that it reads stay in memory only until the search box is cleared.
  const deepSearch = useMemo(
    () => (active ? createDeepSearch((id) => library.readSermon(id)) : null),
    [library, active],
  );
  const titles = useMemo(() => (query ? searchTitles(sermons, query) : []), [sermons, query]);
  // Kept until the next query has results, so that the rows don't unmount between keystrokes.
  const [deep, setDeep] = useState<DeepResult>();
  if (!active && deep) setDeep(undefined);

  useEffect(() => {
    if (!deepSearch) return;
    const search = new AbortController();
    const { signal } = search;
    const show = (state: DeepResult['state'], matches: Match[]) => {
      if (!signal.aborted) startTransition(() => setDeep({ query, matches, state }));
    };
    deepSearch(sermons, query, { signal, onProgress: (found) => show('running', found) }).then(
      (found) => show('done', found),
      () => show('failed', []),
    );
    return () => search.abort();
  }, [deepSearch, sermons, query]);

  const matches = useMemo((): Match[] => {
    if (!query) return sermons.map((sermon) => ({ sermon }));
    // Looked up afresh, so that a sermon deleted or changed since the search shows as it is now.
    const others = new Map(sermons.map((sermon) => [sermon.id, sermon]));
    for (const { id } of titles) others.delete(id);
    return [
      ...titles.map((sermon): Match => ({ sermon, by: 'title' })),
      ...(deep?.matches ?? []).flatMap((match) => {
        const sermon = others.get(match.sermon.id);
        return sermon ? [{ ...match, sermon }] : [];
      }),
    ];
  }, [sermons, query, titles, deep]);

  const state = deep?.query === query ? deep.state : 'running';
  return {
    matches,
    /** The query that produced the matches by text. It lags behind `query` during a search. */
    excerptQuery: deep?.query,
    searching: active && state === 'running',
    failed: state === 'failed',
  };
}
