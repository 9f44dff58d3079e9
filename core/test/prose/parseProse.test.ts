import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findPrompts, parseProse, textOf } from '../../src/prose';

const spansOf = (source) => parseProse(source).flatMap(({ spans }) => spans);

describe('parseProse', () => {
  test('reads headings, paragraphs, quotations and lists', () => {
    const source =
      '## Grace\n\nOne\ntwo\n\n> “Jesus\n> wept.” (John 11:35)\nAfter\n- a\n    - b\n7) c';
    expect(
      parseProse(source).map((block) => ({ ...block, text: textOf(block.spans) })),
    ).toMatchObject([
      { type: 'heading', level: 2, text: 'Grace' },
      { type: 'paragraph', text: 'One\ntwo' },
      { type: 'quote', text: '“Jesus\nwept.” (John 11:35)' },
      { type: 'paragraph', text: 'After' },
      { type: 'listItem', marker: '•', depth: 0, text: 'a' },
      { type: 'listItem', marker: '•', depth: 1, text: 'b' },
      { type: 'listItem', marker: '7)', depth: 0, text: 'c' },
    ]);
  });

  test('reads nested emphasis', () => {
    expect(spansOf('**so *loved*** the _world_ \\*x\\*')).toMatchObject([
      { text: 'so ', bold: true, italic: false },
      { text: 'loved', bold: true, italic: true },
      { text: ' the ', bold: false, italic: false },
      { text: 'world', bold: false, italic: true },
      { text: ' ' },
      { text: '*x', italic: false },
      { text: '*', italic: false },
    ]);
  });

  test.each([
    '<b>bold</b> &amp; `ticks`',
    '        an indented line',
    'a lone * asterisk, and a footnote*',
    '70*7*2 and file_name_here',
    'Fill in the ______ and the ______',
    '#1 of all',
    '>50% of us',
    '1984. That was the year',
    '* * *',
    'C:\\Sermons\\Easter',
    '**never closed',
  ])('leaves %j as it was typed', (typed) => {
    expect(parseProse(typed)).toMatchObject([{ type: 'paragraph', spans: [{ text: typed }] }]);
  });

  test('keeps every letter, at its own offset', () => {
    const unit = fc.constantFrom(
      'a',
      'é',
      ' ',
      '\n',
      '*',
      '**',
      '_',
      '> ',
      '# ',
      '- ',
      '[b',
      ']',
      '\\',
      '🙏',
    );
    const letters = (text) => text.replace(/[^abé]/g, '');
    const property = fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (source) => {
      const spans = spansOf(source);
      for (const { text, start, end } of spans) expect(source.slice(start, end)).toBe(text);
      expect(letters(textOf(spans))).toBe(letters(source));
    });
    fc.assert(property, { seed: 16, numRuns: 500 });
  });

  test.each([
    ['deep nesting', '*a '.repeat(17_000) + ' a*'.repeat(17_000)],
    ['openers with one closer', `${'_a '.repeat(33_999)}a_`],
    ['open brackets', '[a '.repeat(34_000)],
    ['quoted lines', '> *a\n'.repeat(34_000)],
  ])('reads 100,000 characters of %s', (_name, source) => {
    expect(textOf(spansOf(source)).match(/a/g)).toHaveLength(34_000);
  });
});

test('findPrompts finds what is left to fill in, and no other brackets', () => {
  const source =
    '[Name] loved [John 3:16] [sic] [1].\n\n> “He [Jesus] wept.”\n\n[Add a memory of her]';
  expect(findPrompts(source)).toEqual([
    { text: '[Name]', start: 0, end: 6 },
    { text: '[Add a memory of her]', start: source.indexOf('[Add'), end: source.length },
  ]);
});
