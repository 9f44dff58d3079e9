import type { PassageRef } from '@tertius/core/schemas';

export const includesVerse = (range: PassageRef | null, verse: number) =>
  range !== null && range.verseStart <= verse && verse <= range.verseEnd;

/** A verse outside the range stretches it, one at an end drops off, and one inside becomes its end. */
export function toggleVerse(range: PassageRef, verse: number): PassageRef | null {
  const { verseStart, verseEnd } = range;
  if (verse < verseStart) return { ...range, verseStart: verse };
  if (verse === verseStart) return verse === verseEnd ? null : { ...range, verseStart: verse + 1 };
  return { ...range, verseEnd: verse === verseEnd ? verse - 1 : verse };
}
