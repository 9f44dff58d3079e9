import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { sampleSermon } from '../../../test/support/sermons';
import { busyAccount } from '../accounts/busyAccount';
import { ask } from '../support/events';
import { startServer } from '../support/server';

const SCRIPT = `entry-${'a1'.repeat(16)}.js`;
const webRoot = await mkdtemp(path.join(tmpdir(), 'tertius-'));
await writeFile(path.join(webRoot, 'index.html'), '<title>Tertius</title>');
await writeFile(path.join(webRoot, SCRIPT), 'start();\n'.repeat(1000));

const log = [];
const server = await startServer({
  webRoot,
  config: { corsOrigins: ['https://study.example.org'], logLevel: 'debug' },
  logStream: { write: (line) => log.push(line) },
});
const account = await server.signUp();
afterAll(() => Promise.all([server.close(), rm(webRoot, { recursive: true })]));

describe('request bodies', () => {
  const sync = (text, headers) => account.call('POST', '/sync', Buffer.from(text), headers);

  test.each([
    ['deep nesting', '['.repeat(100_000), 400, 'too_deep'],
    [
      'a great many values',
      `{"cursor":null,"changes":[[${'{},'.repeat(100_000)}{}]]}`,
      413,
      'too_large',
    ],
    ['broken JSON', '{"cursor":', 400, 'invalid_request'],
    ['a prototype key', '{"__proto__":{},"cursor":null,"changes":[]}', 400, 'invalid_request'],
    ['nothing', '', 400, 'invalid_request'],
  ])('%s is refused with a reason', async (_name, text, status, code) => {
    expect(await sync(text)).toMatchObject({ status, body: { code, message: expect.any(String) } });
  });

  test.each([
    ['/auth/login', 16, 'The request is larger than 16 KB.'],
    ['/sermons', 1024, 'The request is larger than 1,024 KB.'],
    ['/sync', 8192, 'The request is larger than 8,192 KB.'],
  ])('%s takes at most %i KB', async (url, kilobytes, message) => {
    const answer = await account.call('POST', url, 'x'.repeat(kilobytes * 1024));
    expect(answer).toMatchObject({ status: 413, body: { code: 'too_large', message } });
    expect(answer.headers.get('connection')).not.toBe('close');
  });

  test('a compressed body is never unpacked', async () => {
    const answer = await sync(gzipSync('{"cursor":null,"changes":[]}'), {
      'content-encoding': 'gzip',
    });
    expect(answer.status).toBe(400);
  });

  test('a very long sermon, full of brackets, commas and quotes, syncs', async () => {
    const body = '[{", \\'.repeat(10_000);
    const sections = [{}, ...Array.from({ length: 39 }, () => ({ body }))];
    const answer = await sync(
      JSON.stringify({ cursor: null, changes: [sampleSermon({ sections })] }),
    );
    expect(answer.body.results).toMatchObject([{ outcome: 'applied' }]);
  });
});

test('a flood is refused, whatever address it claims to be forwarded for', async () => {
  const strict = await startServer({
    databaseUrl: server.databaseUrl,
    config: { requestsPerMinute: 3 },
  });
  onTestFinished(() => strict.close());
  const answers = [];
  for (const n of [1, 2, 3, 4])
    answers.push(
      await strict.call('GET', '/sermons', undefined, { 'x-forwarded-for': `192.0.2.${n}` }),
    );
  expect(answers.map(({ status }) => status)).toEqual([401, 401, 401, 429]);
  expect(answers[3].body.code).toBe('rate_limited');
  expect(answers[3].headers.has('retry-after')).toBe(true);
});

describe('headers', () => {
  test('private answers are not cached, sniffed or framed', async () => {
    const { headers } = await account.call('GET', '/sermons');
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("script-src 'self';"),
    });
  });

  test.each([
    ['https://study.example.org', 'https://study.example.org'],
    ['https://study.example.org.invalid', null],
    ['null', null],
  ])('a page at %s is allowed as %s', async (origin, allowed) => {
    const { headers } = await server.call('OPTIONS', '/account', undefined, {
      origin,
      'access-control-request-method': 'DELETE',
    });
    expect(headers.get('access-control-allow-origin')).toBe(allowed);
  });

  test('an event stream is not compressed', async () => {
    const stream = await ask(server.url, account.token, 'passage', {
      passageRef: 'Psalm 23',
      question: 'Who speaks?',
    });
    expect([stream.event, stream.headers.get('content-encoding')]).toEqual(['done', null]);
  });
});

describe('the browser app', () => {
  test.each(['/', '/sermon/abc/edit', '/passage/1%20John%204.9', '/account/credits'])(
    'opens at %s',
    async (url) => {
      const { status, body, headers } = await server.call('GET', url, undefined, {
        accept: 'text/html',
      });
      expect([status, body.toString(), headers.get('cache-control')]).toEqual([
        200,
        '<title>Tertius</title>',
        'no-cache',
      ]);
      expect(headers.has('content-security-policy')).toBe(true);
    },
  );

  test('its scripts are compressed and cached for good', async () => {
    const { headers } = await server.call('GET', `/${SCRIPT}`, undefined, {
      'accept-encoding': 'gzip',
    });
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each([
    ['/missing.js', 404],
    ['/sermon', 404],
    ['/%E0%A4%A', 400],
  ])('%s is an error, not the page', async (url, status) => {
    const answer = await server.call('GET', url);
    expect([answer.status, Object.keys(answer.body)]).toEqual([status, ['code', 'message']]);
  });
});

test('the log has ids, and no text, address or token, even from a failed query', async () => {
  const busy = await busyAccount(server);
  await busy.call('GET', `/passage/${busy.secret}?note=${busy.secret}`);
  await server.deps.db.$client.query(
    'alter table sermons add constraint broken check (false) not valid',
  );
  const sourceText = `${busy.secret}\n    at ${busy.secret}`;
  const failed = await busy.call('POST', '/sermons', {
    sourceType: 'topic',
    sourceText,
    occasion: 'funeral',
    targetLengthMin: 15,
  });
  expect(failed.body).toEqual({
    code: 'server_error',
    message: 'Something went wrong on the server. Try again.',
  });

  const written = log.join('');
  expect(written).toContain(busy.user.id);
  expect(written).toContain('request failed');
  for (const hidden of [busy.secret, busy.email, busy.token, busy.password])
    expect(written).not.toContain(hidden);
});
