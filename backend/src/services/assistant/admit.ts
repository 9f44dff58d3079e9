import { findRun, insertRun, type RunKey } from '../../models/runs';
import { takeEarlyStop } from '../../models/stops';
import { AppError } from '../errors';
import type { LibraryWrite } from '../library/writeLibrary';
import { openTurn, type OpenTurn } from './conversation';
import { failLostRuns } from './recovery';
import { stopRequest } from './stop';
import type { Job, Task } from './task';
import { countRequest } from './usage';

export interface Admission extends RunKey, OpenTurn {
  job: Job;
  /** The day that the request was counted on, in case it is given back. */
  countedOn: string;
}

const NO_TURN: OpenTurn = { messageId: null, history: [], checkpoint: null };

/**
 * Records and counts a request. A refusal rolls all of that back. It gives null when there is no
 * work to start, because the request came before or was stopped already.
 */
export async function admit(
  write: LibraryWrite,
  requestId: string,
  task: Task,
): Promise<Admission | null> {
  const { tx, userId } = write;
  const key = { userId, requestId };
  await failLostRuns(write);
  if (await findRun(tx, key)) return null;

  const job = await task(write);
  const { subject, sermonId, conversation } = job;
  const countedOn = await countRequest(write);
  const turn = conversation ? await openTurn(write, requestId, conversation) : NO_TURN;
  const { messageId, checkpoint } = turn;
  if (!(await insertRun(tx, { ...key, subject, sermonId, messageId, checkpoint }))) {
    throw new AppError(
      409,
      'busy',
      'The assistant is still working on this. Wait for it to finish.',
    );
  }

  if (await takeEarlyStop(tx, key)) {
    await stopRequest(write, requestId);
    return null;
  }
  return { ...key, ...turn, job, countedOn };
}
