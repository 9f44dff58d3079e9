import type { Provider } from '@tertius/core/schemas';

export interface PlatformIdentity {
  subject: string;
  /** Null unless the provider vouches for the address. */
  email: string | null;
  name: string | null;
  nonce: string;
}

export interface IdentityProvider {
  /** Null for a token that fails any check. Rejects when the provider's keys can't be fetched. */
  verify(identityToken: string, now: Date): Promise<PlatformIdentity | null>;
  /** The provider's sign-in page, or null where the phone's own system signs the user in. */
  signInUrl(nonce: string, callbackUrl: string): string | null;
}

/** Holds the providers that are configured. */
export type IdentityProviders = Partial<Record<Provider, IdentityProvider>>;
