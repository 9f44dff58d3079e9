import type { PassageRef } from '../schemas';
import { BOOK_FILES } from './bookFiles';
import { findBook } from './books';
import type { BibleVerse, TextRange } from './types';

export interface ChapterVerse extends BibleVerse {
  /** The KJV marks no paragraphs after Acts 20:36. */
  startsParagraph: boolean;
  /** The Hebrew letter over each stanza of Psalm 119. */
  heading: { letter: string; name: string } | null;
  wordsOfChrist: TextRange[];
}

export interface Chapter {
  book: string;
  chapter: number;
  /** A psalm's title, printed before verse 1. */
  title: string | null;
  verses: ChapterVerse[];
  /** The note printed after the last chapter of Paul's letters. */
  subscription: string | null;
}

interface Layout {
  title?: string;
  subscription?: string;
  paragraphs?: number[];
  headings?: { verse: number; letter: string; name: string }[];
  /** Each entry is [verse, start, end]. */
  wordsOfChrist?: number[][];
}

const loaded = new Map<string, readonly BibleVerse[]>();
let layouts: Record<string, Layout> | undefined;

/** An unknown book has no verses. */
export async function loadBook(name: string): Promise<readonly BibleVerse[]> {
  const loadFile = BOOK_FILES[findBook(name)?.osis ?? ''];
  if (loadFile && !loaded.has(name)) loaded.set(name, (await loadFile()).default);
  return loaded.get(name) ?? [];
}

async function loadLayout(book: string, chapter: number): Promise<Layout> {
  layouts ??= (await import('../../data/kjv-layout.json')).default;
  return layouts[`${book} ${chapter}`] ?? {};
}

/** Gives only the verses of the range that exist. */
export async function loadVerses(ref: Omit<PassageRef, 'translation'>): Promise<BibleVerse[]> {
  const counts = findBook(ref.book)?.verseCounts ?? [];
  const before = counts.slice(0, ref.chapter - 1).reduce((sum, count) => sum + count, 0);
  const last = Math.min(ref.verseEnd, counts[ref.chapter - 1] ?? 0);
  const first = Math.max(ref.verseStart, 1);
  return first <= last ? (await loadBook(ref.book)).slice(before + first - 1, before + last) : [];
}

export async function loadPassage(references: readonly PassageRef[]): Promise<BibleVerse[]> {
  return (await Promise.all(references.map(loadVerses))).flat();
}

/** Rejects with a RangeError when there is no such chapter. */
export async function loadChapter(book: string, chapter: number): Promise<Chapter> {
  const [verses, layout] = await Promise.all([
    loadVerses({ book, chapter, verseStart: 1, verseEnd: Infinity }),
    loadLayout(book, chapter),
  ]);
  if (verses.length === 0) throw new RangeError(`The KJV has no ${book} ${chapter}`);

  const { paragraphs = [], headings = [], wordsOfChrist = [] } = layout;
  return {
    book,
    chapter,
    title: layout.title ?? null,
    subscription: layout.subscription ?? null,
    verses: verses.map((row) => ({
      ...row,
      startsParagraph: row.verse === 1 || paragraphs.includes(row.verse),
      heading: headings.find(({ verse }) => verse === row.verse) ?? null,
      wordsOfChrist: wordsOfChrist
        .filter(([verse]) => verse === row.verse)
        .map(([, start = 0, end = 0]) => ({ start, end })),
    })),
  };
}
