import { eq, sql } from 'drizzle-orm';
import type { Transaction } from './database';
import { users } from './tables/accounts';

/** A transaction that holds its account's lock, and the revision that its rows are stamped with. */
export interface LibraryWrite {
  tx: Transaction;
  userId: string;
  revision: number;
  now: Date;
}

/**
 * Locks the account's row until commit, so revisions become visible in order and a cursor skips
 * none. They keep pace with the clock, so after a restored backup they still pass every cursor.
 */
export async function nextRevision(tx: Transaction, userId: string): Promise<number | undefined> {
  const milliseconds = sql`(extract(epoch from clock_timestamp()) * 1000)::bigint`;
  const [row] = await tx
    .update(users)
    .set({ revision: sql`greatest(${users.revision} + 1, ${milliseconds})` })
    .where(eq(users.id, userId))
    .returning({ revision: users.revision });
  return row?.revision;
}
