import { updateReply } from '../../models/messages';
import { findRun, updateRun } from '../../models/runs';
import { announceStop, saveEarlyStop } from '../../models/stops';
import type { LibraryWrite } from '../library/writeLibrary';
import { STOPPED } from './failures';
import { takeBack } from './undo';

/**
 * Stops a request, wherever it runs and however late the word comes. The preacher saw it stop, so
 * a draft that was applied in the meantime is taken back.
 */
export async function stopRequest(write: LibraryWrite, requestId: string): Promise<void> {
  const { tx, userId, now } = write;
  const run = await findRun(tx, { userId, requestId });
  if (!run) return saveEarlyStop(tx, { userId, requestId }, now);
  if (run.status === 'stopped') return;

  await takeBack(write, run);
  await updateRun(tx, run, {
    status: 'stopped',
    error: STOPPED,
    checkpoint: null,
    applied: null,
    result: null,
  });
  await updateReply(write, run, { status: 'stopped', error: null, undo: null });
  await announceStop(tx, run);
}
