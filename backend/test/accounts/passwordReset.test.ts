import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtpMailer';
import { caller } from '../support/client';
import { movableClock } from '../support/clock';
import { rowsHolding } from '../support/dump';
import { startServer } from '../support/server';

const clock = movableClock();
const server = await startServer({ clock });
afterAll(() => server.close());

const NEW_PASSWORD = 'made all things new';
const REFUSED = {
  status: 400,
  body: { code: 'invalid_code', message: 'That code is wrong or has expired.' },
};

const codeIn = (message) => /Your code is (\d{8})/.exec(message)[1];
const forgot = (email, on = server) => on.call('POST', '/auth/forgot-password', { email });
const reset = (email, code) =>
  server.call('POST', '/auth/reset-password', { email, code, password: NEW_PASSWORD });
const logIn = async (email, password) =>
  (await server.call('POST', '/auth/login', { email, password })).status;

async function mailedCode(email) {
  await forgot(email);
  return codeIn(server.mail.findLast(({ to }) => to === email).text);
}

test('a reset sets the password, signs this device in and ends every other session', async () => {
  const old = await server.signUp();
  const code = await mailedCode(old.email);
  expect(await rowsHolding(server.deps.db, code)).toEqual([]);

  const { body } = await reset(old.email.toUpperCase(), ` ${code.slice(0, 4)}-${code.slice(4)}\n`);
  expect((await caller(server.url, body.token)('GET', '/sermons')).status).toBe(200);
  expect((await old.call('GET', '/sermons')).status).toBe(401);
  expect(await logIn(old.email, old.password)).toBe(401);
  expect(await logIn(old.email, NEW_PASSWORD)).toBe(200);
});

test('an unknown address gets the same answers, and no mail', async () => {
  const { email } = await server.signUp();
  for (const address of [email, 'nobody@example.org']) {
    const statuses = [];
    for (let time = 0; time < 6; time++) statuses.push((await forgot(address)).status);
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    expect(await reset(address, '00000000')).toMatchObject(REFUSED);
  }
  expect(server.mail.map(({ to }) => to)).not.toContain('nobody@example.org');
});

test('a code works once, even when it is sent three times at once', async () => {
  const { email } = await server.signUp();
  const code = await mailedCode(email);
  const answers = await Promise.all([1, 2, 3].map(() => reset(email, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test.each([
  ['half an hour', () => clock.advance({ minutes: 30 })],
  ['a newer code', (email) => forgot(email)],
  [
    'five wrong guesses',
    (email) => Promise.all([1, 2, 3, 4, 5].map((n) => reset(email, `0000000${n}`))),
  ],
])('a code is refused after %s', async (_name, spoil) => {
  const { email, password } = await server.signUp();
  const code = await mailedCode(email);
  await spoil(email);
  expect(await reset(email, code)).toMatchObject(REFUSED);
  expect(await logIn(email, password)).toBe(200);
});

test("one account's code does not open another", async () => {
  const [mine, theirs] = [await server.signUp(), await server.signUp()];
  await forgot(theirs.email);
  expect(await reset(theirs.email, await mailedCode(mine.email))).toMatchObject(REFUSED);
});

test('a reset lifts the block that the forgotten password caused', async () => {
  const { email } = await server.signUp();
  await Promise.all(Array.from({ length: 11 }, () => logIn(email, 'was it this')));
  await reset(email, await mailedCode(email));
  expect(await logIn(email, NEW_PASSWORD)).toBe(200);
});

test('the code reaches an SMTP server, and the answer is the same once that is down', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        message: await text(stream),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const log = [];
  const mailing = await startServer({
    clock,
    databaseUrl: server.databaseUrl,
    mailer: createSmtpMailer({
      smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
      from: 'Tertius <tertius@example.org>',
    }),
    config: { logLevel: 'error' },
    logStream: { write: (line) => log.push(line) },
  });
  onTestFinished(() => mailing.close());

  const { email } = await server.signUp();
  await forgot(email, mailing);
  await expect
    .poll(() => received, { timeout: 30_000 })
    .toMatchObject([{ from: 'tertius@example.org', to: [email] }]);
  expect((await reset(email, codeIn(received[0].message))).status).toBe(200);

  await new Promise((resolve) => smtp.close(resolve));
  expect((await forgot(email, mailing)).status).toBe(204);
  await expect.poll(() => log.join(), { timeout: 30_000 }).toContain('reset mail was not sent');
  expect(log.join()).not.toContain(email);
});
