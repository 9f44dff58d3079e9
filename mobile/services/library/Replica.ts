import {
  sermonDocSchema,
  sermonSummarySchema,
  threadDocSchema,
  usageSchema,
  userSchema,
  type ChatThread,
  type SyncResponse,
  type ThreadSubject,
} from '@tertius/core/schemas';
import { mergeSermonRows, mergeThreadRows } from '@tertius/core/sync';
import { z } from 'zod';
import { readJson } from '@/services/storage/readJson';
import type { RowStore, RowWrite } from '@/services/storage/types';
import { historyKey, type RecentVersions } from './RecentVersions';

const CURSOR = 'cursor';
const accountSchema = z.object({ user: userSchema, usage: usageSchema });

const threadKey = (subject: Partial<Pick<ChatThread, 'sermonId' | 'passageRef'>>) =>
  `thread:${subject.sermonId ?? subject.passageRef ?? ''}`;

/** The device's copy of the server's rows. Each sermon has its own key, so a save touches one. */
export class Replica {
  constructor(
    private readonly rows: RowStore,
    private readonly versions: RecentVersions,
  ) {}

  cursor() {
    return this.rows.get(CURSOR);
  }

  account() {
    return this.read('account', accountSchema);
  }

  sermon(id: string) {
    return this.read(`sermon:${id}`, sermonDocSchema);
  }

  summaries() {
    return this.readAll('summary:', sermonSummarySchema);
  }

  thread(subject: ThreadSubject | ChatThread) {
    return this.read(threadKey(subject), threadDocSchema);
  }

  passageThreads() {
    return this.readAll('passage:', threadDocSchema.shape.thread);
  }

  /** Stores a page that was pulled from `cursor`, unless the cursor has moved on meanwhile. */
  async absorb(cursor: string | undefined, page: SyncResponse): Promise<boolean> {
    const writes: RowWrite[] = [];
    const put = (key: string, value: unknown) => writes.push([key, JSON.stringify(value)]);
    put('account', { user: page.user, usage: page.usage });
    await Promise.all([
      ...page.sermons.map(async (pulled) => {
        const { id } = pulled.sermon;
        const stored = await this.sermon(id);
        if (stored) await this.versions.keepOverwritten(stored.sections, pulled.sections);
        put(`sermon:${id}`, mergeSermonRows(stored, pulled));
        put(`summary:${id}`, sermonSummarySchema.parse(pulled.sermon));
      }),
      ...page.threads.map(async (pulled) => {
        const { thread } = pulled;
        put(threadKey(thread), mergeThreadRows(await this.thread(thread), pulled));
        if (thread.passageRef) put(`passage:${thread.passageRef}`, thread);
      }),
    ]);
    for (const id of page.purgedSermonIds) {
      const keys = [`summary:${id}`, `sermon:${id}`, threadKey({ sermonId: id }), historyKey(id)];
      for (const key of keys) writes.push([key, undefined]);
    }
    // Last, so that a phone which dies part of the way pulls this page again.
    writes.push([CURSOR, page.cursor]);
    return this.rows.commit(writes, [CURSOR, cursor]);
  }

  private async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await this.rows.get(key);
    if (text === undefined) return null;
    const [value] = await this.parse([[key, text]], schema);
    return value ?? null;
  }

  private async readAll<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
    return this.parse(await this.rows.list(prefix), schema);
  }

  private async parse<Value>(
    entries: [string, string][],
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    const values: Value[] = [];
    for (const [key, text] of entries) {
      const value = readJson(schema, text);
      if (value === undefined) await this.setAside(key, text);
      else values.push(value);
    }
    return values;
  }

  /** Keeps a damaged value out of the way, and drops the cursor so that the next sync replaces it. */
  private async setAside(key: string, text: string): Promise<void> {
    await this.rows.commit([
      [CURSOR, undefined],
      [`damaged:${key}`, text],
      [key, undefined],
    ]);
  }
}
