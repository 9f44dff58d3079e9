import type { QueryClient } from '@tanstack/react-query';
import { syncResponseSchema, type User } from '@tertius/core/schemas';
import { newId } from '@/lib/ids';
import { queryKeys } from '@/lib/queryKeys';
import type { Api } from '@/services/api';
import { openStorage } from '@/services/storage/openStorage';
import { startAutoSync } from './autoSync';
import { DeviceStore } from './DeviceStore';
import { Library } from './Library';
import { createQueries, persistQueries } from './queries';
import { refresh } from './refresh';
import { beforeWipe } from './wipeAccount';

// A first page of forty sermons over a weak signal takes far longer than any other call.
const SYNC_TIMEOUT_MS = 90_000;

export interface OpenLibrary {
  library: Library;
  queries: QueryClient;
  /** Begins syncing and persisting, and returns the way to stop. */
  start: () => () => void;
}

export function openLibrary(user: User, api: Api): OpenLibrary {
  const storage = openStorage(user.id);
  const queries = createQueries();
  const calls = api.forUser(user.id);
  const library = new Library({
    device: new DeviceStore(storage, user),
    queries,
    newId,
    now: () => new Date(),
    send: (body) =>
      calls.json('POST', '/sync', { body, schema: syncResponseSchema, timeoutMs: SYNC_TIMEOUT_MS }),
  });

  function start() {
    let running = [
      persistQueries(queries, storage.values),
      storage.watch(() => void refresh(queries, [queryKeys.library])),
      startAutoSync(library),
    ];
    const stop = () => {
      for (const end of running) end();
      running = [];
    };
    // Only a wipe closes the library. After a 401, an editor that is leaving must still save.
    beforeWipe(user.id, () => {
      stop();
      library.close();
    });
    return stop;
  }

  return { library, queries, start };
}
