import { idSchema, sectionPatchSchema, sectionSchema, versionsSchema } from '@tertius/core/schemas';
import { z } from 'zod';
import type { Deps } from '../services/deps';
import { getVersions, writeSection } from '../services/library/sections';
import type { App } from './types';

const params = z.object({ id: idSchema });

export function sectionRoutes(app: App, deps: Deps): void {
  app.patch(
    '/sections/:id',
    {
      schema: {
        summary: 'Saves a hand edit, and answers with the text that won',
        params,
        body: sectionPatchSchema,
        response: { 200: sectionSchema },
      },
    },
    (request) => writeSection(deps, request.userId, request.params.id, request.body),
  );

  app.get(
    '/sections/:id/versions',
    {
      schema: {
        summary: "Lists a section's earlier texts, the latest replaced first",
        params,
        response: { 200: versionsSchema },
      },
    },
    async (request) => ({ versions: await getVersions(deps, request.userId, request.params.id) }),
  );
}
