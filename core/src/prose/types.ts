/** A stretch of the source: `source.slice(start, end)` is always `text`. */
export interface TextRange {
  text: string;
  start: number;
  end: number;
}

/** Words in one style, without their Markdown marks. A single line break stays in as "\n". */
export interface Span extends TextRange {
  bold: boolean;
  italic: boolean;
  /** Part of a `[note for the preacher to fill in]`, brackets included. */
  prompt: boolean;
}

export type BlockShape =
  | { type: 'paragraph' }
  | { type: 'quote' }
  | { type: 'heading'; level: number }
  /** One item of a list. `marker` is "•", or the number as it was typed ("3."). */
  | { type: 'listItem'; marker: string; depth: number };

/** `start` and `end` cover the block's whole source, its opening mark included. */
export type Block = BlockShape & { spans: Span[]; start: number; end: number };

export const BULLET = '•';

export const textOf = (spans: readonly { text: string }[]) =>
  spans.map(({ text }) => text).join('');
