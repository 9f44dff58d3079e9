import type { ExportContent, FileFormat, Paper } from '../schemas';
import { WORDING } from './wording';

export const MIME_TYPES: Record<FileFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  txt: 'text/plain',
};

// From Unicode's CLDR. Everywhere else prints on A4.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperFor(region: string | null | undefined): Paper {
  return !region || LETTER_REGIONS.includes(region) ? 'letter' : 'a4';
}

// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_NAME = 58;
const UNSAFE = /[^\p{L}\p{M}\p{N}'’,!&().–—-]+/gu;
const RESERVED_ON_WINDOWS = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

/** A name that every system accepts: `John 3:16 / "Hope"?` gives "John 3.16 Hope.pdf". */
export function fileNameFor(title: string, format: FileFormat, content: ExportContent): string {
  const safe = title.replace(/(\d):(?=\d)/g, '$1.').replace(UNSAFE, ' ');
  const name = Array.from(safe)
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/^[ .-]+|[ .]+$/g, '');
  const stem =
    !name || RESERVED_ON_WINDOWS.test(name) ? `${WORDING.untitled} ${name}`.trim() : name;
  return `${stem}${content === 'outline' ? ' (outline)' : ''}.${format}`;
}
