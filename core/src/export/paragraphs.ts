import { BULLET, parseProse, splitSpans, type Block } from '../prose';
import type { PassageRef } from '../schemas';
import { checkQuotations } from '../scripture';
import { cleanText } from '../text';
import type { Paragraph, Run } from './types';
import { WORDING } from './wording';

export const VERIFY_MARKER: Run = { text: WORDING.verify, mark: 'verify' };
const MARKER_RUNS = [{ text: ' ' }, VERIFY_MARKER];
const CLOSING_CITATION = /\s\(([^()\n]{1,80}\d[^()\n]{0,20})\)$/;

/** A block's words, with a marker at each of the given source offsets. */
function runsOf(block: Block, markerOffsets: number[]): Run[] {
  const upToEachMarker = markerOffsets
    .filter((offset) => offset > block.start && offset <= block.end)
    .map((end, index, all) => ({ start: all[index - 1] ?? 0, end }));

  return splitSpans(block.spans, upToEachMarker).flatMap(({ span, range }, index, pieces) => {
    const { text, bold, italic, prompt } = span;
    const run: Run = { text, bold, italic, mark: prompt ? 'prompt' : undefined };
    return range && pieces[index + 1]?.range !== range ? [run, ...MARKER_RUNS] : [run];
  });
}

/** Moves a closing "(John 3:16)", and its marker, to a line of its own. */
function quotation(runs: Run[]): Paragraph[] {
  const marker = runs.at(-1) === VERIFY_MARKER ? MARKER_RUNS : [];
  const words = runs.slice(0, runs.length - marker.length);
  const last = words.pop();
  const citation = last && CLOSING_CITATION.exec(last.text);
  if (!last || !citation?.[1]) return [{ style: 'quote', runs }];
  return [
    { style: 'quote', runs: [...words, { ...last, text: last.text.slice(0, citation.index) }] },
    { style: 'citation', runs: [{ text: citation[1] }, ...marker] },
  ];
}

/** Sets a body as paragraphs, marking the Scripture in it that does not check. */
export async function toParagraphs(body: string, passages: PassageRef[]): Promise<Paragraph[]> {
  const text = cleanText(body);
  const checks = await checkQuotations(text, passages);
  const markerOffsets = checks.flatMap(({ verify, end }) => (verify ? [end] : []));

  return parseProse(text).flatMap((block): Paragraph[] => {
    const runs = runsOf(block, markerOffsets);
    if (block.type === 'quote') return quotation(runs);
    if (block.type === 'listItem') {
      return [{ style: 'listItem', runs, list: { marker: block.marker, depth: block.depth } }];
    }
    return [{ style: block.type === 'heading' ? 'subheading' : 'body', runs }];
  });
}

/** Runs paragraphs together as the lines of a heading or a key point. Typed numbers stay. */
export function asLines(paragraphs: Paragraph[]): Run[] {
  return paragraphs.flatMap(({ runs, list }, index) => {
    const number = list && list.marker !== BULLET ? `${list.marker} ` : '';
    return [{ text: (index > 0 ? '\n' : '') + number }, ...runs];
  });
}
