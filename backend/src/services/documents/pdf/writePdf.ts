import { buffer } from 'node:stream/consumers';
import { WORDING, type SermonDocument } from '@tertius/core/export';
import type { Paper } from '@tertius/core/schemas';
import { shorten } from '@tertius/core/text';
import PDFDocument from 'pdfkit';
import { FOOTER_TITLE_LENGTH, MARGIN, PAPER } from '../typography';
import { drawFooter, drawRow } from './draw';
import { MISSING_CHARACTER } from './fonts';
import { paginate, toRows } from './pages';

export function writePdf({ title, paragraphs }: SermonDocument, paper: Paper): Promise<Buffer> {
  const { width, height } = PAPER[paper];
  const pdf = new PDFDocument({
    size: [width, height],
    autoFirstPage: false,
    displayTitle: true,
    lang: 'en',
    info: { Title: title, Creator: 'Tertius' },
  });

  const room = width - 2 * MARGIN;
  const rows = toRows(pdf, paragraphs, room);
  if (rows.some(({ line }) => line.some(({ text }) => text.includes(MISSING_CHARACTER)))) {
    const text = `${MISSING_CHARACTER} ${WORDING.missingCharacter}`;
    rows.push(...toRows(pdf, [{ style: 'legend', runs: [{ text }] }], room));
  }

  const footerTitle = shorten(title, FOOTER_TITLE_LENGTH);
  paginate(rows, height - 2 * MARGIN).forEach((page, index, pages) => {
    pdf.addPage();
    for (const { row, top } of page) drawRow(pdf, row, MARGIN + top);
    drawFooter(pdf, footerTitle, `${index + 1}${WORDING.pageOf}${pages.length}`);
  });
  pdf.end();
  return buffer(pdf);
}
