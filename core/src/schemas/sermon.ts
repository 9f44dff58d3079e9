import { z } from 'zod';
import { idSchema, lengthSchema, textSchema, timeSchema } from './fields';
import { LIMITS } from './limits';

export const SOURCE_TYPES = ['passage', 'theme', 'topic'] as const;
export const OCCASIONS = [
  'sunday',
  'midweek',
  'youth',
  'wedding',
  'funeral',
  'special',
  'christmas',
  'easter',
  'revival',
  'conference',
  'prayer',
  'devotional',
] as const;
export const SERMON_STATUSES = ['drafting', 'ready', 'archived'] as const;
export const SECTION_KINDS = [
  'title',
  'introduction',
  'point',
  'illustration',
  'application',
  'conclusion',
] as const;
/** An accepted proposal counts as the preacher's: a person chose it. */
export const AUTHORS = ['preacher', 'assistant'] as const;

export type Occasion = (typeof OCCASIONS)[number];
export type SectionKind = (typeof SECTION_KINDS)[number];

/** What New Sermon asks for. */
export const briefSchema = z.object({
  sourceType: z.enum(SOURCE_TYPES),
  sourceText: textSchema(LIMITS.sourceText).trim().min(1, 'Give a starting point.'),
  occasion: z.enum(OCCASIONS),
  targetLengthMin: lengthSchema,
  audienceNote: textSchema(LIMITS.audienceNote).trim().nullish(),
  notes: textSchema(LIMITS.notes).trim().nullish(),
});
export type Brief = z.infer<typeof briefSchema>;

// A row's enums have fallbacks, because a value from a newer server would otherwise fail every sync.
export const sermonSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  sourceType: z.enum(SOURCE_TYPES).catch('topic'),
  sourceText: z.string(),
  occasion: z.enum(OCCASIONS).catch('special'),
  targetLengthMin: z.int(),
  audienceNote: z.string().nullable(),
  notes: z.string().nullable(),
  passages: z.string().nullable(),
  status: z.enum(SERMON_STATUSES).catch('ready'),
  /** When the preacher last set the order, which syncs apart from the text. */
  orderedAt: timeSchema.nullable(),
  updatedAt: timeSchema,
  createdAt: timeSchema,
  deletedAt: timeSchema.nullable(),
});
export type Sermon = z.infer<typeof sermonSchema>;

/** A sermon as the list holds it: a thousand of these must stay small. */
export const sermonSummarySchema = sermonSchema.omit({ notes: true });
export type SermonSummary = z.infer<typeof sermonSummarySchema>;

export const sectionSchema = z.object({
  id: idSchema,
  sermonId: idSchema,
  kind: z.enum(SECTION_KINDS).catch('point'),
  position: z.int(),
  heading: z.string(),
  body: z.string(),
  wordCount: z.int(),
  editedByUser: z.boolean(),
  writtenBy: z.enum(AUTHORS).catch('preacher'),
  /** When the body was written. Moving or renaming a section leaves it alone. */
  updatedAt: timeSchema,
  deletedAt: timeSchema.nullable(),
});
export type Section = z.infer<typeof sectionSchema>;

/** `speakerNotes` holds one line for each key point. */
export const outlineContentSchema = z.object({
  heading: textSchema(LIMITS.speakerNotes),
  keyPoints: z.array(textSchema(LIMITS.speakerNotes)).max(LIMITS.keyPoints),
  speakerNotes: textSchema(LIMITS.speakerNotes),
});
export type OutlineContent = z.infer<typeof outlineContentSchema>;

export const outlineItemSchema = z.object({
  id: idSchema,
  sermonId: idSchema,
  sectionId: idSchema,
  position: z.int(),
  heading: z.string(),
  keyPoints: z.array(z.string()),
  speakerNotes: z.string(),
  /** Whether `speakerNotes` are the preacher's own words. */
  editedByUser: z.boolean(),
  /** The preacher's earlier notes, shown beside the ones that replaced them. */
  keptNotes: z.string(),
  /** The fingerprint of the body that this item outlines. */
  base: z.string(),
});
export type OutlineItem = z.infer<typeof outlineItemSchema>;

/** A whole sermon. `sections` and `outline` include deleted sections, so they can be restored. */
export const sermonDocSchema = z.object({
  sermon: sermonSchema,
  sections: z.array(sectionSchema),
  outline: z.array(outlineItemSchema),
});
export type SermonDoc = z.infer<typeof sermonDocSchema>;

/** A body that was replaced, or that lost to another device's. */
export const versionSchema = sectionSchema.pick({ body: true, writtenBy: true, updatedAt: true });
export type Version = z.infer<typeof versionSchema>;
export const versionsSchema = z.object({ versions: z.array(versionSchema) });

/** A sermon as the assistant reads and writes it: its live sections, in order. */
export interface Draft {
  targetLengthMin: number;
  passages: string | null;
  sections: DraftSection[];
}

export interface DraftSection extends Pick<Section, 'id' | 'kind' | 'heading' | 'body'> {
  outline: OutlineContent | null;
}
