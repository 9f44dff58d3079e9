import { parseProse, textOf } from '../prose';
import { LIMITS, type OutlineContent } from '../schemas';
import { shorten } from '../text';

const LONGEST_POINT = 160;
const LONGEST_NOTE = 240;

// A sentence has some length and does not end in "St.", so numbering and titles stay inside it.
const SENTENCES = /\S.{15,}?(?<!\b(?:St|Mrs?|Dr|Rev|[A-Z]))[.!?][”’")]{0,2}(?= [A-Z“‘"])|\S.*/g;

/** The sentences of each paragraph. Quotations are left out, since a cut one would misquote. */
function paragraphsOf(body: string): string[][] {
  const blocks = parseProse(body);
  const own = blocks.filter(({ type }) => type !== 'quote');
  return (own.length > 0 ? own : blocks).flatMap(({ spans }) => {
    const sentences = textOf(spans).replace(/\s+/g, ' ').match(SENTENCES);
    return sentences ? [sentences] : [];
  });
}

/** Truncates to `maxLength` between words, so that no half word is read out. */
function truncateAtWord(sentence: string, maxLength: number): string {
  if (sentence.length <= maxLength) return sentence;
  const end = sentence.lastIndexOf(' ', maxLength - 1);
  if (end < 0) return shorten(sentence, maxLength);
  return `${sentence.slice(0, end).replace(/[,;:]$/, '')}…`;
}

/**
 * An outline in the section's own words, for when the assistant has made none: how each of a few
 * evenly spread paragraphs opens, with how it closes as the note.
 */
export function outlineFromText(body: string): OutlineContent {
  const paragraphs = paragraphsOf(body);
  const step = Math.max(1, paragraphs.length / LIMITS.keyPoints);
  const chosen = paragraphs.filter((_, index) => index % step < 1);
  return {
    heading: '',
    keyPoints: chosen.map(([opening = '']) => truncateAtWord(opening, LONGEST_POINT)),
    speakerNotes: chosen
      .map(([, ...rest]) => truncateAtWord(rest.at(-1) ?? '', LONGEST_NOTE))
      .join('\n'),
  };
}
