import { shorten } from '@tertius/core/text';

const SEPARATOR = /[\s.,;!?"“”()[\]*_/>…–—-]+/;
const EXCERPT = { lead: 4, span: 12, characters: 140 };

/** Drops case, accents and apostrophes, which people rarely type into a search. */
export const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '');

export const wordsOf = (text: string) => fold(text).split(SEPARATOR).filter(Boolean);

/** "rest" is in "restore" but not in "forest". A number must be whole: "2" is not in "23". */
export function hasWord(folded: string, word: string) {
  const endsInDigit = /\d$/.test(word);
  for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
    const startsWord = !/[a-z\d]/.test(folded.charAt(at - 1));
    if (startsWord && !(endsInDigit && /\d/.test(folded.charAt(at + word.length)))) return true;
  }
  return false;
}

/** The stretch of a text that holds the most of these words, closest together. */
export function excerptOf(text: string, words: readonly string[]) {
  const pieces = text.replace(/[*>]/g, '').split(/\s+/);
  // One `fold` for the whole text: on Hermes, each `normalize` is a call into the platform.
  const foldedPieces = fold(pieces.join(' ')).split(' ');
  const hits = foldedPieces.flatMap((piece, index) =>
    words.filter((word) => hasWord(piece, word)).map((word) => ({ word, index })),
  );

  let best = { index: 0, score: 0 };
  hits.forEach(({ index }, position) => {
    const near = hits
      .slice(position, position + words.length)
      .filter((hit) => hit.index - index < EXCERPT.span);
    const spread = (near.at(-1)?.index ?? index) - index;
    const score = new Set(near.map(({ word }) => word)).size - spread / EXCERPT.span;
    if (score > best.score) best = { index, score };
  });

  const start = Math.max(0, best.index - EXCERPT.lead);
  const stretch = pieces.slice(start, start + EXCERPT.characters).join(' ');
  return shorten(start > 0 ? `…${stretch}` : stretch, EXCERPT.characters);
}
