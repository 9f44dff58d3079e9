const HAS_LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts what is spoken: a lone dash, bullet or quotation rule is no word. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => HAS_LETTER_OR_DIGIT.test(token)).length;
}

/** Counts code points, so that an emoji is one character in the form and on the server. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** One line of at most `limit` characters, ending in an ellipsis if it was cut. */
export function shorten(text: string, limit: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (countCharacters(line) <= limit) return line;
  const kept = Array.from(line.slice(0, limit * 2)).slice(0, limit - 1);
  return `${kept.join('').trimEnd()}…`;
}
