import type { Sermon, SermonDoc } from '@tertius/core/schemas';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Queryable } from './database';
import type { LibraryWrite } from './revisions';
import { outlineColumns, sectionColumns, sermonColumns } from './rowColumns';
import { outlineItems, sections, sermons } from './tables/sermons';

type Table = typeof sermons | typeof sections | typeof outlineItems;

const owned = (table: Table, userId: string, id: string) =>
  and(eq(table.userId, userId), eq(table.id, id));

/** A whole sermon, deleted or not. */
export async function readSermon(
  db: Queryable,
  userId: string,
  id: string,
): Promise<SermonDoc | null> {
  const [sermon] = await db
    .select(sermonColumns)
    .from(sermons)
    .where(owned(sermons, userId, id));
  if (!sermon) return null;
  return {
    sermon,
    sections: await db
      .select(sectionColumns)
      .from(sections)
      .where(and(eq(sections.userId, userId), eq(sections.sermonId, id)))
      .orderBy(sections.position),
    outline: await db
      .select(outlineColumns)
      .from(outlineItems)
      .where(and(eq(outlineItems.userId, userId), eq(outlineItems.sermonId, id)))
      .orderBy(outlineItems.position),
  };
}

export function listSermons(db: Queryable, userId: string): Promise<Sermon[]> {
  return db
    .select(sermonColumns)
    .from(sermons)
    .where(and(eq(sermons.userId, userId), isNull(sermons.deletedAt)))
    .orderBy(desc(sermons.updatedAt), desc(sermons.revision));
}

export async function sermonIdOfSection(
  db: Queryable,
  userId: string,
  sectionId: string,
): Promise<string | undefined> {
  const [row] = await db
    .select({ sermonId: sections.sermonId })
    .from(sections)
    .where(owned(sections, userId, sectionId));
  return row?.sermonId;
}

function difference<Row extends { id: string }>(before: Row[] = [], after: Row[]) {
  const stored = new Map(before.map((row) => [row.id, row]));
  return {
    added: after.filter((row) => !stored.has(row.id)),
    changed: after.filter((row) => stored.has(row.id) && stored.get(row.id) !== row),
  };
}

/** Writes the rows of `after` that are not the very rows of `before`. */
export async function saveSermon(
  write: LibraryWrite,
  before: SermonDoc | null,
  after: SermonDoc,
): Promise<void> {
  const { tx, userId, revision } = write;
  const stamp = <Row>(row: Row) => ({ ...row, userId, revision });

  if (before)
    await tx
      .update(sermons)
      .set(stamp(after.sermon))
      .where(owned(sermons, userId, after.sermon.id));
  else await tx.insert(sermons).values(stamp(after.sermon));

  const text = difference(before?.sections, after.sections);
  if (text.added.length > 0) await tx.insert(sections).values(text.added.map(stamp));
  for (const row of text.changed)
    await tx
      .update(sections)
      .set(stamp(row))
      .where(owned(sections, userId, row.id));

  const outline = difference(before?.outline, after.outline);
  if (outline.added.length > 0) await tx.insert(outlineItems).values(outline.added.map(stamp));
  for (const row of outline.changed) {
    await tx
      .update(outlineItems)
      .set(stamp(row))
      .where(owned(outlineItems, userId, row.id));
  }
}
