import { ModelError } from '../languageModel';
import { WritingError } from '../writingError';
import { createCallQueue } from './callQueue';

const FIRST_PAUSE_MS = 1000;
/** How many times running the provider may turn away everything before the request fails. */
const MAX_STALLS = 3;

/** Runs one request's model calls, fewer at once each time that the provider says it is busy. */
export function createThrottle(concurrency: number, longestPauseMs: number, signal: AbortSignal) {
  const queue = createCallQueue(concurrency, signal);
  let places = 0;
  let stalls = 0;
  // Calls sent together are turned away together, and that is one warning, not many.
  let wave = 0;

  /** One failure ends the request, so the calls behind it are never sent. */
  function fail(error: unknown): never {
    queue.close();
    throw error;
  }

  function slowDown(refusal: ModelError, sentInWave: number) {
    const pause = refusal.retryAfterMs ?? FIRST_PAUSE_MS * 2 ** stalls;
    if (queue.inFlight() === 1) stalls++;
    if (stalls > MAX_STALLS || pause > longestPauseMs) {
      fail(new WritingError('provider_busy', { cause: refusal }));
    }
    queue.pause(pause);
    if (sentInWave !== wave) return;
    wave++;
    queue.halve();
  }

  return async function throttled<Result>(call: (underWay: () => void) => Promise<Result>) {
    const place = places++;
    for (;;) {
      await queue.enter(place);
      const sentInWave = wave;
      try {
        const result = await call(() => queue.heard(place));
        stalls = 0;
        return result;
      } catch (error) {
        if (error instanceof ModelError && error.fault === 'busy') slowDown(error, sentInWave);
        else fail(error);
      } finally {
        queue.leave();
      }
    }
  };
}
