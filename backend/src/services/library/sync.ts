import {
  changeSchema,
  idSchema,
  type Change,
  type ChangeResult,
  type SyncRequest,
  type SyncResponse,
} from '@tertius/core/schemas';
import { correctTime, isSermonChange } from '@tertius/core/sync';
import { z } from 'zod';
import { saveExportRecord } from '../../models/exportRecords';
import { savePreferences } from '../../models/preferences';
import { pullPage, type Cursor } from '../../models/pull';
import { findReceipt, saveReceipt } from '../../models/receipts';
import { isRefusedData } from '../../models/refusal';
import { stopRequest } from '../assistant/stop';
import { readUsage } from '../assistant/usage';
import type { Deps } from '../deps';
import { notFound } from '../errors';
import { changeSermon } from './changeSermon';
import { writeLibrary, type LibraryWrite } from './writeLibrary';

type Answer = Omit<ChangeResult, 'id'>;

const identified = z.object({ id: idSchema });

async function perform(write: LibraryWrite, change: Change): Promise<Answer> {
  if (isSermonChange(change)) {
    const { outcome, message } = await changeSermon(write, change);
    return { outcome, message };
  }
  if (change.type === 'message.stop') await stopRequest(write, change.requestId);
  else if (change.type === 'account.update') await savePreferences(write, change);
  else await saveExportRecord(write.tx, { ...change, userId: write.userId, createdAt: change.at });
  return { outcome: 'applied' };
}

async function performOnce(deps: Deps, userId: string, change: Change): Promise<Answer> {
  try {
    return await writeLibrary(deps, userId, async (write) => {
      const outcome = await findReceipt(write, change.id);
      if (outcome) return { outcome };
      const answer = await perform(write, change);
      await saveReceipt(write, change.id, answer.outcome);
      return answer;
    });
  } catch (error) {
    if (!isRefusedData(error)) throw error;
    return { outcome: 'rejected', message: 'It names an id that is missing or already in use.' };
  }
}

function readCursor(text: string | null): Cursor {
  const [since = 0, after = since] = text?.split(':').map(Number) ?? [];
  return { since, after };
}

/** Applies each change in a transaction of its own, then reads the next page of the library. */
export async function syncLibrary(
  deps: Deps,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const receivedAt = deps.clock.now();
  const results: ChangeResult[] = [];
  for (const sent of request.changes) {
    const { data: change, error } = changeSchema.safeParse(sent);
    if (error) {
      const id = identified.safeParse(sent).data?.id ?? null;
      results.push({
        id,
        outcome: 'rejected',
        message: z.prettifyError({ issues: error.issues.slice(0, 3) }),
      });
      continue;
    }
    const at = correctTime(change.at, request.sentAt, receivedAt);
    results.push({ id: change.id, ...(await performOnce(deps, userId, { ...change, at })) });
  }

  const page = await pullPage(deps.db, userId, readCursor(request.cursor));
  if (!page) throw notFound();
  const { next, ...rows } = page;
  return {
    ...rows,
    cursor: [next.since, next.after].join(':'),
    results,
    usage: await readUsage(deps, userId),
  };
}
