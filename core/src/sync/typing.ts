import type { Version } from '../schemas';

const LONGEST_PAUSE_MS = 5 * 60_000;
const LARGE_DELETION = 40;

function removedLength(before: string, after: string): number {
  const shared = Math.min(before.length, after.length);
  let head = 0;
  while (head < shared && before[head] === after[head]) head++;
  let tail = 0;
  while (tail < shared - head && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return before.length - head - tail;
}

/** Whether `after` is the same run of typing as `before`, which then needs no version of its own. */
export function continuesTyping(before: Version, after: Version): boolean {
  if (before.writtenBy !== 'preacher' || after.writtenBy !== 'preacher') return false;
  if (Date.parse(after.updatedAt) - Date.parse(before.updatedAt) > LONGEST_PAUSE_MS) return false;
  return removedLength(before.body, after.body) < Math.min(LARGE_DELETION, before.body.length / 8);
}
