import type { Book } from '../books';
import { booksCalled } from './bookNames';

/** A number as written. A bare one is a chapter or a verse, depending on what came before it. */
export interface Point {
  chapter?: number;
  verse?: number;
  bare?: number;
}

/** One entry of a list such as "8:5-7, 13; 12:2". */
export interface Entry {
  joiner: string;
  from: Point;
  to?: Point | 'next' | 'end';
  /** Where `from` stops, and where the whole entry does. */
  fromEnd: number;
  end: number;
}

const MAX_ENTRIES = 200;
const sticky = (source: string) => new RegExp(source.replaceAll('_', ' {0,3}'), 'iy');

export const CHAPTER_WORD = 'ch(?:ap(?:t(?:er)?)?|pt?)?s?[.:]?';
export const VERSE_WORD = 'v(?:er(?:se)?s?|rs?|ss?|v)?[.:]?';
// "5a" is part of verse 5; "3rd", "40%" and "5,000" are not places.
const NUMBER = String.raw`(\d{1,6})(?:[a-e]{1,2}(?:[,-][b-e])?\b| [a-d](?=$|[,;)-])|(?=ff?\b|to ?\d)|(?![\da-z%]|,000))`;
const ROMAN = String.raw`(?=[ivxlc])(c?(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3}))\b`;

const CHAPTER_AND_VERSE = sticky(
  String.raw`(?:,?_${CHAPTER_WORD})?_(?:(\d{1,6})(?:_(?:[:.,;-]|and)?_${VERSE_WORD}|_[:.])|${ROMAN}(?:\.?,?_${VERSE_WORD}|\.,|[.:, ]))_${NUMBER}`,
);
const SPACED = sticky(String.raw`_(\d{1,6})() ${NUMBER}(?!:)`);
const CHAPTER = sticky(
  String.raw`,?_${CHAPTER_WORD}_${NUMBER}|(?:,?_${CHAPTER_WORD})?_(?=[ivxlc]+\b)${ROMAN}(?![a-z'’])`,
);
const VERSE = sticky(String.raw`,?_${VERSE_WORD}_${NUMBER}`);
const BARE = sticky(`_${NUMBER}`);
/** The 36 of "John 3:16, 36; v. 24" is a verse, although "John 3; v. 24" starts with a chapter. */
const LISTED_VERSE = sticky(`_${NUMBER}(?=_[;-]_${VERSE_WORD})`);
const THROUGH = sticky(String.raw`_(?:--?|~|to|thru|through)`);
const BOOK_NAME = sticky(String.raw`_(?:[1-3] ?|i{1,3} )?([a-z]{2,16})\.?(?= ?\d)`);
const FOLLOWING = sticky(String.raw`_(?:(f)|-?ff|and following|(?:-|to)_(?:the )?end)\b`);
const OPEN_END = sticky(String.raw`_ff\b`);
const JOINER = sticky(String.raw`(?:\.(?=[,;]))?_([,;]_(?:and|&)|[,;&+/]|and)`);
/** "Romans 3:23 6:23", which a reference field accepts without punctuation. */
const SPACE_JOINER = sticky(String.raw`( )(?=\d+:\d)`);

const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

function fromRoman(numeral: string): number {
  const values = Array.from(numeral.toLowerCase(), (letter) => ROMAN_DIGITS[letter] ?? 0);
  return values.reduce((sum, value, i) => sum + (value < (values[i + 1] ?? 0) ? -value : value), 0);
}

interface Options {
  /** "John 3 16" is a reference in a reference field, but not in a sentence. */
  typed: boolean;
  /** "v. 8" is verse 8 where no chapter is due, and chapter 5, verse 8 where one is. */
  chapterKnown: boolean;
  /** A range may name it again: "Gen 1:1-Gen 2:3". */
  book?: Book;
}

/** Reads the chapters and verses at the start of `text`, without judging whether they exist. */
export function readEntries(text: string, { typed, chapterKnown, book }: Options): Entry[] {
  let at = 0;

  function take(pattern: RegExp) {
    pattern.lastIndex = at;
    const match = pattern.exec(text);
    if (match) at = pattern.lastIndex;
    return match;
  }

  function takePoint(verseFirst: boolean): Point | undefined {
    const verse = verseFirst && take(VERSE);
    if (verse) return { verse: Number(verse[1]) };
    const listed = at > 0 && take(LISTED_VERSE);
    if (listed) return { bare: Number(listed[1]) };
    const place = take(CHAPTER_AND_VERSE) ?? (typed ? take(SPACED) : null) ?? take(CHAPTER);
    if (place) {
      const chapter = place[1] ? Number(place[1]) : fromRoman(place[2] ?? '');
      return place[3] ? { chapter, verse: Number(place[3]) } : { chapter };
    }
    const bare = take(BARE);
    return bare ? { bare: Number(bare[1]) } : undefined;
  }

  function takeRangeEnd(): Entry['to'] {
    const following = take(FOLLOWING);
    if (following) return following[1] ? 'next' : 'end';
    if (!take(THROUGH)) return undefined;
    const afterDash = at;
    const name = take(BOOK_NAME)?.[1];
    if (!name || !book || !booksCalled(name).includes(book)) at = afterDash;
    const point = takePoint(true);
    return point?.bare !== undefined && take(OPEN_END) ? 'end' : point;
  }

  const entries: Entry[] = [];
  const roman = /^ *[ivxlc]+\b/i.test(text) && !chapterKnown;
  let joiner: string | undefined = '';
  while (joiner !== undefined && entries.length < MAX_ENTRIES) {
    const from = takePoint(joiner ? !roman : chapterKnown);
    if (!from) break;
    const fromEnd = at;
    const to = takeRangeEnd();
    if (!to) at = fromEnd;
    entries.push({ joiner, from, to, fromEnd, end: at });
    joiner = (take(JOINER) ?? (typed ? take(SPACE_JOINER) : null))?.[1];
  }
  return entries;
}
