import { bundledSpelling, oneSpelling } from '../spelling';
import type { TextRange } from '../types';

const REMEMBERED_WORDS = 50_000;
const keys = new Map<string, string>();

/** Letters of any alphabet count, so that a foreign word cannot pass unseen. */
const WORD = /[a-zA-Z\u00c0-\u1fff\u3040-\ud7ff\ufb00-\ufb06]+(?:['’\u00ad][a-zA-Z]+)*|\d+/g;

/** A word without its case, accents, apostrophes and edition's spelling. */
function wordKey(word: string): string {
  const known = keys.get(word);
  if (known !== undefined) return known;
  const key = oneSpelling(bundledSpelling(word));
  if (keys.size > REMEMBERED_WORDS) keys.clear();
  keys.set(word, key);
  return key;
}

export const wordKeys = (text: string): string[] => (text.match(WORD) ?? []).map(wordKey);

export interface Word extends TextRange {
  key: string;
}

export const findWords = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    key: wordKey(word),
    start: index,
    end: index + word.length,
  }));
