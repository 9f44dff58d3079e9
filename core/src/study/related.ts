import type { PassageRef } from '../schemas';
import { readVerses } from './files';
import { decodeSpans, intersects, referencesOf, type Span } from './spans';

export const MAX_RELATED = 10;

interface RelatedPassage {
  reference: PassageRef;
  /** Which of the studied verses lead to it. */
  verses: number[];
}

/**
 * Passages in other chapters that say the same thing, strongest first. For several verses, a passage
 * rises with each verse that leads to it.
 */
export async function relatedTo(ref: PassageRef): Promise<RelatedPassage[]> {
  const found: { span: Span; score: number; verses: Set<number> }[] = [];
  for (const [index, spans] of (await readVerses('related', ref)).map(decodeSpans).entries()) {
    const verse = ref.verseStart + index;
    spans.forEach((span, rank) => {
      // The best of many strong links is a better guess than the only one that passed.
      const score = (1 + spans.length / MAX_RELATED) / (rank + 2);
      const known = found.find((other) => intersects(other.span, span));
      if (known) {
        known.score += score;
        known.verses.add(verse);
      } else found.push({ span, score, verses: new Set([verse]) });
    });
  }
  return found
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RELATED)
    .flatMap(({ span, verses }) =>
      referencesOf(span).map((reference) => ({ reference, verses: [...verses] })),
    );
}
