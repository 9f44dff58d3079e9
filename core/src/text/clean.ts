const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// eslint-disable-next-line no-control-regex -- these are the characters to remove
const ILLEGAL = /[\u0000-\u0008\u000E-\u001F\uFEFF\uFFFE\uFFFF]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Makes any text safe for PostgreSQL, JSON and XML, and gives it one kind of line end. */
export function cleanText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(ILLEGAL, '')
    .replace(SURROGATES, (match) => (match.length === 2 ? match : '\uFFFD'));
}
