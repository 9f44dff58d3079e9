import { SECTION_KINDS, type Draft, type SermonDoc } from '@tertius/core/schemas';
import { formatReference } from '@tertius/core/scripture';
import { draftOf } from '@tertius/core/sync';
import { countWords } from '@tertius/core/text';
import { z } from 'zod';
import type { Block } from '../prompting/blocks';
import type { KeyedSection } from '../prompting/material';
import { coerceToList, headingLine, line } from '../replies';
import { resolve } from '../scripture/grounding';
import { sum } from './budgets';

export const MAX_REFERENCES = 3;

/** What the model says of a section before it is written. A missing extra is not worth a retry. */
export const sketchReply = z.object({
  kind: z
    .string()
    .toLowerCase()
    .pipe(z.enum(SECTION_KINDS).exclude(['title'])),
  heading: headingLine,
  claim: line(),
  verses: coerceToList(
    z
      .array(line())
      .overwrite((typed) => resolve(typed).slice(0, MAX_REFERENCES).map(formatReference))
      .meta({ maxItems: MAX_REFERENCES }),
  ).catch([]),
  image: line().catch(''),
  handover: line().catch(''),
});

export const SKETCH_WORDS = 70;

export interface Work extends Omit<z.infer<typeof sketchReply>, 'kind' | 'heading'> {
  /** What to change, in a section that already has text. */
  direction: string;
  words: number;
  /** Whether it must use any of the preacher's notes that the plan has overlooked. */
  takesNotes?: boolean;
}

export interface PlannedSection extends KeyedSection {
  /** Absent when the section stays as it is. */
  work?: Work;
}

export interface Plan extends Draft {
  sections: PlannedSection[];
}

/** Whether a chat revision may rewrite or remove a section. */
export const isOpen = ({ fixed, kind }: PlannedSection) => !fixed && kind !== 'title';

export const plannedWords = ({ sections }: Plan) =>
  sum(sections.map(({ body, work }) => work?.words ?? countWords(body)));

export function keyedSections(doc: SermonDoc): KeyedSection[] {
  const fixed = new Set(doc.sections.filter((each) => each.editedByUser).map(({ id }) => id));
  return draftOf(doc).sections.map((section, index) => ({
    ...section,
    key: `s${index}`,
    fixed: fixed.has(section.id),
  }));
}

function describe({ key, kind, heading, body, outline, work }: PlannedSection): string {
  const said = outline?.keyPoints.join('; ');
  const fields =
    kind === 'title'
      ? { Title: body, 'Big idea': said }
      : {
          [`${key}, ${kind}`]: heading || 'untitled',
          Claim: work?.claim || said,
          Verses: work?.verses.join('; '),
          Image: work?.image,
          'Hand-over': work?.handover,
          Direction: work?.direction,
        };
  return Object.entries(fields)
    .flatMap(([name, value]) => (value ? [`${name}: ${value}`] : []))
    .join('\n');
}

export function planBlock(tag: string, sections: PlannedSection[]): Block {
  return { tag, content: sections.map(describe).join('\n\n'), whole: true };
}
