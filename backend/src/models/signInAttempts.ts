import { and, eq, gt } from 'drizzle-orm';
import type { Queryable } from './database';
import { signInAttempts } from './tables/accounts';

export async function insertSignInAttempt(
  db: Queryable,
  attempt: typeof signInAttempts.$inferInsert,
) {
  await db.insert(signInAttempts).values(attempt);
}

export async function findSignInAttempt(db: Queryable, nonce: string) {
  const [attempt] = await db.select().from(signInAttempts).where(eq(signInAttempts.nonce, nonce));
  return attempt;
}

/** True for only one of any number of callers, and for none once the attempt has expired. */
export async function takeSignInAttempt(db: Queryable, nonce: string, now: Date) {
  const taken = await db
    .delete(signInAttempts)
    .where(and(eq(signInAttempts.nonce, nonce), gt(signInAttempts.expiresAt, now)));
  return taken.rowCount === 1;
}
