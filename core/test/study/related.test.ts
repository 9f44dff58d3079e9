import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLinker } from '../../../scripts/related/links';
import { formatReference, overlaps, passagesOf } from '../../src/scripture';
import { relatedTo, wordsOf } from '../../src/study';
import { decodeSpans, encodeSpans, referencesOf, spanOf, VERSE_TOTAL } from '../../src/study/spans';

const ref = (text) => passagesOf(text)[0];
const place = fc.nat(VERSE_TOTAL - 1);

test.each([
  ['Romans 8:36', 'Psalm 44:22'],
  ['Psalm 44:22', 'Romans 8:36'],
  ['John 3:16', '1 John 4:9'],
  ['Isaiah 53:5', '1 Peter 2:24'],
  ['Habakkuk 2:4', 'Romans 1:17'],
  ['Matthew 4:4', 'Deuteronomy 8:3'],
  ['Isaiah 7:14', 'Matthew 1:23'],
])('%s leads to %s among its first three', async (from, to) => {
  const related = await relatedTo(ref(from));
  expect(related.slice(0, 3).some(({ reference }) => overlaps(reference, ref(to)))).toBe(true);
});

test('a stock phrase such as "as it is written" links nothing', async () => {
  const related = await relatedTo(ref('Romans 8:36'));
  expect(related.map(({ reference }) => formatReference(reference))).toEqual(['Psalm 44:22']);
});

test('a long passage gives ten distinct passages, each with the verses that lead to it', async () => {
  const related = await relatedTo(ref('Isaiah 53:4-12'));
  expect(related).toHaveLength(10);
  expect(related.find(({ reference }) => overlaps(reference, ref('Acts 8:32'))).verses).toContain(
    7,
  );
  for (const { reference } of related) {
    expect(related.filter((other) => overlaps(other.reference, reference))).toHaveLength(1);
  }
});

test('a span survives its encoding, and its references cover it exactly', () => {
  const span = fc
    .tuple(place, fc.nat(200))
    .map(([first, more]) => ({ first, last: Math.min(first + more, VERSE_TOTAL - 1) }));
  fc.assert(
    fc.property(span, (given) => {
      expect(decodeSpans(encodeSpans([given, given]))).toEqual([given, given]);
      const parts = referencesOf(given).map(spanOf);
      expect([...parts.map(({ first }) => first), given.last + 1]).toEqual([
        given.first,
        ...parts.map(({ last }) => last + 1),
      ]);
    }),
    { seed: 1 },
  );
});

test('the committed links are what the script computes', { timeout: 120_000 }, async () => {
  const chapters = referencesOf({ first: 0, last: VERSE_TOTAL - 1 });
  const linksOf = await createLinker((await Promise.all(chapters.map(wordsOf))).flat());
  for (const first of fc.sample(place, { seed: 2, numRuns: 100 })) {
    const related = await relatedTo(referencesOf({ first, last: first })[0]);
    expect(related.map(({ reference }) => spanOf(reference))).toEqual(linksOf(first));
  }
});
