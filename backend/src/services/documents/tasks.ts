// The work that runs in the worker threads.
import { buildDocument, toPlainText } from '@tertius/core/export';
import type { ExportRequest, SermonDoc } from '@tertius/core/schemas';
import { writePdf } from './pdf/writePdf';
import { writeWord } from './word/writeWord';

export { readWord } from './word/readWord';

export interface FileOrder extends Omit<ExportRequest, 'sermonId'> {
  doc: SermonDoc;
}

export async function writeFile({ doc, format, content, paper }: FileOrder): Promise<Uint8Array> {
  const document = await buildDocument(doc, content);
  if (format === 'pdf') return writePdf(document, paper);
  if (format === 'docx') return writeWord(document, paper);
  return Buffer.from(toPlainText(document));
}
