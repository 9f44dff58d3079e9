import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { estimateMinutes, sermonWords } from '@tertius/core/sermon';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { serveModel } from '../../../dev/model/modelServer';
import { createSampleModel } from '../../../dev/model/sampleModel';
import { STAND_IN_SETTINGS } from '../../../dev/settings';
import { seedSermon } from '../../../test/support/sermons';
import { caller, signUp } from '../support/client';
import { movableClock } from '../support/clock';
import { rowsHolding } from '../support/dump';
import { openStream } from '../support/events';
import { startServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

const MAIN = fileURLToPath(new URL('../../src/main.ts', import.meta.url));
const PATIENTLY = { timeout: 30_000 };

const lastMonth = movableClock();
lastMonth.advance({ days: -31 });
const earlier = await startServer({ clock: lastMonth });
const model = createSampleModel();
const modelServer = await serveModel(model);
afterAll(() => Promise.all([earlier.close(), modelServer.close()]));

const settings = {
  ...STAND_IN_SETTINGS.mail,
  DATABASE_URL: earlier.databaseUrl,
  AI_BASE_URL: modelServer.baseUrl,
  AI_MODEL: 'sample',
};

async function startProduction(more = {}) {
  const production = await startServerProcess({ ...settings, ...more });
  onTestFinished(() => production.end('SIGKILL'));
  return production;
}

async function startHeldDraft({ url }) {
  const account = await signUp(url);
  const brief = {
    sourceType: 'passage',
    sourceText: 'John 3:16',
    occasion: 'funeral',
    targetLengthMin: 15,
  };
  const sermonId = (await account.call('POST', '/sermons', brief)).body.id;
  const release = model.hold();
  onTestFinished(release);
  const draft = await openStream(url, account.token, 'sermon', { sermonId });
  await draft.firstWords;
  const stored = async () =>
    (await caller(earlier.url, account.token)('GET', '/account/data')).body;
  return { draft, release, stored };
}

test('it drafts through the real adapter, and lets that draft finish when asked to stop', async () => {
  const production = await startProduction();
  const { draft, release, stored } = await startHeldDraft(production);

  const ended = production.end();
  const isServing = () =>
    fetch(`${production.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isServing, PATIENTLY).toBe(false);
  release();

  const { event, data } = await draft.ending;
  expect(event).toBe('done');
  expect(draft.text()).toContain('For God so loved the world');
  expect(Math.abs(estimateMinutes(sermonWords(data.sections)) - 15)).toBeLessThanOrEqual(2);
  await ended;
  expect((await stored()).sermons).toMatchObject([{ sermon: { status: 'ready' } }]);
});

test('a draft that outlasts the grace period is marked failed', async () => {
  const production = await startProduction({ SHUTDOWN_GRACE_SECONDS: '0' });
  const { draft, stored } = await startHeldDraft(production);
  await production.end();
  expect((await draft.ending).event).toBe('error');
  expect((await stored()).threads[0].messages.at(-1).status).toBe('failed');
});

test('its scheduler purges a sermon that was deleted a month ago', async () => {
  const account = await earlier.signUp();
  const { sermonId } = await seedSermon(account, { title: 'Long since deleted' });
  await account.call('DELETE', `/sermons/${sermonId}`);
  const remains = () => rowsHolding(earlier.deps.db, 'Long since deleted');
  expect(await remains()).not.toEqual([]);
  await startProduction();
  await expect.poll(remains, PATIENTLY).toEqual([]);
});

test.each([
  [
    'a missing database setting',
    { DATABASE_URL: '' },
    "DATABASE_URL is not set. Give PostgreSQL's address",
  ],
  [
    'a missing model',
    { AI_BASE_URL: ' ' },
    'AI_BASE_URL is not set. Give the address of a Chat Completions server',
  ],
  [
    'a mistyped mail server',
    { SMTP_URL: 'mail://me:hunter2@mail.invalid' },
    'SMTP_URL is not valid',
  ],
  [
    'a database that is not there',
    { DATABASE_URL: earlier.databaseUrl.replace('tertius_test', 'missing') },
    'Start PostgreSQL, or correct DATABASE_URL',
  ],
  ['a port in use', { PORT: new URL(earlier.url).port }, 'Choose another HOST or PORT'],
])('%s stops it with one line that says what to do', async (_name, fault, advice) => {
  const env = { ...process.env, ...settings, HOST: '127.0.0.1', ...fault };
  const { code, stderr } = await promisify(execFile)(process.execPath, ['--import', 'tsx', MAIN], {
    env,
    cwd: import.meta.dirname,
  }).catch((error) => error);
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(advice)]);
  expect(stderr).not.toContain('hunter2');
});
