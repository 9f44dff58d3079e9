import type { Paragraph } from '@tertius/core/export';
import { BULLET } from '@tertius/core/prose';
import { LevelFormat } from 'docx';
import { LIST_INDENT } from '../typography';
import { twips } from './styles';

const DEPTHS = [0, 1, 2];
// The library rewrites the whole file once for every list that it defines.
const MOST_NUMBERED_LISTS = 100;

export const hangingIndent = (depth: number) => ({
  left: twips(LIST_INDENT * (depth + 1)),
  hanging: twips(LIST_INDENT - 4),
});

const define = (reference: string, suffix?: string) => ({
  reference,
  levels: DEPTHS.map((level) => ({
    level,
    format: suffix ? LevelFormat.DECIMAL : LevelFormat.BULLET,
    text: suffix ? `%${level + 1}${suffix}` : BULLET,
    style: { paragraph: { indent: hangingIndent(level) } },
  })),
});

/** Hands out Word's numbering to list items, taken in the document's order. */
export function createLists() {
  const config = [define('bullets')];
  const open: ({ reference: string; next: string } | undefined)[] = [];

  /** Null where Word would count differently from what was typed, as in a list begun at 7. */
  function numberingOf({ marker, depth }: NonNullable<Paragraph['list']>) {
    if (marker === BULLET) return { reference: 'bullets', level: depth };
    const suffix = marker.slice(-1);
    if (marker === `1${suffix}` && config.length <= MOST_NUMBERED_LISTS) {
      const reference = `numbers${config.length}`;
      config.push(define(reference, suffix));
      open[depth] = { reference, next: marker };
    }
    const list = open[depth];
    if (list?.next !== marker) return null;
    list.next = `${Number.parseInt(marker, 10) + 1}${suffix}`;
    return { reference: list.reference, level: depth };
  }

  return { config, numberingOf };
}
