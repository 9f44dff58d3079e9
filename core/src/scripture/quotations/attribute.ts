import { firstIndex } from '../sorted';
import type { Citation } from './citations';
import type { Quotation } from './findQuotations';
import * as phrasing from './phrasing';

/**
 * How firmly the writing ties a quotation to a citation. A credited quotation must be exact. One that
 * only shares a sentence or a paragraph with a reference may be anybody's words.
 */
export type Bond = 'credited' | 'sentence' | 'paragraph';

export interface Link {
  citation: Citation;
  bond: Bond;
}

const REACH = 400;
const PHRASE = 80;

/** Psalm 23: “The Shepherd Psalm” */
const isTitle = (words: string) =>
  words.length < 40 &&
  /[a-z] \S/.test(words) &&
  !/(?:^| )(?!(?:of|the|and|in|a) )[a-z]/.test(words);

/** “Doors open” (10:30) has the shape of a citation. */
const mayBeTime = (text: string, quotation: Quotation, citation: Citation) =>
  /^(?:1[0-2]|\d):[0-5][05]$/.test(text.slice(citation.start, citation.end)) &&
  !phrasing.KJV_DICTION.test(text.slice(quotation.start, quotation.end));

function nearness(between: string): Bond | null {
  if (phrasing.PARAGRAPH_BREAK.test(between)) return null;
  return phrasing.SENTENCE_BREAK.test(between) ? 'paragraph' : 'sentence';
}

function bondAfter(text: string, quotation: Quotation, citation: Citation): Bond | null {
  if (citation.start - quotation.end > REACH) return null;
  const between = text.slice(quotation.end, citation.start);
  const next = text.slice(citation.end, citation.end + PHRASE);
  if (between.length <= PHRASE) {
    const standsAlone = phrasing.ENDS_CITATION.test(next);
    // After a blank line, a reference with no dash or bracket may head what follows.
    const signsOff = /[(~-]/.test(between) && /^[^"“\n]{0,24}(?:\n|$)/.test(next);
    const attached = signsOff || !phrasing.PARAGRAPH_BREAK.test(between);
    const beside =
      phrasing.BESIDE_AFTER.test(between) && (standsAlone || phrasing.SAYS_NEXT.test(next));
    if (attached && (beside || phrasing.BRACKET_AFTER.test(between))) return 'credited';
    if (phrasing.CREDIT_AFTER.test(between)) return 'credited';
    // “Hang on.” That is Romans 8:28. may be a summary, so modern wording needs "from" or "in".
    const claimsWording =
      /(?:in|from) +$/.test(between) ||
      phrasing.KJV_DICTION.test(text.slice(quotation.start, quotation.end));
    if (standsAlone && claimsWording && phrasing.NAMES_SOURCE.test(between)) return 'credited';
  }
  return nearness(text.slice(quotation.end - 1, citation.start + 1));
}

function bondBefore(text: string, quotation: Quotation, citation: Citation): Bond | null {
  if (quotation.start - citation.end > REACH) return null;
  const between = text.slice(citation.end, quotation.start);
  const words = text.slice(quotation.start, quotation.end);
  const before = text.slice(Math.max(0, citation.start - PHRASE), citation.start);
  if (phrasing.COMMENTS_ON.test(before) && !phrasing.KJV_DICTION.test(words)) return 'paragraph';
  if (between.length <= PHRASE) {
    if (phrasing.CREDIT_BEFORE.test(between)) return 'credited';
    if (phrasing.ASKS_FOR_WORDING.test(between)) return 'credited';
    if (/^,? +that +["“‘']$/.test(between) && phrasing.SAYS_IN.test(before)) return 'credited';
    if (phrasing.BESIDE_BEFORE.test(between) && !isTitle(words)) return 'credited';
  }
  // A colon or a block quote carries a sentence over the paragraph break.
  const carried = quotation.form === 'block' || /: *\n/.test(between);
  const lead = carried ? between.replace(/\n[\s>"“‘']*$/, ' ') : between;
  const bond = nearness(lead + words.charAt(0));
  if (/^[.?][\s>"“]*$/.test(between)) {
    const isReading = phrasing.NAMES_THE_READING.test(before) || phrasing.KJV_DICTION.test(words);
    const isSigned = /\n[> ]*-/.test(words);
    return isReading && !isSigned ? 'credited' : bond;
  }
  const announced =
    bond === 'sentence' &&
    phrasing.LEADS_IN.test(between.slice(-PHRASE)) &&
    !/["”]./.test(lead.trimEnd()) &&
    !phrasing.PARAPHRASES.test(between);
  return announced && (phrasing.REPORTS.test(between) || phrasing.KJV_DICTION.test(words))
    ? 'credited'
    : bond;
}

const isCredited = (link: Link | null | undefined): link is Link => link?.bond === 'credited';

/** For each quotation, the citation that it is credited to, or else those that stand near it. */
export function attribute(
  text: string,
  quotations: readonly Quotation[],
  citations: readonly Citation[],
) {
  const taken = new Set<Citation>();
  const rows = quotations.map((quotation) => {
    const index = firstIndex(citations, ({ start }) => start >= quotation.end);
    const link = (citation: Citation | undefined, bondOf: typeof bondAfter): Link | null => {
      const bond = citation && bondOf(text, quotation, citation);
      if (!bond) return null;
      const loose =
        bond === 'credited' &&
        (quotation.form === 'italics' ||
          taken.has(citation) ||
          mayBeTime(text, quotation, citation));
      return { citation, bond: loose ? 'sentence' : bond };
    };
    const before = link(citations[index - 1], bondBefore);
    let after = link(citations[index], bondAfter);
    // In a list of `John 3:16 “…”` lines, the next line's reference is not this quotation's.
    const bracketed =
      after && /[([]|[^\n]-/.test(text.slice(quotation.end - 1, after.citation.start));
    if (isCredited(before) && !bracketed) after = null;
    if (isCredited(after)) taken.add(after.citation);
    const near = [after, before].filter((candidate) => candidate !== null);
    return { quotation, near, credit: near.find(isCredited) };
  });

  // Two quotations that are joined share the citation of either.
  for (const order of [[...rows].reverse(), rows]) {
    order.forEach((row, i) => {
      const other = order[i - 1];
      if (row.credit || !other?.credit) return;
      const [a, b] = [row.quotation, other.quotation];
      const between = text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));
      const oneBlock = a.form === 'block' && b.form === 'block' && !/\d|\n *\n/.test(between);
      if (between.length <= PHRASE && (oneBlock || phrasing.JOINS_QUOTATIONS.test(between)))
        row.credit = other.credit;
    });
  }
  return rows.map(({ quotation, near, credit }) => ({
    quotation,
    links: credit ? [credit] : near,
  }));
}
