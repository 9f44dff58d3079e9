import { randomInt, randomUUID } from 'node:crypto';
import { MESSAGES } from '@tertius/core/schemas';
import { ApiError } from '@/services/api';

export const newUser = (fields = {}) => ({
  id: randomUUID(),
  email: 'phoebe@example.org',
  displayName: null,
  defaultLengthMin: 30,
  timeZone: 'UTC',
  preaching: { convictions: '', style: '', sampleSermonIds: [] },
  createdAt: '2027-01-03T09:00:00.000Z',
  ...fields,
});

const refused = () => new ApiError(401, 'unauthorized', MESSAGES.signInFailed);

/** The account interface with its users in memory. Every method is a Jest spy. */
export function createMemoryAccounts() {
  const byEmail = new Map();
  const sessions = new Map();
  const mailedCodes = new Map();
  let current;

  function open(user) {
    const token = randomUUID();
    sessions.set(token, user);
    current = { token, user };
    return current;
  }

  function add(user, password) {
    byEmail.set(user.email, { user, password });
    return user;
  }

  return {
    add,
    open,
    sessions,
    mailedCodes,
    signUp: jest.fn(async ({ email, password }) => {
      if (byEmail.has(email))
        throw new ApiError(409, 'email_taken', 'That e-mail address already has an account.');
      return open(add(newUser({ email }), password));
    }),
    logIn: jest.fn(async ({ email, password }) => {
      if (byEmail.get(email)?.password !== password) throw refused();
      return open(byEmail.get(email).user);
    }),
    logOut: jest.fn(async () => sessions.delete(current.token)),
    requestReset: jest.fn(async (email) => mailedCodes.set(email, String(randomInt(1e7, 1e8)))),
    resetPassword: jest.fn(async ({ email, code, password }) => {
      if (mailedCodes.get(email) !== code)
        throw new ApiError(400, 'invalid_code', 'That code is wrong or has expired.');
      return open(add(byEmail.get(email).user, password));
    }),
    providers: jest.fn(async () => ['apple', 'google']),
    startPlatformSignIn: jest.fn(async ({ provider }) => ({
      secret: randomUUID(),
      nonce: randomUUID(),
      url: provider === 'google' ? 'https://provider.invalid/sign-in' : null,
    })),
    finishPlatformSignIn: jest.fn(async () => ({ ...open(newUser()), separateAccount: false })),
    downloadData: jest.fn(async () =>
      new TextEncoder().encode(JSON.stringify({ user: current.user })),
    ),
    deleteAccount: jest.fn(async () => byEmail.delete(current.user.email)),
  };
}

export function createMemoryTokens() {
  let stored = null;
  return {
    read: jest.fn(async () => stored),
    write: jest.fn(async (value) => void (stored = value)),
    clear: jest.fn(async () => void (stored = null)),
  };
}
