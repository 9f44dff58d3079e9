import { remembered } from '../remembered';
import type { BibleVerse, TextRange } from '../types';
import { wordKeys } from './words';

export const ELLIPSIS = /…|\.(?:\s?\.){2,}/;
const NEGATION = /^(?:not|no|never|neither|nor)$/;

/** "ForGodSoLoved": word division drops out, and the capitals still show where words begin. */
export const lettersOf = remembered((verse: BibleVerse) =>
  wordKeys(verse.text)
    .map((key) => key.charAt(0).toUpperCase() + key.slice(1))
    .join(''),
);

const prepare = remembered((verses: readonly BibleVerse[]) => {
  const passage = verses.map(lettersOf).join('');
  return {
    passage,
    letters: passage.toLowerCase(),
    numbers: new Set(verses.map(({ verse }) => verse)),
  };
});

/** The letters of each stretch between ellipses. Verse numbers copied in with the text drop out. */
export function excerptsOf(
  quotation: string,
  isVerseNumber: (number: number) => boolean,
): string[] {
  return quotation
    .split(ELLIPSIS)
    .map((part) =>
      wordKeys(part)
        .filter((key) => !isVerseNumber(Number(key)))
        .join(''),
    )
    .filter(Boolean);
}

/** Where the excerpts stand, whole words and in order, among the `lettersOf` some verses. */
export function locate(
  excerpts: readonly string[],
  verses: readonly BibleVerse[],
): TextRange | null {
  const { passage, letters } = prepare(verses);
  const startsWord = (at: number) => at === passage.length || passage[at] !== letters[at];
  let found: TextRange | null = null;
  for (const excerpt of excerpts) {
    const from: number = found?.end ?? 0;
    // "Thou shalt … steal" is no excerpt.
    const fits = (at: number) =>
      startsWord(at) &&
      startsWord(at + excerpt.length) &&
      !(from > 0 && NEGATION.test(letters.slice(from, at)));
    let at = letters.indexOf(excerpt, from);
    while (at >= 0 && !fits(at)) at = letters.indexOf(excerpt, at + 1);
    if (at < 0) return null;
    const start: number = found?.start ?? at;
    found = { start, end: at + excerpt.length };
  }
  return found;
}

export function isExact(quotation: string, verses: readonly BibleVerse[]): boolean {
  const { numbers } = prepare(verses);
  const excerpts = excerptsOf(quotation, (number) => numbers.has(number));
  return locate(excerpts, verses) !== null;
}
