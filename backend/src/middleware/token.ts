import type { FastifyRequest } from 'fastify';
import type { App } from '../routes/types';
import { authenticate } from '../services/accounts/sessions';
import type { Deps } from '../services/deps';

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Closes every route that is not marked public. It runs before a request's body is read. */
export function requireToken(app: App, deps: Deps): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.public) return;
    request.userId = await authenticate(deps, bearerToken(request));
  });
}
