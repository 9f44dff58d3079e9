import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { serveModel } from '../../../dev/model/modelServer';
import { startServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { newPreacher, preacherAt } from './preacher';
import { eventually, HOPEFUL, startAssistant } from './setup';

const { model, server, hold } = await startAssistant();
const modelServer = await serveModel(model);
const startProcess = () =>
  startServerProcess({ DATABASE_URL: server.databaseUrl, AI_BASE_URL: modelServer.baseUrl });
const [second, doomed] = await Promise.all([startProcess(), startProcess()]);
afterAll(() => Promise.all([second.end('SIGKILL'), doomed.end('SIGKILL'), modelServer.close()]));

const MY_WORDS = 'Words that the server has acknowledged.';
const sectionCalls = () => model.calls.filter(({ task }) => task === 'section');
const query = (text, ...values) => server.deps.db.$client.query(text, values);

/** Starts a revision on one server, and has it acknowledge a hand edit while the model writes. */
async function editMidDraft(url) {
  const here = await newPreacher(server);
  const there = preacherAt(url, here);
  const { sermonId, sections } = await here.readySermon();
  const stream = await there.open('sermon', { sermonId, message: HOPEFUL });
  await eventually(() => expect(sectionCalls()).toHaveLength(5));
  await there.push({
    type: 'section.write',
    sermonId,
    sectionId: sections[1].id,
    body: MY_WORDS,
    source: 'hand',
  });
  const introduction = async () => (await here.sermon(sermonId)).sections[1].body;
  return { here, sermonId, stream, introduction };
}

describe('two server processes', () => {
  test('admit exactly 20 of 30 simultaneous requests', async () => {
    const here = await newPreacher(server);
    const both = [here, preacherAt(second.url, here)];
    const replies = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        both[index % 2].ask('passage', { passageRef: `Romans 8:${index + 1}`, question: 'Why?' }),
      ),
    );

    expect(replies.filter(({ event }) => event === 'done')).toHaveLength(20);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(10);
    expect(model.calls).toHaveLength(20);
  });

  test('let one follow and stop a draft that runs on the other', async () => {
    hold();
    const { here, stream } = await editMidDraft(second.url);
    const follower = await here.open('follow', { requestId: stream.requestId });
    await eventually(() => expect(follower.text()).toBe(stream.text()));
    await here.stop(stream.requestId);

    for (const { ending } of [stream, follower]) expect((await ending).data.code).toBe('stopped');
    await eventually(() =>
      expect(sectionCalls().filter(({ signal }) => !signal.aborted)).toEqual([]),
    );
    expect((await here.messages())[1]).toMatchObject({ status: 'stopped', content: stream.text() });
  });
});

test('killing a server mid-draft loses no edit, and leaves a failed reply that Retry finishes', async () => {
  const release = hold();
  const { here, sermonId, stream, introduction } = await editMidDraft(doomed.url);
  await eventually(async () => expect((await here.messages())[1].content).not.toBe(''));
  await doomed.end('SIGKILL');
  release();

  expect((await stream.ending).event).toBe('dropped');
  await eventually(async () =>
    expect((await here.messages())[1]).toMatchObject({
      status: 'failed',
      error: { code: 'interrupted' },
    }),
  );
  expect((await here.ask('sermon', { sermonId, message: HOPEFUL })).event).toBe('done');
  expect(await introduction()).toBe(MY_WORDS);
}, 90_000);

test('cutting every database connection mid-draft loses neither the edit nor the draft', async () => {
  const release = hold();
  const { here, stream, introduction } = await editMidDraft(second.url);
  await query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  release();

  expect((await stream.ending).event).toBe('done');
  await eventually(async () => expect(await introduction()).toBe(MY_WORDS));
  expect((await here.messages())[1].status).toBe('done');
});

describe('shutting down', () => {
  const startAnother = (shutdownGraceSeconds) =>
    startServer({ model, databaseUrl: server.databaseUrl, config: { shutdownGraceSeconds } });

  test('lets a draft finish within the grace period', async () => {
    const leaving = await startAnother(60);
    const release = hold();
    const { stream } = await editMidDraft(leaving.url);
    const closed = leaving.close();
    onTestFinished(() => closed);
    release();
    expect((await stream.ending).event).toBe('done');
  });

  test('fails a slower draft, and Retry on another server writes only what is missing', async () => {
    const leaving = await startAnother(0);
    const here = await newPreacher(server);
    const sermonId = await here.newSermon();
    model.set({ mode: (call) => (call === sectionCalls()[1] ? 'silent' : 'sample') });
    const stream = await preacherAt(leaving.url, here).open('sermon', { sermonId });
    await eventually(() => {
      const { written, total } = stream.events.at(-1).data.progress;
      expect(total - written).toBe(1);
    });
    await leaving.close();
    expect((await stream.ending).data.code).toBe('interrupted');

    model.set({ mode: 'sample' });
    model.calls.length = 0;
    expect((await here.ask('sermon', { sermonId })).event).toBe('done');
    expect(model.calls.map(({ task }) => task)).toEqual(['section']);
    expect(await here.messages()).toMatchObject([{ status: 'done' }]);
  });
});
