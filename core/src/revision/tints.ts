import { parseProse, splitSpans, type Block, type Span } from '../prose';

export type Tint = 'plain' | 'mark' | 'quotation' | 'prompt' | 'doubtful';

function tintOf(block: Block, span: Span): Tint {
  if (span.prompt) return 'prompt';
  return block.type === 'quote' ? 'quotation' : 'plain';
}

/** Cuts text as it is typed, marks and all, into the stretches that the editor colours. */
export function tintsOf(text: string, doubtful: readonly string[]) {
  const ranges = doubtful
    .map((words) => ({ start: text.indexOf(words), end: text.indexOf(words) + words.length }))
    .filter(({ start }) => start >= 0)
    .sort((a, b) => a.start - b.start);

  const stretches: { text: string; tint: Tint }[] = [];
  let reached = 0;
  for (const block of parseProse(text)) {
    for (const { span, range } of splitSpans(block.spans, ranges)) {
      stretches.push(
        { text: text.slice(reached, span.start), tint: 'mark' },
        { text: span.text, tint: range ? 'doubtful' : tintOf(block, span) },
      );
      reached = span.end;
    }
  }
  stretches.push({ text: text.slice(reached), tint: 'mark' });
  return stretches.filter((stretch) => stretch.text !== '');
}
