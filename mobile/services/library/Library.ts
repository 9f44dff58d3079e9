import type { QueryClient, QueryKey } from '@tanstack/react-query';
import {
  changeSchema,
  type NewChange,
  type SermonChange,
  type SermonDoc,
  type Version,
} from '@tertius/core/schemas';
import { continuesTyping, isSermonChange } from '@tertius/core/sync';
import { queryKeys } from '@/lib/queryKeys';
import type { DeviceStore } from './DeviceStore';
import { exchange, type Connection } from './exchange';
import type { Notice } from './notices';
import { tryChange } from './overlay';
import { keysOf, keysOfPage, refresh } from './refresh';

export interface LibraryParts extends Connection {
  device: DeviceStore;
  queries: QueryClient;
  newId: () => string;
}

export interface SyncStatus {
  /** How many changes the server has yet to acknowledge. */
  waiting: number;
  syncedAt: string | null;
  notices: Notice[];
  /** Whether the device's storage refused the last save or sync. */
  storageFailed: boolean;
  /** Whether the last sync failed, for any reason. */
  failed: boolean;
}

/** One account's library as screens use it: write a change, sync, and keep the queries true. */
export class Library {
  private readonly savers = new Set<() => void>();
  private readonly editListeners = new Set<() => void>();
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private storageFailed = false;
  private failed = false;
  private closed = false;

  constructor(private readonly parts: LibraryParts) {}

  get device(): DeviceStore {
    return this.parts.device;
  }

  /** Saves a change on the device before it returns. It throws if the change is refused or not saved. */
  apply(input: NewChange): void {
    const { device, queries, newId, now } = this.parts;
    this.assertOpen();
    const change = changeSchema.parse({ ...input, id: newId(), at: now().toISOString() });
    const show = isSermonChange(change) ? this.preview(change) : null;
    try {
      device.outbox.add(change);
      this.storageFailed = false;
    } catch (error) {
      this.storageFailed = true;
      throw error;
    } finally {
      queries.setQueryData(queryKeys.syncStatus, this.status());
    }
    void refresh(this.parts.queries, show ? show() : keysOf(change));
    for (const listener of this.editListeners) listener();
  }

  /** Resolves once an exchange that began after this call has ended and the screens have its rows. */
  sync(): Promise<void> {
    this.next ??= this.running
      .catch(() => undefined)
      .then(() => {
        this.next = null;
        this.running = this.runExchange();
        return this.running;
      });
    return this.next;
  }

  /** Makes every open text field save what has been typed. */
  flush(): void {
    for (const save of this.savers) save();
  }

  onFlush(save: () => void): () => void {
    return subscribe(this.savers, save);
  }

  onEdit(listener: () => void): () => void {
    return subscribe(this.editListeners, listener);
  }

  readSermon(id: string): Promise<SermonDoc | null> {
    return this.device.sermon(id);
  }

  recentVersions(sermonId: string, sectionId: string): Promise<Version[]> {
    return this.device.versions.of(sermonId, sectionId);
  }

  status(): SyncStatus {
    const { device, storageFailed, failed } = this;
    const notices = device.notices.entries().map(([, notice]) => notice);
    return {
      waiting: device.outbox.all().length,
      syncedAt: device.syncedAt(),
      notices,
      storageFailed,
      failed,
    };
  }

  dismiss(notice: Notice): void {
    this.device.notices.remove(notice.id);
    void refresh(this.parts.queries, [queryKeys.syncStatus]);
  }

  /** After this nothing more is written, not even the answer to a request already sent. */
  close(): void {
    this.closed = true;
  }

  private assertOpen(): void {
    if (this.closed) throw new Error('This account is signed out.');
  }

  /** Tries a change on the open sermon, and returns the step that shows it without reading storage. */
  private preview(change: SermonChange): (() => QueryKey[]) | null {
    const { device, queries } = this.parts;
    const queryKey = queryKeys.sermon(change.sermonId);
    const before = queries.getQueryData<SermonDoc | null>(queryKey);
    if (!before) return null;
    const { doc, outcome, message } = tryChange(before, change, device.user.id);
    const state = queries.getQueryState(queryKey);
    const isCurrent = state?.fetchStatus === 'idle' && !state.isInvalidated;
    // A field saves as its section disappears. Queued, its text comes back in a notice.
    if (isCurrent && outcome === 'rejected' && change.type !== 'section.write')
      throw new Error(message);

    return () => {
      for (const old of before.sections) {
        const next = doc?.sections.find(({ id }) => id === old.id);
        const replaced =
          next && next.body !== old.body && old.body.trim() !== '' && !continuesTyping(old, next);
        // The outbox takes the same text to the server's history, so a failure here loses nothing.
        if (replaced) device.versions.keep(old).catch(() => undefined);
      }
      queries.setQueryData(queryKey, doc);
      return isCurrent ? [queryKeys.sermons] : keysOf(change);
    };
  }

  private async runExchange(): Promise<void> {
    const { device, now } = this.parts;
    const refreshes: Promise<void>[] = [];
    let sendFailure: unknown;
    const send: Connection['send'] = async (request) => {
      try {
        const page = await this.parts.send(request);
        this.assertOpen();
        return page;
      } catch (error) {
        sendFailure = error;
        throw error;
      }
    };

    this.assertOpen();
    try {
      await exchange(device, { send, now }, (page, settled) => {
        refreshes.push(
          refresh(this.parts.queries, [...keysOfPage(page), ...settled.flatMap(keysOf)]),
        );
      });
      this.storageFailed = this.failed = false;
    } catch (error) {
      this.failed = true;
      if (error !== sendFailure) this.storageFailed = true;
      throw error;
    } finally {
      await Promise.all([...refreshes, refresh(this.parts.queries, [queryKeys.syncStatus])]);
    }
  }
}

function subscribe(listeners: Set<() => void>, listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
