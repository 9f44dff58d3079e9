import type { Section } from '../schemas';
import { sermonWords } from '../sermon';

/**
 * Whole minutes behind, or ahead if negative. Each section has the share of the target that it has
 * of the words, and the preacher is on time anywhere within the current section's share.
 */
export function minutesBehind(
  sections: readonly Pick<Section, 'wordCount'>[],
  current: number,
  minutes: { target: number; elapsed: number },
): number {
  const startOf = (index: number) =>
    (minutes.target * sermonWords(sections.slice(0, index))) / Math.max(1, sermonWords(sections));
  const late = Math.max(0, minutes.elapsed - startOf(current + 1));
  const early = Math.max(0, startOf(current) - minutes.elapsed);
  return Math.floor(late) - Math.floor(early);
}
