import { setTimeout as sleep } from 'node:timers/promises';
import { updateReply } from '../../models/messages';
import { isDatabaseOutage } from '../../models/outage';
import { findRunProgress, updateRun } from '../../models/runs';
import { refundUsage } from '../../models/usage';
import type { Deps } from '../deps';
import { writeLibrary, type LibraryWrite } from '../library/writeLibrary';
import { createWriter } from '../writing/writer';
import { WritingError } from '../writing/writingError';
import type { Admission } from './admit';
import { describeFailure, INTERRUPTED } from './failures';
import { holdLease } from './lease';
import type { LiveRun } from './liveRun';
import type { ReportError } from './repeat';
import type { Save } from './task';
import { readVoice } from './voice';

/** A finished draft is worth holding through a database restart. */
const OUTAGE_PAUSES_MS = [250, 500, 1_000, 2_000, 4_000];

async function succeed(write: LibraryWrite, admission: Admission, save: Save): Promise<void> {
  const { reply, ...outcome } = await save(write);
  await updateRun(write.tx, admission, { ...outcome, status: 'done', checkpoint: null });
  await updateReply(write, admission, { ...reply, status: 'done' });
}

async function fail(
  write: LibraryWrite,
  admission: Admission,
  run: LiveRun,
  cause: unknown,
): Promise<void> {
  // Only a shutdown aborts a run that is still streaming.
  const error = run.signal.aborted ? INTERRUPTED : describeFailure(cause);
  await updateRun(write.tx, admission, { status: 'failed', error, checkpoint: run.checkpoint });
  await updateReply(write, admission, { status: 'failed', error, content: run.text });
  if (cause instanceof WritingError && cause.refundable) {
    await refundUsage(write.tx, write.userId, admission.countedOn);
  }
}

/** Does an admitted request's work, and records how it ended. */
export async function carryOut(
  deps: Deps,
  admission: Admission,
  run: LiveRun,
  report: ReportError,
): Promise<void> {
  const { userId, job, history } = admission;

  /** Stop takes the same lock, so exactly one of the two ends the run. */
  async function conclude(end: (write: LibraryWrite) => Promise<void>, tries = 0): Promise<void> {
    try {
      await writeLibrary(deps, userId, async (write) => {
        const status = (await findRunProgress(write.tx, admission))?.status;
        if (status === 'streaming') await end(write);
        else if (status !== 'done') await updateReply(write, admission, { content: run.text });
      });
    } catch (error) {
      const pause = OUTAGE_PAUSES_MS[tries];
      if (!isDatabaseOutage(error) || pause === undefined) throw error;
      await sleep(pause);
      await conclude(end, tries + 1);
    }
  }

  const finished = new AbortController();
  const lease = holdLease(deps, admission, run, finished.signal, report);
  try {
    const voice = await readVoice(deps.db, userId, job.sermonId);
    const save = await job.perform(
      createWriter(deps.model, deps.config.ai),
      { history, voice },
      run,
    );
    await conclude((write) => succeed(write, admission, save));
  } catch (error) {
    if (!run.signal.aborted) report(error);
    await conclude((write) => fail(write, admission, run, error));
  } finally {
    finished.abort();
    await lease;
  }
}
