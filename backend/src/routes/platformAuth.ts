import {
  platformAttemptSchema,
  platformRequestSchema,
  platformSessionSchema,
  platformStartRequestSchema,
  providerSchema,
  providerListSchema,
} from '@tertius/core/schemas';
import { z } from 'zod';
import {
  finishPlatformSignIn,
  returnAddress,
  startPlatformSignIn,
} from '../services/accounts/platformSignIn';
import type { Deps } from '../services/deps';
import { OPEN_TO_ALL } from './options';
import type { App } from './types';

const providerReplySchema = z.object({ state: z.hash('sha256'), id_token: z.string().optional() });

export function platformAuthRoutes(app: App, deps: Deps): void {
  app.get(
    '/auth/providers',
    {
      ...OPEN_TO_ALL,
      schema: { summary: 'List the sign-in providers', response: { 200: providerListSchema } },
    },
    () => ({ providers: providerSchema.options.filter((provider) => deps.identity[provider]) }),
  );

  app.post(
    '/auth/platform/start',
    {
      ...OPEN_TO_ALL,
      schema: {
        summary: 'Get a single-use nonce for a provider',
        body: platformStartRequestSchema,
        response: { 200: platformAttemptSchema },
      },
    },
    (request) => startPlatformSignIn(deps, request.body, request.ip),
  );

  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  app.post(
    '/auth/platform/callback',
    {
      ...OPEN_TO_ALL,
      schema: { summary: "Pass a provider's answer to the app", body: providerReplySchema },
    },
    async ({ body }, reply) =>
      reply.redirect(await returnAddress(deps, body.state, body.id_token), 303),
  );

  app.post(
    '/auth/platform',
    {
      ...OPEN_TO_ALL,
      schema: {
        summary: 'Exchange an identity token for a session',
        body: platformRequestSchema,
        response: { 200: platformSessionSchema },
      },
    },
    (request) => finishPlatformSignIn(deps, request.body),
  );
}
