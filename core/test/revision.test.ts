import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sermonText } from '../../test/support/sermonText';
import { compareTexts, tintsOf } from '../src/revision';

const stretches = (runs, side) => runs.flatMap(({ rows }) => rows.flatMap((row) => row[side]));
const wordsOf = (parts) => parts.flatMap(({ text }) => text.match(/\S+/g) ?? []);
const words = (runs, side, changed) =>
  wordsOf(stretches(runs, side).filter((part) => part.changed === changed));

test('only the words that differ are marked, and untouched paragraphs stand apart', () => {
  const runs = compareTexts(
    'Same.\n\nAlso same.\n\nGod is a distant judge today.',
    'Same.\n\n\nAlso same.\n\nGod is a near friend today.\n',
  );
  expect(runs.map(({ changed, rows }) => [changed, rows.length])).toEqual([
    [false, 2],
    [true, 1],
  ]);
  expect(words(runs, 'before', true)).toEqual(['distant', 'judge']);
  expect(words(runs, 'after', true)).toEqual(['near', 'friend']);
});

test('each side keeps every word, and the unmarked words are the same on both', () => {
  const text = fc
    .array(fc.constantFrom('grace', 'and', 'peace,', '😀', ' ', ' ', '\n', '\n\n'), {
      maxLength: 40,
      size: 'max',
    })
    .map((parts) => parts.join(''));
  const holds = fc.property(text, text, (before, after) => {
    const runs = compareTexts(before, after);
    expect(wordsOf(stretches(runs, 'before'))).toEqual(wordsOf([{ text: before }]));
    expect(wordsOf(stretches(runs, 'after'))).toEqual(wordsOf([{ text: after }]));
    expect(words(runs, 'before', false)).toEqual(words(runs, 'after', false));
  });
  fc.assert(holds, { seed: 6 });
});

test('10,000 words replaced outright are marked whole, without a word-by-word search', () => {
  const [before, after] = [1, 2].map((seed) =>
    sermonText(seed).body(10_000).replaceAll('\n\n', ' '),
  );
  expect(stretches(compareTexts(before, after), 'after')).toEqual([{ text: after, changed: true }]);
});

test('marks, quotations, prompts and doubtful words each have their tint', () => {
  const tints = tintsOf('*See* [Add a story]\n\n> “Jesus cried.” (John 11:35)', ['Jesus cried.']);
  expect(tints.map(({ text, tint }) => `${tint}:${text}`)).toEqual([
    'mark:*',
    'plain:See',
    'mark:*',
    'plain: ',
    'prompt:[Add a story]',
    'mark:\n\n> ',
    'quotation:“',
    'doubtful:Jesus cried.',
    'quotation:” (John 11:35)',
  ]);
});

test('tinted stretches spell out exactly what was typed', () => {
  const pieces = fc.constantFrom(
    'grace',
    ' ',
    '*',
    '**',
    '_',
    '\\',
    '> ',
    '# ',
    '- ',
    '1. ',
    '[Add it',
    ']',
    '\n',
    '\r\n',
    '\n\n',
    '\t',
    '---',
    '😀',
  );
  const holds = fc.property(fc.array(pieces, { maxLength: 30, size: 'max' }), (parts) => {
    const typed = parts.join('');
    expect(
      tintsOf(typed, ['grace ', 'ace *'])
        .map(({ text }) => text)
        .join(''),
    ).toBe(typed);
  });
  fc.assert(holds, { seed: 6, numRuns: 2000 });
});
