import { textOf } from '@tertius/core/prose';
import { COLOURS, FOOTER_SIZE, MARGIN, RULE_GAP, TYPOGRAPHY, type Typography } from '../typography';
import { breakLines, widthOf, type Line } from './lines';
import type { Row } from './pages';
import { isRightToLeft } from './stretches';

type Pdf = PDFKit.PDFDocument;

const MARKER_GAP = 8;
const PAGE_NUMBER_ROOM = 90;
const FOOTER: Typography = { ...TYPOGRAPHY.legend, size: FOOTER_SIZE };

function drawLine(pdf: Pdf, line: Line, type: Typography, left: number, top: number) {
  const baseline = top + type.leading / 2 + type.size * 0.35;
  let x = left;
  for (const stretch of line) {
    if (stretch.mark) {
      pdf.rect(x - 1, top + 1, stretch.width + 2, type.leading - 2).fill(COLOURS.warningTint);
    }
    pdf
      .font(stretch.font, type.size)
      .fillColor(stretch.mark ? COLOURS.warning : type.colour)
      .text(stretch.text, x, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
        // Given features, PDFKit shapes the text whole, so Hebrew words also run right to left.
        features: isRightToLeft(stretch) ? [] : undefined,
      });
    x += stretch.width;
  }
}

function drawEndingAt(pdf: Pdf, text: string, type: Typography, right: number, top: number) {
  const [line = []] = breakLines(pdf, [{ text }], type, Infinity);
  drawLine(pdf, line, type, right - widthOf(line), top);
}

export function drawRow(pdf: Pdf, { line, paragraph, type, first, last }: Row, top: number) {
  const left = MARGIN + type.indent;
  if (first && paragraph.list) {
    drawEndingAt(pdf, paragraph.list.marker, type, left - MARKER_GAP, top);
  }
  if (first && (paragraph.style === 'heading' || paragraph.style === 'outlineHeading')) {
    pdf.outline.addItem(textOf(paragraph.runs));
  }
  if (type.rule === 'left') {
    // Each piece overlaps the next, or viewers show hairline gaps in the rule.
    pdf.rect(left - RULE_GAP, top, 2, type.leading + 1).fill(COLOURS.gold);
  }
  if (type.rule === 'below' && last) {
    const width = pdf.page.width - 2 * MARGIN;
    pdf.rect(MARGIN, top + type.leading + RULE_GAP - 1, width, 1).fill(COLOURS.gold);
  }
  drawLine(pdf, line, type, left, top);
}

/** The title and "2 of 9", so that dropped pages can be put back in order. */
export function drawFooter(pdf: Pdf, title: string, pageNumber: string) {
  const top = pdf.page.height - MARGIN + RULE_GAP + MARKER_GAP;
  const right = pdf.page.width - MARGIN;
  const [line = []] = breakLines(pdf, [{ text: title }], FOOTER, right - MARGIN - PAGE_NUMBER_ROOM);
  drawLine(pdf, line, FOOTER, MARGIN, top);
  drawEndingAt(pdf, pageNumber, FOOTER, right, top);
}
