import type { AssistantResults } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { applyDraft } from '@tertius/core/sync';
import { updateReply } from '../../models/messages';
import { findRun, updateRun, type RunRow } from '../../models/runs';
import { AppError, notFound } from '../errors';
import type { LibraryWrite } from '../library/writeLibrary';
import { checkSectionLimit, draftResultOf, requireSermon, tryEdit } from './sermons';

/** Reverses what a run applied, except where the text has changed since. Says if anything moved. */
export async function takeBack(
  write: LibraryWrite,
  { sermonId, applied }: RunRow,
): Promise<boolean> {
  if (sermonId === null || applied === null) return false;
  return tryEdit(write, sermonId, (doc) => {
    const next = applyDraft(doc, applied.to, applied.from, write.now);
    const emptied = next !== doc && liveSections(next).length === 0;
    return emptied ? { ...next, sermon: { ...next.sermon, status: 'drafting' } } : next;
  });
}

/** Undoes a chat revision. Asking twice is harmless. */
export async function undoRevision(
  write: LibraryWrite,
  requestId: string,
): Promise<AssistantResults['sermon']> {
  const { tx, userId } = write;
  const run = await findRun(tx, { userId, requestId });
  if (!run?.sermonId) throw notFound();

  if (run.applied) {
    if (!(await takeBack(write, run))) {
      throw new AppError(
        409,
        'superseded',
        'Later changes replaced this revision, so there is nothing to undo.',
      );
    }
    await updateRun(tx, run, { applied: null });
    await updateReply(write, run, { undo: 'undone' });
  }
  return draftResultOf(checkSectionLimit(await requireSermon(tx, userId, run.sermonId)));
}
