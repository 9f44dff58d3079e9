import { setTimeout as sleep } from 'node:timers/promises';

export type ReportError = (error: unknown) => void;

/** Does a chore now and after each pause, through failures, until the signal aborts. */
export async function repeat(
  { everyMs, signal, report }: { everyMs: number; signal: AbortSignal; report: ReportError },
  chore: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    await chore().catch(report);
    // An abort cuts the pause short, and the loop's condition then ends it.
    await sleep(everyMs, undefined, { signal }).catch(() => undefined);
  }
}
