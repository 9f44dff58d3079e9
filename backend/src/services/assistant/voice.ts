import { liveSections } from '@tertius/core/sermon';
import type { Queryable } from '../../models/database';
import { readSermon } from '../../models/sermons';
import { findUser } from '../../models/users';
import { notFound } from '../errors';
import type { Voice } from '../writing/types';

/** The preacher's profile and sample sermons. The sermon in hand is no sample for itself. */
export async function readVoice(
  db: Queryable,
  userId: string,
  sermonId: string | null,
): Promise<Voice> {
  const user = await findUser(db, userId);
  if (!user) throw notFound();
  const { convictions, style, sampleSermonIds } = user.preaching;
  const docs = await Promise.all(
    sampleSermonIds.filter((id) => id !== sermonId).map((id) => readSermon(db, userId, id)),
  );
  const samples = docs.flatMap((doc) =>
    doc?.sermon.deletedAt === null
      ? liveSections(doc)
          .map(({ body }) => body)
          .join('\n\n')
      : [],
  );
  return { convictions, style, samples };
}
