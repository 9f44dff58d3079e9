import { OCCASIONS, type Occasion, type SermonDoc } from '../schemas';
import { estimateMinutes, isOffTarget, liveSections, sermonWords } from '../sermon';
import { OCCASION_NAMES } from './wording';

const DETAILS = /^(.{1,40}) · (?:About )?(\d{1,4}) minutes?$/;

/** "Funeral · 15 minutes". A text far from its target gives its own length instead. */
export function formatDetails(doc: SermonDoc): string {
  const { occasion, targetLengthMin } = doc.sermon;
  const estimate = Math.max(1, estimateMinutes(sermonWords(liveSections(doc))));
  const length = isOffTarget(estimate, targetLengthMin) ? `About ${estimate}` : targetLengthMin;
  return `${OCCASION_NAMES[occasion]} · ${length} ${estimate === 1 ? 'minute' : 'minutes'}`;
}

/** Reads that line back when an exported sermon is imported. */
export function parseDetails(line: string): { occasion: Occasion; minutes: number } | null {
  const [, name, minutes] = DETAILS.exec(line) ?? [];
  const occasion = OCCASIONS.find((each) => OCCASION_NAMES[each] === name);
  return occasion ? { occasion, minutes: Number(minutes) } : null;
}
