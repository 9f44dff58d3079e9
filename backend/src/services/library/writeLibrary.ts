// The one write path. REST calls, sync and the assistant all reach a library through here.
import type { SermonDoc } from '@tertius/core/schemas';
import { continuesTyping } from '@tertius/core/sync';
import { nextRevision, type LibraryWrite } from '../../models/revisions';
import { readSermon, saveSermon } from '../../models/sermons';
import { keepVersion } from '../../models/versions';
import type { Deps } from '../deps';
import { notFound } from '../errors';

export type { LibraryWrite };

/** Runs `work` in a transaction under the account's lock. Call no model or other service in it. */
export function writeLibrary<Result>(
  deps: Pick<Deps, 'db' | 'clock'>,
  userId: string,
  work: (write: LibraryWrite) => Promise<Result>,
): Promise<Result> {
  return deps.db.transaction(async (tx) => {
    const revision = await nextRevision(tx, userId);
    if (revision === undefined) throw notFound();
    return work({ tx, userId, revision, now: deps.clock.now() });
  });
}

/**
 * Saves a sermon's new state, and sends each body that it replaces to history. With
 * `coalesceTyping`, a body that the new one merely continues gets no version.
 */
export async function replaceSermon(
  write: LibraryWrite,
  before: SermonDoc | null,
  after: SermonDoc,
  { coalesceTyping = false } = {},
): Promise<void> {
  if (after === before) return;
  await saveSermon(write, before, after);
  for (const old of before?.sections ?? []) {
    const next = after.sections.find(({ id }) => id === old.id);
    if (!next || next.body === old.body) continue;
    if (!(coalesceTyping && continuesTyping(old, next))) await keepVersion(write, old);
  }
}

/** Reads a sermon under the lock, saves what `edit` makes of it, and returns that. */
export async function editSermon(
  write: LibraryWrite,
  sermonId: string,
  edit: (doc: SermonDoc) => SermonDoc,
): Promise<SermonDoc> {
  const before = await readSermon(write.tx, write.userId, sermonId);
  if (!before) throw notFound();
  const after = edit(before);
  await replaceSermon(write, before, after);
  return after;
}
