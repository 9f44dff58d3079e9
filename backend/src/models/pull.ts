import type { SermonDoc, SyncResponse, ThreadDoc } from '@tertius/core/schemas';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from './database';
import {
  messageColumns,
  outlineColumns,
  sectionColumns,
  sermonColumns,
  threadColumns,
  userColumns,
} from './rowColumns';
import { users } from './tables/accounts';
import { messages, threads } from './tables/chat';
import { outlineItems, purgedSermons, sections, sermons } from './tables/sermons';

const PAGE_SIZE = 40;

/**
 * `since` is the revision up to which the device has everything. `after` is how far it has paged
 * beyond that: a sermon on a later page still needs all of its rows from `since` on.
 */
export interface Cursor {
  since: number;
  after: number;
}

interface Range extends Cursor {
  userId: string;
  through: number;
}

export type Page = Omit<SyncResponse, 'cursor' | 'results' | 'usage'> & { next: Cursor };

type Parent = typeof sermons | typeof threads | typeof purgedSermons;
type Child = typeof sections | typeof outlineItems | typeof messages;

const onPage = (table: Parent, range: Range) =>
  and(
    eq(table.userId, range.userId),
    gt(table.revision, range.after),
    lte(table.revision, range.through),
  );

const unseen = (table: Child, range: Range) =>
  and(eq(table.userId, range.userId), gt(table.revision, range.since));

async function waitingRevisions(tx: Transaction, range: Range): Promise<number[]> {
  const firstOf = (table: Parent) =>
    tx
      .select({ revision: table.revision })
      .from(table)
      .where(onPage(table, range))
      .orderBy(table.revision)
      .limit(PAGE_SIZE + 1);
  const rows = await unionAll(firstOf(sermons), firstOf(threads), firstOf(purgedSermons));
  return rows.map((row) => row.revision).sort((a, b) => a - b);
}

async function pullSermons(tx: Transaction, range: Range): Promise<SermonDoc[]> {
  const rows = await tx.select(sermonColumns).from(sermons).where(onPage(sermons, range));
  if (rows.length === 0) return [];
  const ids = rows.map((sermon) => sermon.id);
  const text = await tx
    .select(sectionColumns)
    .from(sections)
    .where(and(unseen(sections, range), inArray(sections.sermonId, ids)));
  const items = await tx
    .select(outlineColumns)
    .from(outlineItems)
    .where(and(unseen(outlineItems, range), inArray(outlineItems.sermonId, ids)));
  return rows.map((sermon) => ({
    sermon,
    sections: text.filter((section) => section.sermonId === sermon.id),
    outline: items.filter((item) => item.sermonId === sermon.id),
  }));
}

async function pullThreads(tx: Transaction, range: Range): Promise<ThreadDoc[]> {
  const rows = await tx.select(threadColumns).from(threads).where(onPage(threads, range));
  if (rows.length === 0) return [];
  const ids = rows.map((thread) => thread.id);
  const turns = await tx
    .select(messageColumns)
    .from(messages)
    .where(and(unseen(messages, range), inArray(messages.threadId, ids)))
    .orderBy(messages.createdAt);
  return rows.map((thread) => ({
    thread,
    messages: turns.filter((message) => message.threadId === thread.id),
  }));
}

async function readPage(tx: Transaction, userId: string, cursor: Cursor): Promise<Page | null> {
  const [account] = await tx
    .select({ user: userColumns, latest: users.revision })
    .from(users)
    .where(eq(users.id, userId));
  if (!account) return null;
  const { user, latest } = account;

  const waiting =
    latest > cursor.after ? await waitingRevisions(tx, { ...cursor, userId, through: latest }) : [];
  const more = waiting.length > PAGE_SIZE;
  const through = more ? Math.max(...waiting.slice(0, PAGE_SIZE)) : latest;
  const next = { since: more ? cursor.since : through, after: through };
  if (waiting.length === 0)
    return { user, next, more, sermons: [], threads: [], purgedSermonIds: [] };

  const range = { ...cursor, userId, through };
  const purged = await tx
    .select({ id: purgedSermons.id })
    .from(purgedSermons)
    .where(onPage(purgedSermons, range));
  return {
    user,
    next,
    more,
    sermons: await pullSermons(tx, range),
    threads: await pullThreads(tx, range),
    purgedSermonIds: purged.map((row) => row.id),
  };
}

/** The next page of what changed, read from one snapshot. Null when the account is gone. */
export function pullPage(db: Database, userId: string, cursor: Cursor): Promise<Page | null> {
  return db.transaction((tx) => readPage(tx, userId, cursor), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
