import type { User } from '@tertius/core/schemas';
import { create } from 'zustand';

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
