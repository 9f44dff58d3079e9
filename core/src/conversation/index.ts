import type { ChatMessage } from '../schemas';

type Said = Pick<ChatMessage, 'requestId' | 'role' | 'status' | 'content'>;

/** A reply, with the words that it answers. A first draft answers none. */
export type TurnOf<Message> = Message & { words: string | null };

export function turnsOf<Message extends Said>(messages: Message[]): TurnOf<Message>[] {
  const asked = new Map(
    messages
      .filter(({ role }) => role === 'user')
      .map(({ requestId, content }) => [requestId, content]),
  );
  return messages
    .filter(({ role }) => role === 'assistant')
    .map((reply) => ({ ...reply, words: asked.get(reply.requestId) ?? null }));
}

/** Sending the words of a failed last turn again takes that turn's place. */
export function isRetry(
  last: TurnOf<Pick<Said, 'status'>> | undefined,
  words: string | null,
): boolean {
  return last?.status === 'failed' && last.words === words;
}
