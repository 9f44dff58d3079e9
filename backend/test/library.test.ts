import { fingerprint } from '@tertius/core/text';
import { afterAll, expect, test } from 'vitest';
import { fetchSermon, seedSermon } from '../../test/support/sermons';
import { changeSermon } from '../src/services/library/changeSermon';
import { writeLibrary } from '../src/services/library/writeLibrary';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const BRIEF = {
  sourceType: 'passage',
  sourceText: 'jn 3:16',
  occasion: 'funeral',
  targetLengthMin: 15,
};
const now = () => new Date().toISOString();
const edit = (id, sectionId, body) => ({
  id,
  at: now(),
  type: 'section.write',
  sermonId: 's',
  sectionId,
  body,
  source: 'hand',
});

async function withSermon() {
  const account = await server.signUp();
  await seedSermon(account, {
    sermonId: 's',
    sections: ['title', 'a', 'b'].map((id) => ({ id, body: `Text ${id}.` })),
  });
  return account;
}

test('creating a sermon twice with one id makes one, in status drafting', async () => {
  const { call } = await server.signUp();
  await Promise.all([1, 2].map(() => call('POST', '/sermons', { ...BRIEF, id: 'once' })));
  expect((await call('GET', '/sermons')).body.sermons).toMatchObject([
    { id: 'once', status: 'drafting', passages: 'John 3:16', audienceNote: null },
  ]);
});

test('limits count code points, and only the title is shortened', async () => {
  const { call } = await server.signUp();
  const theme = (sourceText) =>
    call('POST', '/sermons', { ...BRIEF, sourceType: 'theme', sourceText });
  expect((await theme('🕊'.repeat(300))).body).toMatchObject({
    sourceText: '🕊'.repeat(300),
    title: `${'🕊'.repeat(119)}…`,
  });
  expect((await theme('🕊'.repeat(301))).status).toBe(400);
});

test.each([
  [{ sourceText: '  ' }, 'starting point'],
  [{ sourceText: 'Romans 8:99' }, 'Romans 8 has 39 verses'],
  [{ targetLengthMin: 17 }, 'targetLengthMin'],
  [{ audienceNote: 'x'.repeat(201) }, '200 characters'],
])('a bad brief is refused with its cause (%#)', async (fields, cause) => {
  const { call } = await server.signUp();
  const { status, body } = await call('POST', '/sermons', { ...BRIEF, ...fields });
  expect(status).toBe(400);
  expect(body.message).toContain(cause);
});

test('PATCH cleans the text, protects the section, and keeps an older edit in history', async () => {
  const { call } = await withSermon();
  const patch = async (body, updatedAt) =>
    (await call('PATCH', '/sections/a', { body, updatedAt })).body;
  const cleaned = { body: 'one\ntwo\nthree <&> \uFFFD', wordCount: 3, editedByUser: true };
  expect(await patch('o\u0000ne\u000Btwo\r\nthree\uFFFF <&> \uD83D', now())).toMatchObject(cleaned);
  expect(await patch('From last year.', '2020-01-01T00:00:00+02:00')).toMatchObject(cleaned);
  const { versions } = (await call('GET', '/sections/a/versions')).body;
  expect(versions.map(({ body }) => body)).toEqual(['From last year.', 'Text a.']);
});

test('a starting passage may carry a remark', async () => {
  const { call } = await server.signUp();
  const sourceText = 'Luke 15:11-32, the prodigal son';
  const { body } = await call('POST', '/sermons', { ...BRIEF, sourceText });
  expect(body).toMatchObject({ sourceText, passages: 'Luke 15:11-32' });
});

const TYPED_TEXT = 'We remember Ruth, who taught here for thirty years.';

test.each([
  ['an edit without a base', {}, true],
  ['an accepted proposal', { source: 'proposal', base: fingerprint(TYPED_TEXT) }, true],
  ['continued typing', { base: fingerprint(TYPED_TEXT) }, false],
])('history after one word is replaced by %s', async (_, fields, expectsVersion) => {
  const { call } = await withSermon();
  const replacement = { ...edit('second', 'a', TYPED_TEXT.replace('Ruth', 'Mary')), ...fields };
  await call('POST', '/sync', {
    cursor: null,
    changes: [{ ...edit('first', 'a', TYPED_TEXT), at: replacement.at }, replacement],
  });
  const { versions } = (await call('GET', '/sections/a/versions')).body;
  expect(versions.some(({ body }) => body === TYPED_TEXT)).toBe(expectsVersion);
});

test('an edit dated in the future does not beat later ones', async () => {
  const { call } = await withSermon();
  await call('PATCH', '/sections/a', { body: 'Fast clock.', updatedAt: '2999-01-01T00:00:00Z' });
  expect(
    (await call('PATCH', '/sections/a', { body: 'Right clock.', updatedAt: now() })).body.body,
  ).toBe('Right clock.');
});

test('bad changes are answered one by one, and block none behind them', async () => {
  const account = await withSermon();
  const section = { id: 'a', kind: 'point', heading: '', body: 'Taken id.', editedByUser: true };
  const changes = [
    'nonsense',
    edit('huge', 'a', 'x'.repeat(100_001)),
    edit('unknown', 'nowhere', 'Lost?'),
    {
      ...BRIEF,
      id: 'clash',
      at: now(),
      type: 'sermon.create',
      sermonId: 'other',
      sections: [section],
    },
    { ...edit('good', 'b', 'It lands.'), wordCount: 999 },
  ];
  const { body } = await account.call('POST', '/sync', { cursor: null, changes });
  expect(body.results.map(({ outcome }) => outcome)).toEqual([
    'rejected',
    'rejected',
    'rejected',
    'rejected',
    'applied',
  ]);
  expect(body.results[1].message).toContain('100,000 characters');
  expect((await fetchSermon(account, 's')).sections.slice(1)).toMatchObject([
    { body: 'Text a.' },
    { body: 'It lands.', wordCount: 2 },
  ]);
});

test('a cursor taken while a write is stalled still reaches that write and the one behind it', async () => {
  const account = await withSermon();
  let commit, locked;
  const isLocked = new Promise((resolve) => (locked = resolve));
  const stalled = writeLibrary(server.deps, account.user.id, async (write) => {
    await changeSermon(write, edit('slow', 'a', 'Slow.'));
    await new Promise((resolve) => locked((commit = resolve)));
  });
  await isLocked;
  const behind = account.call('PATCH', '/sections/b', { body: 'Behind.', updatedAt: now() });
  const { cursor } = (await account.call('POST', '/sync', { cursor: null, changes: [] })).body;
  commit();
  await Promise.all([stalled, behind]);

  const { sermons } = (await account.call('POST', '/sync', { cursor, changes: [] })).body;
  expect(sermons[0].sections.map(({ body }) => body).sort()).toEqual(['Behind.', 'Slow.']);
});

test('a deleted sermon leaves the list and answers 404', async () => {
  const { call } = await withSermon();
  expect((await call('DELETE', '/sermons/s')).status).toBe(204);
  expect((await call('GET', '/sermons')).body.sermons).toEqual([]);
  expect((await call('GET', '/sermons/s')).status).toBe(404);
  expect((await call('PATCH', '/sections/a', { body: 'Late.', updatedAt: now() })).status).toBe(
    404,
  );
});
