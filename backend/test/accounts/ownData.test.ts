import { afterAll, expect, onTestFinished, test } from 'vitest';
import { seedSermons } from '../../../test/support/sermons';
import { caller } from '../support/client';
import { rowsHolding } from '../support/dump';
import { openStream } from '../support/events';
import { startServer } from '../support/server';
import { busyAccount } from './busyAccount';

const server = await startServer();
const { db, model } = server.deps;
afterAll(() => server.close());

test('the download holds every sermon, earlier text and thread, and no credential', async () => {
  const account = await busyAccount(server);
  await seedSermons(account, 45, { sections: 3, words: 60 });
  const { body, headers } = await account.call('GET', '/account/data');

  expect(headers.get('content-disposition')).toContain('attachment');
  expect(body.user).toMatchObject({ email: account.email, preaching: { style: account.secret } });
  expect(body.sermons).toHaveLength(47);
  expect(new Set(body.sermons.map(({ sermon }) => sermon.id)).size).toBe(47);
  const worked = body.sermons.find(({ sermon }) => sermon.id === account.sermonId);
  expect(worked.sections.map((section) => section.body)).toContain(
    `Quite another opening for ${account.secret}`,
  );
  expect(worked.versions.map((version) => version.body)).toContain(
    `${account.secret} first thought`,
  );
  expect(worked.outline.length).toBeGreaterThan(0);
  expect(body.threads.map(({ thread, messages }) => [thread.kind, messages.length]).sort()).toEqual(
    [
      ['passage', 2],
      ['sermon', 2],
    ],
  );
  expect(body.exports).toMatchObject([{ format: 'clipboard' }]);
  expect(JSON.stringify(body)).not.toContain('argon2');
});

test('a new account downloads an empty library', async () => {
  const { call, user } = await server.signUp();
  expect((await call('GET', '/account/data')).body).toEqual({
    user,
    sermons: [],
    threads: [],
    exports: [],
  });
});

test('deleting an account mid-draft stops the draft and leaves none of its rows', async () => {
  const [account, neighbour] = [await busyAccount(server), await busyAccount(server)];
  const { email, password, sermonId } = account;
  const laptop = caller(
    server.url,
    (await server.call('POST', '/auth/login', { email, password })).body.token,
  );
  const neighboursRows = await rowsHolding(db, neighbour.user.id);
  const traces = () => rowsHolding(db, account.user.id, email, account.secret, sermonId);
  expect((await traces()).length).toBeGreaterThan(20);

  onTestFinished(model.hold());
  const draft = await openStream(server.url, account.token, 'sermon', {
    sermonId,
    message: 'Make it warmer',
  });
  await expect.poll(() => model.calls.at(-1).task, { timeout: 30_000 }).toBe('section');
  expect((await account.call('DELETE', '/account')).status).toBe(204);

  expect((await draft.ending).event).toBe('error');
  expect(model.calls.at(-1).signal.aborted).toBe(true);
  expect(await traces()).toEqual([]);
  expect(await rowsHolding(db, neighbour.user.id)).toEqual(neighboursRows);
  expect(await laptop('GET', '/sermons')).toMatchObject({
    status: 401,
    body: { code: 'account_deleted' },
  });

  const fresh = await server.signUp({ email });
  expect((await fresh.call('GET', '/sermons')).body).toEqual({ sermons: [] });
});
