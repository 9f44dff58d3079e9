import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { watchConnectivity } from '@/services/connectivity';
import { openLibrary } from '@/services/library/openLibrary';
import { createQueries } from '@/services/library/queries';
import { useSession } from '@/stores/session';

/** Opens a library at each sign-in, with a query client that no other account has touched. */
export function useOpenLibrary() {
  const { api } = useServices();
  const user = useSession((session) => session.user);
  const [signedOutQueries] = useState(createQueries);
  const [{ userId, open }, setSession] = useState(() => ({
    userId: user?.id,
    open: user && openLibrary(user, api),
  }));
  // Screens outlive a sign-out by a moment, so they keep the library that they had.
  if (user?.id !== userId)
    setSession({ userId: user?.id, open: user ? openLibrary(user, api) : open });

  useEffect(() => {
    watchConnectivity(api.baseUrl);
  }, [api]);
  useEffect(() => {
    if (!userId || !open) return;
    const stop = open.start();
    return () => {
      stop();
      open.queries.clear();
    };
  }, [userId, open]);

  return { library: open?.library ?? null, queries: open?.queries ?? signedOutQueries };
}
