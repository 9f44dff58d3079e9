import { splitBlocks, type SourceBlock } from './blocks';
import { readEmphasis } from './emphasis';
import { promptsOf } from './prompts';
import { splitSpans } from './splitSpans';
import type { Block, Span } from './types';

const QUOTE_LINE_MARK = /\n( {0,3}>[ \t]*)/g;

/** Takes the ">" off every line of a quotation after its first. */
function withoutQuoteMarks(spans: Span[], source: string, block: SourceBlock): Span[] {
  const lines = source.slice(block.textStart, block.end).matchAll(QUOTE_LINE_MARK);
  const marks = Array.from(lines, (line) => {
    const lineBreak = block.textStart + line.index;
    return { start: lineBreak + 1, end: lineBreak + line[0].length };
  });
  return splitSpans(spans, marks).flatMap(({ span, range }) => (range ? [] : [span]));
}

/** Reads a body's light Markdown. Whatever is not a mark stays as it was typed. */
export function parseProse(source: string): Block[] {
  return splitBlocks(source).map((block) => {
    const styled = readEmphasis(source.slice(block.textStart, block.end), block.textStart);
    const words = block.shape.type === 'quote' ? withoutQuoteMarks(styled, source, block) : styled;
    const spans = splitSpans(words, promptsOf(source, block)).map(({ span, range }) =>
      range ? { ...span, prompt: true } : span,
    );
    return { ...block.shape, spans, start: block.start, end: block.end };
  });
}
