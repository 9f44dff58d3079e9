import { useQuery } from '@tanstack/react-query';
import type { ThreadSubject } from '@tertius/core/schemas';
import { queryKeys } from '@/lib/queryKeys';
import type { Account } from '@/services/library/DeviceStore';
import type { SyncStatus } from '@/services/library/Library';
import { useLibrary } from './useLibrary';

/** A screen that stays mounted out of sight unsubscribes, so saves elsewhere don't read the list. */
export function useSermons({ subscribed = true } = {}) {
  const { device } = useLibrary();
  return useQuery({ queryKey: queryKeys.sermons, queryFn: () => device.sermons(), subscribed });
}

export function useSermon(id: string) {
  const { device } = useLibrary();
  return useQuery({ queryKey: queryKeys.sermon(id), queryFn: () => device.sermon(id) });
}

export function useThread(subject: ThreadSubject) {
  const { device } = useLibrary();
  return useQuery({ queryKey: queryKeys.thread(subject), queryFn: () => device.thread(subject) });
}

export function usePassageThreads() {
  const { device } = useLibrary();
  return useQuery({
    queryKey: queryKeys.passageThreads,
    queryFn: () => device.replica.passageThreads(),
  });
}

/** Until the stored account is read, it is the one that signed in. */
export function useAccount(): Account {
  const { device } = useLibrary();
  const { data } = useQuery({ queryKey: queryKeys.account, queryFn: () => device.account() });
  return data ?? { user: device.user, usage: null };
}

export function useSyncStatus(): SyncStatus {
  const library = useLibrary();
  const read = () => library.status();
  return useQuery({ queryKey: queryKeys.syncStatus, queryFn: read, initialData: read }).data;
}
