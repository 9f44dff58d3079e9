import { LIMITS, type NewSection, type SectionKind } from '../schemas';
import type { Part } from './parts';

type ImportedSection = Pick<NewSection, 'kind' | 'heading' | 'body'>;

/** The title takes the other place. */
const MOST_SECTIONS = LIMITS.sections - 1;
/** About four minutes of speech, in characters. */
const SECTION_SIZE = 2_800;
/** Leaves room within a body's limit for one more paragraph, and for joining to a neighbour. */
const LONGEST_UNDER_HEADING = LIMITS.body / 2;

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];

const NAMED_KINDS: [RegExp, SectionKind][] = [
  [/^(?:\w{1,4}[.)] )?intro(?:duction)?\b/i, 'introduction'],
  [/^(?:\w{1,4}[.)] )?illustration\b/i, 'illustration'],
  [/^(?:\w{1,4}[.)] )?application\b/i, 'application'],
  [/^(?:\w{1,4}[.)] )?(?:conclusion|closing)\b/i, 'conclusion'],
  [/^(?:(?:\d+|[IVX]+)[.)]|(?:first |second |third )?point\b)/i, 'point'],
];

export const namedKind = (heading: string) => NAMED_KINDS.find(([name]) => name.test(heading))?.[1];

const sizeOf = (parts: Part[]) => parts.reduce((size, { source }) => size + source.length, 0);

/** Splits at the highest headings of which there are several. Lower ones stay in the body. */
function headingsOf(parts: Part[]): Set<Part> {
  const levels = parts.flatMap(({ level }) => level || []).sort((a, b) => a - b);
  const deepest = levels[1] ?? levels[0];
  if (deepest) return new Set(parts.filter(({ level }) => level > 0 && level <= deepest));
  // Without marked headings, a line that stands out is one if ordinary text follows it.
  const unmarked = parts.filter(
    (part, index) => part.standsOut && parts[index + 1]?.standsOut === false,
  );
  return new Set(unmarked.length > 1 ? unmarked : []);
}

function splitBefore(parts: Part[], headings: Set<Part>): Part[][] {
  const groups: Part[][] = [];
  let size = Infinity;
  for (const part of parts) {
    if (headings.has(part) || size > LONGEST_UNDER_HEADING) {
      groups.push([]);
      size = 0;
    }
    groups.at(-1)?.push(part);
    size += part.source.length;
  }
  return groups;
}

/** Joins neighbours into at most `count` groups of about the same size. */
function gather(groups: Part[][], count: number): Part[][] {
  if (groups.length <= count) return groups;
  const share = sizeOf(groups.flat()) / count;
  const gathered = Array.from({ length: count }, (): Part[][] => []);
  let offset = 0;
  for (const group of groups) {
    gathered[Math.floor((offset + sizeOf(group) / 2) / share)]?.push(group);
    offset += sizeOf(group);
  }
  return gathered.map((each) => each.flat()).filter((group) => group.length > 0);
}

/** Paragraphs that open with "I.", "II." and so on, in order: the divisions of a classic sermon. */
function findDivisions(parts: Part[]): Set<Part> {
  const divisions = new Set<Part>();
  for (const part of parts) {
    const numeral = ROMAN_NUMERALS[divisions.size];
    if (numeral && part.text.startsWith(`${numeral}. `)) divisions.add(part);
  }
  return divisions.size > 1 ? divisions : new Set();
}

function splitBySize(parts: Part[]): Part[][] {
  const count = Math.min(MOST_SECTIONS, Math.ceil(sizeOf(parts) / SECTION_SIZE));
  return gather(
    parts.map((part) => [part]),
    count,
  );
}

function kindAt(index: number, count: number): SectionKind {
  if (index === 0) return 'introduction';
  return index === count - 1 && count > 2 ? 'conclusion' : 'point';
}

/** Splits a manuscript at its headings, else at its divisions, else between its paragraphs. */
export function toSections(parts: Part[]): ImportedSection[] {
  const headings = headingsOf(parts);
  const boundaries = headings.size > 0 ? headings : findDivisions(parts);
  const groups =
    boundaries.size > 0
      ? gather(splitBefore(parts, boundaries), MOST_SECTIONS)
      : splitBySize(parts);

  return groups.map((group, index) => {
    const [first] = group;
    const heading = first && headings.has(first) ? first.text : '';
    const isDivision = first && !heading && boundaries.has(first);
    const body = group.slice(heading ? 1 : 0).map(({ source }) => source);
    return {
      kind: isDivision ? 'point' : (namedKind(heading) ?? kindAt(index, groups.length)),
      heading,
      body: body.join('').trim(),
    };
  });
}
