import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { throttles } from './tables/accounts';

type Key = Pick<typeof throttles.$inferSelect, 'subjectHash' | 'action'>;

/** Adds one to a count in a single statement. A count that has expired starts again. */
export async function addAttempt(db: Queryable, key: Key, now: Date, expiresAt: Date) {
  const first = { ...key, attempts: 1, expiresAt };
  const expired = lte(throttles.expiresAt, now);
  const [counted = first] = await db
    .insert(throttles)
    .values(first)
    .onConflictDoUpdate({
      target: [throttles.subjectHash, throttles.action],
      set: {
        attempts: sql`case when ${expired} then 1 else ${throttles.attempts} + 1 end`,
        expiresAt: sql`case when ${expired} then excluded.expires_at else ${throttles.expiresAt} end`,
      },
    })
    .returning();
  return counted;
}

export async function removeAttempt(db: Queryable, { subjectHash, action }: Key) {
  await db
    .update(throttles)
    .set({ attempts: sql`${throttles.attempts} - 1` })
    .where(
      and(
        eq(throttles.subjectHash, subjectHash),
        eq(throttles.action, action),
        gt(throttles.attempts, 0),
      ),
    );
}

export async function deleteAttempts(db: Queryable, subjectHash: string) {
  await db.delete(throttles).where(eq(throttles.subjectHash, subjectHash));
}
