import type { PassageRef } from '../schemas';
import {
  BOOKS,
  findBook,
  loadVerses,
  referenceTo,
  type BibleVerse,
  type TextRange,
} from '../scripture';
import { readChapters, readVerses } from './files';

/** A word or phrase of a verse, with the Strong's numbers behind it, such as "G26". Many have none. */
interface TaggedWord extends TextRange {
  ids: string[];
}

export interface TaggedVerse extends BibleVerse {
  words: TaggedWord[];
}

const prefixOf = (book: string) => (findBook(book)?.testament === 'NT' ? 'G' : 'H');

/** `tags` has a field for each word: its numbers joined by "&", nothing, or "+" to continue a phrase. */
function tagWords({ book, text }: BibleVerse, tags: string): TaggedWord[] {
  const fields = tags.split(',');
  const words: TaggedWord[] = [];
  Array.from(text.matchAll(/[A-Za-z'-]+/g)).forEach(({ 0: word, index: start }, place) => {
    const field = fields[place];
    const end = start + word.length;
    const phrase = words.at(-1);
    if (field === '+' && phrase) phrase.end = end;
    else
      words.push({ start, end, ids: field ? field.split('&').map((n) => prefixOf(book) + n) : [] });
  });
  return words;
}

export async function wordsOf(ref: PassageRef): Promise<TaggedVerse[]> {
  const [verses, tags] = await Promise.all([loadVerses(ref), readVerses('words', ref)]);
  return verses.map((verse, index) => ({ ...verse, words: tagWords(verse, tags[index] ?? '') }));
}

/** Every verse that has a Strong's number, in Bible order. It loads no verse text. */
export async function occurrencesOf(id: string): Promise<PassageRef[]> {
  const tag = new RegExp(`\\b${Number(id.slice(1))}\\b`);
  const inBook = async (book: string) =>
    (await readChapters('words', book)).flatMap((chapter, index) =>
      (tag.test(chapter) ? chapter.split(';') : []).flatMap((tags, place) =>
        tag.test(tags) ? [referenceTo({ book, chapter: index + 1, verse: place + 1 })] : [],
      ),
    );
  const books = BOOKS.filter(({ name }) => id.startsWith(prefixOf(name)));
  return (await Promise.all(books.map(({ name }) => inBook(name)))).flat();
}
