import type { Change, Outcome, SyncRequest, SyncResponse } from '@tertius/core/schemas';
import { isSermonChange } from '@tertius/core/sync';
import type { DeviceStore } from './DeviceStore';
import { noticesFor } from './notices';
import { changesTo } from './overlay';

export interface Connection {
  /** Rejects unless the answer is well formed, so that a Wi-Fi portal's page acknowledges nothing. */
  send: (request: SyncRequest) => Promise<SyncResponse>;
  now: () => Date;
}

/** Runs before a page is stored, while a sermon that the page purges can still be read. */
async function keepNotices(device: DeviceStore, page: SyncResponse): Promise<void> {
  const troubled = page.results.filter(({ outcome }) => outcome !== 'applied');
  const outcomes = new Map(troubled.map(({ id, outcome }) => [id, outcome]));
  const queued = device.outbox.all().filter(isSermonChange);
  for (const { id, sermonId } of queued)
    if (page.purgedSermonIds.includes(sermonId)) outcomes.set(id, 'deleted');
  const outcomeOf = (change: Change): Outcome | undefined => outcomes.get(change.id);

  for (const sermonId of new Set(queued.filter(outcomeOf).map((change) => change.sermonId))) {
    const shown = await device.sermon(sermonId);
    const known = device.notices.entries().map(([id]) => id);
    for (const notice of noticesFor({
      shown,
      changes: changesTo(sermonId, queued),
      outcomeOf,
      userId: device.user.id,
    })) {
      if (!known.includes(notice.id)) device.notices.put(notice.id, notice);
    }
  }
}

/** Pushes the outbox and pulls pages until both are exhausted. `onPage` hears of each stored page. */
export async function exchange(
  device: DeviceStore,
  connection: Connection,
  onPage: (page: SyncResponse, settled: Change[]) => void,
): Promise<void> {
  const answered = new Set<string | null>();
  const isAnswered = (change: Change) => answered.has(change.id);

  for (;;) {
    const cursor = await device.replica.cursor();
    const changes = device.outbox.take(isAnswered);
    const page = await connection.send({
      cursor: cursor ?? null,
      changes,
      sentAt: connection.now().toISOString(),
    });
    for (const { id } of page.results) answered.add(id);
    if (!changes.every(isAnswered)) throw new Error('The server left a change unanswered.');

    await keepNotices(device, page);
    if (!(await device.replica.absorb(cursor, page))) continue;
    if (page.more) {
      onPage(page, []);
      continue;
    }

    // Only the last page is sure to hold what the changes did, so they stay queued until now.
    const settled = device.outbox.all().filter(isAnswered);
    device.outbox.remove(isAnswered);
    // Before `markSynced`, which throws on a full store: this page is not pulled again.
    onPage(page, settled);
    device.markSynced(connection.now());
    if (device.outbox.all().length === 0) return;
  }
}
