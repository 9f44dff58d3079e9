import { syncRequestSchema, syncResponseSchema } from '@tertius/core/schemas';
import type { Deps } from '../services/deps';
import { syncLibrary } from '../services/library/sync';
import type { App } from './types';

export function syncRoutes(app: App, deps: Deps): void {
  app.post(
    '/sync',
    {
      // An imported sermon travels as one change.
      bodyLimit: 8 * 1024 * 1024,
      schema: {
        summary: 'Applies queued changes, and returns a page of what changed since the cursor',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema },
      },
    },
    (request) => syncLibrary(deps, request.userId, request.body),
  );
}
