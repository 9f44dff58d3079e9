import { afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { ModelError } from '../../src/services/writing/languageModel';
import { isSection, startWithDraft, startWriting } from './support';

// The pretend clock reaches only the global timers.
vi.mock('node:timers/promises', () => ({
  setTimeout: (delay, _, { signal }) =>
    new Promise((resolve, reject) => {
      setTimeout(resolve, delay);
      AbortSignal.any([signal]).onabort = () => reject(signal.reason);
    }),
}));

const PACE = { firstTokenMs: 800, tokensPerSecond: 50, tokensPerChunk: 50 };

// Loads the Bible files first, so that no real reading happens on the pretend clock.
beforeAll(() => startWithDraft());
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function finish(request) {
  const start = performance.now();
  let outcome;
  const ended = (ending) => (outcome = { ...ending, seconds: (performance.now() - start) / 1000 });
  request.then(ended, (error) => ended({ error }));
  while (!outcome) await vi.advanceTimersToNextTimerAsync();
  return outcome;
}

/** A provider that turns a call away when `refuse` gives a ModelError. */
function provider(refuse) {
  const log = { active: 0, sent: [] };
  const through = (model) => ({
    async *stream(request) {
      const refusal = refuse(log);
      log.sent.push({ at: performance.now(), beside: log.active, refused: Boolean(refusal) });
      if (refusal) throw refusal;
      log.active++;
      try {
        yield* model.stream(request);
      } finally {
        log.active--;
      }
    },
  });
  return { log, through };
}
const busy = (retryAfterMs) => new ModelError('busy', '429', retryAfterMs);

test.each(['silent', 'slow'])('a %s call fails at 60 seconds and is aborted', async (mode) => {
  const desk = startWriting({ mode });
  const { error, seconds } = await finish(desk.say());
  expect(error).toMatchObject({ code: 'timeout', refundable: false });
  expect(seconds).toBe(60);
  expect(desk.model.calls.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('one trickling section fails the draft and aborts those that wait; Retry writes only those', async () => {
  const desk = startWriting({
    mode: (call) => (isSection(call, 's2') ? 'slow' : isSection(call, 's5') ? 'silent' : 'sample'),
  });
  expect(await finish(desk.say())).toMatchObject({
    error: { code: 'timeout' },
    seconds: expect.closeTo(60, 0),
  });
  expect(desk.model.calls.find((call) => isSection(call, 's5')).signal.aborted).toBe(true);

  desk.model.set({ mode: 'sample' });
  expect((await finish(desk.say())).draft.sections).toHaveLength(10);
  expect(desk.model.calls).toHaveLength(2);
});

test('a server with one slot finishes, though the last call waits for minutes', async () => {
  const desk = startWriting({
    slots: 1,
    pace: { ...PACE, firstTokenMs: 8000 },
    sermon: { targetLengthMin: 60 },
  });
  const { draft, seconds } = await finish(desk.say());
  expect(draft.sections).toHaveLength(16);
  expect(seconds).toBeGreaterThan(300);
});

test('a 429 halves the fan-out, and nothing is sent again before Retry-After', async () => {
  const { log, through } = provider(({ sent }) => sent.length === 1 && busy(7000));
  const desk = startWriting({ through, pace: PACE });
  const { draft } = await finish(desk.say());
  const [, refused, ...again] = log.sent;

  expect(draft.sections).toHaveLength(10);
  expect(again[0].at - refused.at).toBe(7000);
  expect(Math.max(...again.map(({ beside }) => beside + 1))).toBe(5);
  expect(isSection(desk.model.calls[1], 's1')).toBe(true);
});

test('sections are sent a moment apart, so that a server queues them in reading order', async () => {
  const { log, through } = provider(() => null);
  await finish(startWriting({ through, pace: PACE }).say());
  const times = log.sent.slice(1).map(({ at }) => at - log.sent[1].at);
  expect(times).toEqual([0, 50, 100, 150, 200, 250, 300, 350, 400]);
});

test.each([1, 4])('a server that turns away all but %i call(s) still finishes', async (room) => {
  const { log, through } = provider(({ active }) => active >= room && busy());
  const { draft } = await finish(
    startWriting({ through, pace: PACE, sermon: { targetLengthMin: 60 } }).say(),
  );
  expect(draft.sections).toHaveLength(16);
  expect(log.sent.filter(({ refused }) => refused).length).toBeLessThan(30);
});

test.each([
  ['stays busy', undefined, 4, 7],
  ['asks for an hour', 3_600_000, 1, 0],
])('a provider that %s fails the request and gives it back', async (_, wait, calls, seconds) => {
  const { log, through } = provider(() => busy(wait));
  const outcome = await finish(startWriting({ through }).say());
  expect(outcome).toMatchObject({ error: { code: 'provider_busy', refundable: true }, seconds });
  expect(outcome.error.message).not.toMatch(/daily|limit/i);
  expect(log.sent).toHaveLength(calls);
});

test('Stop does not wait out a Retry-After', async () => {
  const desk = startWriting({ through: provider(() => busy(30_000)).through });
  setTimeout(desk.stop, 1000);
  expect(await finish(desk.say())).toMatchObject({ error: { message: 'stopped' }, seconds: 1 });
});
