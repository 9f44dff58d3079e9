import type { Paragraph } from '@tertius/core/export';
import { RULE_GAP, typographyOf, type Typography } from '../typography';
import { breakLines, type Line } from './lines';

/** One line of a paragraph, ready to be given its place. */
export interface Row {
  line: Line;
  paragraph: Paragraph;
  type: Typography;
  first: boolean;
  last: boolean;
  gap: number;
  height: number;
  keepWithNext: boolean;
}

export type Page = { row: Row; top: number }[];

export function toRows(pdf: PDFKit.PDFDocument, paragraphs: Paragraph[], width: number): Row[] {
  let gapAbove = 0;
  return paragraphs.flatMap((paragraph, position) => {
    const type = typographyOf(paragraph, paragraphs[position + 1]);
    const gap = Math.max(gapAbove, type.before);
    gapAbove = type.after;

    return breakLines(pdf, paragraph.runs, type, width - type.indent).map((line, index, lines) => {
      const first = index === 0;
      const last = index === lines.length - 1;
      // A paragraph leaves at least two lines on a page, and carries at least two over.
      const wouldStrand = !last && (first || index === lines.length - 2);
      return {
        line,
        paragraph,
        type,
        first,
        last,
        gap: first ? gap : 0,
        height: type.leading + (last && type.rule === 'below' ? RULE_GAP : 0),
        keepWithNext: wouldStrand || type.keepWithNext === true,
      };
    });
  });
}

/** For each row, the room needed by it and by the rows that must follow it on its page. */
function roomNeeded(rows: Row[]): number[] {
  let needed = 0;
  return [...rows]
    .reverse()
    .map((row) => (needed = row.gap + row.height + (row.keepWithNext ? needed : 0)))
    .reverse();
}

export function paginate(rows: Row[], height: number): Page[] {
  const needs = roomNeeded(rows);
  let page: Page = [];
  const pages = [page];
  let used = 0;

  rows.forEach((row, index) => {
    const together = needs[index] ?? 0;
    const leadsGroup = !rows[index - 1]?.keepWithNext && together <= height;
    const needed = leadsGroup ? together : row.gap + row.height;
    if (used > 0 && (used + needed > height || (row.first && row.type.startsPage))) {
      page = [];
      pages.push(page);
      used = 0;
    }
    const top = used === 0 ? 0 : used + row.gap;
    page.push({ row, top });
    used = top + row.height;
  });
  return pages;
}
