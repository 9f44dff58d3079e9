import { VERSION } from '../plainText';
import { firstIndex } from '../sorted';
import type { TextRange } from '../types';
import { findQuoted } from './quoteMarks';

export interface Quotation extends TextRange {
  form: 'marks' | 'block' | 'italics';
}

const BLOCK_QUOTE = /^ {0,3}>.*(?:\r?\n {0,3}>.*)*/gm;
const ITALICS = /(?:^|[\s(])([*_])(?=[a-zA-Z])((?:[^\s*_]+ ){3}[^*_\n]+)\1(?![*_\w])/g;
const AFTER_CITATION = new RegExp(String.raw`^[ ,(]{0,4}(?:${VERSION})?[.)\],;:]{0,3}`);
const LEAD_IN = /^\W*(?:and|or|(?:[\w']+ ){0,3}[\w']+[,:]) +["“‘']$/;
const EDGE = /[\s>"“”„«»‘'’~-]/;

const within = <T extends TextRange>(items: readonly T[], { start, end }: TextRange) =>
  items.slice(
    firstIndex(items, (item) => item.start >= start),
    firstIndex(items, (item) => item.start >= end),
  );

function trim(text: string, range: TextRange): TextRange {
  let { start, end } = range;
  while (start < end && EDGE.test(text.charAt(start))) start++;
  while (end > start && (EDGE.test(text.charAt(end - 1)) || '(['.includes(text.charAt(end - 1))))
    end--;
  return { start, end };
}

/** Whether quotation marks enclose all of `words`, but for a short lead-in or a closing "see". */
function isMarkedOut(text: string, words: TextRange, quoted: readonly TextRange[]): boolean {
  const [first] = quoted;
  if (!first) return false;
  const lastEnd = quoted.reduce((last, { end }) => Math.max(last, end), 0);
  const lead = text.slice(words.start, first.start);
  const trail = text.slice(lastEnd, words.end);
  return (
    lead.length + trail.length < 80 &&
    (!lead || LEAD_IN.test(lead)) &&
    /^\W*(?:see|cf\.?)?$/i.test(trail)
  );
}

/** Everything in a block quote is quoted, except its citations and a remark after the last one. */
function splitBlock(
  text: string,
  block: TextRange,
  citations: readonly TextRange[],
  quoted: readonly TextRange[],
): TextRange[] {
  const inside = within(citations, block);
  const afterCitation = ({ end }: TextRange) =>
    end + (AFTER_CITATION.exec(text.slice(end, end + 30))?.[0].length ?? 0);
  return [block.start, ...inside.map(afterCitation)].flatMap((start, i) => {
    const end = inside[i]?.start ?? block.end;
    const words = trim(text, { start, end });
    const marked = within(quoted, { start, end });
    const isRemark =
      i > 0 &&
      i === inside.length &&
      !/^[: -]*$|\n/.test(text.slice(inside[i - 1]?.end, words.start));
    if (!isRemark && !isMarkedOut(text, words, marked))
      return words.start < words.end ? [words] : [];
    return marked.map((part) => ({ ...part, end: Math.min(part.end, end) }));
  });
}

/**
 * Quotation marks round a reference hold someone's speech, and only what is quoted inside it counts,
 * unless the reference is a citation that closes them: “Jesus wept (John 11:35).”
 */
function beforeCitation(
  text: string,
  range: TextRange,
  citations: readonly TextRange[],
): TextRange[] {
  const citation = citations[firstIndex(citations, ({ start }) => start >= range.start)];
  if (!citation || citation.start >= range.end) return [range];
  const isCited = /[^'’"” ] *(?:[([]|-+) *$/.test(
    text.slice(Math.max(range.start, citation.start - 6), citation.start),
  );
  const isLast = range.end - citation.end < 10 || !/["”]/.test(text.charAt(range.end));
  return isCited && isLast ? [{ start: range.start, end: citation.start }] : [];
}

/** The outermost quotations in `source`, in order. `text` is its `plainText`. */
export function findQuotations(
  source: string,
  text: string,
  citations: readonly TextRange[],
): Quotation[] {
  const quoted = findQuoted(source, text);
  const blocks = Array.from(source.matchAll(BLOCK_QUOTE), ({ 0: block, index }) => ({
    start: index,
    end: index + block.length,
  }));
  const italics = Array.from(source.matchAll(ITALICS), ({ 0: whole, 2: words = '', index }) => {
    const end = index + whole.length - 1;
    return { start: end - words.length, end };
  }).filter((range) => within(quoted, range).length === 0);
  const as = (form: Quotation['form']) => (range: TextRange) => ({ ...range, form });
  const candidates = [
    ...blocks.flatMap((block) => splitBlock(text, block, citations, quoted)).map(as('block')),
    ...quoted.flatMap((range) => beforeCitation(text, range, citations)).map(as('marks')),
    ...italics.flatMap((range) => beforeCitation(text, range, citations)).map(as('italics')),
  ].sort((a, b) => a.start - b.start);

  const quotations: Quotation[] = [];
  let reached = 0;
  for (const candidate of candidates) {
    if (candidate.start < reached) continue;
    reached = candidate.end;
    const range = trim(text, candidate);
    if (/[a-zA-Z]/.test(text.slice(range.start, range.end)))
      quotations.push({ ...candidate, ...range });
  }
  return quotations;
}
