import { isRetry, turnsOf, type TurnOf } from '@tertius/core/conversation';
import type { ChatMessage } from '@tertius/core/schemas';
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

export interface OpenTurn {
  messageId: string | null;
  history: Turn[];
  checkpoint: unknown;
}

/** Only turns that stand. A stopped, failed or undone instruction must not steer later ones. */
function historyOf(turns: TurnOf<Pick<ChatMessage, 'status' | 'undo' | 'content'>>[]): Turn[] {
  return turns
    .filter(({ status, undo }) => status === 'done' && undo !== 'undone')
    .flatMap(({ words, content }) => {
      const reply: Turn = { role: 'assistant', content };
      return words === null ? [reply] : [{ role: 'user', content: words }, reply];
    });
}

/** Adds the preacher's message and an empty reply. A Retry reuses both, and the work saved. */
export async function openTurn(
  write: LibraryWrite,
  requestId: string,
  { about, message }: Conversation,
): Promise<OpenTurn> {
  const { tx, userId, now } = write;
  const threadId = await openThread(write, about);
  const turns = turnsOf(await findRecentMessages(tx, userId, threadId, HISTORY_MESSAGES));
  const history = historyOf(turns);
  const last = turns.at(-1);

  if (last && isRetry(last, message)) {
    const failedRun = { userId, requestId: last.requestId };
    const checkpoint = (await findRun(tx, failedRun))?.checkpoint;
    await updateRun(tx, failedRun, { checkpoint: null });
    await handOverMessages(write, threadId, { from: last.requestId, to: requestId });
    const messageId = last.id;
    await updateReply(
      write,
      { userId, requestId, messageId },
      { status: 'streaming', content: '', error: null },
    );
    return { messageId, history, checkpoint };
  }

  // Devices order a thread by time, and two servers' clocks need not agree.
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
