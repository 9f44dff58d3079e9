import { MESSAGES, type Session } from '@tertius/core/schemas';
import { z } from 'zod';
import { readJson } from '@/services/storage/readJson';
import { ApiError, unreachable } from '@/services/api/ApiError';
import type { Authority } from '@/services/api/types';
import { usePulpit } from '@/stores/pulpit';
import { useSession, type SessionEnding } from '@/stores/session';
import { savedUser } from './savedUser';
import type { TokenStorage } from './types';

/** A token is stored with its owner's id, so no mix-up can lend it to another account's work. */
const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

export interface SessionKeeper extends Authority {
  /** Picks up the saved session without asking the server. */
  restore(): void;
  start(session: Session): Promise<void>;
  /** Signs out on this device and removes the account's data from it. */
  end(userId: string, ending?: 'accountDeleted'): Promise<void>;
}

export function createSessionKeeper(
  tokens: TokenStorage,
  wipe: (userId: string) => Promise<void>,
): SessionKeeper {
  const userId = () => useSession.getState().user?.id ?? null;
  const storedToken = async () => readJson(storedTokenSchema, (await tokens.read()) ?? '');

  // Changes run one at a time, so that a slow wipe can't catch the sign-in that follows it.
  let lastChange: Promise<unknown> = Promise.resolve();
  function inTurn(change: () => Promise<void>) {
    const result = lastChange.then(change);
    lastChange = result.catch(() => undefined);
    return result;
  }

  function showSavedUser(ending: SessionEnding | null = null) {
    const user = savedUser.read();
    useSession.setState({ status: user ? 'signedIn' : 'signedOut', user, ending });
  }

  async function close(leaving: string, ending: SessionEnding | null) {
    savedUser.clear();
    showSavedUser(ending);
    // An expired session's unsynced work waits on the device for the account's next sign-in.
    const wiping = ending === 'expired' ? Promise.resolve() : wipe(leaving);
    await Promise.all([tokens.clear(), wiping]);
  }

  /** Does nothing if the stored token is no longer the one that failed. */
  function closeIfCurrent(token: string | undefined, ending: SessionEnding) {
    afterPreaching(() => {
      void inTurn(async () => {
        const leaving = userId();
        if (leaving && (await storedToken())?.token === token) await close(leaving, ending);
      });
    });
  }

  return {
    userId,

    restore() {
      showSavedUser();
      // The iOS keychain outlives an uninstall, and the saved user doesn't.
      if (!userId()) void inTurn(() => tokens.clear());
      tokens.watch?.(() => {
        if ((savedUser.read()?.id ?? null) !== userId()) afterPreaching(showSavedUser);
      });
    },

    start: ({ token, user }) =>
      inTurn(async () => {
        await tokens.write(JSON.stringify({ userId: user.id, token }));
        savedUser.write(user);
        showSavedUser();
      }),

    end: (leaving, ending) => inTurn(() => close(leaving, ending ?? null)),

    async tokenFor(wanted) {
      // A keychain that can't be read just now fails the call, and signs nobody out.
      const stored = await storedToken().catch(() => Promise.reject(unreachable()));
      if (stored?.userId === wanted && userId() === wanted) return stored.token;
      if (!stored) closeIfCurrent(undefined, 'expired');
      throw new ApiError(401, 'unauthorized', MESSAGES.signInFailed);
    },

    onRefused(token, { code }) {
      closeIfCurrent(token, code === 'account_deleted' ? 'accountDeleted' : 'expired');
    },
  };
}

/** Nothing takes the sermon off the screen while it is being preached. */
function afterPreaching(action: () => void) {
  if (!usePulpit.getState().active) {
    action();
    return;
  }
  const unsubscribe = usePulpit.subscribe(({ active }) => {
    if (active) return;
    unsubscribe();
    action();
  });
}
