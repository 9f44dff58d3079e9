import { LIMITS, type AssistantResults, type SermonDoc } from '@tertius/core/schemas';
import { liveDoc, liveSections } from '@tertius/core/sermon';
import type { Queryable } from '../../models/database';
import { readSermon } from '../../models/sermons';
import { AppError, notFound } from '../errors';
import { editSermon, type LibraryWrite } from '../library/writeLibrary';

/** The assistant never works on a deleted sermon. */
export async function requireSermon(db: Queryable, userId: string, id: string): Promise<SermonDoc> {
  const doc = await readSermon(db, userId, id);
  if (!doc || doc.sermon.deletedAt !== null) throw notFound();
  return doc;
}

/** Saves an edit, and says whether it changed the sermon. */
export async function tryEdit(
  write: LibraryWrite,
  sermonId: string,
  edit: (doc: SermonDoc) => SermonDoc,
): Promise<boolean> {
  let before: SermonDoc | undefined;
  const after = await editSermon(write, sermonId, (doc) => edit((before = doc)));
  return after !== before;
}

/** A draft within the limit can still pass it once merged with sections added by hand. */
export function checkSectionLimit(doc: SermonDoc): SermonDoc {
  if (liveSections(doc).length <= LIMITS.sections) return doc;
  throw new AppError(
    409,
    'too_many_sections',
    `A sermon can have ${LIMITS.sections} sections, so nothing was changed.`,
  );
}

export function draftResultOf(doc: SermonDoc): AssistantResults['sermon'] {
  const { sections, outline } = liveDoc(doc);
  return { sections, outline };
}
