import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readText, toSermon } from '../../src/import';
import { changeSchema } from '../../src/schemas';

function imported(text, fileTitle = '') {
  let count = 0;
  const change = toSermon(readText(text), fileTitle, () => `id${count++}`);
  return changeSchema.parse({ ...change, id: 'change', at: '2027-01-03T09:00:00.000Z' });
}

const shapeOf = ({ sections }) => sections.map(({ kind, heading, body }) => [kind, heading, body]);
const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu)?.join(' ') ?? '';
const wordsIn = (sections) =>
  wordsOf(sections.map(({ heading, body }) => `${heading} ${body}`).join(' '));

const PARAGRAPH =
  'The father saw him a long way off and ran, as no elder of that village would have run, with his robe gathered in his hands.';
const MARKDOWN = `# Coming Home\n\nLuke 15:11-32\n\n## 1. The *far* country\n\nHe left.\n\n### A famine\n\nHe starved.\n\n## Conclusion\n\nCome home.\n`;

describe('headings', () => {
  test.each([
    ['Markdown', MARKDOWN],
    ['Windows line ends and a byte-order mark', `\uFEFF${MARKDOWN.replaceAll('\n', '\r\n')}`],
    ['old Mac line ends', MARKDOWN.replaceAll('\n', '\r')],
    ['trailing spaces and blank lines', `\n\n${MARKDOWN.replaceAll('\n', '  \n')}\n\n`],
    ['no-break spaces', MARKDOWN.replaceAll(' ', '\u00A0')],
    ['an underlined title', MARKDOWN.replace('# Coming Home', 'Coming Home\n=====')],
    ['front matter', MARKDOWN.replace('# Coming Home', '---\ntitle: "Coming Home"\n---')],
    [
      'the escapes of Google Docs',
      MARKDOWN.replace('1.', '1\\.').replace('Coming Home', '**Coming Home**'),
    ],
  ])('split %s into protected sections', (_name, text) => {
    const sermon = imported(text, 'file name');
    expect(shapeOf(sermon)).toEqual([
      ['title', '', 'Coming Home'],
      ['introduction', '', 'Luke 15:11-32'],
      ['point', '1. The far country', 'He left.\n\n### A famine\n\nHe starved.'],
      ['conclusion', 'Conclusion', 'Come home.'],
    ]);
    expect(sermon).toMatchObject({ sourceType: 'passage', passages: 'Luke 15:11-32' });
    expect(sermon.sections.every(({ editedByUser }) => editedByUser)).toBe(true);
  });

  test.each(['\n', '\n\n'])('are found unmarked in text whose paragraphs end in %j', (gap) => {
    const lines = [
      'Coming Home',
      'Introduction',
      PARAGRAPH,
      'II. THE ROAD BACK.',
      PARAGRAPH,
      'Amen.',
    ];
    expect(shapeOf(imported(lines.join(gap)))).toEqual([
      ['title', '', 'Coming Home'],
      ['introduction', 'Introduction', PARAGRAPH],
      ['point', 'II. THE ROAD BACK.', `${PARAGRAPH}\n\nAmen.`],
    ]);
  });

  test('are not mistaken for the title', () => {
    const sermon = imported('# Lost\n\nHe left.\n\n# Found\n\nHe came back.', 'Prodigal');
    expect(sermon.sections.map(({ heading, body }) => heading || body)).toEqual([
      'Prodigal',
      'Lost',
      'Found',
    ]);
  });
});

describe('the opening', () => {
  test('with no title takes the file’s name, or else the first words', () => {
    const text = `Good morning, church.\n\n${PARAGRAPH}`;
    expect(shapeOf(imported(text, 'Easter 2019'))).toEqual([
      ['title', '', 'Easter 2019'],
      ['introduction', '', text],
    ]);
    expect(imported(text).sections[0].body).toBe('Good morning, church.');
  });

  test.each([
    ['Text: Rom. 8:28', 'Romans 8:28'],
    ['EPHESIANS, iv. 2.', 'Ephesians 4:2'],
    ['> “Jesus wept.” (John 11:35)', 'John 11:35'],
    ['Preached at 10:30', null],
    [`${PARAGRAPH} Compare Genesis 33:4.`, null],
  ])('line %j gives the passage %j', (line, passages) => {
    expect(imported(`A Title\n\n${line}\n\n${PARAGRAPH}`).passages).toBe(passages);
  });
});

test('lines wrapped at a margin are joined, and a hymn’s are not', () => {
  const hymn = 'Amazing grace, how sweet the sound\nThat saved a wretch like me.';
  const wrapped = PARAGRAPH.replace(/(.{50,60}) /g, '$1\n');
  expect(imported(`${wrapped}\n\n${hymn}`).sections[1].body).toBe(`${PARAGRAPH}\n\n${hymn}`);
});

describe('every word is kept, within the limits of a sermon', () => {
  const numbered = (count, write) => Array.from({ length: count }, (_, index) => write(index));

  test.each([
    ['no headings', numbered(200, (n) => `${PARAGRAPH} ${n}.`).join('\n\n')],
    ['300 headings', numbered(300, (n) => `## Part ${n}\n\n${PARAGRAPH}`).join('\n\n')],
    ['one paragraph of 100,000 words', numbered(100_000, (n) => `word${n}`).join(' ')],
    [
      'a huge part among many',
      `${numbered(60, (n) => `## Part ${n}\n\nText.`).join('\n\n')}\n\n${'wordiness '.repeat(99_000)}`,
    ],
  ])('with %s', (_name, text) => {
    const { sections } = imported(text, 'Title');
    expect(sections.length).toBeGreaterThan(5);
    expect(wordsIn(sections.slice(1)) === wordsOf(text)).toBe(true);
  });

  test('whatever the mix of marks', () => {
    const unit = fc.constantFrom(
      ' Grace ',
      ' and ',
      ` ${PARAGRAPH} `,
      '\n',
      '\n\n',
      '# ',
      '## ',
      '> ',
      '- ',
      '2. ',
      '**',
      '---',
      '===',
      '`',
    );
    const property = fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (rest) => {
      const text = `${rest} Amen`;
      expect(wordsIn(imported(text, '…').sections)).toBe(wordsOf(text));
    });
    fc.assert(property, { seed: 22, numRuns: 1000 });
  });
});

test.each([
  ['word '.repeat(100_001), 'more than 100,000 words'],
  ['x'.repeat(1_000_001), 'more than 1,000,000 characters'],
  [' \n--- * \n', 'no words'],
])('too much or too little text is refused with the cause (%#)', (text, cause) => {
  expect(() => readText(text)).toThrow(cause);
});

describe('Roman numerals in a text without headings', () => {
  const importBodies = (paragraphs) =>
    imported(paragraphs.join('\n\n'), 'Home').sections.map(({ body }) => body);

  test('start a point each, the last included', () => {
    const { sections } = imported(`${PARAGRAPH}\n\nI. ${PARAGRAPH}\n\nII. ${PARAGRAPH}`, 'Home');
    expect(sections.map(({ kind }) => kind)).toEqual(['title', 'introduction', 'point', 'point']);
  });

  test('stay in the text of their sections', () => {
    const paragraphs = [PARAGRAPH, `I. 1. ${PARAGRAPH}`, `II. 1. ${PARAGRAPH}`];
    expect(importBodies(paragraphs)).toEqual(['Home', ...paragraphs]);
  });

  test('are ignored when out of sequence', () => {
    const paragraphs = [PARAGRAPH, `V. Havner wrote: ${PARAGRAPH}`, `I. Watts sang: ${PARAGRAPH}`];
    expect(importBodies(paragraphs)).toEqual(['Home', paragraphs.join('\n\n')]);
  });
});
