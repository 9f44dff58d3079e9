import { randomUUID } from 'node:crypto';
import { syncResponseSchema, type NewChange, type SyncRequest } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { fingerprint } from '@tertius/core/text';
import type { Account } from '../../../backend/test/support/client';
import { queryKeys } from '../../../mobile/lib/queryKeys';
import { DeviceStore } from '../../../mobile/services/library/DeviceStore';
import { Library } from '../../../mobile/services/library/Library';
import { createQueries } from '../../../mobile/services/library/queries';
import { keyValueRows } from '../../../mobile/services/storage/keyValueRows';

export const NETWORKS = ['good', 'losesRequest', 'losesAnswer', 'repeats', 'portal'] as const;
export type Network = (typeof NETWORKS)[number];

function memoryStore() {
  const values = new Map<string, string>();
  const store = {
    values,
    full: false,
    getString: (key: string) => values.get(key),
    set(key: string, value: string) {
      if (store.full) throw new Error('The disk is full.');
      values.set(key, value);
    },
    remove: (key: string) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
  return store;
}

/** The app's real library code, on storage in memory and a network that can be made to fail. */
export function createPhone(account: Account, { now = () => new Date(), skewMs = 0 } = {}) {
  const disk = { values: memoryStore(), rows: memoryStore() };
  const requests: SyncRequest[] = [];
  let network: Network = 'good';
  let beforeAnswer: (() => unknown) | undefined;

  async function send(request: SyncRequest) {
    requests.push(request);
    if (network === 'losesRequest') throw new Error('No connection.');
    if (network === 'portal') return syncResponseSchema.parse('<html>Accept our terms</html>');
    if (network === 'repeats') await account.call('POST', '/sync', request);
    const { body } = await account.call('POST', '/sync', request);
    if (network === 'losesAnswer') throw new Error('No connection.');
    const interruption = beforeAnswer;
    beforeAnswer = undefined;
    await interruption?.();
    return syncResponseSchema.parse(body);
  }

  function launch() {
    const queries = createQueries();
    const device = new DeviceStore(
      { values: disk.values, rows: keyValueRows(disk.rows) },
      account.user,
    );
    const clock = () => new Date(now().getTime() + skewMs);
    return {
      queries,
      library: new Library({ device, queries, send, newId: randomUUID, now: clock }),
    };
  }

  const phone = {
    ...launch(),
    disk,
    requests,
    restart: () => void Object.assign(phone, launch()),
    apply: (change: NewChange) => phone.library.apply(change),

    /** A sync over a failing network must itself fail. `meanwhile` runs before the answer arrives. */
    async sync(over: Network = 'good', meanwhile?: () => unknown) {
      network = over;
      beforeAnswer = meanwhile;
      if (over === 'good' || over === 'repeats') return phone.library.sync();
      const failed = await phone.library.sync().then(
        () => false,
        () => true,
      );
      if (!failed) throw new Error(`Sync succeeded over a network that ${over}.`);
    },

    /** The sermon as its screen shows it. */
    open: (id: string) =>
      phone.queries.fetchQuery({
        queryKey: queryKeys.sermon(id),
        queryFn: () => phone.library.readSermon(id),
      }),

    async sections(sermonId: string) {
      const doc = await phone.open(sermonId);
      return doc ? liveSections(doc) : [];
    },

    async type(sermonId: string, sectionId: string, body: string) {
      const shown = (await phone.sections(sermonId)).find(({ id }) => id === sectionId);
      phone.apply({
        type: 'section.write',
        sermonId,
        sectionId,
        body,
        base: fingerprint(shown?.body ?? ''),
        source: 'hand',
      });
    },
  };
  return phone;
}
