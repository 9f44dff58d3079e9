import { AppError } from '../errors';
import type { Feed } from './liveRun';

const MOST_FOLLOWERS = 50;

/** Joining a run is not counted against the day, so an account's open joins have their own bound. */
export function createFollowerLimit() {
  const open = new Map<string, number>();

  function count(userId: string, change: number) {
    const total = (open.get(userId) ?? 0) + change;
    if (total > MOST_FOLLOWERS) {
      throw new AppError(
        429,
        'rate_limited',
        'Too many replies are open at once. Close some and try again.',
      );
    }
    if (total === 0) open.delete(userId);
    else open.set(userId, total);
  }

  return (userId: string, feed: Feed): Feed => {
    count(userId, 1);
    return (send, gone) => {
      gone.addEventListener('abort', () => count(userId, -1));
      return feed(send, gone);
    };
  };
}
