// The shapes of the model's replies. Each also goes to the server as a JSON Schema, where every
// field must be required and lengths are best left out.
import { LIMITS, type OutlineContent } from '@tertius/core/schemas';
import { cleanText, countCharacters, countWords, shorten } from '@tertius/core/text';
import { z } from 'zod';
import type { ReplySoFar } from './calls/replyReader';

const hasWords = (text: string) => countWords(text) > 0;
// Half the limit, which leaves room for the verses that the tokens stand for.
const isOfSaneSize = (text: string) => countCharacters(text) <= LIMITS.body / 2;

/** One plain line, with no Markdown marks and any reference token as a bare reference. */
export const line = (limit = 400) =>
  z.string().overwrite((text) => shorten(cleanText(text).replace(/[*{}]|^\s*#+/g, ''), limit));

/** Without schema enforcement, models send null for an empty list and a bare value for a list of one. */
export const coerceToList = <List extends z.ZodType>(list: List) =>
  z.preprocess((value) => [value ?? []].flat(), list);

export const filledLine = () => line().refine(hasWords, 'Must not be empty.');

export const titleLine = line(LIMITS.title).overwrite((text) =>
  text.replace(/^["“]([^"“”]*)["”]$/, '$1'),
);

export const filledTitle = titleLine.refine(hasWords, 'Must not be empty.');

export const headingLine = line(LIMITS.heading).overwrite((text) =>
  text.replace(/^(?:(?:point|section) \d+[.:]|\d+[.)]) +(?=\S)/i, ''),
);

export const prose = z
  .string()
  .refine(hasWords, 'Must not be empty.')
  .refine(isOfSaneSize, 'Is far too long.');

export const outlineEntries = z
  .array(z.object({ point: filledLine(), note: filledLine() }))
  .min(1)
  .overwrite((entries) => entries.slice(0, LIMITS.keyPoints))
  .meta({ maxItems: LIMITS.keyPoints });

export const bodyOf = (paragraphs: string[]) => paragraphs.join('\n\n');

export const bodySoFar = (soFar: ReplySoFar) =>
  bodyOf([...soFar].flatMap(([path, text]) => (path.startsWith('paragraphs.') ? [text] : [])));

/**
 * A body comes as a list, since models count paragraphs far better than words, and a server that
 * enforces schemas can hold them to the count.
 */
export function sectionReply(
  fewestWords = 1,
  count: { minItems?: number; maxItems?: number } = {},
) {
  const paragraphs = z
    .array(z.string())
    .refine((list) => countWords(bodyOf(list)) >= fewestWords, 'Write the section out in full.')
    .refine((list) => isOfSaneSize(bodyOf(list)), 'Is far too long.');
  return z.object({ paragraphs: coerceToList(paragraphs.meta(count)), outline: outlineEntries });
}

export const OUTLINE_WORDS = 150;
export const ANSWER_WORDS = 300;

export function toOutline(
  heading: string,
  entries: z.infer<typeof outlineEntries>,
): OutlineContent {
  return {
    heading,
    keyPoints: entries.map(({ point }) => point),
    speakerNotes: entries.map(({ note }) => note).join('\n'),
  };
}

/** The title's item carries the big idea, which is also how later turns know it. */
export function titleOutline(
  title: string,
  bigIdea: string,
  passages: string | null,
): OutlineContent {
  const note = passages ? `Announce the text: ${passages}.` : 'Give the title, then pause.';
  return toOutline(title, [{ point: bigIdea || title, note }]);
}
