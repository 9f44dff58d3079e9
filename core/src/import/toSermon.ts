import { LIMITS, type NewChange } from '../schemas';
import { estimateMinutes } from '../sermon';
import { countWords, shorten } from '../text';
import { readOpening, spaceOutOpening } from './opening';
import { toParts } from './parts';
import { toSections } from './sections';

const TITLE_FROM_FIRST_WORDS = 60;

function nearestLength(minutes: number): number {
  const stepped = Math.round(minutes / LIMITS.stepMinutes) * LIMITS.stepMinutes;
  return Math.min(LIMITS.maxMinutes, Math.max(LIMITS.minMinutes, stepped));
}

/**
 * The change that makes a manuscript a ready sermon. Its sections count as edited by hand, so the
 * assistant leaves them alone. `fileTitle` serves when the text has no title of its own.
 */
export function toSermon(manuscript: string, fileTitle: string, newId: () => string) {
  const { body, passages, details, ...opening } = readOpening(
    toParts(spaceOutOpening(manuscript)),
    fileTitle,
  );
  const title = opening.title || shorten(body[0]?.text ?? '', TITLE_FROM_FIRST_WORDS);
  const sections = [{ kind: 'title' as const, heading: '', body: title }, ...toSections(body)];

  return {
    type: 'sermon.create',
    sermonId: newId(),
    sourceType: passages ? 'passage' : 'topic',
    sourceText: passages ?? shorten(title, LIMITS.sourceText),
    passages,
    occasion: details?.occasion ?? 'sunday',
    targetLengthMin: nearestLength(details?.minutes ?? estimateMinutes(countWords(manuscript))),
    sections: sections.map((section) => ({ ...section, id: newId(), editedByUser: true })),
  } satisfies NewChange;
}
