import { checkFormat, checkLength, ImportRefusal, type RefusalCode } from '@tertius/core/import';
import { cleanText } from '@tertius/core/text';
import mammoth from 'mammoth';
import { toManuscript, type WordDocument } from './manuscript';
import { checkedCopy } from './unpack';

/** A refusal is returned, because an error loses its class on the way out of a thread. */
export type WordReading = { manuscript: string } | { refusal: RefusalCode };

export async function readWord(file: Uint8Array): Promise<WordReading> {
  let manuscript = '';
  try {
    checkFormat(file);
    await mammoth.convertToHtml(
      { buffer: checkedCopy(file) },
      {
        // The tree has the style names and list levels that the HTML would lose.
        transformDocument(document: WordDocument) {
          manuscript = cleanText(toManuscript(document));
          return { ...document, children: [] };
        },
      },
    );
    checkLength(manuscript);
    return { manuscript };
  } catch (error) {
    return { refusal: error instanceof ImportRefusal ? error.code : 'damaged' };
  }
}
