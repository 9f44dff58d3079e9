import { MESSAGES, type Session } from '@tertius/core/schemas';
import { addDays } from 'date-fns/addDays';
import type { Queryable } from '../../models/database';
import { deleteSession, extendSession, findSession, insertSession } from '../../models/sessions';
import { toUser, updateUser, type UserRow } from '../../models/users';
import type { Deps } from '../deps';
import { AppError } from '../errors';
import { randomSecret, sha256 } from './secrets';

/** Counted from the last use, so that even a once-a-year preacher stays signed in. */
const SESSION_DAYS = 400;

export function signInFailed(): AppError {
  return new AppError(401, 'unauthorized', MESSAGES.signInFailed);
}

/** The account takes the time zone of the device, so that midnight follows a preacher who moves. */
export async function openSession(
  db: Queryable,
  user: UserRow,
  now: Date,
  timeZone = user.timeZone,
): Promise<Session> {
  if (timeZone !== user.timeZone) await updateUser(db, user.id, { timeZone });
  const token = randomSecret();
  await insertSession(db, {
    tokenHash: sha256(token),
    userId: user.id,
    expiresAt: addDays(now, SESSION_DAYS),
  });
  return { token, user: toUser({ ...user, timeZone }) };
}

/** Gives the id of the token's account. */
export async function authenticate({ db, clock }: Deps, token: string): Promise<string> {
  const now = clock.now();
  const session = token ? await findSession(db, sha256(token)) : undefined;
  if (!session || session.expiresAt <= now) throw signInFailed();
  // A deleted account leaves its token hashes, so that its other devices learn to wipe themselves.
  if (!session.userId) throw new AppError(401, 'account_deleted', 'This account has been deleted.');

  if (session.expiresAt < addDays(now, SESSION_DAYS - 1)) {
    await extendSession(db, session.tokenHash, addDays(now, SESSION_DAYS));
  }
  return session.userId;
}

export async function logOut({ db }: Deps, token: string): Promise<void> {
  await deleteSession(db, sha256(token));
}
