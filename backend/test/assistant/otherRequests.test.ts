import { HEARTBEAT_MS } from '@tertius/core/schemas';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../support/server';
import { newPreacher } from './preacher';
import { eventually, QUESTION, startAssistant } from './setup';

const { model, server } = await startAssistant();

describe('a proposal', () => {
  test('writes nothing, and accepting it brings its outline at no further cost', async () => {
    const preacher = await newPreacher(server);
    const { sermonId, sections } = await preacher.readySermon();
    const { id: sectionId, body: baseBody } = sections[3];
    const before = await preacher.sermon(sermonId);
    const { data } = await preacher.ask('revise', { sectionId, instruction: 'Make it warmer' });

    expect(data).toMatchObject({
      baseBody,
      sections: [{ id: sectionId }],
      outline: [{ sectionId }],
    });
    expect(await preacher.sermon(sermonId)).toEqual(before);
    expect(await preacher.messages()).toEqual([]);

    const [{ body }, outline] = [data.sections[0], data.outline[0]];
    await preacher.push({
      type: 'section.write',
      sermonId,
      sectionId,
      body,
      outline,
      source: 'proposal',
    });
    expect(outline.speakerNotes).not.toBe(before.outline[3].speakerNotes);
    expect((await preacher.sermon(sermonId)).outline[3].speakerNotes).toBe(outline.speakerNotes);
    expect(await preacher.requestsToday()).toBe(1);
  });
});

describe('a new outline', () => {
  test('replaces the notes only when it succeeds, and never the text', async () => {
    const preacher = await newPreacher(server);
    const { sermonId } = await preacher.readySermon();
    const before = await preacher.sermon(sermonId);
    model.set({ mode: 'malformed' });
    expect((await preacher.ask('outline', { sermonId })).event).toBe('error');
    expect(await preacher.sermon(sermonId)).toEqual(before);

    model.set({ mode: 'sample' });
    const { data } = await preacher.ask('outline', { sermonId });
    expect(data.outline).not.toEqual(before.outline);
    expect(await preacher.sermon(sermonId)).toMatchObject({
      sections: before.sections,
      outline: data.outline,
    });
  });

  test('of an empty sermon is refused at no cost', async () => {
    const preacher = await newPreacher(server);
    const { status } = await preacher.ask('outline', { sermonId: await preacher.newSermon() });
    expect([status, await preacher.requestsToday()]).toEqual([409, 0]);
  });
});

describe('a question on a passage', () => {
  test('goes to one thread for each account, however the reference is spelled', async () => {
    const [first, second] = [await newPreacher(server), await newPreacher(server)];
    const { data } = await first.ask('passage', QUESTION);
    await first.ask('passage', { passageRef: ' rom 8.28', question: 'What is the good?' });
    await second.ask('passage', QUESTION);

    expect((await first.pull()).threads).toMatchObject([
      {
        thread: { kind: 'passage', passageRef: 'Romans 8:28' },
        messages: [
          { content: QUESTION.question },
          { content: data.answer },
          { content: 'What is the good?' },
          { status: 'done' },
        ],
      },
    ]);
    expect(await second.messages()).toHaveLength(2);
  });

  test('that does not exist is refused with the cause, at no cost', async () => {
    const preacher = await newPreacher(server);
    const { status, data } = await preacher.ask('passage', {
      ...QUESTION,
      passageRef: 'Romans 8:99',
    });
    expect([status, data.message]).toEqual([400, expect.stringContaining('39 verses')]);
    expect(await preacher.requestsToday()).toBe(0);
  });
});

test('a silent stream carries heartbeats, uncompressed and unbuffered', async () => {
  const preacher = await newPreacher(server);
  model.set({ mode: 'silent' });
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const stream = await preacher.open('passage', QUESTION);
  vi.advanceTimersByTime(HEARTBEAT_MS);

  await eventually(() =>
    expect(stream.events).toContainEqual({ event: 'delta', data: { text: '' } }),
  );
  expect(stream.headers.get('content-encoding')).toBeNull();
  expect(stream.headers.get('x-accel-buffering')).toBe('no');
  await preacher.stop(stream.requestId);
  await stream.ending;
});

test('an account may join its requests 50 times at once, and again when those end', async () => {
  const preacher = await newPreacher(server);
  model.set({ mode: 'silent' });
  const { requestId } = await preacher.open('passage', QUESTION);
  const followers = await Promise.all(
    Array.from({ length: 51 }, () => preacher.open('follow', { requestId })),
  );
  expect(followers.filter(({ status }) => status === 429)).toHaveLength(1);

  await preacher.stop(requestId);
  await Promise.all(followers.map(({ ending }) => ending));
  expect((await preacher.ask('follow', { requestId })).data.code).toBe('stopped');
});

test('a model that passes its time fails the message, which still counts', async () => {
  const impatient = await startServer({
    model,
    databaseUrl: server.databaseUrl,
    config: { ai: { timeoutSeconds: 0.2 } },
  });
  onTestFinished(() => impatient.close());
  const preacher = await newPreacher(impatient);
  model.set({ mode: 'silent' });
  await preacher.ask('passage', QUESTION);

  expect((await preacher.messages())[1]).toMatchObject({
    status: 'failed',
    error: { code: 'timeout' },
  });
  expect(await preacher.requestsToday()).toBe(1);
});
