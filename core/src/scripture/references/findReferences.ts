import type { Book } from '../books';
import { plainText } from '../plainText';
import type { FoundReference } from '../types';
import { COUNTED, readsAsReference } from './lookalikes';
import { bookProblem, findMentions } from './mentions';
import { readEntries, type Entry } from './numbers';
import { resolveEntries } from './resolve';

const NEARBY = 40;
const LONGEST_LIST = 300;

/** Leaves out numbers that belong to the sentence: "John 3:16, 40 people", "Psalm 23 - 6 verses". */
function ownEntries(book: Book, tail: string, entries: readonly Entry[]): Entry[] {
  const last = entries.at(-1);
  if (!last) return [];
  const others = entries.slice(0, -1);
  const after = tail.slice(last.end);
  const rangeEnd = tail.slice(last.fromEnd, last.end);
  const final = typeof last.to === 'object' ? last.to : last.from;
  const isPronoun = /\bI$/.test(tail.slice(0, last.end));
  const isCount =
    final.bare !== undefined &&
    (COUNTED.test(after) ||
      (/^ (?!says|we |tells|reads)[a-z]/.test(after) &&
        resolveEntries(book, entries).problem !== null));
  if (!isPronoun && !isCount) return [...entries];
  if (isPronoun ? rangeEnd : rangeEnd.includes(' ')) {
    return [...others, { ...last, to: undefined, end: last.fromEnd }];
  }
  return others.length > 0 ? others : [last];
}

/** `findReferences` for text that has been through `plainText`. */
export function scanReferences(text: string): FoundReference[] {
  const found: FoundReference[] = [];
  let nextStart = text.length;
  // Backwards, so that each list of numbers stops where the next reference starts: "3:16, 1 John 4".
  for (const mention of findMentions(text, false).reverse()) {
    const { book, start } = mention;
    const tail = text
      .slice(mention.end, Math.min(nextStart, mention.end + LONGEST_LIST))
      // In "Read John 3. 16 people did" the full stop ends a sentence.
      .replace(/^( *\d+)\. +\d+ (?!we |says)[a-z].*/s, '$1');
    const read = readEntries(tail, {
      typed: false,
      chapterKnown: book?.verseCounts.length === 1,
      book,
    });
    const entries = book ? ownEntries(book, tail, read) : read;
    const [first] = entries;
    if (!first) continue;
    const end = mention.end + (entries.at(-1) ?? first).end;
    const resolved = book
      ? resolveEntries(book, entries)
      : { references: [], problem: bookProblem(mention) };
    const around = {
      before: text.slice(Math.max(0, start - NEARBY), start),
      written: text.slice(start, end),
      after: text.slice(end, end + NEARBY),
    };
    if (!readsAsReference(mention, first, resolved.problem === null, around)) continue;
    found.push({ start, end, ...resolved });
    nextStart = start;
  }
  return found.reverse();
}

/** Every reference in a piece of writing, in order, including ones that the KJV does not have. */
export const findReferences = (text: string): FoundReference[] => scanReferences(plainText(text));
