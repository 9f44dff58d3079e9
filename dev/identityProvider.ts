import { createHash } from 'node:crypto';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import { createOpenIdProvider } from '../backend/src/adapters/openId';

const CLIENT_ID = 'tertius-dev';

const requestSchema = z.object({
  redirect_uri: z.url({ protocol: /^https?$/ }),
  nonce: z.string(),
  state: z.string(),
  email: z.string().optional(),
});

const escape = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const hidden = (fields: Record<string, string>) =>
  Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${escape(value)}">`)
    .join('');

const page = (
  body: string,
) => `<!doctype html><html lang="en"><title>Local identity provider</title>
<meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<style>body{font:17px/1.5 system-ui;max-width:22em;margin:3em auto;padding:1em}
input,button{font:inherit;box-sizing:border-box;width:100%;padding:.6em;margin:.3em 0}</style>${body}`;

/**
 * A local OpenID provider that signs real tokens for any address typed into its page. The
 * server checks them with the same adapter that it uses for Apple and Google.
 */
export async function startIdentityProvider(host = '127.0.0.1') {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const app = Fastify({ forceCloseConnections: true });

  const sign = (claims: JWTPayload) => {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({
      iss: app.listeningOrigin,
      aud: CLIENT_ID,
      exp,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
  };

  app.get('/keys', async () => ({ keys: [await exportJWK(publicKey)] }));

  app.get('/sign-in', async (request, reply) => {
    const { email, ...asked } = requestSchema.parse(request.query);
    const answer = `<form method="post" action="${escape(asked.redirect_uri)}">${hidden({ state: asked.state })}`;
    reply.type('text/html; charset=utf-8');
    if (!email) {
      return page(`<h1>Local identity provider</h1><p>This page stands in for Google during development.</p>
        <form>${hidden(asked)}<label>E-mail<input name="email" type="email" required></label>
        <button>Continue</button></form>${answer}<button>Cancel</button></form>`);
    }
    const sub = createHash('sha256').update(email.toLowerCase()).digest('base64url');
    const token = await sign({ sub, email, nonce: asked.nonce });
    return page(
      `${answer}${hidden({ id_token: token })}</form><script>document.forms[0].submit()</script>`,
    );
  });

  await app.listen({ host, port: 0 });
  const url = app.listeningOrigin;
  const server = { issuers: [url], keysUrl: `${url}/keys`, signInPage: `${url}/sign-in` };
  return { provider: createOpenIdProvider(server, [CLIENT_ID]), sign, close: () => app.close() };
}
