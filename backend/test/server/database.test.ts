import { execFileSync } from 'node:child_process';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../dev/database';
import { seedSermon } from '../../../test/support/sermons';
import { closeDatabase, connectDatabase } from '../../src/models/database';
import { busyAccount } from '../accounts/busyAccount';
import { caller } from '../support/client';
import { startServer } from '../support/server';

async function newDatabase() {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database;
}

async function serverOn({ url }) {
  const server = await startServer({ databaseUrl: url });
  onTestFinished(() => server.close());
  return server;
}

test('servers that start together on an empty database all come up', async () => {
  const database = await newDatabase();
  const [first, ...others] = await Promise.all([1, 2, 3].map(() => serverOn(database)));
  const { token } = await first.signUp();
  for (const { url } of others)
    expect((await caller(url, token)('GET', '/sermons')).status).toBe(200);
});

test('an outage answers 503, never 401, and the server recovers by itself', async () => {
  const database = await newDatabase();
  const { name, administer } = database;
  const server = await serverOn(database);
  const { call, email, password } = await server.signUp();
  const statuses = async () => {
    const answers = await Promise.all([
      call('GET', '/health'),
      call('GET', '/sermons'),
      call('POST', '/sync', { cursor: null, changes: [] }),
      call('POST', '/auth/login', { email, password }),
    ]);
    return answers.map(({ status }) => status);
  };
  expect(await statuses()).toEqual([200, 200, 200, 200]);

  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  expect(await statuses()).toEqual([503, 503, 503, 503]);

  await administer(`alter database ${name} allow_connections true`);
  expect(await statuses()).toEqual([200, 200, 200, 200]);
});

test('connections that die as a transaction begins do not use up the pool', async () => {
  const db = connectDatabase((await newDatabase()).url);
  onTestFinished(() => closeDatabase(db));
  for (let time = 0; time <= db.$client.options.max; time++) {
    db.$client.once('acquire', (client) => client.connection.stream.destroy());
    await expect(db.transaction((tx) => tx.execute(sql`select 1`))).rejects.toThrow('begin');
  }
  expect((await db.execute(sql`select 1 as answer`)).rows).toEqual([{ answer: 1 }]);
});

test('a restored backup opens, and a device that had synced past it hears of new work', async () => {
  const [original, copy] = [await newDatabase(), await newDatabase()];
  const account = await busyAccount(await serverOn(original));
  const backup = execFileSync('pg_dump', ['--format=custom', original.url]);
  const backedUp = (await account.call('GET', '/account/data')).body;
  await seedSermon(account);
  const { cursor } = (await account.call('POST', '/sync', { cursor: null, changes: [] })).body;

  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', copy.url], {
    input: backup,
  });

  const restored = { ...account, call: caller((await serverOn(copy)).url, account.token) };
  const { call, email, password } = restored;
  expect((await call('GET', '/account/data')).body).toEqual(backedUp);
  expect((await call('POST', '/auth/login', { email, password })).status).toBe(200);
  const { sermonId } = await seedSermon(restored);
  const pulled = await call('POST', '/sync', { cursor, changes: [] });
  expect(pulled.body.sermons).toMatchObject([{ sermon: { id: sermonId } }]);
});
