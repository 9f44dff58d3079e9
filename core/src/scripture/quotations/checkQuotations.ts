import type { PassageRef } from '../../schemas';
import { loadPassage } from '../bible';
import { plainText } from '../plainText';
import type { Resolved } from '../references/resolve';
import type { FoundReference, ScriptureCheck, TextRange } from '../types';
import { attribute, type Bond, type Link } from './attribute';
import { findCitations, type Citation } from './citations';
import { findQuotations } from './findQuotations';
import { likeness } from './likeness';
import { isExact } from './match';
import { CITATION_CLOSE, KJV_DICTION } from './phrasing';

interface Verdict extends Resolved {
  citation: Citation;
  verify: boolean;
}

const MAX_VERSES = 500;
const TOO_WIDE = `Cite ${MAX_VERSES} verses or fewer, so that the quotation can be checked`;

/** How much inexact words must echo a passage before they count as a misquotation of it. */
const ECHO: Record<Bond, { pairs: number; share: number }> = {
  credited: { pairs: 0, share: 0 },
  sentence: { pairs: 2, share: 0.3 },
  paragraph: { pairs: 3, share: 0.6 },
};

const sizeOf = (references: readonly PassageRef[]) =>
  references.reduce((sum, ref) => sum + ref.verseEnd - ref.verseStart + 1, 0);

async function judge(text: string, words: string, links: readonly Link[]): Promise<Verdict | null> {
  let closest: Verdict | null = null;
  let closestShare = -Infinity;
  for (const { citation, bond } of links) {
    // “Doors open” (10:30) has the shape of a citation, so bare figures need more to go on.
    const mayBeTime =
      /^\d+:\d\d$/.test(text.slice(citation.start, citation.end)) && !KJV_DICTION.test(words);
    const needed = ECHO[mayBeTime && bond === 'credited' ? 'sentence' : bond];
    for (const written of citation.readings) {
      const reading =
        sizeOf(written.references) > MAX_VERSES ? { references: [], problem: TOO_WIDE } : written;
      const verses = await loadPassage(reading.references);
      if (isExact(words, verses)) return { ...reading, citation, verify: false };
      const { pairs, share } = likeness(words, verses);
      const rank = reading.problem ? -1 : share;
      if (pairs < needed.pairs || share < needed.share || rank <= closestShare) continue;
      closest = { ...reading, citation, verify: true };
      closestShare = rank;
    }
  }
  return closest;
}

/** Past the bracket or quotation mark that closes whichever comes last. */
function markerOffset(text: string, quotation: TextRange, citation: TextRange): number {
  const end = Math.max(quotation.end, citation.end);
  const closing = end === citation.end ? CITATION_CLOSE : /^(?: ?["”'’»])*/;
  return end + (closing.exec(text.slice(end, end + 30))?.[0].length ?? 0);
}

/**
 * Checks every quotation and reference in a piece of writing against the KJV, and gives them in order.
 * A citation that names no book, such as "v. 29", is read against the references before it, then
 * those `earlier` in a longer work, then the `passages` that the work is about.
 */
export async function checkQuotations(
  source: string,
  passages: readonly PassageRef[] = [],
  earlier: readonly FoundReference[] = [],
): Promise<ScriptureCheck[]> {
  const text = plainText(source);
  const { found, citations } = findCitations(text, { passages, earlier });
  if (citations.length === 0) return [];

  const checks: ScriptureCheck[] = [];
  const unquoted = new Set(found);
  for (const { quotation, links } of attribute(
    text,
    findQuotations(source, text, citations),
    citations,
  )) {
    const verdict = await judge(text, text.slice(quotation.start, quotation.end), links);
    if (!verdict) continue;
    const { citation } = verdict;
    for (const part of citation.parts) unquoted.delete(part);
    checks.push({
      ...verdict,
      start: Math.min(quotation.start, citation.start),
      end: markerOffset(text, quotation, citation),
      citation: { start: citation.start, end: citation.end },
      quotation: { start: quotation.start, end: quotation.end },
    });
  }
  for (const reference of unquoted) {
    const citation = { start: reference.start, end: reference.end };
    checks.push({ ...reference, citation, quotation: null, verify: reference.problem !== null });
  }
  return checks.sort((a, b) => a.end - b.end || a.start - b.start);
}
