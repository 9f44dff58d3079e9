import { diffArrays } from 'diff/lib/diff/array.js';
import { findWords, type Word } from '../quotations/words';
import type { TextRange } from '../types';

export interface ComparedPart {
  text: string;
  differs: boolean;
}

const MAX_EDITS = 400;

const letters = (words: readonly Word[]) => words.map(({ key }) => key).join('');

function mark(text: string, differences: readonly (readonly Word[])[]): ComparedPart[] {
  const parts: ComparedPart[] = [];
  let at = 0;
  for (const words of differences) {
    const [start = at, end = at] = [words[0]?.start, words.at(-1)?.end];
    parts.push(
      { text: text.slice(at, start), differs: false },
      { text: text.slice(start, end), differs: true },
    );
    at = end;
  }
  return [...parts, { text: text.slice(at), differs: false }].filter((part) => part.text);
}

/** Both texts in full, with the words marked where the quotation and the passage's `stretches` differ. */
export function compare(quotation: string, passage: string, stretches: readonly TextRange[]) {
  const quoted = findWords(quotation);
  const meant = findWords(passage).filter((word) =>
    stretches.some(({ start, end }) => word.start >= start && word.end <= end),
  );
  const changes = diffArrays(quoted, meant, {
    comparator: (a, b) => a.key === b.key,
    maxEditLength: MAX_EDITS,
  });

  let current = changes ? { quoted: [], meant: [] } : { quoted, meant };
  const edits = [current];
  for (const { added, removed, value } of changes ?? []) {
    if (removed) current.quoted = value;
    else if (added) current.meant = value;
    else edits.push((current = { quoted: [], meant: [] }));
  }
  // "to day" for "today" is no difference.
  const real = edits.filter((edit) => letters(edit.quoted) !== letters(edit.meant));
  return {
    quoted: mark(
      quotation,
      real.map((edit) => edit.quoted),
    ),
    kjv: mark(
      passage,
      real.map((edit) => edit.meant),
    ),
  };
}
