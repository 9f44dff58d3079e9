import { z } from 'zod';
import { idSchema, lengthSchema, textSchema, timeSchema } from './fields';
import { LIMITS } from './limits';
import { briefSchema, OCCASIONS, outlineContentSchema, SECTION_KINDS } from './sermon';
import { preachingSchema } from './user';

export const EXPORT_FORMATS = ['pdf', 'docx', 'txt', 'clipboard', 'share'] as const;
export const EXPORT_CONTENTS = ['full', 'outline', 'both'] as const;

const kind = z.enum(SECTION_KINDS);
const heading = textSchema(LIMITS.heading);
const body = textSchema(LIMITS.body);
/** The fingerprint of the text that an edit started from; it shows whether both sides changed. */
const base = z.string().max(32);

const stamp = { id: idSchema, at: timeSchema };
const onSermon = { ...stamp, sermonId: idSchema };
const onSection = { ...onSermon, sectionId: idSchema };

const newSectionSchema = z.object({
  id: idSchema,
  kind,
  heading,
  body,
  editedByUser: z.boolean(),
  outline: outlineContentSchema
    .extend({
      editedByUser: z.boolean().optional(),
      keptNotes: body.optional(),
      base: base.optional(),
    })
    .nullish(),
});
export type NewSection = z.infer<typeof newSectionSchema>;

export const sectionPatchSchema = z.object({
  body,
  updatedAt: timeSchema,
  base: base.optional(),
  sentAt: timeSchema.optional(),
});
export type SectionPatch = z.infer<typeof sectionPatchSchema>;

/** One thing that the preacher did, as it waits in the outbox and travels to the server. */
export const changeSchema = z.discriminatedUnion('type', [
  briefSchema.extend({
    ...onSermon,
    type: z.literal('sermon.create'),
    passages: textSchema(LIMITS.passages).nullish(),
    sections: z.array(newSectionSchema).max(LIMITS.sections).optional(),
  }),
  z.object({
    ...onSermon,
    type: z.literal('sermon.update'),
    targetLengthMin: lengthSchema.optional(),
    occasion: z.enum(OCCASIONS).optional(),
  }),
  z.object({ ...onSermon, type: z.literal('sermon.archive'), archived: z.boolean() }),
  z.object({ ...onSermon, type: z.literal('sermon.delete') }),
  z.object({ ...onSermon, type: z.literal('sermon.restore') }),
  z.object({
    ...onSermon,
    type: z.literal('sermon.order'),
    sectionIds: z.array(idSchema).max(LIMITS.sections),
  }),
  z.object({ ...onSection, type: z.literal('section.add'), kind, afterId: idSchema.nullable() }),
  z.object({
    ...onSection,
    type: z.literal('section.write'),
    body,
    base: base.optional(),
    source: z.enum(['hand', 'proposal']),
    outline: outlineContentSchema.optional(),
  }),
  z.object({
    ...onSection,
    type: z.literal('section.update'),
    kind: kind.optional(),
    heading: heading.optional(),
    editedByUser: z.boolean().optional(),
  }),
  z.object({ ...onSection, type: z.literal('section.delete') }),
  z.object({ ...onSection, type: z.literal('section.restore') }),
  // It carries the whole item, since a section written by hand has none stored yet.
  outlineContentSchema.extend({ ...onSection, type: z.literal('outline.write'), base }),
  z.object({ ...onSection, type: z.literal('outline.dropKeptNotes'), base }),
  z.object({ ...stamp, type: z.literal('message.stop'), requestId: idSchema }),
  z.object({
    ...onSermon,
    type: z.literal('export.record'),
    format: z.enum(EXPORT_FORMATS),
    content: z.enum(EXPORT_CONTENTS),
  }),
  z.object({
    ...stamp,
    type: z.literal('account.update'),
    defaultLengthMin: lengthSchema.optional(),
    preaching: preachingSchema.partial().optional(),
  }),
]);

export type Change = z.infer<typeof changeSchema>;
export type ChangeOf<Type extends string> = Extract<Change, { type: Type }>;
export type SectionChange = ChangeOf<`section.${string}` | `outline.${string}`>;
export type SermonChange = ChangeOf<`sermon.${string}`> | SectionChange;

type Unstamped<Each> = Each extends unknown ? Omit<Each, 'id' | 'at'> : never;
/** A change before the device gives it an id and a time. */
export type NewChange = Unstamped<Change>;
