import { briefSchema, idSchema, sermonDocSchema, sermonSchema } from '@tertius/core/schemas';
import { z } from 'zod';
import type { Deps } from '../services/deps';
import { createSermon, deleteSermon, getSermon, getSermons } from '../services/library/sermons';
import type { App } from './types';

const params = z.object({ id: idSchema });

export function sermonRoutes(app: App, deps: Deps): void {
  app.get(
    '/sermons',
    {
      schema: {
        summary: 'Lists sermons, newest first',
        response: { 200: z.object({ sermons: z.array(sermonSchema) }) },
      },
    },
    async (request) => ({ sermons: await getSermons(deps, request.userId) }),
  );

  app.post(
    '/sermons',
    {
      schema: {
        summary: 'Starts a sermon; safe to repeat with the same id',
        body: briefSchema.extend({ id: idSchema.optional() }),
        response: { 200: sermonSchema },
      },
    },
    (request) => createSermon(deps, request.userId, request.body),
  );

  app.get(
    '/sermons/:id',
    {
      schema: {
        summary: 'Reads a sermon with its sections and outline',
        params,
        response: { 200: sermonDocSchema },
      },
    },
    (request) => getSermon(deps, request.userId, request.params.id),
  );

  app.delete(
    '/sermons/:id',
    { schema: { summary: 'Deletes a sermon; it can be restored for 30 days', params } },
    async (request, reply) => {
      await deleteSermon(deps, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
