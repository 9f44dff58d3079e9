import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { reasonOf, StartupError } from '../backend/src/startupError';

/** Linux packages and Docker name the first role postgres. On macOS it has the user's own name. */
function candidates(): string[] {
  if (process.env.DATABASE_URL) return [process.env.DATABASE_URL];
  const roles = ['postgres', encodeURIComponent(userInfo().username)];
  return roles.map((role) => `postgres://${role}@127.0.0.1:5432`);
}

function addressOf(server: string, database: string): string {
  const url = new URL(server);
  url.pathname = `/${encodeURIComponent(database)}`;
  return url.href;
}

async function connect(server: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: addressOf(server, 'postgres'),
    connectionTimeoutMillis: 15_000,
  });
  await client.connect();
  return client;
}

async function onServer<Result>(work: (client: pg.Client, server: string) => Promise<Result>) {
  const reasons = new Set<string>();
  for (const server of candidates()) {
    const client = await connect(server).catch((error: unknown) => {
      reasons.add(reasonOf(error));
    });
    if (client) return work(client, server).finally(() => client.end());
  }
  throw new StartupError(
    `PostgreSQL doesn't answer (${[...reasons].join('; ')}). Start it, or set DATABASE_URL to its address, such as postgres://user:password@127.0.0.1/tertius_dev.`,
  );
}

function createDatabase(client: pg.Client, name: string) {
  return client.query(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

/** The database that DATABASE_URL names, or tertius_dev, made if it is missing. */
export function ensureDevDatabase(): Promise<string> {
  return onServer(async (client, server) => {
    const name = decodeURIComponent(new URL(server).pathname.slice(1)) || 'tertius_dev';
    const found = await client.query('select from pg_database where datname = $1', [name]);
    if (!found.rowCount) await createDatabase(client, name);
    return addressOf(server, name);
  });
}

/** An empty database for one test file or benchmark. */
export async function createTestDatabase() {
  const name = `tertius_test_${randomBytes(8).toString('hex')}`;
  const url = await onServer(async (client, server) => {
    await createDatabase(client, name);
    return addressOf(server, name);
  });
  /** Runs a statement from outside this database, as an administrator would. */
  const administer = async (statement: string) => {
    await onServer((client) => client.query(statement));
  };
  return { name, url, administer, drop: () => administer(`drop database ${name} with (force)`) };
}
