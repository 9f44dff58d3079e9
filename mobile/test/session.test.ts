import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';
import { savedUser } from '@/services/account/savedUser';
import { createSessionKeeper } from '@/services/account/sessionKeeper';
import { tokenStorage } from '@/services/account/tokenStorage';
import { ApiError } from '@/services/api';
import { createApi } from '@/services/api/createApi';
import { serverAddress } from '@/services/api/serverAddress';
import { usePulpit } from '@/stores/pulpit';
import { useSession } from '@/stores/session';
import { createFakeServer } from './support/fakeServer';
import { newUser } from './support/memoryAccounts';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.useFakeTimers();

const anna = { token: 'token-of-anna', user: newUser() };
const simeon = { token: 'token-of-simeon', user: newUser() };
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const failureOf = (call) =>
  call.then(
    () => null,
    (error) => error,
  );
const refuse = (code) => () => Promise.reject(new ApiError(401, code, 'Refused.'));

function launch() {
  const wipe = jest.fn(async () => undefined);
  const server = createFakeServer();
  const session = createSessionKeeper(tokenStorage, wipe);
  server.on('POST /sync', () => ({}));
  session.restore();
  return { wipe, server, session, api: createApi(server, session) };
}

async function signedIn() {
  const app = launch();
  await app.session.start(anna);
  return app;
}

test('the token is kept in the keychain, and the app reopens without the network', async () => {
  await signedIn();
  expect([...SecureStore.keychain.values()].join()).toContain(anna.token);
  useSession.setState(useSession.getInitialState());
  const { server } = launch();
  expect(useSession.getState()).toMatchObject({ status: 'signedIn', user: anna.user });
  expect(server.calls).toEqual([]);
});

test('a token that outlived an uninstall is dropped', async () => {
  await signedIn();
  savedUser.clear();
  launch();
  await settle();
  expect([useSession.getState().status, SecureStore.keychain.size]).toEqual(['signedOut', 0]);
});

test('a phone restored from a backup, without its token, asks to sign in and keeps the data', async () => {
  const { api, wipe } = await signedIn();
  SecureStore.keychain.clear();
  await failureOf(api.bytes('POST', '/sync'));
  await settle();
  expect(useSession.getState().status).toBe('signedOut');
  expect(wipe).not.toHaveBeenCalled();
});

test("a keychain that can't be read signs nobody out", async () => {
  const { api, server } = await signedIn();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  expect((await failureOf(api.bytes('POST', '/sync'))).status).toBe(0);
  await api.bytes('POST', '/sync');
  expect(server.calls).toMatchObject([{ token: anna.token }]);
});

test("one account's queued work never leaves with another's token", async () => {
  const { api, server, session } = await signedIn();
  const annas = api.forUser(anna.user.id);
  await session.start(simeon);
  const onError = jest.fn();
  annas.stream('/ai/sermon', {}, { onEvent: jest.fn(), onError });
  expect((await failureOf(annas.bytes('POST', '/sync'))).status).toBe(401);
  await settle();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(server.calls).toEqual([]);
  expect(useSession.getState().user).toEqual(simeon.user);
});

test('a late 401 for an older token leaves the newer session alone', async () => {
  const { api, server, session, wipe } = await signedIn();
  server.on('POST /sync', () =>
    new Promise((resolve) => setTimeout(resolve, 5000)).then(refuse('account_deleted')),
  );
  const late = failureOf(api.bytes('POST', '/sync'));
  await settle();
  await session.start(simeon);
  await settle(5000);
  expect((await late).code).toBe('account_deleted');
  expect(useSession.getState().user).toEqual(simeon.user);
  expect(wipe).not.toHaveBeenCalled();
});

test.each([
  ['unauthorized', 'expired', []],
  ['account_deleted', 'accountDeleted', [[anna.user.id]]],
])(
  'a 401 of %s waits for the sermon to be preached, then ends the session',
  async (code, ending, wipes) => {
    const { api, server, wipe } = await signedIn();
    server.on('POST /sync', refuse(code));
    usePulpit.setState({ active: true });
    await failureOf(api.bytes('POST', '/sync'));
    await settle();
    expect(useSession.getState().status).toBe('signedIn');

    usePulpit.setState({ active: false });
    await settle();
    expect(useSession.getState()).toEqual({ status: 'signedOut', user: null, ending });
    expect(SecureStore.keychain.size).toBe(0);
    expect(wipe.mock.calls).toEqual(wipes);
  },
);

test.each([200, 401, 511])(
  "a Wi-Fi portal's page with status %i counts as no connection",
  async (status) => {
    const { api, server } = await signedIn();
    server.send = async () => ({ status, text: async () => '<h1>Accept the terms</h1>' });
    expect((await failureOf(api.json('POST', '/sync', { schema: z.object({}) }))).status).toBe(0);
    await settle();
    expect(useSession.getState().status).toBe('signedIn');
  },
);

test('a call that hangs is given up after a minute', async () => {
  const { api, server } = await signedIn();
  server.send = (_path, _request, signal) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const failure = failureOf(api.bytes('POST', '/sync'));
  await settle(60_000);
  expect((await failure).code).toBe('unreachable');
});

test("the server's address is the build's, or else the development computer's", () => {
  Constants.expoConfig = {
    extra: { apiUrl: 'https://tertius.example.org/' },
    hostUri: '192.0.2.7:8081',
  };
  expect(serverAddress()).toBe('https://tertius.example.org');
  Constants.expoConfig = { extra: {}, hostUri: '192.0.2.7:8081' };
  expect(serverAddress()).toBe('http://192.0.2.7:4000');
  Constants.expoConfig = { extra: {} };
  expect(serverAddress).toThrow('API_URL');
});
