import { idSchema, versionSchema, type Section, type Version } from '@tertius/core/schemas';
import { continuesTyping } from '@tertius/core/sync';
import { z } from 'zod';
import { readJson } from '@/services/storage/readJson';
import type { RowStore } from '@/services/storage/types';

const KEPT_PER_SERMON = 60;
const historySchema = z.array(versionSchema.extend({ id: idSchema }));

export const historyKey = (sermonId: string) => `history:${sermonId}`;

/** The texts that were last replaced on this device, for undoing offline. */
export class RecentVersions {
  constructor(private readonly rows: RowStore) {}

  async of(sermonId: string, sectionId: string): Promise<Version[]> {
    const kept = readJson(historySchema, (await this.rows.get(historyKey(sermonId))) ?? '') ?? [];
    return kept.filter(({ id }) => id === sectionId);
  }

  async keep(section: Section): Promise<void> {
    const { id, sermonId, body, writtenBy, updatedAt } = section;
    const key = historyKey(sermonId);
    const stored = await this.rows.get(key);
    const others = (readJson(historySchema, stored ?? '') ?? []).filter(
      (old) => old.id !== id || old.body !== body,
    );
    const next = [{ id, body, writtenBy, updatedAt }, ...others].slice(0, KEPT_PER_SERMON);
    const written = await this.rows.commit([[key, JSON.stringify(next)]], [key, stored]);
    if (!written) await this.keep(section);
  }

  /**
   * Keeps each body in `stored` that `pulled` overwrites, if it is hand-written or the newer of the
   * two. A server that was restored from a backup may have no copy of it.
   */
  async keepOverwritten(stored: Section[], pulled: Section[]): Promise<void> {
    for (const section of stored) {
      const next = pulled.find(({ id }) => id === section.id);
      if (!next || next.body === section.body || section.body.trim() === '') continue;
      const isRolledBack = next.updatedAt < section.updatedAt;
      if (isRolledBack || (section.writtenBy === 'preacher' && !continuesTyping(section, next)))
        await this.keep(section);
    }
  }
}
