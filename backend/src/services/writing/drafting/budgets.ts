import type { SectionKind } from '@tertius/core/schemas';
import { WORDS_PER_MINUTE } from '@tertius/core/sermon';

/** A section of this size takes about twenty seconds to write at fifty tokens a second. */
export const MAX_SECTION_WORDS = 700;
export const MIN_SECTION_WORDS = 60;
const TOLERANCE = 0.1;

export const WEIGHTS: Record<SectionKind, number> = {
  title: 0,
  introduction: 0.8,
  point: 1.15,
  illustration: 0.7,
  application: 1,
  conclusion: 0.65,
};

export const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

export const wordsFor = (minutes: number) => minutes * WORDS_PER_MINUTE;

export const isOnLength = (words: number, goal: number) =>
  Math.abs(words - goal) <= goal * TOLERANCE;

/** The usual number of sections after the title: 6 for 15 minutes, 15 for 60. */
export const usualSections = (minutes: number) => Math.round(3 + minutes / 5);

export const usualWords = (kind: SectionKind, minutes: number) =>
  Math.round((WEIGHTS[kind] * wordsFor(minutes)) / usualSections(minutes));

/** With fewer sections than this, some would be too long to write in one call. */
export const fewestSections = (words: number) => Math.ceil(words / MAX_SECTION_WORDS);

/** Shares words out by weight. What a full section cannot take goes to the others. */
export function divideWords(words: number, weights: number[], most = MAX_SECTION_WORDS): number[] {
  const budgets = weights.map(() => 0);
  let wordsLeft = words;
  let weightLeft = sum(weights);
  for (const [index, weight] of [...weights.entries()].sort((a, b) => b[1] - a[1])) {
    const share = Math.round((wordsLeft * weight) / weightLeft);
    const budget = Math.min(most, Math.max(MIN_SECTION_WORDS, share));
    budgets[index] = budget;
    wordsLeft -= budget;
    weightLeft -= weight;
  }
  return budgets;
}
