import type { LoginRequest, Session, SignUpRequest } from '@tertius/core/schemas';
import { findPasswordUser, insertUser, lockUser } from '../../models/users';
import type { Deps } from '../deps';
import { AppError } from '../errors';
import { matchesSlowHash, slowHash } from './secrets';
import { openSession, signInFailed } from './sessions';
import { allowances, refund, spend } from './throttle';

export async function signUp(deps: Deps, request: SignUpRequest, ip: string): Promise<Session> {
  const { email, password, timeZone } = request;
  await spend(deps, allowances.network(ip));
  const passwordHash = await slowHash(password);
  const now = deps.clock.now();
  return deps.db.transaction(async (tx) => {
    const user = await insertUser(tx, {
      email,
      passwordHash,
      timeZone,
      createdAt: now.toISOString(),
    });
    if (!user)
      throw new AppError(409, 'email_taken', 'That e-mail address already has an account.');
    return openSession(tx, user, now);
  });
}

export async function logIn(deps: Deps, request: LoginRequest, ip: string): Promise<Session> {
  const { email, password } = request;
  const limits = [
    allowances.passwordFrom(email, ip),
    allowances.password(email),
    allowances.network(ip),
  ];
  await spend(deps, ...limits);
  const found = await findPasswordUser(deps.db, email);
  const matches = await matchesSlowHash(password, found?.passwordHash);
  if (!found || !matches) throw signInFailed();
  await refund(deps, ...limits);

  return deps.db.transaction(async (tx) => {
    // A reset that ran while the hash was checked must not leave a session of the old password.
    const user = await lockUser(tx, found.id);
    if (user?.passwordHash !== found.passwordHash) throw signInFailed();
    return openSession(tx, user, deps.clock.now(), request.timeZone);
  });
}
