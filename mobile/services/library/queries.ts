import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { queryKeys } from '@/lib/queryKeys';
import type { KeyValueStore } from '@/services/storage/types';

const PERSISTED = [queryKeys.sermons, queryKeys.account];

const isPersisted = (query: Pick<Query, 'queryKey'>) =>
  PERSISTED.some((key) => key.join() === query.queryKey.join());

export function createQueries(): QueryClient {
  // Nearly every query reads the device, so none may wait for a connection.
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 5 * 60_000,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queries.setQueryDefaults(queryKeys.library, { staleTime: Infinity, gcTime: Infinity });
  return queries;
}

/**
 * Keeps the list and the account in the persister's one value, so the first screen draws before
 * the library is read. It returns the way to stop, which also drops a write that is waiting.
 */
export function persistQueries(queryClient: QueryClient, store: KeyValueStore): () => void {
  let active = true;
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- MMKV is synchronous
  const persister = createSyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: (key) => store.getString(key) ?? null,
      setItem: (key, value) => {
        if (active) store.set(key, value);
      },
      removeItem: (key) => void store.remove(key),
    },
  });

  const readAgain = () => {
    for (const queryKey of PERSISTED)
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  };
  // The saved value is only a copy, so it may be behind, and losing it loses nothing.
  persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).then(
    readAgain,
    readAgain,
  );

  const shouldDehydrateQuery = (query: Query) =>
    isPersisted(query) && query.state.data !== undefined;
  const saved = new Map<string, unknown>();
  // The library's own subscription would write the whole list again at every save of any sermon.
  const unsubscribe = queryClient.getQueryCache().subscribe(() => {
    if (PERSISTED.every((key) => saved.get(key.join()) === queryClient.getQueryData(key))) return;
    for (const key of PERSISTED) saved.set(key.join(), queryClient.getQueryData(key));
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: { shouldDehydrateQuery },
    });
  });

  return () => {
    active = false;
    unsubscribe();
  };
}
