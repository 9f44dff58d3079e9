import type { TextRange } from './types';

/**
 * Cuts spans at the edges of some source ranges, and pairs each piece with the range that it
 * lies in. Both lists are in source order, and the ranges do not overlap.
 */
export function splitSpans<S extends TextRange, R extends { start: number; end: number }>(
  spans: readonly S[],
  ranges: readonly R[],
): { span: S; range: R | null }[] {
  const pieces: { span: S; range: R | null }[] = [];
  let index = 0;
  for (const span of spans) {
    let start = span.start;
    while (start < span.end) {
      while ((ranges[index]?.end ?? Infinity) <= start) index += 1;
      const next = ranges[index];
      const range = next && next.start <= start ? next : null;
      const end = Math.min(span.end, range?.end ?? next?.start ?? Infinity);
      const text = span.text.slice(start - span.start, end - span.start);
      pieces.push({ span: { ...span, text, start, end }, range });
      start = end;
    }
  }
  return pieces;
}
