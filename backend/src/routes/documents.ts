import { MIME_TYPES } from '@tertius/core/export';
import { IMPORT_LIMITS } from '@tertius/core/import';
import { exportRequestSchema, manuscriptSchema } from '@tertius/core/schemas';
import { create as createContentDisposition } from 'content-disposition';
import type { Deps } from '../services/deps';
import { exportSermon } from '../services/documents/exportSermon';
import { importWord } from '../services/documents/importWord';
import { createDocumentWorkers } from '../services/documents/workers';
import type { App } from './types';

export function documentRoutes(app: App, deps: Deps): void {
  const workers = createDocumentWorkers();
  app.addHook('onClose', () => workers.close());
  app.addContentTypeParser(
    [MIME_TYPES.docx, 'application/octet-stream'],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.post(
    '/export',
    { schema: { summary: 'Build a sermon as PDF, Word or plain text', body: exportRequestSchema } },
    async (request, reply) => {
      const file = await exportSermon(deps, workers, request.userId, request.body);
      return reply
        .type(file.type)
        .header('content-disposition', createContentDisposition(file.name))
        .send(file.bytes);
    },
  );

  app.post(
    '/import/word',
    {
      bodyLimit: IMPORT_LIMITS.fileBytes,
      schema: {
        summary: 'Read the text of the .docx file in the body',
        response: { 200: manuscriptSchema },
      },
    },
    (request) => importWord(workers, request.body),
  );
}
