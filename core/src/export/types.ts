export interface Run {
  text: string;
  bold?: boolean;
  italic?: boolean;
  /** A note still to be filled in, or the marker after Scripture that did not check. */
  mark?: 'prompt' | 'verify';
}

export type ParagraphStyle =
  | 'title'
  | 'passage'
  | 'details'
  | 'heading'
  | 'subheading'
  | 'body'
  | 'quote'
  | 'citation'
  | 'listItem'
  | 'outlineTitle'
  | 'outlineHeading'
  | 'keyPoint'
  | 'note'
  | 'legend';

export interface Paragraph {
  style: ParagraphStyle;
  runs: Run[];
  list?: { marker: string; depth: number };
}

/** What every format is made from: styled paragraphs, with no Markdown left in them. */
export interface SermonDocument {
  title: string;
  paragraphs: Paragraph[];
}
