import type { Run } from '@tertius/core/export';
import { textOf } from '@tertius/core/prose';
import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import type { Typography } from '../typography';
import { chooseFonts, isAllInLora } from './fonts';

/** Text in one font and one direction. */
export interface Piece {
  text: string;
  font: Font;
  mark: Run['mark'];
  /** Its level in Unicode's bidirectional algorithm: odd runs from right to left. */
  level: number;
}

/** A piece with its offsets in the paragraph. */
export interface Stretch extends Piece {
  start: number;
  end: number;
}

const bidi = bidiFactory();
const HEBREW = /\p{sc=Hebrew}/u;
// Soft hyphens, direction marks and the like. The joiner stays because it builds emoji.
const INVISIBLE = /(?!\u200D)\p{Default_Ignorable_Code_Point}/gu;
// Pointed Hebrew has up to five marks on a letter. Placing thousands would take minutes.
const PILED_MARKS = /([\p{M}\u200D]{8})[\p{M}\u200D]+/gu;

export const isRightToLeft = ({ level }: Piece) => level % 2 === 1;

/** Whether two neighbours can be drawn as one. Only the Hebrew font reverses its own text. */
export const canJoin = (a: Piece, b: Piece) =>
  a.font === b.font &&
  a.mark === b.mark &&
  a.level === b.level &&
  (!isRightToLeft(a) || HEBREW.test(a.text));

export function toStretches(runs: Run[], type: Typography): Stretch[] {
  const pieces = runs.flatMap(({ text, bold, italic, mark }) => {
    const printed = isAllInLora(text)
      ? text
      : text.replace(INVISIBLE, '').replace(PILED_MARKS, '$1').replaceAll('\t', '    ').normalize();
    const face =
      mark === 'verify'
        ? { bold: true }
        : // Emphasis inside italic type turns upright.
          { bold: bold === true || type.bold, italic: Boolean(italic) !== Boolean(type.italic) };
    return chooseFonts(printed, face).map((piece) => ({ ...piece, mark }));
  });
  const whole = textOf(pieces);
  const levels = isAllInLora(whole) ? [] : bidi.getEmbeddingLevels(whole, 'ltr').levels;

  const stretches: Stretch[] = [];
  for (const { text, font, mark } of pieces) {
    const last = stretches.at(-1);
    const start = last?.end ?? 0;
    const next = { text, font, mark, start, end: start + text.length, level: levels[start] ?? 0 };
    if (isRightToLeft(next)) next.text = bidi.getMirroredCharacter(text) ?? text;
    if (last && canJoin(last, next)) {
      last.text += next.text;
      last.end = next.end;
    } else {
      stretches.push(next);
    }
  }
  return stretches;
}

/** Puts one line's stretches in the order that they are seen, from the left. */
export function inVisualOrder<S extends Piece>(line: S[], level = 0): S[] {
  const groups: S[][] = [];
  let deeper: S[] = [];
  for (const stretch of [...line, null]) {
    if (stretch && stretch.level > level) {
      deeper.push(stretch);
      continue;
    }
    if (deeper.length > 0) groups.push(inVisualOrder(deeper, level + 1));
    if (stretch) groups.push([stretch]);
    deeper = [];
  }
  return (level % 2 === 1 ? groups.reverse() : groups).flat();
}
