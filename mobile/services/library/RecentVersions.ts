import { idSchema, versionSchema, type Section, type Version } from '@tertius/core/schemas';
import { z } from 'zod';
import { readJson } from '@/services/storage/readJson';
import type { RowStore } from '@/services/storage/types';

const KEPT_PER_SERMON = 60;
const historySchema = z.array(versionSchema.extend({ id: idSchema }));

export const historyKey = (sermonId: string) => `history:${sermonId}`;

/** The texts that were last replaced on this device, for undoing offline. The server has them all. */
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
}
