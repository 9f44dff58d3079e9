import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { ModelError, type ModelEvent } from '../../backend/src/services/writing/languageModel';
import type { SampleModel } from './sampleModel';

const requestSchema = z.object({
  messages: z.array(
    z.object({ role: z.enum(['system', 'user']).catch('user'), content: z.string() }),
  ),
  max_tokens: z.number().default(Infinity),
});

const choice = (delta: object, reason: string | null = null) => ({
  choices: [{ index: 0, delta, finish_reason: reason }],
});

function toChunk(event: ModelEvent): object {
  switch (event.type) {
    case 'text':
      return choice({ content: event.text });
    case 'thinking':
      return choice({ reasoning_content: '…' });
    case 'usage':
      return {
        choices: [],
        usage: { prompt_tokens: event.inputTokens, completion_tokens: event.outputTokens },
      };
    case 'finish':
      if (event.reason === 'refused')
        return choice({ refusal: 'I cannot help with that.' }, 'stop');
      return choice({}, event.reason === 'filtered' ? 'content_filter' : event.reason);
  }
}

function refuse(response: ServerResponse, status: number, message: string, headers = {}) {
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(JSON.stringify({ error: { message } }));
}

async function answer(model: SampleModel, request: IncomingMessage, response: ServerResponse) {
  if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
    refuse(response, 404, 'Use POST /v1/chat/completions.');
    return;
  }
  const body = requestSchema.safeParse(await json(request).catch(() => null));
  if (!body.success) {
    refuse(response, 400, z.prettifyError(body.error));
    return;
  }

  const closed = new AbortController();
  response.on('close', () => response.writableFinished || closed.abort());
  try {
    const { messages, max_tokens: maxTokens } = body.data;
    for await (const event of model.stream({ messages, maxTokens, signal: closed.signal })) {
      if (!response.headersSent) response.writeHead(200, { 'content-type': 'text/event-stream' });
      response.write(
        `data: ${JSON.stringify({ object: 'chat.completion.chunk', ...toChunk(event) })}\n\n`,
      );
    }
    response.end('data: [DONE]\n\n');
  } catch (error) {
    if (error instanceof ModelError && error.fault === 'busy')
      refuse(response, 429, error.message, { 'retry-after': '1' });
    else response.destroy();
  }
}

/** Serves a stand-in on loopback as a Chat Completions server. It always streams. */
export async function serveModel(model: SampleModel, port = 0) {
  const server = createServer((request, response) => void answer(model, request, response));
  await once(server.listen(port, '127.0.0.1', 4096), 'listening');
  const address = z.object({ port: z.number() }).parse(server.address());
  return {
    baseUrl: `http://127.0.0.1:${address.port}/v1`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
