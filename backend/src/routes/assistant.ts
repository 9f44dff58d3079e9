import {
  assistantRequestSchemas as requests,
  draftResultSchema,
  requestIdSchema,
} from '@tertius/core/schemas';
import { createAssistant } from '../services/assistant/assistant';
import { outlineTask } from '../services/assistant/tasks/outline';
import { passageTask } from '../services/assistant/tasks/passage';
import { reviseTask } from '../services/assistant/tasks/revise';
import { sermonTask } from '../services/assistant/tasks/sermon';
import type { Deps } from '../services/deps';
import { sendEvents } from './eventStream';
import { NO_CONTENT } from './options';
import type { App } from './types';

const streaming = <Body>(summary: string, body: Body) => ({
  schema: {
    summary,
    body,
    description: 'Answers with server-sent events: `delta`, then `done` or `error`.',
  },
});

const keyOf = ({ userId, body }: { userId: string; body: { requestId: string } }) => ({
  userId,
  requestId: body.requestId,
});

export function assistantRoutes(app: App, deps: Deps): void {
  const assistant = createAssistant(deps, (error) =>
    app.log.warn({ err: error }, 'assistant work failed'),
  );
  app.addHook('onReady', (done) => {
    assistant.open();
    done();
  });
  app.addHook('preClose', () => assistant.close());

  app.post(
    '/ai/sermon',
    streaming('Drafts or revises a sermon', requests.sermon),
    async (request, reply) =>
      sendEvents(reply, await assistant.start(keyOf(request), sermonTask(request.body))),
  );
  app.post(
    '/ai/revise',
    streaming('Proposes new text for a section, and saves nothing', requests.revise),
    async (request, reply) =>
      sendEvents(reply, await assistant.start(keyOf(request), reviseTask(request.body))),
  );
  app.post(
    '/ai/outline',
    streaming("Writes a sermon's outline again", requests.outline),
    async (request, reply) =>
      sendEvents(reply, await assistant.start(keyOf(request), outlineTask(request.body))),
  );
  app.post(
    '/ai/passage',
    streaming('Answers a question about a passage', requests.passage),
    async (request, reply) =>
      sendEvents(reply, await assistant.start(keyOf(request), passageTask(request.body))),
  );
  app.post(
    '/ai/follow',
    streaming('Joins an earlier request, from its first word', requestIdSchema),
    async (request, reply) => sendEvents(reply, await assistant.follow(keyOf(request))),
  );

  app.post(
    '/ai/stop',
    {
      schema: {
        summary: 'Stops a request, and takes back anything that it applied',
        body: requestIdSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await assistant.stop(keyOf(request));
      return reply.status(204).send();
    },
  );
  app.post(
    '/ai/undo',
    {
      schema: {
        summary: 'Undoes a chat revision',
        body: requestIdSchema,
        response: { 200: draftResultSchema },
      },
    },
    (request) => assistant.undo(keyOf(request)),
  );
}
