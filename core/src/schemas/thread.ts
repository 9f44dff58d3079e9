import { z } from 'zod';
import { idSchema, timeSchema } from './fields';

export const THREAD_KINDS = ['sermon', 'passage'] as const;
export const ROLES = ['user', 'assistant'] as const;
export const MESSAGE_STATUSES = ['sending', 'streaming', 'done', 'failed', 'stopped'] as const;
export const UNDO_STATES = ['available', 'undone'] as const;

/** Verses within one chapter. */
export interface PassageRef {
  book: string;
  chapter: number;
  verseStart: number;
  verseEnd: number;
  translation: 'KJV';
}

export const errorSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorSchema>;

const threadSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(THREAD_KINDS),
  sermonId: idSchema.nullable(),
  passageRef: z.string().nullable(),
});
export type ChatThread = z.infer<typeof threadSchema>;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  requestId: idSchema,
  role: z.enum(ROLES).catch('assistant'),
  content: z.string(),
  /** A finished sermon reply without the sections that it wrote. */
  summary: z.string().nullish(),
  status: z.enum(MESSAGE_STATUSES).catch('done'),
  error: errorSchema.nullable(),
  undo: z.enum(UNDO_STATES).nullable().catch(null),
  createdAt: timeSchema,
});
export type ChatMessage = z.infer<typeof messageSchema>;

/** Messages are ordered by `createdAt`, which is unique within a thread. */
export const threadDocSchema = z.object({ thread: threadSchema, messages: z.array(messageSchema) });
export type ThreadDoc = z.infer<typeof threadDocSchema>;

/** What a thread is about. A `passageRef` is in its canonical spelling. */
export type ThreadSubject = { sermonId: string } | { passageRef: string };
