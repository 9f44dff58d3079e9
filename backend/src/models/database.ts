import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

export type Database = ReturnType<typeof connectDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

/** Connections open on first use, and again after an outage. */
export function connectDatabase(url: string) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  surviveLostConnections(pool);
  return drizzle(pool, { casing: 'snake_case' });
}

function surviveLostConnections(pool: pg.Pool) {
  // The query that meets a lost connection reports it. An unheard event would end the process.
  const ignore = () => undefined;
  const inUse = new WeakSet<pg.PoolClient>();
  pool.on('error', ignore);
  pool.on('acquire', (client) => inUse.add(client));
  pool.on('release', (_error, client) => inUse.delete(client));
  pool.on('connect', (client) => {
    client.on('error', ignore);
    // Drizzle never returns a connection whose BEGIN failed, so each outage would shrink the pool.
    client.once('end', () => {
      if (!inUse.has(client)) return;
      client.release(true);
      client.release = ignore;
    });
  });
}

export async function closeDatabase(db: Database): Promise<void> {
  await db.$client.end();
}

export async function pingDatabase(db: Database): Promise<void> {
  await db.execute(sql`select 1`);
}

/** Processes that start together change the schema in turn; the later ones find nothing to do. */
export async function withSchemaLock<Result>(
  db: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('tertius schema'))`);
    return await work();
  } finally {
    // Closing the connection frees its lock.
    client.release(true);
  }
}

export function migrateDatabase(db: Database): Promise<void> {
  return withSchemaLock(db, () => migrate(db, { migrationsFolder: MIGRATIONS }));
}
