import { platformRequestSchema } from '@tertius/core/schemas';
import { readJson } from '@/services/storage/readJson';
import { identityTokenIn } from './identityToken';
import type { PlatformSignIn } from './types';

const KEY = 'signInAttempt';
const attemptSchema = platformRequestSchema.pick({ provider: true, secret: true });

/** The page leaves for the provider and comes back, since browsers block late pop-ups. */
export const platformSignIn: PlatformSignIn = {
  providers: ['google'],
  returnTo: () => `${location.origin}/sign-in`,

  prove(provider, { secret, url }) {
    sessionStorage.setItem(KEY, JSON.stringify({ provider, secret }));
    if (url) location.assign(url);
    return Promise.resolve(null);
  },

  takeReturnedProof() {
    const attempt = readJson(attemptSchema, sessionStorage.getItem(KEY) ?? '');
    sessionStorage.removeItem(KEY);
    const identityToken = identityTokenIn(location.href);
    if (!attempt || !identityToken) return null;
    history.replaceState(history.state, '', location.pathname);
    return { ...attempt, identityToken };
  },
};
