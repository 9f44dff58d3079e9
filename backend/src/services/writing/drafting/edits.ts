import type { SermonDoc } from '@tertius/core/schemas';
import { formatReferences } from '@tertius/core/scripture';
import { countWords } from '@tertius/core/text';
import { nanoid } from 'nanoid';
import { z } from 'zod';
import { coerceToList, line, prose, titleLine, titleOutline } from '../replies';
import { resolve } from '../scripture/grounding';
import { MAX_SECTION_WORDS, MIN_SECTION_WORDS, usualWords } from './budgets';
import {
  isOpen,
  keyedSections,
  MAX_REFERENCES,
  sketchReply,
  type Plan,
  type PlannedSection,
} from './plan';
import { resize } from './resize';

const SIZES = { same: 1, shorter: 0.6, longer: 1.5 };

const key = line(16).toLowerCase();

const writeReply = z.object({
  key,
  direction: line().catch(''),
  size: z.enum(['same', 'shorter', 'longer']).catch('same'),
  ...sketchReply.shape,
  // A rewrite needs none of these, so models often omit them.
  kind: sketchReply.shape.kind.catch('point'),
  heading: sketchReply.shape.heading.catch(''),
  claim: line().catch(''),
});

export const editsReply = z.object({
  intent: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['answer', 'change'])),
  reply: prose,
  title: titleLine.nullable().catch(null),
  bigIdea: line().nullable().catch(null),
  texts: coerceToList(z.array(line())).catch([]),
  minutes: z.coerce
    .number()
    .nullable()
    .default(null)
    .overwrite((minutes) => minutes || null),
  remove: coerceToList(z.array(key)).default([]),
  write: coerceToList(z.array(writeReply)).default([]),
  order: coerceToList(z.array(key)).default([]),
});
export type Edits = z.infer<typeof editsReply>;
type Write = z.infer<typeof writeReply>;

/** A key with two edits. Those to a fixed section do not count, since all of them are ignored. */
export function repeatedKey(doc: SermonDoc, { write }: Edits): string | undefined {
  const closed = keyedSections(doc).filter((section) => !isOpen(section));
  const keys = write
    .map((edit) => edit.key)
    .filter((each) => !closed.some((section) => section.key === each));
  return keys.find((each, index) => keys.indexOf(each) !== index);
}

function withWork(section: PlannedSection, edit: Write, minutes: number): PlannedSection {
  const { heading, size, claim, verses, image, handover } = edit;
  const direction = edit.direction || 'As the preacher asks.';
  const now = countWords(section.body) || usualWords(section.kind, minutes);
  const wanted = Math.max(now * SIZES[size], Math.min(now, MIN_SECTION_WORDS));
  const words = Math.round(Math.min(wanted, Math.max(now * 1.2, MAX_SECTION_WORDS)));
  return {
    ...section,
    heading: heading || section.heading,
    work: { direction, claim, verses, image, handover, words },
  };
}

function retitled(section: PlannedSection, edits: Edits, passages: string | null): PlannedSection {
  const body = (!section.fixed && edits.title) || section.body;
  if (body === section.body && !edits.bigIdea) return section;
  const bigIdea = edits.bigIdea || (section.outline?.keyPoints[0] ?? '');
  return { ...section, body, outline: titleOutline(body, bigIdea, passages) };
}

/** The listed sections trade places among themselves, so an order that omits some loses none. */
function reordered(sections: PlannedSection[], order: string[]): PlannedSection[] {
  const listed = [...new Set(order)].flatMap((each) =>
    sections.filter((section) => section.key === each && section.kind !== 'title'),
  );
  const waiting = [...listed];
  return sections.map((section) =>
    listed.includes(section) ? (waiting.shift() ?? section) : section,
  );
}

/** Turns the model's edits into a plan. Whatever it says, fixed sections keep their text. */
export function applyEdits(doc: SermonDoc, edits: Edits): Plan {
  const { targetLengthMin } = doc.sermon;
  const texts = edits.bigIdea ? resolve(edits.texts).slice(0, MAX_REFERENCES) : [];
  const passages = texts.length > 0 ? formatReferences(texts) : doc.sermon.passages;
  const current = keyedSections(doc);

  const kept = current.flatMap((section) => {
    if (section.kind === 'title') return [retitled(section, edits, passages)];
    if (section.fixed) return [section];
    const edit = edits.write.find((each) => each.key === section.key);
    if (edit) return [withWork(section, edit, targetLengthMin)];
    return edits.remove.includes(section.key) ? [] : [section];
  });

  const added = edits.write
    .filter((edit) => !current.some((section) => section.key === edit.key))
    .map((edit) => {
      const blank = { id: nanoid(), heading: '', body: '', outline: null, fixed: false };
      return withWork({ ...blank, key: edit.key, kind: edit.kind }, edit, targetLengthMin);
    });

  // Until the order says otherwise, new sections go ahead of the closing ones.
  const closing =
    kept.findLastIndex(({ kind }) => kind !== 'conclusion' && kind !== 'application') + 1;
  const sections = reordered(kept.toSpliced(closing, 0, ...added), edits.order).map((section) =>
    added.includes(section) ? { ...section, key: `n${added.indexOf(section) + 1}` } : section,
  );
  const plan = { targetLengthMin, passages, sections };
  return edits.minutes === null ? plan : resize(plan, edits.minutes);
}
