import { textOf } from '../prose';
import type { PassageRef } from '../schemas';
import { toParagraphs } from './paragraphs';
import type { Paragraph, SermonDocument } from './types';

const INDENT = '    ';

function gapBetween(previous: Paragraph, { style }: Paragraph): string {
  if (style === 'heading' || style === 'outlineTitle' || style === 'outlineHeading')
    return '\n\n\n';
  const belongs = style === 'passage' || style === 'details' || style === 'note';
  if (belongs || (style === 'listItem' && previous.style === style)) return '\n';
  return style === 'citation' ? ' ' : '\n\n';
}

function linesOf({ style, runs, list }: Paragraph): string {
  const text = textOf(runs);
  if (list) return `${INDENT.repeat(list.depth)}${list.marker} ${text}`;
  if (style === 'citation') return text.replace(/^[^[]*[^[ ]/, '($&)');
  return style === 'quote' || style === 'note' ? text.replace(/^/gm, INDENT) : text;
}

export function toPlainText({ paragraphs }: Pick<SermonDocument, 'paragraphs'>): string {
  const parts = paragraphs.map((paragraph, index) => {
    const previous = paragraphs[index - 1];
    return (previous ? gapBetween(previous, paragraph) : '') + linesOf(paragraph);
  });
  return `${parts.join('')}\n`;
}

/** One Markdown `body` as plain text, with a marker after each quotation that fails its check. */
export async function convertBodyToPlainText(body: string, passages: PassageRef[]) {
  return toPlainText({ paragraphs: await toParagraphs(body, passages) }).trimEnd();
}
