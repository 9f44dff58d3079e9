import type { PassageRef } from '../../schemas';
import { plainText } from '../plainText';
import type { FoundReference, ScriptureCheck, TextRange } from '../types';
import { attribute } from './attribute';
import { findCitations } from './citations';
import { findQuotations } from './findQuotations';
import { createJudge } from './judge';
import { CITATION_CLOSE } from './phrasing';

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
  const judge = createJudge();
  const quotations = findQuotations(source, text, citations);
  for (const { quotation, links } of attribute(text, quotations, citations)) {
    const verdict = await judge(text.slice(quotation.start, quotation.end), links);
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
