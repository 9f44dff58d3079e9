import type { Section } from '../schemas';

export const WORDS_PER_MINUTE = 130;

export function sermonWords(sections: readonly Pick<Section, 'wordCount'>[]): number {
  return sections.reduce((total, section) => total + section.wordCount, 0);
}

export function estimateMinutes(words: number): number {
  return Math.round(words / WORDS_PER_MINUTE);
}

/** More than 20% off, in whole numbers so that the edge is exact. */
export function isOffTarget(estimate: number, target: number): boolean {
  return 5 * Math.abs(estimate - target) > target;
}
