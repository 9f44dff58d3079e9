import {
  sermonSummarySchema,
  type Change,
  type SermonDoc,
  type SermonSummary,
  type ThreadDoc,
  type ThreadSubject,
  type Usage,
  type User,
} from '@tertius/core/schemas';
import { isSermonChange } from '@tertius/core/sync';
import { Shelf } from '@/services/storage/Shelf';
import type { AccountStorage } from '@/services/storage/types';
import { BriefBackup } from './BriefBackup';
import { noticeSchema, type Notice } from './notices';
import { Outbox } from './Outbox';
import { changesTo, overlaySermon, overlayThread, overlayUser } from './overlay';
import { RecentVersions } from './RecentVersions';
import { Replica } from './Replica';

const SYNCED_AT = 'syncedAt';

export interface Account {
  user: User;
  /** Null until the first sync. */
  usage: Usage | null;
}

/** All that a device holds for one account, and the views of it that screens show. */
export class DeviceStore {
  readonly outbox: Outbox;
  readonly replica: Replica;
  readonly versions: RecentVersions;
  readonly notices: Shelf<Notice>;
  readonly briefBackup: BriefBackup;

  constructor(
    private readonly storage: Omit<AccountStorage, 'watch'>,
    readonly user: User,
  ) {
    this.outbox = new Outbox(storage.values);
    this.versions = new RecentVersions(storage.rows);
    this.replica = new Replica(storage.rows, this.versions);
    this.notices = new Shelf(storage.values, 'notice:', noticeSchema);
    this.briefBackup = new BriefBackup(storage.values);
  }

  syncedAt(): string | null {
    return this.storage.values.getString(SYNCED_AT) ?? null;
  }

  markSynced(at: Date): void {
    this.storage.values.set(SYNCED_AT, at.toISOString());
  }

  async sermon(id: string): Promise<SermonDoc | null> {
    const [stored, queued] = await this.withQueued(() => this.replica.sermon(id));
    return overlaySermon(stored, changesTo(id, queued), this.user.id);
  }

  /** Newest first, archived and deleted ones too. */
  async sermons(): Promise<SermonSummary[]> {
    const [stored, queued] = await this.withQueued(() => this.replica.summaries());
    const byId = new Map(stored.map((sermon) => [sermon.id, sermon]));
    for (const id of new Set(queued.filter(isSermonChange).map((change) => change.sermonId))) {
      const doc = await this.sermon(id);
      if (doc) byId.set(id, sermonSummarySchema.parse(doc.sermon));
    }
    return [...byId.values()].sort(
      (a, b) => Number(b.updatedAt > a.updatedAt) - Number(b.updatedAt < a.updatedAt),
    );
  }

  async thread(subject: ThreadSubject): Promise<ThreadDoc | null> {
    const [stored, queued] = await this.withQueued(() => this.replica.thread(subject));
    return stored && overlayThread(stored, queued);
  }

  async account(): Promise<Account> {
    const [stored, queued] = await this.withQueued(() => this.replica.account());
    return { user: overlayUser(stored?.user ?? this.user, queued), usage: stored?.usage ?? null };
  }

  /**
   * Reads rows and the outbox as a matching pair. A change acknowledged during the read might be
   * in neither, which would show old text for a moment, so then it reads again.
   */
  private async withQueued<Rows>(read: () => Promise<Rows>): Promise<[Rows, Change[]]> {
    const before = this.outbox.all();
    const rows = await read();
    const after = this.outbox.all();
    const stillQueued = new Set(after);
    return before.every((change) => stillQueued.has(change))
      ? [rows, after]
      : this.withQueued(read);
  }
}
