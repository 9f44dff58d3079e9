import rows from '../../data/kjv-books.json';

export interface Book {
  name: string;
  /** The standard short id, which also names the book's data file. */
  osis: string;
  testament: 'OT' | 'NT';
  /** The number of verses in each chapter. */
  verseCounts: readonly number[];
}

export const BOOKS: readonly Book[] = rows.map(({ book, osis, testament, verseCounts }) => ({
  name: book,
  osis,
  testament: testament === 'OT' ? 'OT' : 'NT',
  verseCounts,
}));

const byName = new Map(BOOKS.map((book) => [book.name, book]));

export const findBook = (name: string): Book | undefined => byName.get(name);

/** 0 for a chapter that does not exist. */
export const verseCount = (book: string, chapter: number): number =>
  findBook(book)?.verseCounts[chapter - 1] ?? 0;
