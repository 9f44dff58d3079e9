import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { passwordResets } from './tables/accounts';

type Reset = Omit<typeof passwordResets.$inferSelect, 'attempts'>;

/** An account has one code at a time: a new one replaces the last. */
export async function saveResetCode(db: Queryable, reset: Reset) {
  const fresh = { ...reset, attempts: 0 };
  await db
    .insert(passwordResets)
    .values(fresh)
    .onConflictDoUpdate({ target: passwordResets.userId, set: fresh });
}

/** Uses up one attempt and gives the reset, unless it has expired or has no attempts left. */
export async function countResetAttempt(db: Queryable, userId: string, now: Date, max: number) {
  const [reset] = await db
    .update(passwordResets)
    .set({ attempts: sql`${passwordResets.attempts} + 1` })
    .where(
      and(
        eq(passwordResets.userId, userId),
        gt(passwordResets.expiresAt, now),
        lt(passwordResets.attempts, max),
      ),
    )
    .returning();
  return reset;
}

/** True for only one of any number of callers. */
export async function takeResetCode(db: Queryable, { userId, codeHash }: Reset) {
  const taken = await db
    .delete(passwordResets)
    .where(and(eq(passwordResets.userId, userId), eq(passwordResets.codeHash, codeHash)));
  return taken.rowCount === 1;
}
