import type { Brief, Sermon, SermonDoc } from '@tertius/core/schemas';
import { formatReferences, readStartingPassage } from '@tertius/core/scripture';
import { liveDoc } from '@tertius/core/sermon';
import { nanoid } from 'nanoid';
import { listSermons, readSermon } from '../../models/sermons';
import type { Deps } from '../deps';
import { AppError, notFound } from '../errors';
import { changeSermon } from './changeSermon';
import { writeLibrary } from './writeLibrary';

export function getSermons(deps: Deps, userId: string): Promise<Sermon[]> {
  return listSermons(deps.db, userId);
}

export async function getSermon(deps: Deps, userId: string, id: string): Promise<SermonDoc> {
  // One snapshot, so that a draft landing meanwhile is seen whole or not at all.
  const doc = await deps.db.transaction((tx) => readSermon(tx, userId, id), {
    isolationLevel: 'repeatable read',
  });
  if (doc?.sermon.deletedAt !== null) throw notFound();
  return liveDoc(doc);
}

function passagesOf(brief: Brief): string | null {
  if (brief.sourceType !== 'passage') return null;
  const reading = readStartingPassage(brief.sourceText);
  if (!reading.ok) throw new AppError(400, 'invalid_reference', reading.message);
  return formatReferences(reading.references);
}

/** Sending an id again returns the sermon that it made the first time. */
export async function createSermon(
  deps: Deps,
  userId: string,
  { id = nanoid(), ...brief }: Brief & { id?: string },
): Promise<Sermon> {
  const fields = { ...brief, passages: passagesOf(brief), id, sermonId: id };
  const { doc } = await writeLibrary(deps, userId, (write) =>
    changeSermon(write, { ...fields, type: 'sermon.create', at: write.now.toISOString() }),
  );
  if (doc?.sermon.deletedAt !== null) throw notFound();
  return doc.sermon;
}

export async function deleteSermon(deps: Deps, userId: string, id: string): Promise<void> {
  await writeLibrary(deps, userId, async (write) => {
    const { doc } = await changeSermon(write, {
      type: 'sermon.delete',
      id,
      sermonId: id,
      at: write.now.toISOString(),
    });
    if (!doc) throw notFound();
  });
}
