import { splitBlocks, type SourceBlock } from './blocks';
import type { TextRange } from './types';

const BRACKETS = /\[[*_]{0,3}[A-Za-zÀ-ɏ][^[\]\n]{1,400}\](?!\(https?:)/g;
// "[John 3:16]" is a citation and "[sic]" an editor's mark; neither waits to be filled in.
const NOT_A_PROMPT = /^\[(?:sic|(?:[\w.]+ ){1,2}\d+[:.]\d[\d\s:,;–-]*)\]$/i;
const INSTRUCTION = /^\[(?:add|read|insert) /i;

export function promptsOf(source: string, block: SourceBlock): TextRange[] {
  const prompts: TextRange[] = [];
  for (const match of source.slice(block.textStart, block.end).matchAll(BRACKETS)) {
    const text = match[0];
    // In a quotation, a word or two in brackets clarifies it: "he [Jesus] wept".
    const clarifies = block.shape.type === 'quote' && text.split(' ').length < 3;
    if (!INSTRUCTION.test(text) && (clarifies || NOT_A_PROMPT.test(text))) continue;
    const start = block.textStart + match.index;
    prompts.push({ text, start, end: start + text.length });
  }
  return prompts;
}

/** The `[notes in brackets]` that the preacher has still to fill in, brackets included. */
export function findPrompts(source: string): TextRange[] {
  return splitBlocks(source).flatMap((block) => promptsOf(source, block));
}
