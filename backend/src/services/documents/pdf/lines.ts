import type { Run } from '@tertius/core/export';
import { splitSpans, textOf } from '@tertius/core/prose';
import { LineBreaker } from 'linebreak';
import type { Typography } from '../typography';
import { canJoin, inVisualOrder, toStretches, type Piece, type Stretch } from './stretches';

export type Line = (Piece & { width: number })[];

const LETTERS = /\P{M}\p{M}{0,8}|./gsu;
/** Longer than any line, so not worth measuring whole. */
const LONGEST_WORD = 200;

export const widthOf = (line: Line) => line.reduce((sum, { width }) => sum + width, 0);

/** The parts of a paragraph between the places where a line may end. */
function toWords(stretches: Stretch[]): Piece[][] {
  const breaker = new LineBreaker(textOf(stretches));
  const words: { start: number; end: number; parts: Piece[] }[] = [];
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    words.push({ start: words.at(-1)?.end ?? 0, end: next.position, parts: [] });
  }
  for (const { span, range } of splitSpans(stretches, words)) range?.parts.push(span);
  return words.map(({ parts }) => parts);
}

/**
 * Breaks a paragraph into lines. PDFKit's own wrapping takes one font at a time, knows nothing
 * of direction, and draws as it goes, which leaves no way to keep a heading with its text.
 */
export function breakLines(
  pdf: PDFKit.PDFDocument,
  runs: Run[],
  type: Typography,
  room: number,
): Line[] {
  const lines: Line[] = [];
  let line: Line = [];

  // PDFKit caches each word's layout, so measuring here saves shaping it again when it is drawn.
  const measure = ({ font, mark, level }: Piece, text: string) => ({
    text,
    font,
    mark,
    level,
    width: pdf.font(font, type.size).widthOfString(text),
  });

  function endLine() {
    const last = line.at(-1);
    if (last?.text.endsWith(' ')) {
      last.text = last.text.slice(0, -1);
      last.width -= measure(last, ' ').width;
    }
    lines.push(inVisualOrder(line));
    line = [];
  }

  function place(word: Line) {
    if (line.length > 0 && widthOf(line) + widthOf(word) > room) endLine();
    for (const part of word) {
      const last = line.at(-1);
      if (last && canJoin(last, part)) {
        last.text += part.text;
        last.width += part.width;
      } else {
        line.push(part);
      }
    }
  }

  function placeByLetter(part: Piece) {
    let previous = '';
    for (const letter of part.text.replace('\n', '').match(LETTERS) ?? []) {
      // Measured beside its neighbour, so that their kerning counts.
      const width = measure(part, previous + letter).width - measure(part, previous).width;
      place([{ ...part, text: letter, width }]);
      previous = letter;
    }
  }

  for (const parts of toWords(toStretches(runs, type))) {
    const word = parts.some(({ text }) => text.length > LONGEST_WORD)
      ? null
      : parts.map((part) => measure(part, part.text.replace('\n', '')));
    if (word && widthOf(word) <= room) {
      place(word);
    } else {
      parts.forEach(placeByLetter);
    }
    if (parts.at(-1)?.text.endsWith('\n')) endLine();
  }
  if (line.length > 0) endLine();
  return lines;
}
