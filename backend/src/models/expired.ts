import { lte } from 'drizzle-orm';
import type { Queryable } from './database';
import { passwordResets, sessions, signInAttempts, throttles } from './tables/accounts';

export async function deleteExpired(db: Queryable, now: Date): Promise<void> {
  for (const table of [sessions, passwordResets, signInAttempts, throttles]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}
