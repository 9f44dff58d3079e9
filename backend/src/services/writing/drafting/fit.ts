import { countWords } from '@tertius/core/text';
import { isOnLength, sum, wordsFor } from './budgets';
import { plannedWords, type Plan, type PlannedSection } from './plan';

/** A refit aims this close, so that its own error still leaves the sermon within a tenth. */
const AIM = 0.04;

/**
 * The sections to write again, furthest from their budgets first; none if the sermon is on length.
 * `written` is the plan's sections with their new text.
 */
export function sectionsToRefit(plan: Plan, written: PlannedSection[]): PlannedSection[] {
  const [planned, target] = [plannedWords(plan), wordsFor(plan.targetLengthMin)];
  // After "add a point" the sermon is meant to run over, and the other sections are not to pay.
  const goal = isOnLength(planned, target) ? target : planned;
  const words = sum(written.map(({ body }) => countWords(body)));
  if (isOnLength(words, goal)) return [];

  const sign = Math.sign(words - goal);
  const missOf = ({ body, work }: PlannedSection) =>
    work ? sign * (countWords(body) - work.words) : 0;
  let gap = Math.abs(words - goal);
  return written
    .toSorted((a, b) => missOf(b) - missOf(a))
    .filter((section) => {
      const needed = gap > goal * AIM && missOf(section) > 0;
      gap -= missOf(section);
      return needed;
    });
}

/** A model that wrote three words for every five asked for is asked for that many more. */
export function wordsToAskFor(budget: number, lastYield = 1): number {
  return Math.round(budget / Math.min(2, Math.max(0.5, lastYield)));
}
