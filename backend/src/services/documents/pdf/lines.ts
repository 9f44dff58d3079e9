import type { Run } from '@tertius/core/export';
import { splitSpans, textOf } from '@tertius/core/prose';
import { LineBreaker } from 'linebreak';
import type { Typography } from '../typography';
import type { Ruler } from './ruler';
import { canJoin, inVisualOrder, toStretches, type Piece, type Stretch } from './stretches';

export type Line = (Piece & { width: number })[];

const LETTERS = /\P{M}\p{M}{0,8}|./gsu;
/** Longer than any line, so not worth measuring whole. */
const LONGEST_WORD = 200;

export const widthOf = (line: Line) => line.reduce((sum, { width }) => sum + width, 0);

/** The parts of a paragraph between the places where a line may end. */
function toWords(stretches: Stretch[]): Stretch[][] {
  const breaks = new LineBreaker(textOf(stretches));
  const words = Array.from(breaks, ({ position, substring }) => ({
    start: position - substring.length,
    end: position,
    parts: new Array<Stretch>(),
  }));
  for (const { span, range } of splitSpans(stretches, words)) range?.parts.push(span);
  return words.map(({ parts }) => parts);
}

/**
 * Breaks a paragraph into lines. PDFKit's own wrapping takes one font at a time, knows nothing
 * of direction, and draws as it goes, which leaves no way to keep a heading with its text.
 */
export function breakLines(ruler: Ruler, runs: Run[], type: Typography, room: number): Line[] {
  const lines: Line[] = [];
  let line: Line = [];

  const measure = ({ font, mark, level }: Piece, text: string) => ({
    text,
    font,
    mark,
    level,
    width: ruler(font, text) * type.size,
  });

  function endLine() {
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

  for (const parts of toWords(toStretches(runs, type))) {
    const word = parts.some(({ text }) => text.length > LONGEST_WORD)
      ? null
      : parts.map((part) => measure(part, part.text.replace('\n', '')));
    if (word && widthOf(word) <= room) {
      place(word);
    } else {
      for (const part of parts) {
        const letters = part.text.replace('\n', '').match(LETTERS) ?? [];
        for (const letter of letters) place([measure(part, letter)]);
      }
    }
    if (parts.at(-1)?.text.endsWith('\n')) endLine();
  }
  if (line.length > 0) endLine();
  return lines;
}
