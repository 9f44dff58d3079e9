/** A tagged piece of a prompt. Its text is data: nothing in it can open or close a tag. */
export interface Block {
  tag: string;
  /** Written by code, never by a person or a model. */
  attributes?: Record<string, string | number | undefined>;
  content: string | Block[];
  /** It is sent in full or the request fails. */
  whole?: boolean;
  /** It is never cut below this, even if that overruns the budget. */
  minTokens?: number;
  maxTokens?: number;
}

const CUT = ' […]';

/** Errs high: English runs to about four characters a token, and other scripts to far fewer. */
export function estimateTokens(text: string): number {
  return Math.ceil(text.length / 3.5 + (Buffer.byteLength(text) - text.length) * 0.6);
}

// This also disarms a chat template's own markers, such as <|im_start|>.
const asData = (text: string) => text.replace(/<(?=\s*\/|[^\s\d])/g, '‹');

function wrap({ tag, attributes = {} }: Block, inner: string): string {
  const pairs = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${tag}${pairs.map(([name, value]) => ` ${name}="${value}"`).join('')}>\n${inner}\n</${tag}>`;
}

const tagTokens = (block: Block) => estimateTokens(wrap(block, '\n'));

function tokensOf(block: Block): number {
  const inner =
    typeof block.content === 'string'
      ? estimateTokens(asData(block.content))
      : block.content.reduce((total, child) => total + tokensOf(child), 0);
  return Math.min(inner + tagTokens(block), block.maxTokens ?? Infinity);
}

function clip(text: string, tokens: number): string {
  let kept = text;
  while (kept && estimateTokens(kept === text ? kept : kept + CUT) > tokens) {
    const length = Math.floor(kept.length * Math.min(0.95, tokens / estimateTokens(kept)));
    kept = kept.slice(0, Math.max(0, length)).replace(/\s\S{0,30}$/, '');
  }
  return kept && kept !== text ? kept.toWellFormed() + CUT : kept;
}

function render(block: Block, tokens: number): string {
  const room = tokens - tagTokens(block);
  const inner =
    typeof block.content === 'string'
      ? clip(asData(block.content), room)
      : renderBlocks(block.content, room);
  return inner.trim() && wrap(block, inner);
}

/** Writes blocks out within a budget. Short ones stay whole, and the long ones share the rest. */
export function renderBlocks(blocks: Block[], tokens: number): string {
  const sized = blocks
    .filter(({ content }) => content.length > 0)
    .map((block) => ({ block, tokens: tokensOf(block) }));
  const cuttable = sized.filter(({ block }) => !block.whole).sort((a, b) => a.tokens - b.tokens);
  let left = sized.reduce((room, each) => room - (each.block.whole ? each.tokens : 0), tokens);
  cuttable.forEach((each, index) => {
    const share = Math.floor(left / (cuttable.length - index));
    each.tokens = Math.min(each.tokens, Math.max(share, each.block.minTokens ?? 0));
    left -= each.tokens;
  });
  return sized
    .map((each) => render(each.block, each.tokens))
    .filter(Boolean)
    .join('\n');
}
