import type { Font } from 'fontkit';

/** The width of a text in type of one point. */
export type Ruler = (font: Font, text: string) => number;

/** Measures each word once, since most of a sermon's words come again. */
export function rulerFor(pdf: PDFKit.PDFDocument): Ruler {
  const measured = new Map<Font, Map<string, number>>();
  return (font, text) => {
    const widths = measured.get(font) ?? new Map<string, number>();
    let width = widths.get(text);
    if (width === undefined) {
      width = pdf.font(font, 1).widthOfString(text);
      measured.set(font, widths.set(text, width));
    }
    return width;
  };
}
