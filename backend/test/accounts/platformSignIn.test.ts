import { randomUUID } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startIdentityProvider } from '../../../dev/identityProvider';
import { createIdentityProviders } from '../../src/adapters/openId';
import { caller } from '../support/client';
import { movableClock } from '../support/clock';
import { startServer } from '../support/server';

const providers = { apple: await startIdentityProvider(), google: await startIdentityProvider() };
const { apple, google } = providers;
const server = await startServer({ identity: { apple: apple.provider, google: google.provider } });
afterAll(() => Promise.all([server.close(), apple.close(), google.close()]));

const FAILED = { status: 401, body: { message: 'Sign-in failed: check your details.' } };

const start = (provider = 'google', on = server, returnTo = 'tertius://sign-in') =>
  on.call('POST', '/auth/platform/start', { provider, returnTo });
const finish = (proof, on = server) => on.call('POST', '/auth/platform', proof);

async function proofOf(claims = {}, provider = 'google') {
  const { secret, nonce } = (await start(provider)).body;
  return {
    provider,
    secret,
    identityToken: await providers[provider].sign({ sub: randomUUID(), nonce, ...claims }),
  };
}

async function sameDatabase(options) {
  const other = await startServer({ databaseUrl: server.databaseUrl, ...options });
  onTestFinished(() => other.close());
  return other;
}

test('an account follows its subject, even when the address changes', async () => {
  const first = await finish(
    await proofOf({ sub: 'junia', email: 'Junia@Example.org', name: 'Junia' }),
  );
  expect(first.body).toMatchObject({
    user: { email: 'junia@example.org', displayName: 'Junia' },
    separateAccount: false,
  });

  const again = await finish(await proofOf({ sub: 'junia', email: 'junia@example.net' }));
  expect(again.body.user.id).toBe(first.body.user.id);
  expect((await caller(server.url, again.body.token)('GET', '/sermons')).status).toBe(200);

  const elsewhere = await finish(
    await proofOf({ sub: 'junia', email: 'junia@example.org' }, 'apple'),
  );
  expect(elsewhere.body.user.id).not.toBe(first.body.user.id);
});

test('an address that a stranger registered first leads to a separate account, and says so', async () => {
  const stranger = await server.signUp();
  const { body } = await finish(await proofOf({ email: stranger.email }));
  expect(body.separateAccount).toBe(true);
  expect(body.user.id).not.toBe(stranger.user.id);
});

test('a platform account gets no reset code', async () => {
  await finish(await proofOf({ email: 'apollos@example.org' }));
  await server.call('POST', '/auth/forgot-password', { email: 'apollos@example.org' });
  expect(server.mail).toEqual([]);
});

test.each([
  [{ email: 'a@example.org', email_verified: 'true' }, 'a@example.org'],
  [{ email: 'a@example.org', email_verified: 'false' }, ''],
  [{ email_verified: undefined }, ''],
])(
  'with the claims %j the address is "%s", and the name comes from the phone',
  async (claims, email) => {
    const { body } = await finish({ ...(await proofOf(claims, 'apple')), displayName: 'Anna' });
    expect(body.user).toMatchObject({ email, displayName: 'Anna' });
  },
);

test.each([
  ['another audience', { aud: 'another-app' }],
  ['another issuer', { iss: 'https://issuer.invalid' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: 'f'.repeat(64) }],
  ['no nonce', { nonce: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_name, claims) => {
  expect(await finish(await proofOf(claims))).toMatchObject(FAILED);
});

test.each([
  ['signed with another key', (claims) => apple.sign(claims)],
  ['not signed', (claims) => new UnsecuredJWT(claims).encode()],
  ['not a token', () => 'let me in'],
])('the right claims are refused when they are %s', async (_name, forge) => {
  const proof = await proofOf();
  expect(
    await finish({ ...proof, identityToken: await forge(decodeJwt(proof.identityToken)) }),
  ).toMatchObject(FAILED);
});

test("a token needs its attempt's secret, and works once", async () => {
  const proof = await proofOf();
  for (const secret of [(await start()).body.secret, decodeJwt(proof.identityToken).nonce]) {
    expect(await finish({ ...proof, secret })).toMatchObject(FAILED);
  }
  const answers = await Promise.all([finish(proof), finish(proof)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('an attempt expires, however long its token lasts', async () => {
  const clock = movableClock();
  const later = await sameDatabase({ clock, identity: { google: google.provider } });
  const proof = await proofOf({ exp: Date.now() });
  clock.advance({ minutes: 16 });
  expect(await finish(proof, later)).toMatchObject(FAILED);
});

test('the browser is sent back only to Tertius', async () => {
  expect((await start('google', server, 'https://elsewhere.invalid/sign-in')).status).toBe(400);

  const returnedTo = async (state) => {
    const body = new URLSearchParams({ state, id_token: 'a.b.c' });
    const answer = await fetch(`${server.url}/auth/platform/callback`, {
      method: 'POST',
      body,
      redirect: 'manual',
    });
    return answer.headers.get('location');
  };
  expect(await returnedTo((await start()).body.nonce)).toBe('tertius://sign-in#id_token=a.b.c');
  expect(await returnedTo('0'.repeat(64))).toBe(`${server.url}/sign-in`);
});

test('a provider is offered, and accepted, only once its client ids are set', async () => {
  const appleOnly = await sameDatabase({
    identity: createIdentityProviders({ apple: ['app.tertius'], google: [] }),
  });
  expect((await appleOnly.call('GET', '/auth/providers')).body).toEqual({ providers: ['apple'] });
  expect(await start('google', appleOnly)).toMatchObject(FAILED);
  expect(await finish(await proofOf(), appleOnly)).toMatchObject(FAILED);
});

test("a provider whose keys can't be fetched is an outage, not wrong details", async () => {
  const down = await startIdentityProvider();
  const cutOff = await sameDatabase({ identity: { google: down.provider } });
  await down.close();
  expect((await finish(await proofOf(), cutOff)).status).toBe(503);
});
