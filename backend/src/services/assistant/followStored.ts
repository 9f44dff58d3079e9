import { findRunProgress, type RunKey } from '../../models/runs';
import type { Deps } from '../deps';
import type { Send } from './liveRun';
import { repeat, type ReportError } from './repeat';

const POLL_MS = 500;

/** Relays the saved text of a run that is over, or that another process has, until it ends. */
export async function followStored(
  { db }: Deps,
  key: RunKey,
  send: Send,
  gone: AbortSignal,
  report: ReportError,
): Promise<void> {
  const over = new AbortController();
  let sent = '';
  let attempt = 1;
  await repeat(
    { everyMs: POLL_MS, signal: AbortSignal.any([gone, over.signal]), report },
    async () => {
      const run = await findRunProgress(db, key);
      const text = run?.text ?? sent;
      if (!text.startsWith(sent)) {
        attempt += 1;
        sent = '';
      }
      send({
        event: 'delta',
        data: { text: text.slice(sent.length), attempt, progress: run?.progress ?? undefined },
      });
      sent = text;
      if (run?.status !== 'streaming') over.abort();
    },
  );
}
