import { changeSchema } from '@tertius/core/schemas';
import { applyChange, isSermonChange } from '@tertius/core/sync';
import { overlayUser } from '@/services/library/overlay';

/** POST /sync for one account, in memory. Tests may change `sermons`, `threads` and `usage`. */
export function createMemorySync(user) {
  const server = {
    user,
    sermons: new Map(),
    threads: new Map(),
    changes: [],
    usage: { day: '2027-01-03', aiRequests: 0, resetsAt: '2999-01-01T00:00:00.000Z' },

    apply(sent) {
      const change = changeSchema.parse({ id: 'seed', at: new Date().toISOString(), ...sent });
      server.changes.push(change);
      server.user = overlayUser(server.user, [change]);
      if (!isSermonChange(change)) return { id: change.id, outcome: 'applied' };
      const stored = server.sermons.get(change.sermonId) ?? null;
      const { doc, outcome } = applyChange(stored, change, { userId: user.id, now: change.at });
      if (doc) server.sermons.set(change.sermonId, doc);
      return { id: change.id, outcome };
    },

    sync: ({ changes }) => ({
      results: changes.map(server.apply),
      cursor: '1:1',
      more: false,
      sermons: [...server.sermons.values()],
      threads: [...server.threads.values()],
      purgedSermonIds: [],
      user: server.user,
      usage: server.usage,
    }),
  };
  return server;
}
