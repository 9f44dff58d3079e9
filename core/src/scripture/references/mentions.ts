import type { Book } from '../books';
import type { TextRange } from '../types';
import { booksCalled, pickBook } from './bookNames';
import { CHAPTER_WORD, VERSE_WORD } from './numbers';

/** A word that stands where a book's name would: before a number. */
export interface Mention extends TextRange {
  name: string;
  numbered: boolean;
  family: Book[];
  book: Book | undefined;
}

const ORDINAL = String.raw`(?:(1st|2nd|3rd|4th|[23]d(?= )|[1-4])(\.?) {0,2}|(i{1,3}|first|second|third)(?:(\.) ?| {1,2}|(?=cor|th[es]|tim|pet|john|jn|sam|ki|kg|chr)))`;
const SAINT = String.raw`(?:(?:st|saint)\.? |st\.)?`;
const NAME = String.raw`${SAINT}(songs? of (?:songs?|sol[a-z]*)|s\.? of s(?:ol)?|acts of the apostles|[a-z]{2,16})`;
/** The author in a full title is not a book of its own. */
const AUTHOR = String.raw`(?:(?<=revelation) of ${SAINT}john(?: the divine)?|(?<=lamentations) of jeremiah)?`;
const NUMBER_AHEAD = String.raw`(?= {0,3}\d|(?:\b|,) {0,3}(?:ch[a-z]{0,6}|v[a-z]{0,5})[.:]? {0,2}(?:\d|[ivxlc]{1,8}\b)|(?: {1,3}|\b)[ivxlc]{1,8}\b| (?:ch|v)[a-z]{0,6}\.? ?\d)`;
// Old sermons print "Galatians, vi. 2".
const OLD_COMMA = String.raw`,(?= [ivxlc]{1,8}[.,] ?\d)`;
const IN_PROSE = new RegExp(
  String.raw`\b${ORDINAL}?${NAME}${AUTHOR}\.?(?:${OLD_COMMA}|${NUMBER_AHEAD})`,
  'gi',
);
const TYPED = new RegExp(
  String.raw`\b${ORDINAL}?${NAME}${AUTHOR}\.?(?:${OLD_COMMA}|${NUMBER_AHEAD}|[:,](?= ?\d+\b(?! ?[a-z]{2}))|(?= ?(?:;|$)))`,
  'gi',
);
const NUMBERING_WORD = new RegExp(
  `^(?:${CHAPTER_WORD}|${VERSE_WORD}|[ivxlc]+|ff|and|to|thru|through|end)$`,
  'i',
);

/** The "1" of "Genesis 1:1 John 1:1", "Psalm 1 John 3" or a list's "1. John 3:16" is not 1 John's. */
function belongsElsewhere(text: string, start: number, dotted: boolean, previous?: Mention) {
  const before = text.slice(Math.max(0, start - 6), start);
  if (/\d(?::|[.-])$/.test(before)) return true;
  if (previous?.book && previous.name.length > 3 && start - previous.end <= 1) return true;
  return dotted && /(?:^|\n)[ #>]*$/.test(before);
}

/** "1 Ch 16:11" and "Lv 19:18" name books, where "ch. 16" and "Isa. lv. 1" do not. */
const isBookAfterAll = (written: string, start: number, previous?: Mention) =>
  /^Lv/.test(written) ||
  (start === 0 && /^lv/i.test(written)) ||
  (/^(?:[12]|1st|2nd|ii?|first|second)\.? ?ch\.?$/i.test(written) &&
    start - (previous?.end ?? -Infinity) > 1);

export function findMentions(text: string, typed: boolean): Mention[] {
  const mentions: Mention[] = [];
  for (const match of text.matchAll(typed ? TYPED : IN_PROSE)) {
    const [whole, digits, digitsDot, word, wordDot, name = ''] = match;
    if (NUMBERING_WORD.test(name) && !isBookAfterAll(whole, match.index, mentions.at(-1))) continue;
    const family = booksCalled(name);
    const written = digits ?? word ?? '';
    const dotted = !typed && Boolean(digitsDot ?? wordDot);
    const standsAlone =
      family.length < 2 ||
      (pickBook(family, '') && belongsElsewhere(text, match.index, dotted, mentions.at(-1)));
    const ordinal = standsAlone ? '' : written;
    const book = pickBook(family, ordinal);
    const before = text.slice(Math.max(0, match.index - 10), match.index);
    const endsRange = (typed ? /\d ?(?:-|to|thru|through) ?$/i : /\d-$/).test(before);
    if (book && endsRange && book === mentions.at(-1)?.book) continue;
    mentions.push({
      start: match.index + (ordinal === written ? 0 : whole.lastIndexOf(name)),
      end: match.index + whole.length,
      name,
      numbered: ordinal !== '',
      family,
      book,
    });
  }
  return mentions;
}

/** Why a mention names no book. */
export function bookProblem({ name, family }: Mention): string {
  const names = family.map((book) => book.name);
  const last = names.pop();
  return last ? `Choose ${names.join(', ')} or ${last}` : `The KJV has no book called “${name}”`;
}
