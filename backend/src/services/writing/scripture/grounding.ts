import type { PassageRef, Sermon } from '@tertius/core/schemas';
import {
  findReferences,
  formatReference,
  loadChapter,
  loadVerses,
  parseReference,
} from '@tertius/core/scripture';
import { studyNotes, suggestPassages } from '@tertius/core/study';
import type { Block } from '../prompting/blocks';

const CONTEXT_VERSES = 5;
const SUGGESTED_VERSES = 4;
/** More passages than this would be cut from the prompt anyway. */
const MAX_PASSAGES = 12;

export const referencesIn = (text: string): PassageRef[] =>
  findReferences(text).flatMap(({ references }) => references);

/** Reads references that the model or the preacher gave. One that does not exist is dropped. */
export function resolve(typed: string[]): PassageRef[] {
  const references = typed.flatMap((text) => {
    const parsed = parseReference(text);
    return parsed.ok ? parsed.references : referencesIn(text);
  });
  return [...new Map(references.map((each) => [formatReference(each), each])).values()];
}

/** The passages that the preacher named when starting the sermon. */
export function startingPassages({ sourceType, sourceText }: Sermon): PassageRef[] {
  return sourceType === 'passage' ? resolve([sourceText]) : referencesIn(sourceText);
}

export function mainPassages(sermon: Sermon): PassageRef[] {
  return sermon.passages ? resolve([sermon.passages]) : startingPassages(sermon);
}

// In quotation marks, a reference that a model copies into its reply ends before the verse begins.
const verseLine = (reference: string, text: string) => `"${reference}": ${text}`;

/** Exact text, one verse a line, each after its own reference. */
export async function versesBlock(
  tag: string,
  references: PassageRef[],
  maxTokens = 1500,
): Promise<Block> {
  const passages = references.slice(0, MAX_PASSAGES).map(async (reference) => {
    const verses = await loadVerses(reference);
    return verses.map(({ verse, text }) =>
      verseLine(formatReference({ ...reference, verseStart: verse, verseEnd: verse }), text),
    );
  });
  return { tag, content: [...new Set((await Promise.all(passages)).flat())].join('\n'), maxTokens };
}

async function versesAround(reference: PassageRef): Promise<PassageRef[]> {
  const { verses } = await loadChapter(reference.book, reference.chapter);
  const { verseStart, verseEnd } = reference;
  return [
    {
      ...reference,
      verseStart: Math.max(1, verseStart - CONTEXT_VERSES),
      verseEnd: verseStart - 1,
    },
    {
      ...reference,
      verseStart: verseEnd + 1,
      verseEnd: Math.min(verses.length, verseEnd + CONTEXT_VERSES),
    },
  ].filter((each) => each.verseStart <= each.verseEnd);
}

/** The passages with their context, lexicon entries and related verses. */
export async function passageBlocks(references: PassageRef[]): Promise<Block[]> {
  if (references.length === 0) return [];
  const studied = references.slice(0, MAX_PASSAGES);
  const around = await Promise.all(studied.map(versesAround));
  const { words, related } = await studyNotes(studied);
  const entries = words.map(
    (entry) =>
      `“${entry.word}” (${entry.reference}): ${entry.language} ${entry.translit}, ${entry.definition}`,
  );
  return [
    { ...(await versesBlock('passage', studied, 5000)), minTokens: 600 },
    await versesBlock('context', around.flat(), 800),
    { tag: 'lexicon', content: entries.join('\n'), maxTokens: 700 },
    {
      tag: 'related',
      content: related.map(({ reference, text }) => verseLine(reference, text)).join('\n'),
      maxTokens: 600,
    },
  ];
}

/** Passages that a topical index gives for a theme, for the plan to choose from. */
export async function suggestionsBlock(theme: string): Promise<Block> {
  const openings = (await suggestPassages(theme)).map(({ reference }) => ({
    ...reference,
    verseEnd: Math.min(reference.verseEnd, reference.verseStart + SUGGESTED_VERSES - 1),
  }));
  return versesBlock('suggested', openings);
}
