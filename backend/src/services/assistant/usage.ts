import { tz } from '@date-fns/tz';
import { ASSISTANT_CODES, LIMITS, MESSAGES, type Usage } from '@tertius/core/schemas';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { Queryable } from '../../models/database';
import { findLastUsage, saveUsage } from '../../models/usage';
import type { Deps } from '../deps';
import { AppError, notFound } from '../errors';
import type { LibraryWrite } from '../library/writeLibrary';

async function usageAt(db: Queryable, userId: string, now: Date): Promise<Usage> {
  const account = await findLastUsage(db, userId);
  if (!account) throw notFound();
  const { last, timeZone } = account;
  // A day that has begun runs to its end, so changing time zone grants nothing.
  if (last && new Date(last.resetsAt) > now) return last;

  const local = { in: tz(timeZone) };
  const day = formatISO(now, { ...local, representation: 'date' });
  const midnight = startOfDay(addDays(now, 1, local), local);
  const resetsAt = new Date(midnight.getTime()).toISOString();
  // Someone who moves west meets the same date again, with the count that it had.
  return last && last.day >= day ? { ...last, resetsAt } : { day, aiRequests: 0, resetsAt };
}

export function readUsage({ db, clock }: Deps, userId: string): Promise<Usage> {
  return usageAt(db, userId, clock.now());
}

/** Counts one request and gives its day. The account's lock makes this atomic across processes. */
export async function countRequest({ tx, userId, now }: LibraryWrite): Promise<string> {
  const usage = await usageAt(tx, userId, now);
  if (usage.aiRequests >= LIMITS.dailyRequests) {
    throw new AppError(429, ASSISTANT_CODES.dailyLimit, MESSAGES.dailyLimit);
  }
  await saveUsage(tx, userId, { ...usage, aiRequests: usage.aiRequests + 1 });
  return usage.day;
}
