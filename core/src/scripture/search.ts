import { loadBook } from './bible';
import { BOOKS } from './books';
import { bundledSpelling } from './spelling';
import type { BibleVerse, TextRange } from './types';

interface BookIndex {
  verses: readonly BibleVerse[];
  /** Each verse in lower case with no punctuation, and a space at both ends. */
  lines: string[];
  /** The lines joined, so that one native scan covers the book. */
  text: string;
  /** A verse's row by the offset of the line break that ends it. */
  rows: Map<number, number>;
}

const MAX_QUERY_CHARACTERS = 600;
/** One word today, two in the KJV. */
const CLOSED_UP = /\b(to(?=day|morrow|night)|for(?=ever)|(?:any|every)(?=thing|one|where))/gi;

const indexes = new Map<string, BookIndex>();

const simplify = (text: string) => text.toLowerCase().replace(/[!'(),.:;?—-]/g, '');

function termsOf(query: string): string[] {
  const typed = query
    .slice(0, MAX_QUERY_CHARACTERS)
    .replace(/\b-\b/g, '')
    .replace(CLOSED_UP, '$1 ');
  return typed
    .split(/[^\w'’\u00c0-\u1fff]+/)
    .map(bundledSpelling)
    .filter(Boolean);
}

async function indexBook(name: string): Promise<BookIndex> {
  const verses = await loadBook(name);
  const text = simplify(` ${verses.map((verse) => verse.text).join(' \n ')} \n`);
  const lines = text.split('\n');
  let end = -1;
  const rows = new Map(lines.map((line, row) => [(end += line.length + 1), row]));
  const index = { verses, lines, text, rows };
  indexes.set(name, index);
  return index;
}

/**
 * Every verse that has all the words: first those with the exact phrase, then the rest, each group in
 * Bible order. A word also finds longer ones that begin with it, so "love" finds "loveth", after "love".
 */
export async function searchBible(query: string): Promise<BibleVerse[]> {
  const terms = termsOf(query);
  const [longest] = [...terms].sort((a, b) => b.length - a.length);
  if (!longest) return [];
  const beginnings = [...new Set(terms)].map((term) => ` ${term}`);
  const phrase = ` ${terms.join(' ')}`;
  const wholePhrase = `${phrase} `;

  const exact: BibleVerse[] = [];
  const begun: BibleVerse[] = [];
  const scattered: BibleVerse[] = [];
  const books = await Promise.all(
    BOOKS.map(async ({ name }) => indexes.get(name) ?? indexBook(name)),
  );
  for (const { verses, lines, text, rows } of books) {
    for (let at = text.indexOf(longest); at >= 0; at = text.indexOf(longest, at)) {
      at = text.indexOf('\n', at);
      const row = rows.get(at) ?? -1;
      const line = lines[row] ?? '';
      const verse = verses[row];
      if (!verse) continue;
      if (line.includes(wholePhrase)) exact.push(verse);
      else if (line.includes(phrase)) begun.push(verse);
      else if (beginnings.every((term) => line.includes(term))) scattered.push(verse);
    }
  }
  return exact.concat(begun, scattered);
}

/** The words of a found verse to highlight: the phrase if it is there, or else each word. */
export function findMatches(text: string, query: string): TextRange[] {
  const terms = termsOf(query);
  const words = Array.from(text.matchAll(/[a-z]+(?:['-][a-z]+)*/gi), ({ 0: word, index }) => ({
    key: simplify(word),
    start: index,
    end: index + word.length,
  }));
  const phrases: TextRange[] = [];
  words.forEach(({ start }, i) => {
    const last = words[i + terms.length - 1];
    const isPhrase =
      terms.length > 0 && terms.every((term, j) => words[i + j]?.key.startsWith(term));
    if (last && isPhrase && start >= (phrases.at(-1)?.end ?? 0))
      phrases.push({ start, end: last.end });
  });
  if (phrases.length > 0) return phrases;
  return words
    .filter(({ key }) => terms.some((term) => key.startsWith(term)))
    .map(({ start, end }) => ({ start, end }));
}
