import type { Ending } from '@tertius/core/schemas';
import type { Queryable } from '../../models/database';
import { findRun, type RunKey } from '../../models/runs';
import { notFound } from '../errors';
import { INTERRUPTED } from './failures';
import { draftResultOf, requireSermon } from './sermons';

/** The last event of a stream. A run that is not over yet outlasted this process's shutdown. */
export async function readEnding(db: Queryable, key: RunKey): Promise<Ending> {
  const run = await findRun(db, key);
  if (run?.status === 'streaming') return { event: 'error', data: INTERRUPTED };
  if (run?.error) return { event: 'error', data: run.error };
  if (run?.result) return { event: 'done', data: run.result };
  if (!run?.sermonId) throw notFound();
  return { event: 'done', data: draftResultOf(await requireSermon(db, key.userId, run.sermonId)) };
}
