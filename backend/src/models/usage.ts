import type { Usage } from '@tertius/core/schemas';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { users } from './tables/accounts';
import { usageCounters } from './tables/chat';

const { userId: owner, day, aiRequests, resetsAt } = usageCounters;

/** An account's time zone, and the counter of the last day on which it made a request. */
export async function findLastUsage(db: Queryable, userId: string) {
  const [row] = await db
    .select({ timeZone: users.timeZone, last: { day, aiRequests, resetsAt } })
    .from(users)
    .leftJoin(usageCounters, eq(owner, users.id))
    .where(eq(users.id, userId))
    .orderBy(desc(day))
    .limit(1);
  return row;
}

export async function saveUsage(db: Queryable, userId: string, usage: Usage): Promise<void> {
  await db
    .insert(usageCounters)
    .values({ userId, ...usage })
    .onConflictDoUpdate({ target: [owner, day], set: usage });
}

export async function refundUsage(db: Queryable, userId: string, countedOn: string): Promise<void> {
  await db
    .update(usageCounters)
    .set({ aiRequests: sql`${aiRequests} - 1` })
    .where(and(eq(owner, userId), eq(day, countedOn)));
}
