import {
  MESSAGE_STATUSES,
  ROLES,
  THREAD_KINDS,
  UNDO_STATES,
  type AssistantResult,
  type Draft,
  type ErrorBody,
  type Progress,
} from '@tertius/core/schemas';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { revision, time } from './columns';
import { childOf, sermons } from './sermons';

export const threads = pgTable(
  'chat_threads',
  {
    userId: owner(),
    id: text().notNull(),
    kind: text({ enum: THREAD_KINDS }).notNull(),
    sermonId: text(),
    passageRef: text(),
    revision: revision(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    childOf('chat_threads_sermon', [t.userId, t.sermonId], sermons),
    unique('one_thread_a_sermon').on(t.userId, t.sermonId),
    unique('one_thread_a_passage').on(t.userId, t.passageRef),
    index('chat_threads_by_revision').on(t.userId, t.revision),
  ],
);

export const messages = pgTable(
  'chat_messages',
  {
    userId: text().notNull(),
    id: text().notNull(),
    threadId: text().notNull(),
    requestId: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    content: text().notNull(),
    /** A finished reply without the sections that it wrote: all that later turns need of it. */
    summary: text(),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    error: jsonb().$type<ErrorBody>(),
    undo: text({ enum: UNDO_STATES }),
    createdAt: time().notNull(),
    revision: revision(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.id] }),
    childOf('chat_messages_thread', [t.userId, t.threadId], threads),
    index('chat_messages_by_thread').on(t.userId, t.threadId, t.createdAt),
  ],
);

export const usageCounters = pgTable(
  'usage_counters',
  {
    userId: owner(),
    day: date().notNull(),
    aiRequests: integer().notNull(),
    resetsAt: time().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.day] })],
);

/** One request to the assistant, from its admission until long after it ends. */
export const runs = pgTable(
  'assistant_runs',
  {
    userId: owner(),
    requestId: text().notNull(),
    /** What it works on, such as `sermon:ID`. */
    subject: text().notNull(),
    sermonId: text(),
    /** Its reply, when it belongs to a thread. */
    messageId: text(),
    status: text({ enum: ['streaming', 'done', 'failed', 'stopped'] }).notNull(),
    /** The process doing the work keeps moving this on. Once it passes, that process is gone. */
    leaseUntil: time().notNull(),
    progress: jsonb().$type<Progress>(),
    /** The plan and finished sections, for Retry. */
    checkpoint: jsonb(),
    /** Left out when the result is the sermon itself. */
    result: jsonb().$type<AssistantResult>(),
    error: jsonb().$type<ErrorBody>(),
    /** What it did to the sermon, for as long as that can be undone. */
    applied: jsonb().$type<{ from: Draft; to: Draft }>(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.requestId] }),
    childOf('assistant_runs_sermon', [t.userId, t.sermonId], sermons),
    index('assistant_runs_by_sermon').on(t.userId, t.sermonId),
    uniqueIndex('one_run_a_subject')
      .on(t.userId, t.subject)
      .where(sql`${t.status} = 'streaming'`),
  ],
);

/** A Stop that overtook its request on the way here. */
export const earlyStops = pgTable(
  'early_stops',
  { userId: owner(), requestId: text().notNull(), createdAt: time().notNull() },
  (t) => [primaryKey({ columns: [t.userId, t.requestId] })],
);
