import type { Occasion } from '../schemas';

/** What a document says in its own voice. The server writes it too, so it is no screen string. */
export const WORDING = {
  outline: 'Outline and notes',
  verify: '[verify]',
  verifyLegend: 'marks a reference or quotation that does not match the King James Version.',
  missingCharacter:
    'stands for a character that this PDF cannot show. Word and plain text keep it.',
  pageOf: ' of ',
  untitled: 'Sermon',
};

export const OCCASION_NAMES: Record<Occasion, string> = {
  sunday: 'Sunday worship',
  midweek: 'Midweek teaching',
  youth: 'Youth group',
  wedding: 'Wedding',
  funeral: 'Funeral',
  special: 'Special service',
  christmas: 'Christmas',
  easter: 'Easter',
  revival: 'Revival',
  conference: 'Conference',
  prayer: 'Prayer meeting',
  devotional: 'Daily devotional',
};
