import { randomInt } from 'node:crypto';
import { RESET_CODE, type ResetPasswordRequest, type Session } from '@tertius/core/schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { countResetAttempt, saveResetCode, takeResetCode } from '../../models/passwordResets';
import { deleteSessionsOf } from '../../models/sessions';
import { findPasswordUser, lockUser, updateUser } from '../../models/users';
import type { Deps } from '../deps';
import { AppError } from '../errors';
import type { Mail } from './mailer';
import { matchesSlowHash, slowHash } from './secrets';
import { openSession } from './sessions';
import { allowances, forgetAttempts, spend } from './throttle';

const MAX_ATTEMPTS = 5;

/**
 * Mails a code if the address has a password account. It doesn't wait for the mail server, whose
 * delay or refusal would tell a stranger that the account exists.
 */
export async function requestReset(
  deps: Deps,
  email: string,
  ip: string,
  onMailFailure: (error: unknown) => void,
): Promise<void> {
  await spend(deps, allowances.resetMail(email), allowances.network(ip));
  const code = String(randomInt(10 ** RESET_CODE.digits)).padStart(RESET_CODE.digits, '0');
  const codeHash = await slowHash(code);
  const user = await findPasswordUser(deps.db, email);
  if (!user) return;
  const expiresAt = addMinutes(deps.clock.now(), RESET_CODE.minutes);
  await saveResetCode(deps.db, { userId: user.id, codeHash, expiresAt });
  deps.mailer.send(resetMail(user.email, code)).catch(onMailFailure);
}

/** Sets the password, ends every session and opens a new one. */
export async function resetPassword(
  deps: Deps,
  { email, code, password }: ResetPasswordRequest,
  ip: string,
): Promise<Session> {
  await spend(deps, allowances.network(ip));
  const now = deps.clock.now();
  const found = await findPasswordUser(deps.db, email);
  const reset = found && (await countResetAttempt(deps.db, found.id, now, MAX_ATTEMPTS));
  const matches = await matchesSlowHash(code, reset?.codeHash);
  if (!reset || !matches) throw invalidCode();

  const passwordHash = await slowHash(password);
  await forgetAttempts(deps, email);
  return deps.db.transaction(async (tx) => {
    const user = await lockUser(tx, reset.userId);
    if (!user || !(await takeResetCode(tx, reset))) throw invalidCode();
    await updateUser(tx, user.id, { passwordHash });
    await deleteSessionsOf(tx, user.id);
    return openSession(tx, user, now);
  });
}

function invalidCode(): AppError {
  return new AppError(400, 'invalid_code', 'That code is wrong or has expired.');
}

function resetMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Tertius password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in Tertius within ${RESET_CODE.minutes} minutes to choose a new password.`,
      "If you didn't ask for it, ignore this message. Your password stays as it is.",
    ].join('\n\n'),
  };
}
