import { WORDING, type Run, type SermonDocument } from '@tertius/core/export';
import { BULLET } from '@tertius/core/prose';
import type { Paper } from '@tertius/core/schemas';
import { shorten } from '@tertius/core/text';
import { Document, Footer, Packer, PageNumber, Paragraph, Tab, TabStopType, TextRun } from 'docx';
import { FOOTER_TITLE_LENGTH, MARGIN, PAPER, TYPOGRAPHY, typographyOf } from '../typography';
import { createLists, hangingIndent } from './lists';
import { RUN_STYLE_NAMES, STYLE_NAMES } from './styleNames';
import { styleId, STYLES, twips } from './styles';

// Word needs line breaks, tabs and Hebrew phrases in runs of their own.
const SEPARATE = /([\n\t]|\p{sc=Hebrew}+(?:[ ,]+\p{sc=Hebrew}+)*)/u;
const HEBREW = /^\p{sc=Hebrew}/u;

function toTextRuns({ text, bold, italic, mark }: Run, size?: number): TextRun[] {
  const parts = text.split(SEPARATE).filter((part) => part !== '');
  return parts.map((part) => {
    if (part === '\n') return new TextRun({ break: 1 });
    if (part === '\t') return new TextRun({ children: [new Tab()] });
    // Only what is switched on is written: a "false" would override the paragraph's style.
    return new TextRun({
      text: part,
      ...(bold && { bold }),
      ...(italic && { italics: true }),
      ...(mark && { style: styleId(RUN_STYLE_NAMES[mark]) }),
      ...(HEBREW.test(part) && { rightToLeft: true }),
      size: size && size * 2,
    });
  });
}

function footer(title: string, width: number) {
  const pageNumber = [PageNumber.CURRENT, WORDING.pageOf, PageNumber.TOTAL_PAGES];
  const line = new Paragraph({
    style: STYLE_NAMES.footer,
    tabStops: [{ type: TabStopType.RIGHT, position: twips(width - 2 * MARGIN) }],
    children: [
      ...toTextRuns({ text: `${shorten(title, FOOTER_TITLE_LENGTH)}\t` }),
      ...pageNumber.map((part) => new TextRun({ children: [part] })),
    ],
  });
  return new Footer({ children: [line] });
}

export function writeWord({ title, paragraphs }: SermonDocument, paper: Paper): Promise<Buffer> {
  const lists = createLists();

  const children = paragraphs.map((paragraph, index) => {
    const { style, list } = paragraph;
    const type = typographyOf(paragraph, paragraphs[index + 1]);
    const numbering = list && lists.numberingOf(list);
    const typedNumber = list && !numbering ? [{ text: `${list.marker}\t` }] : [];
    const numbered = list && list.marker !== BULLET;
    // The outline's headings are Word's own heading style, set larger to suit its notes.
    const size = style === 'outlineHeading' ? type.size : undefined;
    return new Paragraph({
      style: styleId(STYLE_NAMES[numbered ? 'numberedItem' : style]),
      children: [...typedNumber, ...paragraph.runs].flatMap((run) => toTextRuns(run, size)),
      keepNext: type.keepWithNext,
      pageBreakBefore: type.startsPage,
      ...(type.after !== TYPOGRAPHY[style].after && { spacing: { after: twips(type.after) } }),
      ...(list && (numbering ? { numbering } : { indent: hangingIndent(list.depth) })),
    });
  });

  const { width, height } = PAPER[paper];
  const margin = twips(MARGIN);
  const page = {
    size: { width: twips(width), height: twips(height) },
    margin: { top: margin, right: margin, bottom: margin, left: margin },
  };
  return Packer.toBuffer(
    new Document({
      title,
      creator: 'Tertius',
      lastModifiedBy: 'Tertius',
      styles: STYLES,
      numbering: { config: lists.config },
      sections: [{ properties: { page }, footers: { default: footer(title, width) }, children }],
    }),
  );
}
