/**
 * Calls sent in the same instant reach a server in any order, and if it has few slots the preacher
 * waits for the introduction while the conclusion is written. So each call gets a head start.
 */
const HEAD_START_MS = 50;

/** Lets one request's calls go in reading order, up to a number at once that can be lowered. */
export function createCallQueue(concurrency: number, signal: AbortSignal) {
  const waiting: { place: number; go: () => void }[] = [];
  let allowed = concurrency;
  let inFlight = 0;
  let resumeAt = 0;
  let headStart = { place: -1, until: 0 };
  let timer: NodeJS.Timeout | undefined;

  function sendNext() {
    clearTimeout(timer);
    const [next] = waiting;
    if (!next || inFlight >= allowed) return;
    const wait = Math.max(resumeAt, headStart.until) - performance.now();
    if (wait > 0) {
      timer = setTimeout(sendNext, wait);
      return;
    }
    waiting.shift();
    inFlight++;
    headStart = { place: next.place, until: performance.now() + HEAD_START_MS };
    next.go();
    sendNext();
  }

  signal.addEventListener(
    'abort',
    () => {
      clearTimeout(timer);
      for (const { go } of waiting.splice(0)) go();
    },
    { once: true },
  );

  return {
    async enter(place: number) {
      signal.throwIfAborted();
      await new Promise<void>((go) => {
        waiting.push({ place, go });
        waiting.sort((a, b) => a.place - b.place);
        sendNext();
      });
      signal.throwIfAborted();
    },

    /** A call that the server has begun to answer needs no more head start. */
    heard(place: number) {
      if (headStart.place !== place) return;
      headStart = { place: -1, until: 0 };
      sendNext();
    },

    leave() {
      inFlight--;
      sendNext();
    },

    inFlight: () => inFlight,

    pause(milliseconds: number) {
      resumeAt = Math.max(resumeAt, performance.now() + milliseconds);
    },

    halve() {
      allowed = Math.ceil(Math.min(allowed, inFlight + waiting.length) / 2);
    },

    close() {
      allowed = 0;
    },
  };
}
