import type { TextRange } from '../types';

const MARK_OR_BREAK = /["“”„«»'‘’]|\n[ >]*(?=\n)/g;
const ALPHANUMERIC = /[a-zA-Z\d\u00c0-\u1fff]/;
const ELISION = /^(?:[Tt](?:is|was|will)|em|til|n|\d\ds?)\b/;

type Role = 'opens' | 'closes' | 'neither';

function roleOfDouble(mark: string, before: string, after: string, isOpen: boolean): Role {
  if ('„«'.includes(mark)) return 'opens';
  const spaceBefore = /\s/.test(before);
  const spaceAfter = /\s/.test(after);
  if (spaceBefore && spaceAfter)
    return mark === '“' || (mark === '"' && !isOpen) ? 'opens' : 'closes';
  if (ALPHANUMERIC.test(after)) return isOpen && /[a-z.!?]/.test(before) ? 'closes' : 'opens';
  if (isOpen) return mark === '“' && /[\s“"]/.test(before) ? 'opens' : 'closes';
  if (/\d/.test(before)) return 'neither';
  return mark === '“' || (mark === '"' && /[\s([:-]/.test(before)) ? 'opens' : 'closes';
}

function roleOfSingle(mark: string, before: string, ahead: string): Role {
  if (/\s/.test(before) || (/[([:"“>-]/.test(before) && /^\S/.test(ahead))) {
    return mark !== '’' && /^\S/.test(ahead) && !ELISION.test(ahead) ? 'opens' : 'neither';
  }
  return ALPHANUMERIC.test(ahead.charAt(0)) ? 'neither' : 'closes';
}

/** The mark in "the disciples' feet" may or may not close a quotation. */
const mayBePossessive = (text: string, at: number) =>
  /^(?:.[sx]|ce).(?: [a-zA-Z]|[,;:.])/.test(text.slice(at - 2, at + 3));
const isMidSentence = (text: string, at: number) => /^ [a-z]/.test(text.slice(at + 1, at + 3));

/** The index of the nearest character in `direction` from `index` that is not an emphasis mark. */
function findNeighbour(source: string, index: number, direction: 1 | -1): number {
  let neighbour = index + direction;
  while (source[neighbour] === '*' || source[neighbour] === '_') neighbour += direction;
  return neighbour;
}

/**
 * What stands between quotation marks, nested quotations included, in order of their starts.
 * Where the marks do not balance it takes the longer reading, so that no quoted word goes unchecked.
 * `text` is the `plainText` of `source`.
 */
export function findQuoted(source: string, text: string): TextRange[] {
  const found: TextRange[] = [];
  let doubles: number[] = [];
  let single: number | undefined;
  let lastDouble: TextRange | undefined;
  let lastSingle: TextRange | undefined;
  let reopensAt = -1;

  function endParagraph(at: number) {
    const [start] = doubles;
    if (start !== undefined)
      found.push({ start, end: lastDouble && lastDouble.start > start ? lastDouble.end : at });
    doubles = [];
    single = lastDouble = lastSingle = undefined;
  }

  function closeDouble(end: number) {
    const start = doubles.pop();
    if (start !== undefined) found.push((lastDouble = { start, end }));
    else if (lastDouble) found.push({ start: lastDouble.start, end });
    if (start !== undefined && single !== undefined && single > start) single = undefined;
  }

  function closeSingle(end: number) {
    if (single !== undefined) found.push((lastSingle = { start: single, end }));
    else if (
      lastSingle &&
      mayBePossessive(text, lastSingle.end) &&
      !(mayBePossessive(text, end) && isMidSentence(text, end))
    ) {
      lastSingle.end = end;
    }
    single = undefined;
  }

  for (const { 0: mark, index: at } of text.matchAll(MARK_OR_BREAK)) {
    if (at <= reopensAt) continue;
    const before = text[at - 1] ?? ' ';
    const ahead = text.slice(at + mark.length, at + mark.length + 8);
    if (mark.startsWith('\n')) {
      // A quotation of several paragraphs opens each one and closes only the last.
      const reopening =
        doubles.length === 1 &&
        !/\d\W*$/.test(text.slice(Math.max(0, at - 8), at)) &&
        /^[\s>]*["“]/.exec(ahead);
      if (reopening) reopensAt = at + mark.length + reopening[0].length - 1;
      else endParagraph(at);
    } else if ("'‘’".includes(mark)) {
      // `text` has spaces for emphasis marks, and a single mark's role depends on adjacent spaces.
      const previous = text[findNeighbour(source, at, -1)] ?? ' ';
      const nextIndex = findNeighbour(source, at, 1);
      const role = roleOfSingle(mark, previous, text.slice(nextIndex, nextIndex + 8));
      if (role === 'opens') single = at + 1;
      if (role === 'closes') closeSingle(at);
    } else {
      const role = roleOfDouble(mark, before, ahead.charAt(0) || ' ', doubles.length > 0);
      if (role === 'opens') doubles.push(at + 1);
      if (role === 'closes') closeDouble(at);
    }
  }
  endParagraph(text.length);
  return found.sort((a, b) => a.start - b.start || b.end - a.end);
}
