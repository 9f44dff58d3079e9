import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serveModel } from '../../../dev/model/modelServer';
import { createSampleModel } from '../../../dev/model/sampleModel';
import { createChatCompletions } from '../../src/adapters/chatCompletions';
import { aiSettings } from '../../src/services/writing/settings';
import { startWriting } from './support';

const REQUEST = {
  messages: [{ role: 'user', content: 'Hello' }],
  reply: { name: 'answer', schema: { type: 'object' } },
  maxTokens: 99,
};
const data = (chunk) => `data: ${JSON.stringify(chunk)}\n\n`;
const choice = (delta, finish_reason = null) => data({ choices: [{ delta, finish_reason }] });
const adapterFor = (url, env = {}) =>
  createChatCompletions(aiSettings.parse({ AI_BASE_URL: url, AI_MODEL: 'm', ...env }));

async function serve(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    await respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { requests, url: `http://127.0.0.1:${server.address().port}/v1` };
}

async function eventsFrom(url, env) {
  const events = [];
  for await (const event of adapterFor(url, env).stream({
    ...REQUEST,
    signal: new AbortController().signal,
  }))
    events.push(event);
  return events;
}

const read = async (stream) => eventsFrom((await serve((response) => response.end(stream))).url);

test('a call sends one token limit, a strict schema and no temperature', async () => {
  const { url, requests } = await serve((response) => response.end());
  await eventsFrom(url);
  await eventsFrom(url, {
    AI_API_KEY: 'key',
    AI_TOKEN_LIMIT_FIELD: 'max_completion_tokens',
    AI_RESPONSE_FORMAT: 'none',
  });
  const common = {
    model: 'm',
    messages: REQUEST.messages,
    stream: true,
    stream_options: { include_usage: true },
  };

  expect(requests.map(({ body }) => body)).toEqual([
    {
      ...common,
      max_tokens: 99,
      response_format: { type: 'json_schema', json_schema: { ...REQUEST.reply, strict: true } },
    },
    { ...common, max_completion_tokens: 99 },
  ]);
  expect(requests.map(({ headers }) => headers.authorization)).toEqual([undefined, 'Bearer key']);
});

test.each([
  ['/', '/v1/chat/completions'],
  ['/chat/completions', '/v1/chat/completions'],
  ['?version=2', '/v1/chat/completions?version=2'],
])('an address that ends in %s works', async (ending, path) => {
  const { url, requests } = await serve((response) => response.end());
  await eventsFrom(url + ending);
  expect(requests[0].url).toBe(path);
});

test('comments, reasoning and empty choices are no text, however the bytes are split', async () => {
  const stream = [
    ': ping\n\n',
    choice({ role: 'assistant', content: null }),
    choice({ reasoning_content: 'Hm.' }),
    choice({ reasoning: 'Hm.' }),
    choice({ content: ' ἀγάπη 🙂' }),
    choice({}, 'stop'),
    data({ choices: [], usage: { prompt_tokens: 7, completion_tokens: 3 } }),
    'data: [DONE]\n\n',
  ].join('');
  const { url } = await serve(async (response) => {
    for (const byte of Buffer.from(stream))
      await new Promise((sent) => response.write(Buffer.of(byte), sent));
    response.end();
  });
  expect(await eventsFrom(url)).toEqual([
    { type: 'thinking' },
    { type: 'thinking' },
    { type: 'text', text: ' ἀγάπη 🙂' },
    { type: 'finish', reason: 'stop' },
    { type: 'usage', inputTokens: 7, outputTokens: 3 },
  ]);
});

test.each([
  ['length', choice({}, 'length')],
  ['length', choice({}, 'repetition')],
  ['filtered', choice({}, 'content_filter')],
  ['filtered', choice({}, 'content_filter: RECITATION')],
  ['refused', choice({ refusal: 'No.' }) + choice({}, 'stop')],
])('a reply ends as %s on %s', async (reason, stream) => {
  expect((await read(stream))[0]).toEqual({ type: 'finish', reason });
});

test.each([
  [
    'an error chunk followed by [DONE]',
    `${data({ error: { message: 'Out of memory' } })}data: [DONE]\n\n`,
  ],
  ['a chunk that is not JSON', 'data: oops\n\n'],
])('%s breaks the reply', async (_, stream) => {
  await expect(read(choice({ content: 'A' }) + stream)).rejects.toMatchObject({ fault: 'broken' });
});

test.each([
  [429, { 'retry-after': '7' }, { fault: 'busy', retryAfterMs: 7000 }],
  [429, { 'retry-after': '7', 'retry-after-ms': '250' }, { fault: 'busy', retryAfterMs: 250 }],
  [
    503,
    { 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' },
    { retryAfterMs: expect.closeTo(Date.UTC(2100, 0) - Date.now(), -7) },
  ],
  [503, {}, { fault: 'busy', retryAfterMs: undefined }],
  [502, {}, { fault: 'busy' }],
  [401, {}, { fault: 'rejected', message: 'The model server answered 401 invalid_api_key.' }],
])('status %i with %j', async (status, headers, expected) => {
  const body = JSON.stringify({
    error: { code: 'invalid_api_key', message: 'Your prompt was: Hello' },
  });
  const { url } = await serve((response) => response.writeHead(status, headers).end(body));
  await expect(eventsFrom(url)).rejects.toMatchObject(expected);
});

test('an empty data line is ignored', async () => {
  expect(await read(`data:\n\n${choice({ content: 'A' })}`)).toEqual([{ type: 'text', text: 'A' }]);
});

test('a call that receives only keep-alive comments times out', async () => {
  const { url } = await serve((response) => {
    const timer = setInterval(() => response.write(': ping\n\n'), 20);
    response.on('close', () => clearInterval(timer));
  });
  const desk = startWriting({ through: () => adapterFor(url), settings: { timeoutSeconds: 0.2 } });
  await expect(desk.say()).rejects.toMatchObject({ code: 'timeout' });
});

test("a provider's 401 fails the request as unavailable and refundable", async () => {
  const { url } = await serve((response) => response.writeHead(401).end());
  await expect(startWriting({ through: () => adapterFor(url) }).say()).rejects.toMatchObject({
    code: 'provider_unavailable',
    refundable: true,
  });
});

test('a connection that closes unanswered is unreachable', async () => {
  const { url } = await serve((response) => response.destroy());
  await expect(eventsFrom(url)).rejects.toMatchObject({ fault: 'unreachable' });
});

async function overHttp(options) {
  const standIn = createSampleModel(options);
  const { baseUrl, close } = await serveModel(standIn);
  onTestFinished(close);
  return { standIn, desk: startWriting({ through: () => adapterFor(baseUrl) }) };
}

test('a draft over HTTP is the same as one in process', async () => {
  const { desk } = await overHttp({ slots: 1 });
  expect((await desk.say()).content).toBe((await startWriting().say()).content);
});

test('Stop closes every connection to the model server', async () => {
  const { desk, standIn } = await overHttp();
  standIn.hold();
  const drafting = desk.say();
  await vi.waitFor(() => expect(standIn.calls).toHaveLength(10), 30_000);
  desk.stop();
  await expect(drafting).rejects.toThrow('stopped');
  await vi.waitFor(
    () => expect(standIn.calls.filter(({ signal }) => signal.aborted)).toHaveLength(9),
    30_000,
  );
});

test('every reply schema suits a strict server', async () => {
  const schemas = [];
  const desk = startWriting({
    through: (model) => ({
      stream: (request) => (schemas.push(request.reply.schema), model.stream(request)),
    }),
  });
  await desk.say();
  await desk.say('Add a point on hope');
  await desk.writer.outline({ doc: desk.doc }, desk.run());

  JSON.stringify(schemas, (key, value) => {
    expect([
      'maxLength',
      'minLength',
      'pattern',
      'default',
      '$ref',
      '$schema',
      'allOf',
    ]).not.toContain(key);
    if (value?.type === 'object') {
      expect(value).toMatchObject({
        additionalProperties: false,
        required: Object.keys(value.properties),
      });
    }
    return value;
  });
});
