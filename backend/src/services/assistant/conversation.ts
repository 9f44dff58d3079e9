import { nanoid } from 'nanoid';
import {
  findRecentMessages,
  handOverMessages,
  insertMessages,
  openThread,
  updateReply,
} from '../../models/messages';
import { findRun, updateRun } from '../../models/runs';
import type { LibraryWrite } from '../library/writeLibrary';
import type { Turn } from '../writing/types';
import type { Conversation } from './task';

/** The draft itself carries whatever older turns decided. */
const HISTORY_MESSAGES = 24;

type RecentMessage = Awaited<ReturnType<typeof findRecentMessages>>[number];

export interface OpenTurn {
  messageId: string | null;
  history: Turn[];
  checkpoint: unknown;
}

/** Only finished turns: a stopped or failed instruction was never carried out. */
function historyOf(recent: RecentMessage[]): Turn[] {
  const finished = new Set(
    recent
      .filter(({ role, status }) => role === 'assistant' && status === 'done')
      .map(({ requestId }) => requestId),
  );
  return recent
    .filter(({ requestId }) => finished.has(requestId))
    .map(({ role, content }) => ({ role, content }));
}

/** The failed reply at the end of the thread, if these are the words that it failed on. */
function replyToRetry(recent: RecentMessage[], message: string | null) {
  const last = recent.at(-1);
  if (last?.status !== 'failed') return undefined;
  const asked = recent.find(
    ({ role, requestId }) => role === 'user' && requestId === last.requestId,
  );
  return (asked?.content ?? null) === message ? last : undefined;
}

/** Adds the preacher's message and an empty reply. A Retry reuses both, and the work saved. */
export async function openTurn(
  write: LibraryWrite,
  requestId: string,
  { about, message }: Conversation,
): Promise<OpenTurn> {
  const { tx, userId, now } = write;
  const threadId = await openThread(write, about);
  const recent = await findRecentMessages(tx, userId, threadId, HISTORY_MESSAGES);
  const history = historyOf(recent);

  const failed = replyToRetry(recent, message);
  if (failed) {
    const failedRun = { userId, requestId: failed.requestId };
    const checkpoint = (await findRun(tx, failedRun))?.checkpoint;
    await updateRun(tx, failedRun, { checkpoint: null });
    await handOverMessages(write, threadId, { from: failed.requestId, to: requestId });
    const messageId = failed.id;
    await updateReply(
      write,
      { userId, requestId, messageId },
      { status: 'streaming', content: '', error: null },
    );
    return { messageId, history, checkpoint };
  }

  // Devices order a thread by time, and two servers' clocks need not agree.
  const last = recent.at(-1);
  const askedAt = Math.max(now.getTime(), last ? Date.parse(last.createdAt) + 1 : 0);
  const row = (at: number) => ({
    id: nanoid(),
    threadId,
    requestId,
    createdAt: new Date(at).toISOString(),
  });
  const reply = {
    ...row(askedAt + 1),
    role: 'assistant',
    content: '',
    status: 'streaming',
  } as const;
  await insertMessages(
    write,
    message === null
      ? [reply]
      : [{ ...row(askedAt), role: 'user', content: message, status: 'done' }, reply],
  );
  return { messageId: reply.id, history, checkpoint: null };
}
