import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { addAttempt, deleteAttempts, removeAttempt } from '../../models/throttles';
import type { Deps } from '../deps';
import { AppError } from '../errors';
import { sha256 } from './secrets';

export interface Allowance {
  /** The e-mail or network address that is counted. Only its hash is stored. */
  subject: string;
  action: string;
  max: number;
  minutes: number;
}

/**
 * The tight limit is on one account from one network address. So a neighbour on the church's
 * Wi-Fi who forgets a password blocks nobody else, and a stranger elsewhere can't block the owner.
 */
export const allowances = {
  passwordFrom: (email: string, ip: string): Allowance => ({
    subject: email,
    action: `password ${sha256(ip)}`,
    max: 10,
    minutes: 15,
  }),
  password: (email: string): Allowance => ({
    subject: email,
    action: 'password',
    max: 100,
    minutes: 60,
  }),
  resetMail: (email: string): Allowance => ({
    subject: email,
    action: 'reset',
    max: 5,
    minutes: 60,
  }),
  network: (ip: string): Allowance => ({ subject: ip, action: 'any', max: 2000, minutes: 15 }),
};

const keyOf = ({ subject, action }: Allowance) => ({ subjectHash: sha256(subject), action });

/** Counts an attempt before it is judged, so that simultaneous guesses are all counted. */
export async function spend({ db, clock }: Deps, ...limits: Allowance[]): Promise<void> {
  const now = clock.now();
  for (const limit of limits) {
    const counted = await addAttempt(db, keyOf(limit), now, addMinutes(now, limit.minutes));
    if (counted.attempts <= limit.max) continue;
    const wait = differenceInMinutes(counted.expiresAt, now, { roundingMethod: 'ceil' });
    const when = wait === 1 ? 'a minute' : `${wait} minutes`;
    throw new AppError(429, 'too_many_attempts', `Too many attempts. Try again in ${when}.`);
  }
}

/** Takes back an attempt that turned out to be no guess. */
export async function refund({ db }: Deps, ...limits: Allowance[]): Promise<void> {
  for (const limit of limits) await removeAttempt(db, keyOf(limit));
}

export async function forgetAttempts({ db }: Deps, email: string): Promise<void> {
  await deleteAttempts(db, sha256(email));
}
