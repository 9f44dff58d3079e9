import { deleteAccount } from '../services/accounts/deleteAccount';
import type { Deps } from '../services/deps';
import { NO_CONTENT } from './options';
import type { App } from './types';

export function accountRoutes(app: App, deps: Deps): void {
  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and everything in it', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteAccount(deps, request.userId);
      return reply.status(204).send();
    },
  );
}
