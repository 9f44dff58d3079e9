import type { PassageRef } from '../../schemas';
import { loadPassage } from '../bible';
import { formatReferences } from '../format';
import { VERSION } from '../plainText';
import { likeness } from '../quotations/likeness';
import { findWords } from '../quotations/words';
import { joinAdjacent, referenceTo } from '../ranges';
import type { BibleVerse, ScriptureCheck, TextRange } from '../types';
import { align } from './align';
import { compare, type ComparedPart } from './compare';
import { findSource } from './findSource';

/** A quotation beside one passage, and the whole text as it would stand if it quoted that passage. */
export interface Comparison {
  references: PassageRef[];
  quoted: ComparedPart[];
  kjv: ComparedPart[];
  /** Null when the passage is too long and too unlike the quotation to choose words from. */
  mended: string | null;
}

export interface Review {
  /** The quoted words, without Markdown marks. */
  quotation: string;
  /** Against the cited passage. Null when the KJV has no such place. */
  cited: Comparison | null;
  /** Against the passage that the words come from, when that is another one. */
  source: (Comparison & { exact: boolean }) | null;
}

interface Edit extends TextRange {
  text: string;
}

const SHORT_PASSAGE = 3;
const OTHER_VERSION = new RegExp(
  String.raw`^([, (]{1,3})(?!KJV|King|A\.? ?V|Auth)${VERSION}(?![a-zA-Z])`,
);

const applyEdits = (text: string, edits: Edit[]) =>
  edits
    .sort((a, b) => b.start - a.start)
    .reduce(
      (result, edit) => result.slice(0, edit.start) + edit.text + result.slice(edit.end),
      text,
    );

/** Replaces the words, and leaves the writer's own marks and closing punctuation where they are. */
function reword(text: string, quotation: TextRange, wording: string): Edit {
  const words = findWords(text.slice(quotation.start, quotation.end));
  let start = quotation.start + (words[0]?.start ?? 0);
  let end = quotation.start + (words.at(-1)?.end ?? 0);
  const old = text.slice(start, end);
  // A bracket or emphasis mark at the edge goes with its partner among the old words.
  if ((old.match(/[*_]+|[[\]()]/g)?.length ?? 0) % 2 === 1) {
    while (/[*_[(]/.test(text.charAt(start - 1))) start--;
    while (/[*_\])]/.test(text.charAt(end))) end++;
  }
  const balanced = /^[^()]*(?:\([^()]*\)[^()]*)*$/.test(wording)
    ? wording
    : wording.replace(/[()]/g, '');
  const first = /^[A-Z]/.test(old) ? balanced.charAt(0).toUpperCase() : balanced.charAt(0);
  return { start, end, text: first + balanced.slice(1) };
}

/** KJV words under "(John 3:16, NIV)" would be a new mistake. */
function relabel(text: string, { end }: TextRange): Edit[] {
  const [label, gap = ''] = OTHER_VERSION.exec(text.slice(end, end + 30)) ?? [];
  return label ? [{ start: end + gap.length, end: end + label.length, text: 'KJV' }] : [];
}

/** The words of `verses` that a quotation stands for, and those verses' text cut down to them. */
function excerptFor(quotation: string, verses: readonly BibleVerse[]) {
  const passage = verses.map((verse) => verse.text).join('\n');
  const whole = verses.length <= SHORT_PASSAGE ? [{ start: 0, end: passage.search(/\W*$/) }] : [];
  const stretches = likeness(quotation, verses).share > 0.1 ? align(quotation, passage) : whole;
  const start = passage.lastIndexOf('\n', stretches[0]?.start ?? 0) + 1;
  const end = `${passage}\n`.indexOf('\n', stretches.at(-1)?.end ?? 0);
  return {
    shown: passage.slice(start, end).replaceAll('\n', ' '),
    stretches: stretches.map((stretch) => ({
      start: stretch.start - start,
      end: stretch.end - start,
    })),
  };
}

/** Explains a marked quotation and works out its mends. `checks` are all those of `text`. */
export async function reviewQuotation(
  text: string,
  check: ScriptureCheck,
  checks: readonly ScriptureCheck[],
): Promise<Review> {
  const { quotation: range, citation, references } = check;
  if (!range) return { quotation: '', cited: null, source: null };
  const quotation = text
    .slice(range.start, range.end)
    .replace(/^ *>|[*_]/gm, '')
    .replace(/\s+/g, ' ');

  function against(verses: readonly BibleVerse[], edits: Edit[], exact: boolean): Comparison {
    const { shown, stretches } = excerptFor(quotation, verses);
    const wording = stretches.map(({ start, end }) => shown.slice(start, end)).join(' … ');
    if (range && !exact) edits.push(reword(text, range, wording), ...relabel(text, citation));
    return {
      references: joinAdjacent(verses.map(referenceTo)),
      ...compare(quotation, wording ? shown : `${shown} …`, stretches),
      mended: wording || exact ? applyEdits(text, edits) : null,
    };
  }

  function recite(verses: readonly BibleVerse[]): Edit {
    const reference = formatReferences(joinAdjacent(verses.map(referenceTo)));
    const isShared = checks.some(
      (other) => !other.verify && other.citation.start === citation.start,
    );
    return isShared
      ? { start: citation.end, end: citation.end, text: `; ${reference}` }
      : { ...citation, text: reference };
  }

  const [verses, found] = await Promise.all([
    loadPassage(references),
    findSource(quotation, references[0]),
  ]);
  const isElsewhere =
    found && (found.exact || found.share > likeness(quotation, verses).share + 0.3);
  return {
    quotation,
    cited: verses.length > 0 ? against(verses, [], false) : null,
    source: isElsewhere
      ? { ...against(found.verses, [recite(found.verses)], found.exact), exact: found.exact }
      : null,
  };
}
