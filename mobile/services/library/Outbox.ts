import {
  changeSchema,
  LIMITS,
  type Change,
  type ChangeOf,
  type Version,
} from '@tertius/core/schemas';
import { continuesTyping } from '@tertius/core/sync';
import { fingerprint } from '@tertius/core/text';
import { Shelf } from '@/services/storage/Shelf';
import type { KeyValueStore } from '@/services/storage/types';

const BATCH_CHARACTERS = 500_000;
const SENT_THROUGH = 'sentThrough';

type Write = ChangeOf<'section.write'>;

const numberOf = (name = '0') => parseInt(name, 10);
const isTyping = (change: Change): change is Write =>
  change.type === 'section.write' && change.source === 'hand';
const versionOf = ({ body, at }: Write): Version => ({
  body,
  writtenBy: 'preacher',
  updatedAt: at,
});

function continues(earlier: Write, later: Write): boolean {
  return (
    earlier.sectionId === later.sectionId &&
    later.base === fingerprint(earlier.body) &&
    continuesTyping(versionOf(earlier), versionOf(later))
  );
}

/** The changes that the server has not yet acknowledged, in the order that they were made. */
export class Outbox {
  private readonly shelf: Shelf<Change>;

  constructor(private readonly store: KeyValueStore) {
    this.shelf = new Shelf(store, 'change:', changeSchema);
  }

  all(): Change[] {
    return this.shelf.entries().map(([, change]) => change);
  }

  add(change: Change): void {
    const [lastName, last] = this.shelf.entries().at(-1) ?? [];
    const sentThrough = numberOf(this.store.getString(SENT_THROUGH));
    const number = Math.max(numberOf(lastName), sentThrough) + 1;
    const name = `${String(number).padStart(12, '0')}:${change.id}`;

    // A run of typing is one change, or an hour offline would fill the store. One that has been
    // sent may already be on the server, so it stays as it is.
    const unsent = numberOf(lastName) > sentThrough;
    if (
      lastName &&
      last &&
      unsent &&
      isTyping(last) &&
      isTyping(change) &&
      continues(last, change)
    ) {
      this.shelf.put(name, { ...change, base: last.base });
      this.shelf.remove(lastName);
    } else {
      this.shelf.put(name, change);
    }
  }

  /** The next request's changes, which count as sent from now on. */
  take(isAnswered: (change: Change) => boolean): Change[] {
    const batch: Change[] = [];
    let size = 0;
    let through = 0;
    for (const [name, change] of this.shelf.entries()) {
      if (isAnswered(change)) continue;
      size += JSON.stringify(change).length;
      if (batch.length === LIMITS.changesPerSync || (batch.length > 0 && size > BATCH_CHARACTERS))
        break;
      batch.push(change);
      through = numberOf(name);
    }
    this.markSentThrough(through);
    return batch;
  }

  remove(isAnswered: (change: Change) => boolean): void {
    for (const [name, change] of this.shelf.entries())
      if (isAnswered(change)) this.shelf.remove(name);
  }

  private markSentThrough(entryNumber: number): void {
    if (entryNumber <= numberOf(this.store.getString(SENT_THROUGH))) return;
    try {
      this.store.set(SENT_THROUGH, String(entryNumber));
    } catch {
      // A full store must not block the upload that empties it. Without the mark, `add` may merge
      // a sent change into a new one, which at worst causes a false conflict notice.
    }
  }
}
