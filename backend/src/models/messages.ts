import type { ThreadSubject } from '@tertius/core/schemas';
import { and, desc, eq, sql } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import type { Queryable } from './database';
import type { LibraryWrite } from './revisions';
import type { RunRow } from './runs';
import { messages, threads } from './tables/chat';

type MessageRow = typeof messages.$inferSelect;
export type ReplyFields = Partial<
  Pick<MessageRow, 'content' | 'summary' | 'status' | 'error' | 'undo'>
>;
export type ReplyKey = Pick<RunRow, 'userId' | 'requestId' | 'messageId'>;

/** Retry hands a reply over to a new request, after which the old one can't reach it. */
const replyOf = ({ userId, requestId }: ReplyKey, messageId: string) =>
  and(eq(messages.userId, userId), eq(messages.id, messageId), eq(messages.requestId, requestId));

const inThread = (userId: string, threadId: string) =>
  and(eq(messages.userId, userId), eq(messages.threadId, threadId));

/** Finds or starts the account's one thread on a subject, and marks it as changed. */
export async function openThread(
  { tx, userId, revision }: LibraryWrite,
  subject: ThreadSubject,
): Promise<string> {
  const onSermon = 'sermonId' in subject;
  const [thread] = await tx
    .insert(threads)
    .values({ ...subject, id: nanoid(), userId, kind: onSermon ? 'sermon' : 'passage', revision })
    .onConflictDoUpdate({
      target: [threads.userId, onSermon ? threads.sermonId : threads.passageRef],
      set: { revision },
    })
    .returning({ id: threads.id });
  if (!thread) throw new Error('An upsert returned no row.');
  return thread.id;
}

/** A thread's last messages, oldest first, with finished replies cut to their summaries. */
export async function findRecentMessages(
  db: Queryable,
  userId: string,
  threadId: string,
  limit: number,
) {
  const rows = await db
    .select({
      id: messages.id,
      requestId: messages.requestId,
      role: messages.role,
      status: messages.status,
      undo: messages.undo,
      content: sql<string>`coalesce(${messages.summary}, ${messages.content})`,
      createdAt: messages.createdAt,
    })
    .from(messages)
    .where(inThread(userId, threadId))
    .orderBy(desc(messages.createdAt))
    .limit(limit);
  return rows.reverse();
}

export async function insertMessages(
  { tx, userId, revision }: LibraryWrite,
  rows: Omit<typeof messages.$inferInsert, 'userId' | 'revision'>[],
): Promise<void> {
  await tx.insert(messages).values(rows.map((row) => ({ ...row, userId, revision })));
}

export async function handOverMessages(
  { tx, userId, revision }: LibraryWrite,
  threadId: string,
  request: { from: string; to: string },
): Promise<void> {
  await tx
    .update(messages)
    .set({ requestId: request.to, revision })
    .where(and(inThread(userId, threadId), eq(messages.requestId, request.from)));
}

/** Changes a run's reply, if it has one, so that devices hear of it. */
export async function updateReply(
  { tx, revision }: LibraryWrite,
  key: ReplyKey,
  fields: ReplyFields,
): Promise<void> {
  if (key.messageId === null) return;
  const [reply] = await tx
    .update(messages)
    .set({ ...fields, revision })
    .where(replyOf(key, key.messageId))
    .returning({ threadId: messages.threadId });
  if (!reply) return;
  await tx
    .update(threads)
    .set({ revision })
    .where(and(eq(threads.userId, key.userId), eq(threads.id, reply.threadId)));
}

/** Keeps the words so far against a crash. It takes no account lock and wakes no device. */
export async function savePartialReply(
  db: Queryable,
  key: ReplyKey,
  content: string,
): Promise<void> {
  if (key.messageId === null) return;
  await db
    .update(messages)
    .set({ content })
    .where(and(replyOf(key, key.messageId), eq(messages.status, 'streaming')));
}
