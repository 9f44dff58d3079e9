import { subHours } from 'date-fns/subHours';
import { and, eq, lt, sql } from 'drizzle-orm';
import pg from 'pg';
import type { Database, Queryable } from './database';
import type { RunKey } from './runs';
import { earlyStops } from './tables/chat';

const CHANNEL = 'assistant_stops';

export const nameOfRun = ({ userId, requestId }: RunKey) => `${userId}/${requestId}`;

/** Tells every server process, once the transaction commits. */
export async function announceStop(db: Queryable, key: RunKey): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${nameOfRun(key)})`);
}

/** Hears the names of stopped runs, until the signal aborts or the connection is lost. */
export async function listenForStops(
  db: Database,
  signal: AbortSignal,
  onStop: (name: string) => void,
): Promise<void> {
  const client = new pg.Client(db.$client.options);
  const hangUp = () => void client.end();
  const ended = new Promise((resolve) =>
    client.on('error', resolve).on('end', () => resolve(null)),
  );
  client.on('notification', ({ payload = '' }) => onStop(payload));
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    signal.addEventListener('abort', hangUp);
    if (!signal.aborted) await ended;
  } finally {
    signal.removeEventListener('abort', hangUp);
    await client.end();
  }
}

export async function saveEarlyStop(db: Queryable, key: RunKey, now: Date): Promise<void> {
  // A request that has not come within the hour never left the phone.
  const stale = lt(earlyStops.createdAt, subHours(now, 1).toISOString());
  await db.delete(earlyStops).where(and(eq(earlyStops.userId, key.userId), stale));
  await db
    .insert(earlyStops)
    .values({ ...key, createdAt: now.toISOString() })
    .onConflictDoNothing();
}

export async function takeEarlyStop(
  db: Queryable,
  { userId, requestId }: RunKey,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(earlyStops)
    .where(and(eq(earlyStops.userId, userId), eq(earlyStops.requestId, requestId)));
  return rowCount === 1;
}
