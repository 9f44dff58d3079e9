import { shorten } from '@tertius/core/text';
import type { ModelRequest } from '../languageModel';
import { WritingError } from '../writingError';
import { estimateTokens, renderBlocks, type Block } from './blocks';
import { template } from './templates';

/** How every call of one request begins. It never varies, so a provider can cache it. */
export interface Briefing {
  system: string;
  blocks: Block[];
}

export interface Prompt {
  briefing: Briefing;
  material: Block[];
  task: string;
  instructions: string;
  /** About how many words a good reply has, counting all its fields. */
  replyWords: number;
}

const BRIEFING_SHARE = 0.3;
const TOKENS_A_REPLY_WORD = 2;
/** Lets a model think or run long without being cut off, where the context has room. */
const SPARE_REPLY_TOKENS = 3000;
/** For the chat template and the note on a retry. */
const MARGIN_TOKENS = 256;

/** Lays out a prompt so that it and its reply fit the context: servers drop the excess silently. */
export function composePrompt(
  { briefing, material, task, instructions, replyWords }: Prompt,
  contextTokens: number,
  problem?: string,
): Pick<ModelRequest, 'messages' | 'maxTokens'> {
  const replyTokens = Math.ceil(replyWords * TOKENS_A_REPLY_WORD);
  const opening = renderBlocks(briefing.blocks, contextTokens * BRIEFING_SHARE);
  const room =
    contextTokens -
    MARGIN_TOKENS -
    replyTokens -
    estimateTokens(briefing.system + opening + instructions);
  const middle = renderBlocks(material, room);
  const spare = room - estimateTokens(middle);
  if (spare < 0) throw new WritingError('too_long');

  const retry = problem ? `\n\n${template('retry', { problem: shorten(problem, 400) })}` : '';
  const closing = `<task name="${task}">\n${instructions}${retry}\n</task>`;
  return {
    messages: [
      { role: 'system', content: briefing.system },
      { role: 'user', content: [opening, middle, closing].filter(Boolean).join('\n') },
    ],
    maxTokens: replyTokens + Math.min(spare, SPARE_REPLY_TOKENS),
  };
}
