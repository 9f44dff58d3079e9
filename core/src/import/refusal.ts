import { countWords } from '../text';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 10 * MEGABYTE,
  unpackedBytes: 50 * MEGABYTE,
  words: 100_000,
  characters: 1_000_000,
};

const REASONS = {
  too_large: 'This file is larger than 10 MB. Remove its pictures, or paste its text.',
  unpacks_too_large: 'This file unpacks to more than 50 MB. Paste its text instead.',
  too_complex: 'This file has too much formatting to read. Paste its text instead.',
  too_many_words: 'This holds more than 100,000 words. Import one sermon at a time.',
  too_many_characters: 'This holds more than 1,000,000 characters. Import one sermon at a time.',
  pdf: 'A PDF can’t be imported. Use the file that it was made from, or paste its text.',
  old_word:
    'This is an old .doc file, or it has a password. Save it from Word as a .docx with no password.',
  rich_text: 'This is a Rich Text file. Save it as a .docx or as plain text.',
  unsupported: 'Only .docx, .txt and .md files can be imported.',
  damaged: 'This file is damaged, or isn’t a Word document. Save it from Word again.',
  encoding:
    'This file isn’t UTF-8 text. Save it again with UTF-8 as its encoding, or paste its text.',
  empty: 'There are no words in this to import.',
};

export type RefusalCode = keyof typeof REASONS;

/** Why something cannot be imported, with a message that says what to do about it. */
export class ImportRefusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(REASONS[code]);
    this.name = 'ImportRefusal';
    this.code = code;
  }
}

export function checkFileSize(bytes: number): void {
  if (bytes > IMPORT_LIMITS.fileBytes) throw new ImportRefusal('too_large');
}

export function checkLength(text: string): void {
  const words = countWords(text.slice(0, IMPORT_LIMITS.characters));
  if (words > IMPORT_LIMITS.words) throw new ImportRefusal('too_many_words');
  if (text.length > IMPORT_LIMITS.characters) throw new ImportRefusal('too_many_characters');
  if (words === 0) throw new ImportRefusal('empty');
}
