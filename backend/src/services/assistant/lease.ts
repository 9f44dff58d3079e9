import { savePartialReply, type ReplyKey } from '../../models/messages';
import { renewLease } from '../../models/runs';
import type { Deps } from '../deps';
import type { LiveRun } from './liveRun';
import { repeat, type ReportError } from './repeat';

const RENEW_MS = 1_500;

/** Shows that the run's process is alive, and saves its work so far, until the signal aborts. */
export function holdLease(
  { db }: Deps,
  key: ReplyKey,
  run: LiveRun,
  signal: AbortSignal,
  report: ReportError,
): Promise<void> {
  let saved = { text: run.text, checkpoint: run.checkpoint };
  return repeat({ everyMs: RENEW_MS, signal, report }, async () => {
    const { text, checkpoint, progress } = run;
    const unsaved = checkpoint === saved.checkpoint ? {} : { checkpoint };
    if (!(await renewLease(db, key, { progress, ...unsaved }))) run.abort();
    else if (text !== saved.text) await savePartialReply(db, key, text);
    saved = { text, checkpoint };
  });
}
