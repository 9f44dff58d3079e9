import { and, eq, lte } from 'drizzle-orm';
import type { Queryable } from './database';
import type { LibraryWrite } from './revisions';
import { purgedSermons, sermons } from './tables/sermons';

export async function accountsDueForPurge(db: Queryable, deletedBy: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: sermons.userId })
    .from(sermons)
    .where(lte(sermons.deletedAt, deletedBy));
  return rows.map((row) => row.userId);
}

export async function purgeSermons(
  { tx, userId, revision }: LibraryWrite,
  deletedBy: string,
): Promise<void> {
  const gone = await tx
    .delete(sermons)
    .where(and(eq(sermons.userId, userId), lte(sermons.deletedAt, deletedBy)))
    .returning({ id: sermons.id });
  for (const { id } of gone) await tx.insert(purgedSermons).values({ userId, id, revision });
}

export async function wasPurged({ tx, userId }: LibraryWrite, sermonId: string): Promise<boolean> {
  return (
    (await tx.$count(
      purgedSermons,
      and(eq(purgedSermons.userId, userId), eq(purgedSermons.id, sermonId)),
    )) > 0
  );
}
