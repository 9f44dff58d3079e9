import type { Queryable } from './database';
import { exportRecords } from './tables/sermons';

export async function saveExportRecord(
  db: Queryable,
  record: typeof exportRecords.$inferInsert,
): Promise<void> {
  await db.insert(exportRecords).values(record).onConflictDoNothing();
}
