import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from './database';
import { exportRecords, sectionVersions } from './tables/sermons';

export function listVersionsOf(db: Queryable, userId: string, sectionIds: string[]) {
  const { sectionId, body, writtenBy, updatedAt, revision } = sectionVersions;
  return db
    .select({ sectionId, body, writtenBy, updatedAt })
    .from(sectionVersions)
    .where(and(eq(sectionVersions.userId, userId), inArray(sectionId, sectionIds)))
    .orderBy(revision);
}

export function listExportRecords(db: Queryable, userId: string) {
  const { id, sermonId, format, content, createdAt } = exportRecords;
  return db
    .select({ id, sermonId, format, content, createdAt })
    .from(exportRecords)
    .where(eq(exportRecords.userId, userId))
    .orderBy(createdAt);
}
