import { updateReply } from '../../models/messages';
import { findAccountsWithLostRuns, findLostRuns, updateRun } from '../../models/runs';
import type { Deps } from '../deps';
import { writeLibrary, type LibraryWrite } from '../library/writeLibrary';
import { INTERRUPTED } from './failures';

/** Fails an account's runs whose process is gone. Their text and finished sections stay for Retry. */
export async function failLostRuns(write: LibraryWrite): Promise<void> {
  const failure = { status: 'failed', error: INTERRUPTED } as const;
  for (const run of await findLostRuns(write.tx, write.userId)) {
    await updateRun(write.tx, run, failure);
    await updateReply(write, run, failure);
  }
}

export async function recoverLostRuns(deps: Deps): Promise<void> {
  for (const userId of await findAccountsWithLostRuns(deps.db)) {
    await writeLibrary(deps, userId, failLostRuns);
  }
}
