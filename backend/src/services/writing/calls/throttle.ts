import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { ModelError } from '../languageModel';
import { WritingError } from '../writingError';

const FIRST_PAUSE_MS = 1000;
/** How many times running the provider may turn away everything before the request fails. */
const MAX_STALLS = 3;

/** Runs one request's model calls, fewer at once each time that the provider says it is busy. */
export function createThrottle(concurrency: number, longestPauseMs: number, signal: AbortSignal) {
  const limit = pLimit(concurrency);
  let resumeAt = 0;
  let sent = 0;
  let stalls = 0;
  // Calls sent together are turned away together, and that is one warning, not many.
  let wave = 0;

  function slowDown(error: ModelError, sentInWave: number) {
    const pause = error.retryAfterMs ?? FIRST_PAUSE_MS * 2 ** stalls;
    if (sent === 1) stalls++;
    if (stalls > MAX_STALLS || pause > longestPauseMs) {
      throw new WritingError('provider_busy', { cause: error });
    }
    resumeAt = Math.max(resumeAt, performance.now() + pause);
    if (sentInWave !== wave) return;
    wave++;
    limit.concurrency = Math.ceil(Math.min(limit.concurrency, limit.activeCount) / 2);
  }

  async function attempt<Result>(call: () => Promise<Result>) {
    while (performance.now() < resumeAt) {
      await sleep(resumeAt - performance.now(), undefined, { signal });
    }
    signal.throwIfAborted();
    const sentInWave = wave;
    sent++;
    try {
      const result = await call();
      stalls = 0;
      return { result };
    } catch (error) {
      if (!(error instanceof ModelError && error.fault === 'busy')) throw error;
      slowDown(error, sentInWave);
      return null;
    } finally {
      sent--;
    }
  }

  return async function throttled<Result>(call: () => Promise<Result>): Promise<Result> {
    const served = await limit(() =>
      attempt(call).catch((error: unknown) => {
        // One failure ends the request, so the calls behind it are never sent.
        limit.clearQueue();
        throw error;
      }),
    );
    return served ? served.result : throttled(call);
  };
}
