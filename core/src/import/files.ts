import { checkFileSize, ImportRefusal, type RefusalCode } from './refusal';

const ZIP = 'PK\x03\x04';
const REFUSED_OPENINGS: [string, RefusalCode][] = [
  ['%PDF-', 'pdf'],
  ['\xD0\xCF\x11\xE0', 'old_word'],
  ['{\\rtf', 'rich_text'],
];

/** Refuses by its first bytes a format that people often take for a Word or text file. */
export function checkFormat(bytes: Uint8Array): { zipped: boolean } {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw new ImportRefusal('empty');
  const opening = String.fromCharCode(...bytes.subarray(0, 8));
  const refused = REFUSED_OPENINGS.find(([signature]) => opening.startsWith(signature));
  if (refused) throw new ImportRefusal(refused[1]);
  return { zipped: opening.startsWith(ZIP) };
}

const EXTENSION = /\.([a-z][a-z\d]{1,7})$/i;

export function kindOfFile(name: string, bytes: Uint8Array): 'word' | 'text' {
  const { zipped } = checkFormat(bytes);
  // A cloud drive may hand over a name with no extension.
  const extension = EXTENSION.exec(name)?.[1]?.toLowerCase() ?? (zipped ? 'docx' : 'txt');
  if (extension === 'docx') return 'word';
  if (['txt', 'text', 'md', 'markdown'].includes(extension)) return 'text';
  throw new ImportRefusal('unsupported');
}

export const titleOfFile = (name: string) =>
  name.replace(EXTENSION, '').replaceAll('_', ' ').trim();

export function decodeText(bytes: Uint8Array): string {
  // UTF-16 with no byte-order mark would pass as UTF-8, with a zero between the letters.
  if (bytes.includes(0)) throw new ImportRefusal('encoding');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusal('encoding');
  }
}
