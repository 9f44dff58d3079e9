import type { User } from '@tertius/core/schemas';
import { create, type StoreApi } from 'zustand';

/** Why the server ended a session, for Sign-in to explain. */
export type SessionEnding = 'expired' | 'accountDeleted';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** The account as it was at sign-in. `useAccount` has its current settings. */
  user: User | null;
  ending: SessionEnding | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'restoring',
  user: null,
  ending: null,
}));

/** Empties an interface store whenever the account changes, so that the next one sees none of it. */
export function resetOnSignOut<State>(store: StoreApi<State>): void {
  useSession.subscribe((now, before) => {
    if (before.user && now.user?.id !== before.user.id)
      store.setState(store.getInitialState(), true);
  });
}
