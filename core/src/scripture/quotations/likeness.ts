import { remembered } from '../remembered';
import type { BibleVerse } from '../types';
import { wordKeys } from './words';

const WORDS_COMPARED = 60;
const MODERN = new Map(
  Object.entries({
    thou: 'you',
    thee: 'you',
    ye: 'you',
    thy: 'your',
    thine: 'your',
    unto: 'to',
    upon: 'on',
    hath: 'have',
    hast: 'have',
    has: 'have',
    art: 'are',
    shall: 'will',
    shalt: 'will',
    wilt: 'will',
    saith: 'say',
    which: 'that',
    who: 'that',
    those: 'them',
    whosoever: 'whoever',
    ghost: 'spirit',
  }),
);

/** Rough on purpose: "believeth", "believes" and "believe" only need to come out alike. */
export const stemOf = (key: string) =>
  (MODERN.get(key) ?? key).replace(/(...)(?:eth|est|ed|es|e|s)$/, '$1');

const SMALL_WORDS = new Set(
  'a all am an and are as at be but by can do for from have he him his i if in is it me my no not of on so that the them they this to us was we what will with you your'
    .split(' ')
    .map(stemOf),
);

/** Each word with the next, or null where both are too common to mean anything. */
function pairsOf(keys: readonly string[]): (string | null)[] {
  const stems = keys.map(stemOf);
  return stems.slice(1).map((second, i) => {
    const first = stems[i] ?? '';
    return SMALL_WORDS.has(first) && SMALL_WORDS.has(second) ? null : `${first} ${second}`;
  });
}

const pairsOfVerse = remembered((verse: BibleVerse) => pairsOf(wordKeys(verse.text)));
const pairsOfPassage = remembered(
  (verses: readonly BibleVerse[]) => new Set(verses.flatMap(pairsOfVerse)),
);

/** How much of a quotation echoes a passage: the word pairs that they share, and their share of all. */
export function likeness(quotation: string, verses: readonly BibleVerse[]) {
  const passage = pairsOfPassage(verses);
  const quoted = pairsOf(wordKeys(quotation).slice(0, WORDS_COMPARED)).filter(
    (pair) => pair !== null,
  );
  const pairs = quoted.filter((pair) => passage.has(pair)).length;
  return { pairs, share: pairs / Math.max(quoted.length, 1) };
}
