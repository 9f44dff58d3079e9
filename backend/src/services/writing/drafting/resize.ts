import { LIMITS } from '@tertius/core/schemas';
import { countWords } from '@tertius/core/text';
import {
  divideWords,
  fewestSections,
  isOnLength,
  MAX_SECTION_WORDS,
  sum,
  wordsFor,
} from './budgets';
import { isOpen, plannedWords, type Plan, type Work } from './plan';

const SAME_MATTER: Omit<Work, 'words'> = {
  claim: '',
  verses: [],
  image: '',
  handover: '',
  direction: '',
};

/** A section within this fraction of its new budget is not rewritten for length alone. */
const RESIZE_TOLERANCE = 0.04;

function allowedLength(minutes: number): number {
  const stepped = Math.round(minutes / LIMITS.stepMinutes) * LIMITS.stepMinutes;
  return Math.min(LIMITS.maxMinutes, Math.max(LIMITS.minMinutes, stepped));
}

/** Gives a plan a new length, scaling the open sections to what the fixed text leaves. */
export function resize(plan: Plan, minutes: number): Plan {
  const targetLengthMin = allowedLength(minutes);
  const goal = wordsFor(targetLengthMin);
  if (targetLengthMin === plan.targetLengthMin && isOnLength(plannedWords(plan), goal)) return plan;

  const open = plan.sections.filter(isOpen);
  const fixedWords = sum(
    plan.sections.map((section) => (isOpen(section) ? 0 : countWords(section.body))),
  );
  const sizes = open.map(({ body, work }) => work?.words ?? Math.max(1, countWords(body)));
  const budgets = divideWords(goal - fixedWords, sizes, Math.max(MAX_SECTION_WORDS, ...sizes));
  const sections = plan.sections.map((section) => {
    const words = budgets[open.indexOf(section)];
    if (!words) return section;
    const fitsBudget = Math.abs(countWords(section.body) - words) <= words * RESIZE_TOLERANCE;
    if (fitsBudget && !section.work) return section;
    return { ...section, work: { ...(section.work ?? SAME_MATTER), words } };
  });
  return { ...plan, targetLengthMin, sections };
}

/** How many more sections a resized plan needs to reach its length. */
export function sectionsLacking(plan: Plan): number {
  const goal = wordsFor(plan.targetLengthMin);
  const planned = plannedWords(plan);
  return planned < goal * 0.95 ? fewestSections(goal - planned) : 0;
}
