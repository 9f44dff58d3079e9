import { outlineContentSchema } from '@tertius/core/schemas';
import { fingerprint } from '@tertius/core/text';
import { z } from 'zod';
import type { Run, SermonInput } from '../types';
import { keyedSections } from './plan';

const writtenSchema = z.object({
  body: z.string(),
  outline: outlineContentSchema,
  /** Words written for each word asked for, in the latest call for this section. */
  yield: z.number(),
});
export type Written = z.infer<typeof writtenSchema>;

const savedSchema = z.object({
  basis: z.string(),
  plan: z.unknown(),
  written: z.record(z.string(), writtenSchema),
});

export type Checkpoint = ReturnType<typeof openCheckpoint>;

/** Keeps the plan and each finished section, so that a Retry writes only what is missing. */
export function openCheckpoint(run: Run, { doc, message, voice }: SermonInput) {
  const { sourceText, occasion, targetLengthMin, audienceNote, notes } = doc.sermon;
  const brief = [sourceText, occasion, targetLengthMin, audienceNote, notes];
  const basis = fingerprint(JSON.stringify([brief, keyedSections(doc), message ?? '', voice]));
  const saved = savedSchema.safeParse(run.checkpoint).data;
  let state: z.infer<typeof savedSchema> =
    saved?.basis === basis ? saved : { basis, plan: null, written: {} };

  return {
    async plan<Reply>(schema: z.ZodType<Reply>, make: () => Promise<Reply>): Promise<Reply> {
      const kept = schema.safeParse(state.plan);
      if (kept.success) return kept.data;
      const plan = await make();
      state = { basis, plan, written: {} };
      await run.saveCheckpoint?.(state);
      return plan;
    },

    written: (key: string) => state.written[key],

    async keep(key: string, section: Written) {
      state = { ...state, written: { ...state.written, [key]: section } };
      await run.saveCheckpoint?.(state);
    },
  };
}
