import {
  platformAttemptSchema,
  platformSessionSchema,
  providerListSchema,
  sessionSchema,
  type Credentials,
  type PlatformAttempt,
  type PlatformSession,
  type PlatformStartRequest,
  type Provider,
  type ResetPasswordRequest,
  type Session,
} from '@tertius/core/schemas';
import { getCalendars } from 'expo-localization';
import type { Api } from '@/services/api';
import type { PlatformProof } from './types';

export interface Accounts {
  signUp(credentials: Credentials): Promise<Session>;
  logIn(credentials: Credentials): Promise<Session>;
  logOut(): Promise<unknown>;
  requestReset(email: string): Promise<unknown>;
  resetPassword(request: ResetPasswordRequest): Promise<Session>;
  providers(): Promise<Provider[]>;
  startPlatformSignIn(request: PlatformStartRequest): Promise<PlatformAttempt>;
  finishPlatformSignIn(proof: PlatformProof): Promise<PlatformSession>;
  downloadData(): Promise<Uint8Array>;
  deleteAccount(): Promise<unknown>;
}

export function createHttpAccounts(api: Api): Accounts {
  // The daily limit resets at the preacher's own midnight.
  const withZone = (body: object) => ({ ...body, timeZone: getCalendars()[0].timeZone });
  return {
    signUp: (body) =>
      api.json('POST', '/auth/signup', { body: withZone(body), schema: sessionSchema }),
    logIn: (body) =>
      api.json('POST', '/auth/login', { body: withZone(body), schema: sessionSchema }),
    logOut: () => api.bytes('POST', '/auth/logout', { timeoutMs: 4000 }),
    requestReset: (email) => api.bytes('POST', '/auth/forgot-password', { body: { email } }),
    resetPassword: (body) =>
      api.json('POST', '/auth/reset-password', { body, schema: sessionSchema }),
    providers: async () =>
      (await api.json('GET', '/auth/providers', { schema: providerListSchema })).providers,
    startPlatformSignIn: (body) =>
      api.json('POST', '/auth/platform/start', { body, schema: platformAttemptSchema }),
    finishPlatformSignIn: (body) =>
      api.json('POST', '/auth/platform', { body: withZone(body), schema: platformSessionSchema }),
    downloadData: () => api.bytes('GET', '/account/data', { timeoutMs: 600_000 }),
    deleteAccount: () => api.bytes('DELETE', '/account'),
  };
}
