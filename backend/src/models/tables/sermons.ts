// Devices choose ids, so every key starts with the owner: no id can reach another account's row.
import {
  AUTHORS,
  EXPORT_CONTENTS,
  EXPORT_FORMATS,
  OCCASIONS,
  OUTCOMES,
  SECTION_KINDS,
  SERMON_STATUSES,
  SOURCE_TYPES,
} from '@tertius/core/schemas';
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { revision, time } from './columns';

/** Ties a row to a parent of the same account, with which it is deleted. */
export function childOf(
  name: string,
  columns: [AnyPgColumn, AnyPgColumn],
  parent: { userId: AnyPgColumn; id: AnyPgColumn },
) {
  return foreignKey({ name, columns, foreignColumns: [parent.userId, parent.id] }).onDelete(
    'cascade',
  );
}

export const sermons = pgTable(
  'sermons',
  {
    userId: owner(),
    id: text().notNull(),
    title: text().notNull(),
    sourceType: text({ enum: SOURCE_TYPES }).notNull(),
    sourceText: text().notNull(),
    occasion: text({ enum: OCCASIONS }).notNull(),
    targetLengthMin: integer().notNull(),
    audienceNote: text(),
    notes: text(),
    passages: text(),
    status: text({ enum: SERMON_STATUSES }).notNull(),
    orderedAt: time(),
    updatedAt: time().notNull(),
    createdAt: time().notNull(),
    deletedAt: time(),
    revision: revision(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    index('sermons_by_revision').on(t.userId, t.revision),
  ],
);

export const sections = pgTable(
  'sections',
  {
    userId: text().notNull(),
    id: text().notNull(),
    sermonId: text().notNull(),
    kind: text({ enum: SECTION_KINDS }).notNull(),
    position: integer().notNull(),
    heading: text().notNull(),
    body: text().notNull(),
    wordCount: integer().notNull(),
    editedByUser: boolean().notNull(),
    writtenBy: text({ enum: AUTHORS }).notNull(),
    updatedAt: time().notNull(),
    deletedAt: time(),
    revision: revision(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    childOf('sections_sermon', [t.userId, t.sermonId], sermons),
    index('sections_by_sermon').on(t.userId, t.sermonId),
  ],
);

/** An item has its section's id. */
export const outlineItems = pgTable(
  'outline_items',
  {
    userId: text().notNull(),
    id: text().notNull(),
    sermonId: text().notNull(),
    position: integer().notNull(),
    heading: text().notNull(),
    keyPoints: text().array().notNull(),
    speakerNotes: text().notNull(),
    editedByUser: boolean().notNull(),
    keptNotes: text().notNull(),
    base: text().notNull(),
    revision: revision(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    childOf('outline_items_section', [t.userId, t.id], sections),
    index('outline_items_by_sermon').on(t.userId, t.sermonId),
  ],
);

export const sectionVersions = pgTable(
  'section_versions',
  {
    userId: text().notNull(),
    sectionId: text().notNull(),
    /** SHA-256 of the body, so that going back and forth keeps each text once. */
    digest: text().notNull(),
    body: text().notNull(),
    writtenBy: text({ enum: AUTHORS }).notNull(),
    updatedAt: time().notNull(),
    revision: revision(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.sectionId, t.digest] }),
    childOf('section_versions_section', [t.userId, t.sectionId], sections),
  ],
);

export const exportRecords = pgTable(
  'export_records',
  {
    userId: text().notNull(),
    id: text().notNull(),
    sermonId: text().notNull(),
    format: text({ enum: EXPORT_FORMATS }).notNull(),
    content: text({ enum: EXPORT_CONTENTS }).notNull(),
    createdAt: time().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    childOf('export_records_sermon', [t.userId, t.sermonId], sermons),
  ],
);

/** All that is left of a purged sermon. It stays, so that a device away for any time hears of it. */
export const purgedSermons = pgTable(
  'purged_sermons',
  { userId: owner(), id: text().notNull(), revision: revision() },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    index('purged_sermons_by_revision').on(t.userId, t.revision),
  ],
);

/** The answer given to each change, so that a repeated one gets the same and is applied once. */
export const receipts = pgTable(
  'receipts',
  {
    userId: owner(),
    id: text().notNull(),
    outcome: text({ enum: OUTCOMES }).notNull(),
    createdAt: time().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.id] })],
);
