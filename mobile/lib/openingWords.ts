import { parseProse, textOf } from '@tertius/core/prose';
import { shorten } from '@tertius/core/text';

const LENGTH = 600;

/** The start of a body on one line and without its marks, for a preview. */
export function openingWords(body: string) {
  const blocks = parseProse(body.slice(0, 2 * LENGTH));
  return shorten(blocks.map(({ spans }) => textOf(spans)).join(' '), LENGTH);
}
