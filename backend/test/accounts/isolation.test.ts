import { randomUUID } from 'node:crypto';
import { changeSchema } from '@tertius/core/schemas';
import { afterAll, expect, test } from 'vitest';
import { caller } from '../support/client';
import { rowsHolding } from '../support/dump';
import { startServer } from '../support/server';
import { busyAccount } from './busyAccount';

const server = await startServer();
afterAll(() => server.close());

const owner = await busyAccount(server);
const ownersRows = () => rowsHolding(server.deps.db, owner.user.id, owner.secret);
const before = await ownersRows();

const { paths } = (await server.call('GET', '/openapi.json')).body;
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
);

const PUBLIC = [
  'GET /health',
  'GET /openapi.json',
  'GET /auth/providers',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/forgot-password',
  'POST /auth/reset-password',
  'POST /auth/platform',
  'POST /auth/platform/start',
  'POST /auth/platform/callback',
];

const { sermonId, sectionId, requestId } = owner;
const at = new Date().toISOString();
const ids = { sermonId, sectionId, requestId, userId: owner.user.id };
const brief = { sourceType: 'topic', sourceText: 'Taken', occasion: 'youth', targetLengthMin: 20 };
const fields = {
  ...ids,
  ...brief,
  at,
  updatedAt: at,
  archived: true,
  sectionIds: [sectionId],
  afterId: sectionId,
  kind: 'point',
  heading: 'Taken',
  body: 'Taken',
  base: '',
  source: 'hand',
  keyPoints: ['Taken'],
  speakerNotes: 'Taken',
  format: 'txt',
  content: 'both',
  instruction: 'Shorter',
  passageRef: 'Romans 8:28',
  question: 'What was asked before?',
  preaching: { sampleSermonIds: [sermonId] },
};
// Creation goes last, so that every other change meets the owner's sermon and not a new one.
const everyChange = changeSchema.options
  .map(({ shape }) => ({ ...fields, type: shape.type.value, id: randomUUID() }))
  .reverse();

/** What a stranger sends to each route, and the status that shows that the request was judged. */
const CLOSED = {
  'GET /sermons': [200],
  'POST /sermons': [200, { ...fields, id: sermonId }],
  'GET /sermons/{id}': [404],
  'DELETE /sermons/{id}': [404],
  'PATCH /sections/{id}': [404, fields],
  'GET /sections/{id}/versions': [404],
  'POST /sync': [200, { cursor: null, changes: everyChange }],
  'POST /export': [404, fields],
  'POST /import/word': [415, ids],
  'POST /ai/sermon': [404, fields],
  'POST /ai/revise': [404, fields],
  'POST /ai/outline': [404, fields],
  'POST /ai/passage': [200, fields],
  'POST /ai/follow': [404, ids],
  'POST /ai/stop': [204, ids],
  'POST /ai/undo': [404, ids],
  'GET /account/data': [200],
  'DELETE /account': [204, ids],
  'POST /auth/logout': [204, ids],
};

function visit(call, route, body) {
  const [method, path] = route.split(' ');
  return call(
    method,
    path.replace('{id}', path.startsWith('/sections') ? sectionId : sermonId),
    body,
  );
}

test('every registered route is on one of these lists', () => {
  expect(routes.toSorted()).toEqual([...PUBLIC, ...Object.keys(CLOSED)].sort());
});

test.each(routes.filter((route) => !PUBLIC.includes(route)))(
  "%s reads and changes nothing with no token, or with another account's",
  async (route) => {
    const [status, body] = CLOSED[route];
    expect((await visit(server.call, route, body)).status).toBe(401);
    expect((await visit(caller(server.url, owner.user.id), route, body)).status).toBe(401);

    const answer = await visit((await server.signUp()).call, route, body);
    const text = Buffer.isBuffer(answer.body)
      ? answer.body.toString()
      : JSON.stringify(answer.body);
    expect(answer.status).toBe(status);
    for (const hidden of [owner.secret, owner.email, owner.user.id])
      expect(text).not.toContain(hidden);
    expect(await ownersRows()).toEqual(before);
  },
);

test('the changes sent to /sync are well formed, so that ownership is what stops them', () => {
  expect(everyChange.filter((change) => !changeSchema.safeParse(change).success)).toEqual([]);
});

test("another account's sermon can't be borrowed as a sample", async () => {
  const stranger = await server.signUp();
  await stranger.call('POST', '/sync', { cursor: null, changes: everyChange });
  const { calls } = server.deps.model;
  calls.length = 0;
  await stranger.call('POST', '/ai/sermon', { sermonId, requestId: randomUUID() });
  expect(calls.length).toBeGreaterThan(0);
  expect(calls.map(({ prompt }) => prompt).join()).not.toContain(owner.secret);
});
