import { loadBook } from './bible';
import { BOOKS } from './books';
import { firstIndex } from './sorted';
import type { BibleVerse, TextRange } from './types';

/** A book as one lower-case string of words, " in the beginning … \n and the earth … ". */
interface BookIndex {
  verses: readonly BibleVerse[];
  lines: string[];
  text: string;
  ends: number[];
}

const MAX_QUERY_CHARACTERS = 600;
const indexes = new Map<string, BookIndex>();

const simplify = (text: string) =>
  text
    .toLowerCase()
    .replace(/[!'(),.:;?-]/g, '')
    .replace(/—/g, '');

function termsOf(query: string): string[] {
  const typed = query.slice(0, MAX_QUERY_CHARACTERS).normalize('NFKD');
  return (
    typed
      .toLowerCase()
      .replace(/æ/g, 'ae')
      .replace(/\b['’-]\b|[\u0300-\u036f]/g, '')
      .match(/[a-z\d]+/g) ?? []
  );
}

async function indexBook(name: string): Promise<BookIndex> {
  const verses = await loadBook(name);
  const text = simplify(` ${verses.map((verse) => verse.text).join(' \n ')} `);
  const lines = text.split('\n');
  let end = 0;
  const index = { verses, lines, text, ends: lines.map((line) => (end += line.length + 1)) };
  indexes.set(name, index);
  return index;
}

/**
 * Every verse that has all the words: first those with the exact phrase, then the rest, each group in
 * Bible order. A word also finds longer ones that begin with it, so "love" finds "loveth", after "love".
 */
export async function searchBible(query: string): Promise<BibleVerse[]> {
  const terms = termsOf(query);
  const beginnings = [...new Set(terms)]
    .map((term) => ` ${term}`)
    .sort((a, b) => b.length - a.length);
  const [longest, ...others] = beginnings;
  if (!longest) return [];
  const phrase = ` ${terms.join(' ')}`;
  const wholePhrase = `${phrase} `;
  // Engines find a string by its first character, and a space is the commonest of all.
  const needle = longest.slice(1);

  const exact: BibleVerse[] = [];
  const begun: BibleVerse[] = [];
  const scattered: BibleVerse[] = [];
  const books = await Promise.all(
    BOOKS.map(async ({ name }) => indexes.get(name) ?? indexBook(name)),
  );
  for (const { verses, lines, text, ends } of books) {
    for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
      if (text[at - 1] !== ' ') continue;
      const row = firstIndex(ends, (end) => end > at);
      const line = lines[row] ?? '';
      const verse = verses[row];
      at = ends[row] ?? text.length;
      if (!verse || !others.every((term) => line.includes(term))) continue;
      if (line.includes(wholePhrase)) exact.push(verse);
      else (line.includes(phrase) ? begun : scattered).push(verse);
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
