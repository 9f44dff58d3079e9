import { z } from 'zod';
import { idSchema, textSchema, timeSchema } from './fields';
import { LIMITS } from './limits';

export const preachingSchema = z.object({
  convictions: textSchema(LIMITS.preachingNote),
  style: textSchema(LIMITS.preachingNote),
  sampleSermonIds: z.array(idSchema).max(LIMITS.sampleSermons),
});
export type Preaching = z.infer<typeof preachingSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable(),
  defaultLengthMin: z.int(),
  timeZone: z.string(),
  // Without the input limits of `preachingSchema`, which a newer server may raise.
  preaching: z.object({
    convictions: z.string(),
    style: z.string(),
    sampleSermonIds: z.array(idSchema),
  }),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const usageSchema = z.object({
  day: z.iso.date(),
  aiRequests: z.int(),
  resetsAt: timeSchema,
});
export type Usage = z.infer<typeof usageSchema>;
