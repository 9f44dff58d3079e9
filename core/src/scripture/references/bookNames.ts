import { bcv_parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';
import { BOOKS, type Book } from '../books';

const ORDINALS = [/^(1|1st|i|first)$/i, /^(2|2n?d|ii|second)$/i, /^(3|3r?d|iii|third)$/i];
const REMEMBERED_NAMES = 5000;
/** "Psalm" and the names that the parser lacks, each mapped to a standard id. */
const ALIASES = new Map(
  Object.entries({
    apoc: 'rev',
    apocalypse: 'rev',
    cant: 'song',
    canticles: 'song',
    he: 'heb',
    jno: 'john',
    math: 'matt',
    ml: 'mal',
    provs: 'prov',
    psalm: 'ps',
    saml: 'sam',
    solomon: 'song',
  }),
);

let parser: bcv_parser | undefined;
const families = new Map<string, Book[]>();

const withoutNumber = (osis: string) => osis.replace(/^\d/, '');
const getBaseName = (book: Book) => book.name.replace(/^\d /, '').toLowerCase();

/** Full names and standard ids need no parser, whose first use is slow. */
function findBooks(name: string): Book[] {
  const books = BOOKS.filter(
    (book) => getBaseName(book) === name || withoutNumber(book.osis).toLowerCase() === name,
  );
  return books.length > 0 ? books : askParser(name);
}

/**
 * The parser knows hundreds of abbreviations and misspellings. It is asked about names only,
 * because it guesses at numbers: "3 Peter" becomes 1 Peter, and "John 3:1000" becomes John 3.
 */
function askParser(name: string): Book[] {
  parser ??= new bcv_parser(english);
  const baseIds = new Set<string>();
  // An ordinal can change the book: "Co" is Colossians, and "1 Co" is 1 Corinthians.
  for (const sample of [`${name} 1:1`, `1 ${name} 1:1`]) {
    parser.parse(sample);
    const whole = parser.osis_and_indices().find(({ indices }) => indices[0] === 0);
    const osis = whole?.osis.split('.')[0];
    if (osis) baseIds.add(withoutNumber(osis));
  }
  if (baseIds.size > 0) return BOOKS.filter(({ osis }) => baseIds.has(withoutNumber(osis)));
  // The parser knows only the usual places to cut a name short.
  return name.length > 3 ? BOOKS.filter((book) => getBaseName(book).startsWith(name)) : [];
}

/** Every book that goes by a name: one for "Rom", two for "Kings", four for "Jn". */
export function booksCalled(name: string): Book[] {
  const key = name.toLowerCase();
  if (families.size > REMEMBERED_NAMES) families.clear();
  const family = families.get(key) ?? findBooks(ALIASES.get(key) ?? key);
  families.set(key, family);
  return family;
}

/** Picks "2nd" or "II" out of a family, or its unnumbered book when there is no ordinal. */
export function pickBook(family: readonly Book[], ordinal: string): Book | undefined {
  const digit = ordinal && String(ORDINALS.findIndex((pattern) => pattern.test(ordinal)) + 1);
  return family.find(({ osis }) => osis === digit + withoutNumber(osis));
}
