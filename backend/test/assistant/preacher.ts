import { randomUUID } from 'node:crypto';
import { sermonDocSchema, syncResponseSchema } from '@tertius/core/schemas';
import { pushChanges, seedSermon, type SermonOptions } from '../../../test/support/sermons';
import { caller, signUp, type Account } from '../support/client';
import { ask, openStream } from '../support/events';

/** An account's view of one server process. */
export function preacherAt(url: string, signedIn: Account) {
  const account = { ...signedIn, call: caller(url, signedIn.token) };
  const pull = async () =>
    syncResponseSchema.parse(
      (await account.call('POST', '/sync', { cursor: null, changes: [] })).body,
    );
  return {
    ...account,
    ask: (kind: string, body: object) => ask(url, account.token, kind, body),
    open: (kind: string, body: object) => openStream(url, account.token, kind, body),
    stop: (requestId: string) => account.call('POST', '/ai/stop', { requestId }),
    undo: (requestId: string) => account.call('POST', '/ai/undo', { requestId }),
    push: (...changes: Parameters<typeof pushChanges>[1]) => pushChanges(account, changes),
    pull,
    messages: async () => (await pull()).threads.flatMap(({ messages }) => messages),
    requestsToday: async () => (await pull()).usage.aiRequests,
    sermon: async (id: string) =>
      sermonDocSchema.parse((await account.call('GET', `/sermons/${id}`)).body),
    readySermon: (options?: SermonOptions) =>
      seedSermon(account, { targetLengthMin: 15, ...options }),
    async newSermon(brief: object = {}) {
      const id = randomUUID();
      const defaults = {
        sourceType: 'passage',
        sourceText: 'John 3:16',
        occasion: 'funeral',
        targetLengthMin: 15,
      };
      await account.call('POST', '/sermons', { id, ...defaults, ...brief });
      return id;
    },
  };
}

export async function newPreacher(
  { url }: { url: string },
  details?: Parameters<typeof signUp>[1],
) {
  return preacherAt(url, await signUp(url, details));
}
