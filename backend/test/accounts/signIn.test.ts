import { afterAll, describe, expect, test } from 'vitest';
import { cleanUpSignIns } from '../../src/services/accounts/cleanUp';
import { caller } from '../support/client';
import { movableClock } from '../support/clock';
import { rowsHolding } from '../support/dump';
import { startServer } from '../support/server';

const clock = movableClock();
const server = await startServer({ clock, config: { trustedProxies: ['127.0.0.1'] } });
afterAll(() => server.close());

const FAILED = {
  status: 401,
  body: { code: 'unauthorized', message: 'Sign-in failed: check your details.' },
};
const CHURCH = '192.0.2.1';

const logIn = (email, password, from = CHURCH) =>
  server.call('POST', '/auth/login', { email, password }, { 'x-forwarded-for': from });
const statusOf = async (answer) => (await answer).status;

describe('signing up', () => {
  test('gives a token and only the public fields of the account', async () => {
    const { body } = await server.call('POST', '/auth/signup', {
      email: " Priscilla.O'Neil+notes@Example.ORG\n",
      password: 'tentmaker',
      timeZone: 'Africa/Lagos',
    });
    expect(body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      user: {
        id: expect.any(String),
        email: "priscilla.o'neil+notes@example.org",
        displayName: null,
        defaultLengthMin: 30,
        timeZone: 'Africa/Lagos',
        preaching: { convictions: '', style: '', sampleSermonIds: [] },
        createdAt: expect.any(String),
      },
    });
  });

  test.each([
    ['no at sign', { email: 'aquila.example.org' }, 'email: Enter a valid e-mail address.'],
    ['no domain ending', { email: 'aquila@gmail' }, 'email: Enter a valid e-mail address.'],
    [
      'two addresses',
      { email: 'a@example.org, b@example.org' },
      'email: Enter a valid e-mail address.',
    ],
    ['seven characters', { password: '1234567' }, 'password: Use at least 8 characters.'],
    ['four emoji', { password: '🙏🙏🙏🙏' }, 'password: Use at least 8 characters.'],
    ['a pasted page', { password: 'x'.repeat(257) }, 'password: Use at most 256 characters.'],
  ])('refuses %s and says why', async (_name, typed, message) => {
    const answer = await server.call('POST', '/auth/signup', {
      email: 'aquila@example.org',
      password: 'tentmaker',
      ...typed,
    });
    expect(answer).toMatchObject({ status: 400, body: { message } });
  });

  test('makes one account from a double tap', async () => {
    const taps = ['lydia@example.org', 'LYDIA@example.org '].map((email) =>
      statusOf(server.call('POST', '/auth/signup', { email, password: 'seller of purple' })),
    );
    expect((await Promise.all(taps)).sort()).toEqual([200, 409]);
  });

  test('starts on UTC when the device names an unknown zone', async () => {
    expect((await server.signUp({ timeZone: 'Etc/Unknown' })).user.timeZone).toBe('UTC');
  });

  test('stores neither the password nor the token', async () => {
    const { email, password, token } = await server.signUp();
    expect(await rowsHolding(server.deps.db, password, token)).toEqual([]);
    expect(await rowsHolding(server.deps.db, email)).toEqual([
      expect.stringContaining('$argon2id$'),
    ]);
  });
});

describe('signing in', () => {
  test('matches the address in any case, and accents however they were composed', async () => {
    const { user } = await server.signUp({
      email: 'rene@example.org',
      password: 'gr\u00e2ce et paix',
    });
    expect((await logIn('  Rene@Example.org ', 'gra\u0302ce et paix')).body.user).toEqual(user);
  });

  test('moves the account to the time zone of the device', async () => {
    const { email, password } = await server.signUp({ timeZone: 'Europe/London' });
    await server.call('POST', '/auth/login', { email, password, timeZone: 'Asia/Manila' });
    expect((await logIn(email, password)).body.user.timeZone).toBe('Asia/Manila');
  });

  test('gives one answer for every wrong address or password', async () => {
    const { email, password } = await server.signUp();
    expect(await logIn(email, `${password}!`)).toMatchObject(FAILED);
    expect(await logIn(email, '')).toMatchObject(FAILED);
    expect(await logIn('nobody@example.org', password)).toMatchObject(FAILED);
    expect(await logIn('no\u0000address', password)).toMatchObject(FAILED);
  });
});

describe('a session', () => {
  test('ends at sign-out, and leaves the other devices signed in', async () => {
    const phone = await server.signUp();
    const laptop = caller(server.url, (await logIn(phone.email, phone.password)).body.token);
    const json = { 'content-type': 'application/json' };
    expect(await statusOf(laptop('POST', '/auth/logout', undefined, json))).toBe(204);
    expect(await laptop('GET', '/sermons')).toMatchObject(FAILED);
    expect(await statusOf(phone.call('GET', '/sermons'))).toBe(200);
  });

  test('lasts while it is used once a year, and ends when it is not', async () => {
    const [used, forgotten] = [await server.signUp(), await server.signUp()];
    for (let year = 0; year < 3; year++) {
      clock.advance({ years: 1 });
      expect(await statusOf(used.call('GET', '/sermons'))).toBe(200);
    }
    expect(await forgotten.call('GET', '/sermons')).toMatchObject(FAILED);

    await cleanUpSignIns(server.deps);
    expect(await rowsHolding(server.deps.db, 'public.sessions', 'public.throttles')).toEqual([
      expect.stringContaining(used.user.id),
    ]);
  });
});

describe('guessing', () => {
  test('stops at ten tries, blocks neither a neighbour nor the owner elsewhere, and wears off', async () => {
    const [victim, neighbour] = [await server.signUp(), await server.signUp()];
    const guesses = await Promise.all(
      Array.from({ length: 25 }, (_, n) => statusOf(logIn(victim.email, `guess ${n}`))),
    );
    expect(guesses.filter((status) => status === 401)).toHaveLength(10);
    expect(await logIn(victim.email, victim.password)).toMatchObject({
      status: 429,
      body: { message: 'Too many attempts. Try again in 15 minutes.' },
    });

    expect(await statusOf(logIn(neighbour.email, neighbour.password))).toBe(200);
    expect(await statusOf(logIn(victim.email, victim.password, '192.0.2.2'))).toBe(200);
    clock.advance({ minutes: 15 });
    expect(await statusOf(logIn(victim.email, victim.password))).toBe(200);
  });

  test('stops at a hundred tries when each comes from a new address', async () => {
    const { email } = await server.signUp();
    const guesses = await Promise.all(
      Array.from({ length: 105 }, (_, n) => statusOf(logIn(email, 'a guess', `198.51.100.${n}`))),
    );
    expect(guesses.filter((status) => status === 429)).toHaveLength(5);
  });

  test('does not count a right password', async () => {
    const { email, password } = await server.signUp();
    for (let time = 0; time < 12; time++) expect(await statusOf(logIn(email, password))).toBe(200);
  });
});
