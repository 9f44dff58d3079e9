import { WritingError } from '../writingError';

/**
 * Times the model calls of one request. A server with few slots keeps some calls waiting while it
 * streams the others, so a call's time runs from the last sign of life on the request before its
 * own first one. Pings are no sign of life, and a trickle earns no more time.
 */
export function createDeadlines(timeoutMs: number) {
  let lastHeard = 0;

  return function startDeadline() {
    const controller = new AbortController();
    const sentAt = performance.now();
    let servedFrom: number | undefined;
    let timer = setTimeout(check, timeoutMs);

    const start = () => servedFrom ?? Math.max(sentAt, lastHeard);

    function check() {
      const left = start() + timeoutMs - performance.now();
      if (left > 0) timer = setTimeout(check, left);
      else controller.abort(new WritingError('timeout'));
    }

    return {
      signal: controller.signal,
      heard() {
        servedFrom = start();
        lastHeard = performance.now();
      },
      end: () => clearTimeout(timer),
    };
  };
}
