import {
  APP_SIGN_IN_URL,
  type PlatformAttempt,
  type PlatformRequest,
  type PlatformSession,
  type PlatformStartRequest,
} from '@tertius/core/schemas';
import { cleanText } from '@tertius/core/text';
import { addMinutes } from 'date-fns/addMinutes';
import {
  findSignInAttempt,
  insertSignInAttempt,
  takeSignInAttempt,
} from '../../models/signInAttempts';
import { findPasswordUser, findPlatformUser, insertUser } from '../../models/users';
import type { Deps } from '../deps';
import { AppError } from '../errors';
import { randomSecret, sha256 } from './secrets';
import { openSession, signInFailed } from './sessions';
import { allowances, spend } from './throttle';

const ATTEMPT_MINUTES = 15;

/**
 * The nonce that goes to the provider is the hash of a secret that stays in the app. So an
 * identity token caught on its way back, by another app or in a browser's history, opens nothing.
 */
export async function startPlatformSignIn(
  deps: Deps,
  { provider, returnTo }: PlatformStartRequest,
  ip: string,
): Promise<PlatformAttempt> {
  const { publicUrl, corsOrigins } = deps.config;
  const identity = deps.identity[provider];
  if (!identity) throw signInFailed();
  const ownPages = [publicUrl, ...corsOrigins].map((origin) => `${origin}/sign-in`);
  if (![APP_SIGN_IN_URL, ...ownPages].includes(returnTo)) {
    throw new AppError(400, 'invalid_return', `Open Tertius at ${publicUrl} to sign in this way.`);
  }
  await spend(deps, allowances.network(ip));

  const secret = randomSecret();
  const nonce = sha256(secret);
  const expiresAt = addMinutes(deps.clock.now(), ATTEMPT_MINUTES);
  await insertSignInAttempt(deps.db, { nonce, returnTo, expiresAt });
  return { secret, nonce, url: identity.signInUrl(nonce, `${publicUrl}/auth/platform/callback`) };
}

/** Where to send a browser that comes back from the provider. No server sees a URL's fragment. */
export async function returnAddress(
  deps: Deps,
  nonce: string,
  identityToken = '',
): Promise<string> {
  const attempt = await findSignInAttempt(deps.db, nonce);
  if (!attempt) return `${deps.config.publicUrl}/sign-in`;
  return `${attempt.returnTo}#${new URLSearchParams({ id_token: identityToken }).toString()}`;
}

export async function finishPlatformSignIn(
  deps: Deps,
  request: PlatformRequest,
): Promise<PlatformSession> {
  const { provider, identityToken, secret, displayName, timeZone } = request;
  const now = deps.clock.now();
  const identity = await deps.identity[provider]?.verify(identityToken, now).catch(() => {
    throw new AppError(503, 'unavailable', "The sign-in provider can't be reached. Try again.");
  });
  if (identity?.nonce !== sha256(secret)) throw signInFailed();

  return deps.db.transaction(async (tx) => {
    if (!(await takeSignInAttempt(tx, identity.nonce, now))) throw signInFailed();
    // Never joined by e-mail: sign-up doesn't prove an address, so a stranger may have taken it.
    const created = await insertUser(tx, {
      provider,
      subject: identity.subject,
      email: identity.email ?? '',
      displayName: cleanText(identity.name ?? displayName ?? '').trim() || null,
      timeZone,
      createdAt: now.toISOString(),
    });
    const user = created ?? (await findPlatformUser(tx, provider, identity.subject));
    if (!user) throw signInFailed();
    const namesake = created && (await findPasswordUser(tx, created.email));
    return { ...(await openSession(tx, user, now, timeZone)), separateAccount: Boolean(namesake) };
  });
}
