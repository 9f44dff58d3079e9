import type { PassageRef } from '../schemas';
import { readVerses } from './files';
import { decodeSpans, intersects, referencesOf, type Span } from './spans';

export const MAX_RELATED = 10;

/**
 * Passages in other chapters that say the same thing, strongest first. For several verses, a passage
 * rises with each verse that leads to it.
 */
export async function relatedTo(ref: PassageRef): Promise<PassageRef[]> {
  const found: { span: Span; score: number }[] = [];
  for (const spans of (await readVerses('related', ref)).map(decodeSpans)) {
    spans.forEach((span, rank) => {
      // The best of many strong links is a better guess than the only one that passed.
      const score = (1 + spans.length / MAX_RELATED) / (rank + 2);
      const known = found.find((other) => intersects(other.span, span));
      if (known) known.score += score;
      else found.push({ span, score });
    });
  }
  return found
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RELATED)
    .flatMap(({ span }) => referencesOf(span));
}
