import type { PassageRef } from '../schemas';
import { BOOKS } from '../scripture';

/**
 * Book name to chapters. A chapter is one string with ";" between its verses: long strings cost the
 * bundler and the phone far less than the same data as arrays.
 */
type VerseFile = () => Promise<{ default: Record<string, string[]> }>;

interface Part {
  name: string;
  /** Its first book's place in BOOKS. */
  from: number;
  words: VerseFile;
  related: VerseFile;
}

const PARTS: Part[] = [
  {
    name: 'law',
    from: 0,
    words: () => import('../../data/study/words/law.json'),
    related: () => import('../../data/study/related/law.json'),
  },
  {
    name: 'history',
    from: 5,
    words: () => import('../../data/study/words/history.json'),
    related: () => import('../../data/study/related/history.json'),
  },
  {
    name: 'poetry',
    from: 17,
    words: () => import('../../data/study/words/poetry.json'),
    related: () => import('../../data/study/related/poetry.json'),
  },
  {
    name: 'prophets',
    from: 22,
    words: () => import('../../data/study/words/prophets.json'),
    related: () => import('../../data/study/related/prophets.json'),
  },
  {
    name: 'gospels',
    from: 39,
    words: () => import('../../data/study/words/gospels.json'),
    related: () => import('../../data/study/related/gospels.json'),
  },
  {
    name: 'letters',
    from: 44,
    words: () => import('../../data/study/words/letters.json'),
    related: () => import('../../data/study/related/letters.json'),
  },
];

/** The part of the Bible whose files hold a book. */
export function partOf(book: string): Part | undefined {
  const place = BOOKS.findIndex(({ name }) => name === book);
  return PARTS.findLast(({ from }) => from <= place);
}

type Kind = 'words' | 'related';

export async function readChapters(kind: Kind, book: string): Promise<string[]> {
  const file = await partOf(book)?.[kind]();
  return file?.default[book] ?? [];
}

export async function readVerses(kind: Kind, ref: PassageRef): Promise<string[]> {
  const chapters = await readChapters(kind, ref.book);
  return chapters[ref.chapter - 1]?.split(';').slice(ref.verseStart - 1, ref.verseEnd) ?? [];
}
