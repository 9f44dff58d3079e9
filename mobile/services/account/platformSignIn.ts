import { APP_SIGN_IN_URL } from '@tertius/core/schemas';
import * as Apple from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { identityTokenIn } from './identityToken';
import type { PlatformSignIn } from './types';

export const platformSignIn: PlatformSignIn = {
  // Google is offered on iOS too, so that an account made on a laptop opens on an iPhone.
  providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
  returnTo: () => APP_SIGN_IN_URL,

  async prove(provider, { secret, nonce, url }) {
    const answer = url ? await askBrowser(url) : await askApple(nonce);
    return answer && { provider, secret, ...answer };
  },

  takeReturnedProof: () => null,
};

async function askBrowser(url: string) {
  const result = await openAuthSessionAsync(url, APP_SIGN_IN_URL);
  const identityToken = result.type === 'success' && identityTokenIn(result.url);
  return identityToken ? { identityToken } : null;
}

async function askApple(nonce: string) {
  const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope;
  try {
    const { identityToken, fullName } = await Apple.signInAsync({
      nonce,
      requestedScopes: [FULL_NAME, EMAIL],
    });
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken: identityToken ?? '', displayName };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
      return null;
    throw error;
  }
}
