import type { PassageRef } from '../../schemas';
import type { Book } from '../books';
import { citedName } from '../format';
import { plainText, VERSION } from '../plainText';
import { bookProblem, findMentions } from './mentions';
import { readEntries } from './numbers';
import { resolveEntries, type Resolved } from './resolve';

export type ParsedReference =
  { ok: true; references: PassageRef[] } | { ok: false; message: string };

const MAX_CHARACTERS = 2000;
const HOW_TO = 'Give a book, chapter and verse, such as John 3:16';
const VERSION_LABEL = new RegExp(
  String.raw`(?: ?- ?)?(\d|\b)${VERSION}(?![a-z]|\.? ?\d+\b(?! ?(?!and|to|thr|v)[a-z]{2}))`,
  'gi',
);
const FULL_TITLE = /\b(?:gospel|book|epistle|letter) (?:of|according to|to) (?:the )?|^ ?the /gi;
/** "John-3:16", "Psalm #23", "John (3:16)" and "Job: Chapter 3" */
const PUNCTUATION_AFTER_BOOK = /([a-z]{2}\.?) ?[:#(-] ?(?=\d+\b(?! ?[a-z]{2})|ch[a-z]*\.? ?\d)/gi;
/** A lectionary's optional verses: "Luke 2:1-14 (15-20)" */
const OPTIONAL_VERSES = /(\d),? ?[([](\d[\dab, -]*)[)\]],?/g;
const BETWEEN_REFERENCES = /^(?:[\s.,;:!?&+/|()[\]"“”-]|\b(?:and|also|cf)\b)*$/i;

function readPlaces(book: Book, text: string): Resolved {
  const chapterKnown = book.verseCounts.length === 1;
  const nameAlone = BETWEEN_REFERENCES.test(text);
  if (nameAlone && chapterKnown) return readPlaces(book, '1ff');
  if (nameAlone)
    return { references: [], problem: `Add a chapter, such as ${citedName(book.name)} 1` };
  const entries = readEntries(text, { typed: true, chapterKnown, book });
  const rest = text.slice(entries.at(-1)?.end).trim();
  if (rest === '-') return { references: [], problem: `End the range within ${book.name}` };
  if (BETWEEN_REFERENCES.test(rest)) return resolveEntries(book, entries);
  return {
    references: [],
    problem: `Couldn't read “${rest.replace(/^[,; ]+/, '')}” as a reference`,
  };
}

/** Reads a field that holds only references. Nothing in it is skipped or guessed at. */
export function parseReference(typed: string): ParsedReference {
  if (typed.length > MAX_CHARACTERS)
    return { ok: false, message: 'That is too long for a reference' };
  const text = plainText(typed.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(VERSION_LABEL, '$1')
    .replace(FULL_TITLE, '')
    .replace(PUNCTUATION_AFTER_BOOK, '$1 ')
    .replace(OPTIONAL_VERSES, '$1, $2,')
    .trim();
  const [first, ...others] = findMentions(text, true);
  if (!first || !BETWEEN_REFERENCES.test(text.slice(0, first.start))) {
    return { ok: false, message: HOW_TO };
  }
  const mentions = [first, ...others.filter(({ family }) => family.length > 0)];
  const references: PassageRef[] = [];
  for (const [i, mention] of mentions.entries()) {
    if (!mention.book) return { ok: false, message: bookProblem(mention) };
    const places = readPlaces(mention.book, text.slice(mention.end, mentions[i + 1]?.start));
    if (places.problem) return { ok: false, message: places.problem };
    references.push(...places.references);
  }
  return { ok: true, references };
}

/** For a stored reference, where there is nobody to show a message to. */
export function passagesOf(text: string | null | undefined): PassageRef[] {
  const parsed = text ? parseReference(text) : null;
  return parsed?.ok ? parsed.references : [];
}
