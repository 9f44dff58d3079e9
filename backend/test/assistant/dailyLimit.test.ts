import { MESSAGES } from '@tertius/core/schemas';
import { expect, test } from 'vitest';
import { newPreacher } from './preacher';
import { QUESTION, startAssistant } from './setup';

let now = new Date('2027-03-01T12:00:00Z');
const { model, server } = await startAssistant({ clock: { now: () => now } });

async function preacherAtTheLimit(timeZone, time) {
  now = new Date(time);
  const preacher = await newPreacher(server, { timeZone });
  for (let count = 0; count < 20; count += 1) await preacher.ask('passage', QUESTION);
  return preacher;
}

test('the 21st request of any kind is refused before any event or model call', async () => {
  const preacher = await preacherAtTheLimit('UTC', '2027-03-01T12:00:00Z');
  const { sermonId, sections } = await preacher.readySermon();
  model.calls.length = 0;
  const requests = {
    sermon: { sermonId, message: 'Shorter' },
    revise: { sectionId: sections[2].id, instruction: 'Shorter' },
    outline: { sermonId },
    passage: QUESTION,
  };
  for (const [kind, body] of Object.entries(requests)) {
    const { status, data } = await preacher.ask(kind, body);
    expect([status, data]).toEqual([429, { code: 'daily_limit', message: MESSAGES.dailyLimit }]);
  }
  expect(model.calls).toEqual([]);
  expect(await preacher.messages()).toHaveLength(40);
});

test("the count resets at the preacher's own midnight", async () => {
  const preacher = await preacherAtTheLimit('America/Los_Angeles', '2027-03-01T15:00:00-08:00');
  now = new Date('2027-03-01T23:59:59-08:00');
  expect((await preacher.ask('passage', QUESTION)).status).toBe(429);
  now = new Date('2027-03-02T00:00:00-08:00');
  expect((await preacher.ask('passage', QUESTION)).event).toBe('done');
  expect((await preacher.pull()).usage).toMatchObject({ day: '2027-03-02', aiRequests: 1 });
});

test.each([
  ['a 23-hour day', 'America/New_York', '2027-03-14T00:30:00-05:00', '2027-03-15T00:00:00-04:00'],
  ['a 25-hour day', 'America/New_York', '2027-11-07T00:30:00-04:00', '2027-11-08T00:00:00-05:00'],
  [
    'a night with no midnight',
    'America/Havana',
    '2027-03-13T12:00:00-05:00',
    '2027-03-14T01:00:00-04:00',
  ],
  [
    'a quarter-hour zone',
    'Asia/Kathmandu',
    '2027-03-01T23:50:00+05:45',
    '2027-03-02T00:00:00+05:45',
  ],
])('the day ends on time in %s', async (_name, timeZone, time, midnight) => {
  now = new Date(time);
  const preacher = await newPreacher(server, { timeZone });
  expect((await preacher.pull()).usage).toEqual({
    day: time.slice(0, 10),
    aiRequests: 0,
    resetsAt: new Date(midnight).toISOString(),
  });
});

test('changing time zone grants nothing, east or west', async () => {
  const preacher = await preacherAtTheLimit('Europe/London', '2027-03-01T12:00:00Z');
  const moveTo = (timeZone) =>
    server.deps.db.$client.query('update users set time_zone = $1 where id = $2', [
      timeZone,
      preacher.user.id,
    ]);

  await moveTo('Pacific/Kiritimati');
  expect((await preacher.ask('passage', QUESTION)).status).toBe(429);

  await moveTo('America/New_York');
  now = new Date('2027-03-02T01:00:00Z');
  expect((await preacher.pull()).usage).toEqual({
    day: '2027-03-01',
    aiRequests: 20,
    resetsAt: '2027-03-02T05:00:00.000Z',
  });
});

test.each(['busy', 'unreachable'])(
  'a provider that is %s is not the daily limit, and costs no request',
  async (mode) => {
    const preacher = await newPreacher(server);
    model.set({ mode });
    const { status, data } = await preacher.ask('passage', QUESTION);

    expect([status, data.code]).toEqual([200, expect.stringMatching(/^provider_/)]);
    expect((await preacher.messages())[1]).toMatchObject({ status: 'failed', error: data });
    expect(await preacher.requestsToday()).toBe(0);
  },
);
