import type { SermonSummary } from '@tertius/core/schemas';
import Fuse from 'fuse.js';
import { fold, hasWord, wordsOf } from './words';

/** One wrong letter turns a short word or a number into another, so those must match as typed. */
const forgivesTypos = (word: string) => word.length > 4 && !/\d/.test(word);

/** Titles with every word of the query, in any order: exact ones first, then near misses. */
export function searchTitles(sermons: readonly SermonSummary[], query: string): SermonSummary[] {
  const words = wordsOf(query);
  if (words.length === 0) return sermons.filter(({ title }) => title.includes(query));

  const titles = sermons.map((sermon) => ({ sermon, title: fold(sermon.title) }));
  const exact = titles.filter(({ title }) => words.every((word) => hasWord(title, word)));
  const near = words.reduce((left, word) => {
    if (!forgivesTypos(word)) return left.filter(({ title }) => hasWord(title, word));
    const fuse = new Fuse(left, { keys: ['title'], threshold: 0.3, ignoreLocation: true });
    return fuse.search(word).map(({ item }) => item);
  }, titles);

  return [...new Set([...exact, ...near])].map(({ sermon }) => sermon);
}
