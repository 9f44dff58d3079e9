import type { Span } from './types';

/** Characters that are taken out of the text, and the style that they turn on or off. */
interface Mark {
  start: number;
  end: number;
  style: 'bold' | 'italic';
  /** 1 opens and -1 closes. 0 only hides a backslash. Null has no partner, so it stays as text. */
  step: number | null;
}

const MARKS = /\\[*_#>-]|\*+|_+/g;
const WORD_CHARACTER = /[0-9A-Za-zÀ-ɏ]/;
const STYLES_OF_RUN: Mark['style'][][] = [[], ['italic'], ['bold'], ['italic', 'bold']];

/**
 * Pairs asterisks and underscores in one pass. Markdown libraries search ahead from each one,
 * which takes seconds on a long run of stray marks, and this runs while the preacher types.
 */
function findMarks(text: string): Mark[] {
  const marks: Mark[] = [];
  const waiting: Record<string, Mark[]> = {};

  for (const { 0: run, index } of text.matchAll(MARKS)) {
    if (run.startsWith('\\')) {
      marks.push({ start: index, end: index + 1, style: 'italic', step: 0 });
      continue;
    }
    const before = text.charAt(index - 1);
    const after = text.charAt(index + run.length);
    // Inside a word, as in "70*7" or "file_name", a mark is what was typed.
    const opens = after.trim() !== '' && !WORD_CHARACTER.test(before);
    const closes = before.trim() !== '' && (run.startsWith('*') || !WORD_CHARACTER.test(after));

    let start = index;
    for (const style of STYLES_OF_RUN[run.length] ?? []) {
      const mark: Mark = {
        start,
        end: start + (style === 'bold' ? 2 : 1),
        style,
        step: null,
      };
      const openers = (waiting[run.charAt(0) + style] ??= []);
      const opener = closes ? openers.pop() : undefined;
      if (opener) {
        opener.step = 1;
        mark.step = -1;
      } else if (opens) {
        openers.push(mark);
      }
      marks.push(mark);
      start = mark.end;
    }
  }
  return marks;
}

/** The styled words of a text that begins at `offset` in its source. */
export function readEmphasis(text: string, offset: number): Span[] {
  const spans: Span[] = [];
  const depth = { bold: 0, italic: 0 };
  let start = 0;

  function addUpTo(end: number) {
    if (end === start) return;
    spans.push({
      text: text.slice(start, end),
      start: offset + start,
      end: offset + end,
      bold: depth.bold > 0,
      italic: depth.italic > 0,
      prompt: false,
    });
  }

  for (const mark of findMarks(text)) {
    if (mark.step === null) continue;
    addUpTo(mark.start);
    depth[mark.style] += mark.step;
    start = mark.end;
  }
  addUpTo(text.length);
  return spans;
}
