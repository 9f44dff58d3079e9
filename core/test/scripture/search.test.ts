import { expect, test } from 'vitest';
import { findMatches, formatReference, referenceTo, searchBible } from '../../src/scripture';
import { everyVerse } from './support';

const found = async (query) =>
  (await searchBible(query)).map((verse) => formatReference(referenceTo(verse)));

test('words match in any order', async () => {
  expect(await found('want shepherd')).toEqual(['Psalm 23:1']);
});

test('the phrase comes before scattered words', async () => {
  const results = await found('God is love');
  expect(results.slice(0, 2)).toEqual(['1 John 4:8', '1 John 4:16']);
  expect(results).toContain('Romans 8:39');
});

test('case, punctuation, hyphens and curly marks make no difference', async () => {
  expect(await found('  “for his NAME’S sake.” ')).toEqual(await found("for his name's sake"));
  expect(await found('Beth-lehem Ephratah')).toContain('Micah 5:2');
});

test.each([
  ['my Savior', 'Luke 1:47'],
  ['love thy neighbor', 'Leviticus 19:18'],
  ['show me thy glory', 'Exodus 33:18'],
])('%j is found under the spelling that the KJV uses', async (query, reference) => {
  expect(await found(query)).toContain(reference);
});

test.each(['', ' .*( ', 'xyzzy'])('%j finds nothing', async (query) => {
  expect(await found(query)).toEqual([]);
});

test.each(['amen', 'in', 'o', 'love', 'zuzims'])(
  '%j finds what reading every verse finds',
  async (word) => {
    const starts = new RegExp(`(^|[ (])${word}`, 'i');
    const expected = (await everyVerse()).filter(({ text }) => starts.test(text));
    const results = new Set(await searchBible(word));
    expect(results.size).toBe(expected.length);
    expect(expected.filter((verse) => !results.has(verse))).toEqual([]);
  },
);

test('highlights cover the phrase, or else each word', () => {
  const text = 'The LORD is my shepherd; I shall not want.';
  const marked = (query) =>
    findMatches(text, query).map(({ start, end }) => text.slice(start, end));
  expect(marked('shepherd i')).toEqual(['shepherd; I']);
  expect(marked('want shep')).toEqual(['shepherd', 'want']);
});
