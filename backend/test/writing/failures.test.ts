import { expect, test, vi } from 'vitest';
import { isSection, plan, sketches, startWriting } from './support';

const only = (key, mode) => (call) => (isSection(call, key) ? mode : 'sample');

test('malformed JSON twice fails after two calls, with the exact note', async () => {
  const desk = startWriting({ mode: 'malformed' });
  await expect(desk.say()).rejects.toMatchObject({
    message: "Couldn't build the draft — try again.",
    refundable: false,
  });
  expect(desk.model.calls).toHaveLength(2);
  expect(desk.model.calls[1].prompt).toContain('It was not valid JSON.');
  expect(desk.shown()).not.toMatch(/[{}"]/);
});

test('after one bad reply, a new attempt clears its words away', async () => {
  const desk = startWriting();
  desk.model.script('{"bigIdea": "A false start", oops}');
  const { content } = await desk.say();
  expect(desk.deltas[0]).toMatchObject({ text: 'The big idea: A false start', attempt: 1 });
  expect(desk.deltas.at(-1).attempt).toBe(2);
  expect(desk.shown()).toBe(content);
  expect(content).not.toContain('false start');
});

test.each([
  ['41 sections', plan({ sections: sketches(40) })],
  ['too few sections for the length', plan({ sections: sketches(3) })],
  ['a second title', plan({ sections: sketches(9, { kind: 'title' }) })],
  ['one section over and over', plan({ sections: sketches(9, { heading: 'Prayer' }) })],
  ['an empty title', plan({ title: ' ' })],
  ['prose in place of JSON', 'Here is your sermon.'],
])('a plan with %s is invalid', async (_, reply) => {
  const desk = startWriting();
  desk.model.script(reply, reply);
  await expect(desk.say()).rejects.toMatchObject({ code: 'invalid_draft' });
});

test.each([
  ['an empty body', { paragraphs: [' \u0000 '], outline: [{ point: 'A', note: 'B' }] }],
  ['a stub for a body', { paragraphs: ['s1'], outline: [{ point: 'A', note: 'B' }] }],
  ['no outline', { paragraphs: ['Word '.repeat(300)], outline: [] }],
])('a section with %s is invalid', async (_, reply) => {
  const desk = startWriting({ settings: { concurrency: 1 } });
  desk.model.script(plan(), reply, reply);
  await expect(desk.say()).rejects.toMatchObject({ code: 'invalid_draft' });
  expect(desk.model.calls).toHaveLength(3);
});

test.each([
  ['cutOff', 'cut_off', 2],
  ['filtered', 'filtered', 1],
  ['refused', 'refused', 1],
])('one %s section fails the whole draft as %s, after %i call(s)', async (mode, code, calls) => {
  const desk = startWriting({ mode: only('s4', mode) });
  await expect(desk.say()).rejects.toMatchObject({ code, refundable: false });
  expect(desk.model.calls.filter((call) => isSection(call, 's4'))).toHaveLength(calls);
});

test('whole JSON without a finish reason is not trusted', async () => {
  const desk = startWriting({
    through: (model) => ({
      async *stream(request) {
        for await (const event of model.stream(request)) if (event.type !== 'finish') yield event;
      },
    }),
  });
  await expect(desk.say()).rejects.toMatchObject({ code: 'cut_off' });
});

test('a provider that cannot be reached gives the request back', async () => {
  await expect(startWriting({ mode: 'unreachable' }).say()).rejects.toMatchObject({
    code: 'provider_unavailable',
    refundable: true,
  });
});

test('Stop aborts every call, sends no more, and leaves the words already shown', async () => {
  const desk = startWriting({ settings: { concurrency: 4 } });
  desk.model.hold();
  const drafting = desk.say();
  await vi.waitFor(() => expect(desk.shown()).toContain('Sample text'), 30_000);
  const shown = desk.shown();
  desk.stop();

  await expect(drafting).rejects.toThrow('stopped');
  expect(desk.model.calls.slice(1).map(({ signal }) => signal.aborted)).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect(desk.shown()).toBe(shown);
});

test('Retry reuses the plan and the finished sections', async () => {
  const desk = startWriting({ mode: only('s7', 'malformed'), settings: { concurrency: 1 } });
  await expect(desk.say()).rejects.toThrow();
  desk.model.set({ mode: 'sample' });
  const { content } = await desk.say();

  expect(desk.model.calls.map(({ prompt }) => /Write section (\w+)/.exec(prompt)?.[1])).toEqual([
    's7',
    's8',
    's9',
  ]);
  expect(desk.shown()).toBe(content);
  for (const { body } of desk.sections()) expect(content).toContain(body);
});

test.each([
  ['another message', (desk) => desk.say('Keep it gentle')],
  ['a changed length', (desk) => ((desk.doc.sermon.targetLengthMin = 35), desk.say())],
  ['an unreadable checkpoint', (desk) => ((desk.checkpoint = { written: 7 }), desk.say())],
])('%s starts afresh', async (_, retry) => {
  const desk = startWriting({ mode: only('s7', 'malformed') });
  await expect(desk.say()).rejects.toThrow();
  desk.model.set({ mode: 'sample' });
  await retry(desk);
  expect(desk.model.calls).toHaveLength(desk.sections().length);
});
