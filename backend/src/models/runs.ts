import { and, eq, lt, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { messages, runs } from './tables/chat';

export type RunRow = typeof runs.$inferSelect;
export type RunKey = Pick<RunRow, 'userId' | 'requestId'>;

// Leases go by the database's clock, the only one that all server processes share.
const newLease = sql`now() + interval '12 seconds'`;
const streaming = eq(runs.status, 'streaming');
const expired = lt(runs.leaseUntil, sql`now()`);

const named = ({ userId, requestId }: RunKey) =>
  and(eq(runs.userId, userId), eq(runs.requestId, requestId));

export async function findRun(db: Queryable, key: RunKey): Promise<RunRow | undefined> {
  const [run] = await db.select().from(runs).where(named(key));
  return run;
}

/** How far a run had come when it last renewed its lease. */
export async function findRunProgress(db: Queryable, key: RunKey) {
  const [row] = await db
    .select({ status: runs.status, progress: runs.progress, text: messages.content })
    .from(runs)
    .leftJoin(
      messages,
      and(
        eq(messages.userId, runs.userId),
        eq(messages.id, runs.messageId),
        eq(messages.requestId, runs.requestId),
      ),
    )
    .where(named(key));
  return row;
}

/** Says no when another run holds the subject. */
export async function insertRun(
  db: Queryable,
  run: RunKey & Pick<RunRow, 'subject' | 'sermonId' | 'messageId' | 'checkpoint'>,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(runs)
    .values({ ...run, status: 'streaming', leaseUntil: newLease })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function updateRun(
  db: Queryable,
  key: RunKey,
  fields: Partial<RunRow>,
): Promise<void> {
  await db.update(runs).set(fields).where(named(key));
}

/** Says no when the run has been stopped, given up for lost, or deleted with its account. */
export async function renewLease(
  db: Queryable,
  key: RunKey,
  fields: Partial<Pick<RunRow, 'progress' | 'checkpoint'>>,
): Promise<boolean> {
  const { rowCount } = await db
    .update(runs)
    .set({ ...fields, leaseUntil: newLease })
    .where(and(named(key), streaming));
  return rowCount === 1;
}

export async function findAccountsWithLostRuns(db: Queryable): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: runs.userId })
    .from(runs)
    .where(and(streaming, expired));
  return rows.map(({ userId }) => userId);
}

export function findLostRuns(db: Queryable, userId: string): Promise<RunRow[]> {
  return db
    .select()
    .from(runs)
    .where(and(eq(runs.userId, userId), streaming, expired));
}
