import { BULLET, type BlockShape } from './types';

export interface SourceBlock {
  shape: BlockShape;
  start: number;
  /** Where the words begin, after the opening mark. */
  textStart: number;
  end: number;
}

const HEADING = /^ {0,3}(#{1,6})\s+/;
// ">50% of us" is a sentence, so the mark needs a space or a quotation mark after it.
const QUOTE = /^ {0,3}>(?:\s+|$|(?=["“‘*_]))/;
const ITEM = /^([ \t]*)(?:[-*•]|(\d{1,3}[.)]))\s+/;
const DIVIDER = /^[-* \t]+$/;
const DEEPEST_ITEM = 2;

function readOpening(line: string): { shape: BlockShape; markLength: number } {
  const heading = HEADING.exec(line);
  if (heading?.[1]) {
    return {
      shape: { type: 'heading', level: heading[1].length },
      markLength: heading[0].length,
    };
  }
  const quote = QUOTE.exec(line);
  if (quote) return { shape: { type: 'quote' }, markLength: quote[0].length };

  const item = DIVIDER.test(line) ? null : ITEM.exec(line);
  if (!item) return { shape: { type: 'paragraph' }, markLength: 0 };
  const [mark, indent = '', marker = BULLET] = item;
  const columns = indent.replaceAll('\t', '    ').length;
  const depth = Math.min(DEEPEST_ITEM, Math.round(columns / 4));
  return {
    shape: { type: 'listItem', marker, depth },
    markLength: mark.length,
  };
}

/**
 * Splits a body line by line. Full Markdown would be wrong for text typed by hand: it turns an
 * indent into code, renumbers lists, and pulls the line after a quotation into the quotation.
 */
export function splitBlocks(source: string): SourceBlock[] {
  const blocks: SourceBlock[] = [];
  let afterBlank = true;
  let next = 0;

  for (const rawLine of source.split('\n')) {
    const start = next;
    next += rawLine.length + 1;
    const line = rawLine.trimEnd();
    const { shape, markLength } = readOpening(line);
    const end = start + line.length;
    const last = blocks.at(-1);
    const runsOn = shape.type === 'paragraph' || shape.type === 'quote';
    const blank = markLength === line.length;

    if (!blank && !afterBlank && runsOn && last?.shape.type === shape.type) last.end = end;
    else if (!blank) blocks.push({ shape, start, textStart: start + markLength, end });
    afterBlank = blank;
  }
  return blocks;
}
