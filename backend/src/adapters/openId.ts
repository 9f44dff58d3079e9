import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Config } from '../config';
import type { IdentityProvider, IdentityProviders } from '../services/accounts/identity';

interface OpenIdServer {
  issuers: string[];
  keysUrl: string;
  signInPage?: string;
}

const APPLE: OpenIdServer = {
  issuers: ['https://appleid.apple.com'],
  keysUrl: 'https://appleid.apple.com/auth/keys',
};

const GOOGLE: OpenIdServer = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  signInPage: 'https://accounts.google.com/o/oauth2/v2/auth',
};

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  name: z.string().optional(),
  email: z.string().optional(),
  // Apple sends this as a string.
  email_verified: z.union([z.boolean(), z.string()]).optional(),
});

/** These say that the keys couldn't be had. Every other jose error is about the token. */
const KEY_FAILURES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export function createIdentityProviders({ apple, google }: Config['clientIds']): IdentityProviders {
  return {
    ...(apple.length > 0 && { apple: createOpenIdProvider(APPLE, apple) }),
    ...(google.length > 0 && { google: createOpenIdProvider(GOOGLE, google) }),
  };
}

/** Accepts tokens made for any of the client ids. The sign-in page is opened with the first. */
export function createOpenIdProvider(server: OpenIdServer, clientIds: string[]): IdentityProvider {
  const keys = createRemoteJWKSet(new URL(server.keysUrl));
  return {
    async verify(identityToken, now) {
      const verified = await jwtVerify(identityToken, keys, {
        issuer: server.issuers,
        audience: clientIds,
        algorithms: ['RS256', 'ES256'],
        requiredClaims: ['exp'],
        currentDate: now,
      }).catch((error: unknown) => {
        if (error instanceof errors.JOSEError && !KEY_FAILURES.includes(error.code)) return null;
        throw error;
      });
      const { data: claims } = claimsSchema.safeParse(verified?.payload);
      if (!claims) return null;
      const vouched = String(claims.email_verified) === 'true';
      return {
        subject: claims.sub,
        nonce: claims.nonce,
        name: claims.name ?? null,
        email: (vouched && claims.email?.toLowerCase()) || null,
      };
    },

    signInUrl(nonce, callbackUrl) {
      const [clientId] = clientIds;
      if (!server.signInPage || !clientId) return null;
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: callbackUrl,
        response_type: 'id_token',
        response_mode: 'form_post',
        scope: 'openid email profile',
        prompt: 'select_account',
        nonce,
        state: nonce,
      });
      return `${server.signInPage}?${query.toString()}`;
    },
  };
}
