// Which queries a change or a pulled page outdates, and how they are read again.
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Change, SyncResponse } from '@tertius/core/schemas';
import { isSermonChange } from '@tertius/core/sync';
import { queryKeys } from '@/lib/queryKeys';

export function keysOf(change: Change): QueryKey[] {
  if (isSermonChange(change)) return [queryKeys.sermon(change.sermonId), queryKeys.sermons];
  return [change.type === 'message.stop' ? queryKeys.threads : queryKeys.account];
}

export function keysOfPage(page: SyncResponse): QueryKey[] {
  const sermonIds = [...page.sermons.map(({ sermon }) => sermon.id), ...page.purgedSermonIds];
  return [
    queryKeys.account,
    ...sermonIds.flatMap((id) => [queryKeys.sermon(id), queryKeys.sermons]),
    ...page.threads.map(() => queryKeys.threads),
  ];
}

export async function refresh(queries: QueryClient, keys: QueryKey[]): Promise<void> {
  const distinct = new Map(keys.map((key) => [key.join(), key]));
  await Promise.all(
    [...distinct.values()].map(async (queryKey) => {
      // A first read that is under way would otherwise pass for the fresh one.
      await queries.cancelQueries({
        queryKey,
        predicate: (query) => query.state.data === undefined,
      });
      await queries.invalidateQueries({ queryKey });
    }),
  );
}
