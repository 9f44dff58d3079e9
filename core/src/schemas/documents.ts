import { z } from 'zod';
import { EXPORT_CONTENTS, type EXPORT_FORMATS } from './change';
import { idSchema } from './fields';

export const exportRequestSchema = z.object({
  sermonId: idSchema,
  format: z.enum(['pdf', 'docx', 'txt']),
  content: z.enum(EXPORT_CONTENTS),
  paper: z.enum(['letter', 'a4']).default('letter'),
  /** The file is for the Share choice, and is recorded as that. */
  share: z.boolean().optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type FileFormat = ExportRequest['format'];
export type ExportContent = ExportRequest['content'];
export type Paper = ExportRequest['paper'];

/** A Word file's words, in a body's light Markdown with "#" before each heading. */
export const manuscriptSchema = z.object({ manuscript: z.string() });
