import { describe, expect, test } from 'vitest';
import { newPreacher } from './preacher';
import { eventually, HOPEFUL, startAssistant } from './setup';

const { model, server, hold } = await startAssistant();

const wording = ({ sermon, sections, outline }) => ({
  target: sermon.targetLengthMin,
  sections: sections.map(({ id, heading, body }) => ({ id, heading, body })),
  notes: outline.map(({ speakerNotes }) => speakerNotes),
});

async function withReadySermon() {
  const preacher = await newPreacher(server);
  const { sermonId, sections } = await preacher.readySermon({ targetLengthMin: 30 });
  const read = async () => wording(await preacher.sermon(sermonId));
  const revise = (message) => preacher.ask('sermon', { sermonId, message });
  return { preacher, sermonId, sections, read, revise, original: await read() };
}

describe('Stop', () => {
  test('keeps the partial text, aborts every model call and applies nothing', async () => {
    const { preacher, sermonId, read, original } = await withReadySermon();
    hold();
    const stream = await preacher.open('sermon', { sermonId, message: HOPEFUL });
    await eventually(() => expect(model.calls.length).toBeGreaterThan(2));
    await preacher.stop(stream.requestId);

    expect((await stream.ending).data.code).toBe('stopped');
    expect(model.calls.filter(({ task, signal }) => task !== 'plan' && !signal.aborted)).toEqual(
      [],
    );
    expect(stream.text()).not.toBe('');
    expect((await preacher.messages())[1]).toMatchObject({
      status: 'stopped',
      content: stream.text(),
    });
    expect(await read()).toEqual(original);
  });

  test('that overtakes its request means that the model is never called', async () => {
    const { preacher, sermonId } = await withReadySermon();
    await preacher.stop('early');
    const reply = await preacher.ask('sermon', { sermonId, message: HOPEFUL, requestId: 'early' });

    expect(reply.data.code).toBe('stopped');
    expect(model.calls).toEqual([]);
    expect(await preacher.messages()).toMatchObject([{ content: HOPEFUL }, { status: 'stopped' }]);
  });

  test('at the last token leaves the draft unchanged, whichever arrives first', async () => {
    const { preacher, sermonId, read, original } = await withReadySermon();
    for (const delayMs of [0, 15, 40, 80]) {
      const release = hold();
      const stream = await preacher.open('sermon', { sermonId, message: HOPEFUL });
      await stream.firstWords;
      release();
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      await Promise.all([preacher.stop(stream.requestId), stream.ending]);
      expect(await read()).toEqual(original);
      expect((await preacher.messages()).at(-1).status).toBe('stopped');
    }
  });

  test('queued offline takes back a revision that was applied meanwhile', async () => {
    const { preacher, read, revise, original } = await withReadySermon();
    const { requestId } = await revise('add a point on forgiveness');
    expect(await read()).not.toEqual(original);
    await preacher.push({ type: 'message.stop', requestId });

    expect(await read()).toEqual(original);
    expect((await preacher.messages())[1]).toMatchObject({ status: 'stopped', undo: null });
  });

  test('queued offline returns a first draft to drafting, from where it can be written again', async () => {
    const preacher = await newPreacher(server);
    const sermonId = await preacher.newSermon();
    const { requestId } = await preacher.ask('sermon', { sermonId });
    await preacher.push({ type: 'message.stop', requestId });
    expect(await preacher.sermon(sermonId)).toMatchObject({
      sermon: { status: 'drafting', title: 'John 3:16' },
      sections: [],
    });

    await preacher.ask('sermon', { sermonId });
    expect((await preacher.sermon(sermonId)).sermon.status).toBe('ready');
  });

  test("can't reach another account's request", async () => {
    const { preacher, sermonId } = await withReadySermon();
    const stranger = await newPreacher(server);
    const release = hold();
    const { requestId, ending } = await preacher.open('sermon', { sermonId, message: HOPEFUL });
    await stranger.stop(requestId);
    release();

    expect((await ending).event).toBe('done');
    expect((await stranger.ask('follow', { requestId })).status).toBe(404);
    expect((await stranger.undo(requestId)).status).toBe(404);
  });
});

describe('Undo', () => {
  test.each([HOPEFUL, 'add a point on forgiveness', 'cut it to 20 minutes', 'swap points 2 and 3'])(
    'restores the text, order, notes and length after "%s"',
    async (message) => {
      const { preacher, read, revise, original } = await withReadySermon();
      const { requestId } = await revise(message);
      expect(await read()).not.toEqual(original);
      expect((await preacher.messages())[1].undo).toBe('available');

      await preacher.undo(requestId);
      expect((await preacher.undo(requestId)).status).toBe(200);
      expect(await read()).toEqual(original);
      expect((await preacher.messages())[1].undo).toBe('undone');
      expect(await preacher.requestsToday()).toBe(1);
    },
  );

  test('leaves what the preacher has written since', async () => {
    const { preacher, sermonId, sections, read, revise, original } = await withReadySermon();
    const { requestId } = await revise(HOPEFUL);
    await preacher.push({
      type: 'section.write',
      sermonId,
      sectionId: sections[2].id,
      body: 'Mine.',
      source: 'hand',
    });
    await preacher.undo(requestId);

    expect((await read()).sections.map(({ body }) => body)).toEqual(
      original.sections.map(({ body }) => body).with(2, 'Mine.'),
    );
  });

  test('walks back through revisions, and says so when a later one is in the way', async () => {
    const { preacher, read, revise, original } = await withReadySermon();
    const first = await revise(HOPEFUL);
    const second = await revise('make it plainer');
    expect((await preacher.undo(first.requestId)).body.code).toBe('superseded');

    await preacher.undo(second.requestId);
    await preacher.undo(first.requestId);
    expect(await read()).toEqual(original);
  });
});
