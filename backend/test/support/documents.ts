// Readers that share no code with the writers.
import { strFromU8, unzipSync } from 'fflate';
import mammoth from 'mammoth';
import { getDocumentProxy } from 'unpdf';

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Letters and digits alone, to compare a text however it was wrapped and punctuated. */
export const lettersOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

const BOTTOM_MARGIN = 72;

export async function readPdf(file: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(file));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const items = (await page.getTextContent()).items.map(({ str, hasEOL, transform, width }) => ({
      text: str + (hasEOL ? '\n' : ''),
      size: transform[0],
      x: transform[4],
      y: transform[5],
      width,
    }));
    const textOf = (some) => oneLine(some.map(({ text }) => text).join(''));
    const body = items.filter(({ y }) => y > BOTTOM_MARGIN);
    pages.push({
      size: page.view.slice(2).map(Math.round),
      items: body.filter(({ text }) => text.trim()),
      text: textOf(body),
      footer: textOf(items.filter(({ y }) => y <= BOTTOM_MARGIN)),
    });
  }
  return { pages, text: pages.map(({ text }) => text).join(' ') };
}

export async function readDocx(buffer: Buffer) {
  const parts = unzipSync(buffer);
  const styleMap = ["p[style-name='Quote'] => blockquote:fresh"];
  return {
    text: (await mammoth.extractRawText({ buffer })).value,
    html: (await mammoth.convertToHtml({ buffer }, { styleMap })).value,
    xml: (part: string) => strFromU8(parts[`word/${part}.xml`]),
  };
}
