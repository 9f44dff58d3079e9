import { Readable } from 'node:stream';
import { accountData } from '../services/accounts/accountData';
import { deleteAccount } from '../services/accounts/deleteAccount';
import type { Deps } from '../services/deps';
import { NO_CONTENT } from './options';
import type { App } from './types';

export function accountRoutes(app: App, deps: Deps): void {
  app.get(
    '/account/data',
    { schema: { summary: 'Download everything in the account' } },
    (request, reply) =>
      reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="tertius-data.json"')
        .send(Readable.from(accountData(deps, request.userId), { objectMode: false })),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and everything in it', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteAccount(deps, request.userId);
      return reply.status(204).send();
    },
  );
}
