import type { PassageRef } from '../../schemas';
import { loadBook } from '../bible';
import { likeness } from '../quotations/likeness';
import { excerptsOf, lettersOf, locate } from '../quotations/match';
import { searchBible } from '../search';
import type { BibleVerse } from '../types';

const BIBLE_VERSES = 31_102;
const WORDS_SEARCHED = 10;
const CANDIDATES = 30;
const SHORTEST_VERSES = 10;

/** Verses that hold the quotation's opening phrase, or the most of its rarer words. */
async function candidatesFor(
  words: readonly string[],
  cited: PassageRef | undefined,
): Promise<BibleVerse[]> {
  const nearness = ({ book, chapter }: BibleVerse) =>
    Number(book === cited?.book) * (chapter === cited?.chapter ? 2 : 1);
  const nearestFirst = (a: BibleVerse, b: BibleVerse) => nearness(b) - nearness(a);

  const scores = new Map<BibleVerse, number>();
  const longest = [...new Set(words)].sort((a, b) => b.length - a.length).slice(0, WORDS_SEARCHED);
  for (const word of longest.filter(({ length }) => length > 3)) {
    const verses = await searchBible(word);
    const weight = Math.log(BIBLE_VERSES / verses.length);
    for (const verse of verses) scores.set(verse, (scores.get(verse) ?? 0) + weight);
  }
  const ranked = [...scores]
    .sort((a, b) => b[1] - a[1] || nearestFirst(a[0], b[0]))
    .slice(0, CANDIDATES)
    .map(([verse]) => verse);
  const opening = await searchBible(words.slice(0, 8).join(' '));
  return [...new Set([...opening.sort(nearestFirst).slice(0, CANDIDATES), ...ranked])].sort(
    nearestFirst,
  );
}

/** The verses that hold the excerpts exactly, if they do so round `verse`. */
async function exactlyAround(verse: BibleVerse, excerpts: readonly string[], reach: number) {
  const book = await loadBook(verse.book);
  const index = book.indexOf(verse);
  for (const verses of [[verse], book.slice(Math.max(0, index - reach), index + reach + 1)]) {
    const place = locate(excerpts, verses);
    if (!place) continue;
    let end = 0;
    return verses.filter((row) => {
      const start = end;
      end += lettersOf(row).length;
      return start < place.end && end > place.start;
    });
  }
  return null;
}

/**
 * Where in the Bible a quotation comes from: the exact words, as near the cited place as they occur,
 * or else the one verse that most of it echoes. This loads every book.
 */
export async function findSource(quotation: string, cited: PassageRef | undefined) {
  const words = quotation.toLowerCase().match(/[a-z]+(?:['’-][a-z]+)*/g) ?? [];
  if (words.length < 2) return null;
  const candidates = await candidatesFor(words, cited);

  const excerpts = excerptsOf(quotation, Number.isInteger);
  for (const verse of candidates) {
    const verses = await exactlyAround(verse, excerpts, Math.ceil(words.length / SHORTEST_VERSES));
    if (verses) return { verses, exact: true, share: 1 };
  }
  const [closest] = candidates
    .map((verse) => ({ verses: [verse], exact: false, ...likeness(quotation, [verse]) }))
    .sort((a, b) => b.share - a.share);
  return closest && closest.pairs >= 3 && closest.share >= 0.5 ? closest : null;
}
