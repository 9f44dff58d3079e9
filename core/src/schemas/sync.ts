import { z } from 'zod';
import { idSchema, timeSchema } from './fields';
import { LIMITS } from './limits';
import { sermonDocSchema } from './sermon';
import { threadDocSchema } from './thread';
import { usageSchema, userSchema } from './user';

/**
 * - `conflict`: another device had changed the same text; the loser is in history.
 * - `deleted`: the sermon was deleted elsewhere, and stays deleted.
 * - `rejected`: the change breaks a rule, and nothing was written.
 */
export const OUTCOMES = ['applied', 'conflict', 'deleted', 'rejected'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const syncRequestSchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}(:\d{1,15})?$/, 'Send the cursor from the last answer.')
    .nullable(),
  // Each is checked on its own later, so that one bad change blocks no other.
  changes: z.array(z.unknown()).max(LIMITS.changesPerSync),
  /** The device's clock at sending, from which the server corrects the times of its changes. */
  sentAt: timeSchema.optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const changeResultSchema = z.object({
  id: idSchema.nullable(),
  outcome: z.enum(OUTCOMES),
  message: z.string().optional(),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const syncResponseSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  results: z.array(changeResultSchema),
  /** Sermons and threads that changed, each with only those of its rows that did. */
  sermons: z.array(sermonDocSchema),
  threads: z.array(threadDocSchema),
  purgedSermonIds: z.array(idSchema),
  user: userSchema,
  usage: usageSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
