import { BULLET, parseProse, textOf, type Block } from '../prose';
import { LIMITS } from '../schemas';
import { countWords } from '../text';

/** One block of a manuscript. */
export interface Part {
  /** As written, with the line ends that lead up to it. */
  source: string;
  /** Its words alone. */
  text: string;
  /** A heading's level, from 1. Zero for anything else. */
  level: number;
  /** Whether it has the look of a heading, though nothing marks it as one. */
  standsOut: boolean;
}

const LONGEST_UNMARKED_HEADING = 12;
// A longer paragraph is cut, after a sentence if possible, so that no section passes its limit.
const PIECES =
  /[^]{1,20000}$|[^]{10000,20000}[.!?]\s|[^]{10000,20000}\s|[^]{1,20000}[\uDC00-\uDFFF]?/g;
const LONGEST_PART = 20_000;

function looksLikeHeading(text: string, block: Block): boolean {
  if (text.length > LIMITS.title || text.includes('\n')) return false;
  const words = countWords(text);
  if (words === 0 || words > LONGEST_UNMARKED_HEADING || /^[a-z“"‘([—–~]/.test(text)) return false;
  const loud = text === text.toUpperCase() || block.spans.every(({ bold }) => bold);
  return loud ? !/[,;!]$/.test(text) : !/[.,;:!?…”"’)\]—–-]$/.test(text);
}

function toPart(block: Block, source: string, inList: boolean): Part {
  const numbered = block.type === 'listItem' && block.marker !== BULLET;
  const text = (numbered ? `${block.marker} ` : '') + textOf(block.spans).trim();
  return {
    source,
    text,
    level: block.type === 'heading' && text.length <= LIMITS.heading ? block.level : 0,
    standsOut:
      (block.type === 'paragraph' || (numbered && !inList)) && looksLikeHeading(text, block),
  };
}

export function toParts(manuscript: string): Part[] {
  return parseProse(manuscript).flatMap((block, index, blocks) => {
    const [previous, next] = [blocks[index - 1], blocks[index + 1]];
    const gap = previous?.end === block.start - 1 ? '\n' : '\n\n';
    const source = gap + manuscript.slice(block.start, block.end);
    if (source.length <= LONGEST_PART) {
      return [toPart(block, source, previous?.type === 'listItem' || next?.type === 'listItem')];
    }
    const pieces = source.match(PIECES) ?? [];
    return pieces.map((text) => ({ source: text, text, level: 0, standsOut: false }));
  });
}
