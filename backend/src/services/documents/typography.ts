import type { Paragraph, ParagraphStyle } from '@tertius/core/export';

/** The look of a paragraph in both PDF and Word. Measures are points. */
export interface Typography {
  size: number;
  leading: number;
  before: number;
  after: number;
  indent: number;
  colour: string;
  bold?: boolean;
  italic?: boolean;
  /** Never the last thing on a page. */
  keepWithNext?: boolean;
  startsPage?: boolean;
  rule?: 'left' | 'below';
}

export const COLOURS = {
  ink: '#111827',
  muted: '#4B5563',
  navy: '#0F3460',
  gold: '#D4AF37',
  warning: '#664500',
  warningTint: '#FFEFC2',
};

export const PAPER = {
  letter: { width: 612, height: 792 },
  a4: { width: 595.3, height: 841.9 },
};

export const MARGIN = 72;
export const FOOTER_SIZE = 9;
export const FOOTER_TITLE_LENGTH = 60;
export const LIST_INDENT = 26;
export const RULE_GAP = 14;

const body = { size: 13, leading: 20, before: 0, after: 10, indent: 0, colour: COLOURS.ink };
const heading = { ...body, colour: COLOURS.navy, bold: true, keepWithNext: true };
const small = { ...body, size: 10.5, leading: 16, colour: COLOURS.muted };
const large = { ...body, size: 18, leading: 26, indent: LIST_INDENT };

export const TYPOGRAPHY: Record<ParagraphStyle, Typography> = {
  title: { ...heading, size: 28, leading: 35, after: 6 },
  passage: { ...body, size: 16, leading: 22, after: 4, italic: true, keepWithNext: true },
  details: { ...small, after: 22, rule: 'below' },
  heading: { ...heading, size: 17, leading: 23, before: 24, after: 7 },
  subheading: { ...heading, size: 14, before: 16, after: 4 },
  body,
  quote: { ...body, before: 14, after: 14, indent: LIST_INDENT, italic: true, rule: 'left' },
  citation: { ...small, after: 14, indent: LIST_INDENT, bold: true, rule: 'left' },
  listItem: { ...body, after: 7, indent: LIST_INDENT },
  outlineTitle: { ...heading, size: 28, leading: 35, after: 22, startsPage: true, rule: 'below' },
  outlineHeading: { ...heading, size: 22, leading: 29, before: 26, after: 8 },
  keyPoint: { ...large, before: 8, after: 3, bold: true },
  note: large,
  legend: { ...small, before: 24, after: 0 },
};

/** A paragraph's look in its place: a verse holds on to its citation, a point to its note. */
export function typographyOf({ style, list }: Paragraph, next: Paragraph | undefined): Typography {
  const type = TYPOGRAPHY[style];
  if (next?.style === 'citation') return { ...type, after: 0, keepWithNext: true };
  if (style === 'keyPoint' && next?.style === 'note') return { ...type, keepWithNext: true };
  return list?.depth ? { ...type, indent: type.indent + list.depth * LIST_INDENT } : type;
}
