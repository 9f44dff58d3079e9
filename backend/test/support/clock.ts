import { milliseconds, type Duration } from 'date-fns';

/** A clock that runs, and that a test can also put forward. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(duration: Duration) {
      offset += milliseconds(duration);
    },
  };
}
