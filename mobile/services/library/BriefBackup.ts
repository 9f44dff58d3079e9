import { briefSchema, type Brief } from '@tertius/core/schemas';
import { z } from 'zod';
import { readJson } from '@/services/storage/readJson';
import type { KeyValueStore } from '@/services/storage/types';

const KEY = 'briefBackup';

/** The form's text fields may be empty or over their limits until it is submitted. */
const unvalidatedBriefSchema = briefSchema.extend({
  sourceText: z.string(),
  audienceNote: z.string().nullish(),
  notes: z.string().nullish(),
});

/** The unsubmitted values of the New Sermon form. They stay on this device and never sync. */
export class BriefBackup {
  constructor(private readonly store: KeyValueStore) {}

  read(): Brief | undefined {
    return readJson(unvalidatedBriefSchema, this.store.getString(KEY) ?? '');
  }

  write(brief: Brief): void {
    try {
      this.store.set(KEY, JSON.stringify(brief));
    } catch {
      // The form still holds the values, and reports the storage failure when it is submitted.
    }
  }

  clear(): void {
    this.store.remove(KEY);
  }
}
