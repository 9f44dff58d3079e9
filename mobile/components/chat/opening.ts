const FOLD_FROM = 900;
const OPENING = 320;

/** The start of a long reply, ending with a paragraph where it can. A short reply has none. */
export function openingOf(content: string): string | null {
  if (content.length < FOLD_FROM) return null;
  const paragraphEnd = Math.max(content.lastIndexOf('\n\n', OPENING), content.indexOf('\n\n'));
  if (paragraphEnd > 0 && paragraphEnd < FOLD_FROM) {
    // A heading would be left with nothing under it.
    return content.slice(0, paragraphEnd).replace(/(\n\n\*\*[^\n]*\*\*)+$/, '');
  }
  return `${content.slice(0, OPENING).replace(/\s+\S*$/, '')}…`;
}
