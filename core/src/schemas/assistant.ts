import { z } from 'zod';
import { idSchema, textSchema } from './fields';
import { LIMITS } from './limits';
import { outlineItemSchema, sectionSchema } from './sermon';
import type { ErrorBody } from './thread';

const words = textSchema(LIMITS.message).trim();
const requiredWords = words.min(1, 'Write a few words.');

/** Names a request. Sending the same id again joins the first one, and counts once. */
export const requestIdSchema = z.object({ requestId: idSchema });

export const assistantRequestSchemas = {
  sermon: requestIdSchema.extend({ sermonId: idSchema, message: words.nullish() }),
  revise: requestIdSchema.extend({ sectionId: idSchema, instruction: requiredWords }),
  outline: requestIdSchema.extend({ sermonId: idSchema }),
  passage: requestIdSchema.extend({
    passageRef: textSchema(LIMITS.sourceText),
    question: requiredWords,
  }),
};

export type AssistantKind = keyof typeof assistantRequestSchemas;
export type AssistantRequest<Kind extends AssistantKind> = z.infer<
  (typeof assistantRequestSchemas)[Kind]
>;

export const draftResultSchema = z.object({
  sections: z.array(sectionSchema),
  outline: z.array(outlineItemSchema),
});
/** One section as it would be if accepted, with the body that it was written from. */
const proposalSchema = draftResultSchema.extend({ baseBody: z.string() });
const answerSchema = z.object({ answer: z.string() });

export interface AssistantResults {
  sermon: z.infer<typeof draftResultSchema>;
  revise: z.infer<typeof proposalSchema>;
  outline: z.infer<typeof draftResultSchema>;
  passage: z.infer<typeof answerSchema>;
}
export type AssistantResult = AssistantResults[AssistantKind];

export const assistantResultSchemas: {
  [Kind in AssistantKind]: z.ZodType<AssistantResults[Kind]>;
} = {
  sermon: draftResultSchema,
  revise: proposalSchema,
  outline: draftResultSchema,
  passage: answerSchema,
};

const progressSchema = z.object({ written: z.int(), total: z.int() });
export type Progress = z.infer<typeof progressSchema>;

export const deltaSchema = z.object({
  /** Prose to add to the reply. A heartbeat has none. */
  text: z.string(),
  /** A higher number than before means: clear the reply, then add this text. */
  attempt: z.int().optional(),
  progress: progressSchema.optional(),
});
export type Delta = z.infer<typeof deltaSchema>;

/** Every stream closes with exactly one of these. */
export type Ending = { event: 'done'; data: AssistantResult } | { event: 'error'; data: ErrorBody };
export type AssistantEvent = { event: 'delta'; data: Delta } | Ending;

export const HEARTBEAT_MS = 15_000;

/** The error codes that the app acts on, beyond showing their message. */
export const ASSISTANT_CODES = { dailyLimit: 'daily_limit', stopped: 'stopped' } as const;
