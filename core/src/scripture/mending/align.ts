import { stemOf } from '../quotations/likeness';
import { ELLIPSIS } from '../quotations/match';
import { findWords, wordKeys, type Word } from '../quotations/words';
import type { TextRange } from '../types';

// Words are dropped from a quotation far more often than they are added to it.
const COST = { changed: 4, added: 4, dropped: 1 };
const MAX_COMPARISONS = 1_000_000;

/** The run of `passage` that takes the fewest edits to become `excerpt` (Sellers' algorithm). */
function nearestRun(excerpt: readonly string[], passage: readonly string[]) {
  let row = Array.from({ length: passage.length + 1 }, (_, start) => ({ start, cost: 0 }));
  for (const [i, word] of excerpt.entries()) {
    let left = { start: 0, cost: (i + 1) * COST.added };
    row = row.map((above, j, previous) => {
      const diagonal = previous[j - 1];
      if (!diagonal) return left;
      let best = {
        start: diagonal.start,
        cost: diagonal.cost + (word === passage[j - 1] ? 0 : COST.changed),
      };
      if (left.cost + COST.dropped < best.cost)
        best = { start: left.start, cost: left.cost + COST.dropped };
      if (above.cost + COST.added < best.cost)
        best = { start: above.start, cost: above.cost + COST.added };
      return (left = best);
    });
  }
  return row
    .map((cell, end) => ({ ...cell, end }))
    .reduce((best, cell) => (cell.cost < best.cost ? cell : best));
}

/** Indexes into `words`. An edge that the excerpt does not pin moves out to the end of its clause. */
function alignExcerpt(
  excerpt: readonly string[],
  passage: string,
  words: readonly Word[],
): TextRange {
  const stems = words.map(({ key }) => stemOf(key));
  let { start, end } = nearestRun(excerpt, stems);
  const midClause = (i: number) =>
    i > 0 && i < words.length && passage.slice(words[i - 1]?.end, words[i]?.start) === ' ';
  if (stems[start] !== excerpt[0]) while (midClause(start)) start--;
  if (stems[end - 1] !== excerpt.at(-1)) while (end === start || midClause(end)) end++;
  return { start, end };
}

/** The stretches of a passage that a quotation was meant to be, one for each part between ellipses. */
export function align(quotation: string, passage: string): TextRange[] {
  let words = findWords(passage);
  const excerpts = quotation.split(ELLIPSIS).map((part) => wordKeys(part).map(stemOf));
  if (excerpts.flat().length * words.length > MAX_COMPARISONS) return [];

  const stretches: TextRange[] = [];
  for (const excerpt of excerpts) {
    if (excerpt.length === 0 || words.length === 0) continue;
    const run = alignExcerpt(excerpt, passage, words);
    const [start = 0, end = 0] = [words[run.start]?.start, words[run.end - 1]?.end];
    const previous = stretches.at(-1);
    // An ellipsis that saves a single word may be hiding a "not".
    if (previous && run.start <= 1) previous.end = end;
    else stretches.push({ start, end });
    words = words.slice(run.end);
  }
  return stretches;
}
