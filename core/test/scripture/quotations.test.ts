import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkQuotations,
  createRunSplitter,
  formatReference,
  referenceTo,
} from '../../src/scripture';
import { hostileTexts } from './hostileText';
import { everyVerse, refs } from './support';

const verdicts = async (text, passages) =>
  (await checkQuotations(text, passages))
    .filter(({ quotation }) => quotation)
    .map(({ verify }) => (verify ? 'verify' : 'sound'));

test.each([
  ['an excerpt', '“so loved the world” (John 3:16)'],
  [
    'ellipses',
    '“…God so loved . . . that he gave ... his only begotten Son […] everlasting life” (John 3:16)',
  ],
  ['other case and punctuation', '“the Lord is my Shepherd — I SHALL NOT WANT!” (Psalm 23:1)'],
  ['other word division', '“Today shalt thou be with me in paradise” (Luke 23:43)'],
  ['a hyphenated name', '“But thou, Beth-lehem Ephratah” (Micah 5:2)'],
  ["another edition's spelling", '“and to inquire in his temple” (Psalm 27:4)'],
  ['a ligature', '“in Bethlehem of Judæa” (Matthew 2:1)'],
  ['a modern place name', '“in Bethlehem of Judea” (Matthew 2:1)'],
  ['American spelling', '“a Savior, which is Christ the Lord” (Luke 2:11)'],
  ['supplied words in brackets', '“The LORD [is] my shepherd” (Psalm 23:1)'],
  ['a curly apostrophe', '‘for his name’s sake’ (Psalm 23:3)'],
  ['a plural possessive in single marks', "'and began to wash the disciples' feet' (John 13:5)"],
  ['verse numbers', '> 16 Rejoice evermore. ¹⁷Pray without ceasing. (1 Thessalonians 5:16-17)'],
  ['a chapter break', '“abideth on him. When therefore the Lord knew” (John 3:36-4:1)'],
  ['a list of verses', '“Rejoice evermore. In every thing give thanks” (1 Thess. 5:16, 18)'],
  ['a whole chapter as its citation', '“my cup runneth over” (Psalm 23)'],
  ["a psalm's title", '“when Nathan the prophet came unto him” (Psalm 51)'],
  ['speech inside it', '“Jesus saith unto him, ‘I am the way’” (John 14:6)'],
  ['two paragraphs', '“Rejoice evermore.\n\n“Pray without ceasing.” (1 Thess. 5:16-17)'],
  ['lines of verse', '> The LORD is my shepherd;\n> I shall not want.\n> — Psalm 23:1'],
  ['italics for marks', '*The LORD is my shepherd* (Psalm 23:1)'],
  [
    'a verse of the main text after an aside',
    'Read Romans 8. Compare Psalm 44:22. Yet “we are more than conquerors” (v. 37).',
  ],
])('a quotation with %s is sound', async (_, text) => {
  expect(await verdicts(text)).toEqual(['sound']);
});

test.each([
  ['a dropped "not"', '“Thou shalt steal” (Exodus 20:15)'],
  ['an ellipsis that hides only a "not"', '“Thou shalt … steal” (Exodus 20:15)'],
  ['excerpts out of order', '“everlasting life … God so loved” (John 3:16)'],
  ['part of a word', '“righteousness” (1 John 1:9)'],
  ['a cut ending', '“whosoever believe” (John 3:16)'],
  ['words left out without an ellipsis', '“For God so loved that he gave” (John 3:16)'],
  ['words from beyond its citation', '“Rejoice evermore. Pray without ceasing.” (1 Thess. 5:16)'],
  ['a figure for a word', '“50 days and forty nights” (Genesis 7:12)'],
  ['a word in another alphabet', '“God is ἀγάπη love” (1 John 4:8)'],
  ['a fault before an inner quotation', '“Jesus said to him, “I am the way” (John 14:6)'],
  [
    'a fault in its first paragraph',
    '“Rejoice always.\n\n“Pray without ceasing.” (1 Thess. 5:16-17)',
  ],
  ['a fault after a possessive', "'and began to wash the disciples' hands' (John 13:5)"],
  [
    'a fault outside the marks of a block quote',
    '> For God so pitied the world, that he gave “his only begotten Son” (John 3:16)',
  ],
  ['a fault in italics', '*The LORD is my keeper* (Psalm 23:1)'],
  [
    'a fault, a sentence away from its reference',
    'Think of John 3:16 tonight. Say it over. “For God so loved the world, that he gave his only Son.”',
  ],
  ['a verse that does not exist', '“For God so loved the world” (John 3:99)'],
  ['a bare verse that does not exist', 'Open John 3. “For God so loved the world” (v. 99)'],
  ['a book that does not exist', '“God helps those who help themselves” (Hezekiah 6:1)'],
  ['an ambiguous book', '“Charity suffereth long” (Corinthians 13:4)'],
  ['a citation too wide to check', '“Praise ye the LORD” (Psalm 1-150)'],
])('a quotation with %s is marked', async (_, text) => {
  expect(await verdicts(text)).toEqual(['verify']);
});

test.each([
  'After we read John 3:16, my son asked, “Can we go home now?”',
  'She read Psalm 23:1 and said, “I wish I believed that.”',
  '“Jesus wept” (John 11:35). “Is that all?” the boy asked.',
  '“I am not good enough.” Romans 5:8 answers that.',
  'We call Psalm 23 “The Shepherd Psalm.”',
  'In John 3:16 the Greek word is “agapao.”',
  'Read Ephesians 2:8. Verse 2 of the hymn says, “How precious did that grace appear.”',
  'Read Mark 10:1 before Sunday. The sign says “Doors open” (10:30).',
  'He told me, “Read John 3:16 tonight.”',
  'Read James 1:19 tonight.\n\n> Be brief, be bright, be gone.\n> — my old tutor',
  'Our text is James 1:19.\n\n> Be brief, be bright, be gone.\n> — my old tutor',
  '“Come to the lunch” (Sunday 12:30).',
])('ordinary speech near a reference is left alone: %j', async (text) => {
  expect((await checkQuotations(text)).filter(({ verify }) => verify)).toEqual([]);
});

test.each([
  ['“I am the way,” Jesus says, “the truth, and the life” (John 14:6)', ['sound', 'sound']],
  ['“I am the road,” Jesus says, “the truth, and the life” (John 14:6)', ['verify', 'sound']],
  ['“God is light” and “God is love” (1 John 1:5; 4:8)', ['sound', 'sound']],
  ['Psalm 23 says, “I shall not want,” and “my cup overflows.”', ['sound', 'verify']],
])('quotations that share a citation are judged one by one: %j', async (text, expected) => {
  expect(await verdicts(text)).toEqual(expected);
});

test('a bare verse number is read against the main passage', async () => {
  expect(await verdicts('“more than conquerors” (v. 37)', refs('Romans 8:28-39'))).toEqual([
    'sound',
  ]);
  expect(await verdicts('“more than conquerors” (v. 36)', refs('Romans 8:28-39'))).toEqual([
    'verify',
  ]);
});

test('a marker follows the whole citation, or the closing quotation mark', async () => {
  const text =
    'A “Jesus cried” (John 11:35, KJV). B John 11:35 says, “Jesus cried.” C See Romans 8:40 too.';
  const checks = await checkQuotations(text);
  expect(checks.map(({ end }) => text.slice(end - 4, end))).toEqual(['KJV)', 'ed.”', '8:40']);
  expect(checks[2]).toMatchObject({
    verify: true,
    quotation: null,
    problem: 'Romans 8 has 39 verses',
  });
});

test('all 31,102 verses are sound when quoted exactly, in any marks', async () => {
  const unsound = [];
  for (const verse of await everyVerse()) {
    const cited = formatReference(referenceTo(verse));
    const text = `> “${verse.text}” (${cited})\n\nNow ${cited} says, '${verse.text}' Amen.\n\n> ${verse.text}\n> — ${cited}`;
    const checks = await checkQuotations(text);
    const whole = checks.filter(
      ({ verify, quotation }) =>
        !verify && quotation?.end - quotation?.start >= verse.text.length - 1,
    );
    if (whole.length !== 3 || checks.length !== 3) unsound.push(cited);
  }
  expect(unsound).toEqual([]);
}, 180_000);

test('changing, adding or dropping any one word is caught', async () => {
  const verses = (await everyVerse()).filter(({ text }) => text.split(' ').length > 3);
  const index = fc.noBias(fc.nat(verses.length - 1));
  const letters = (word) => word.toLowerCase().replace(/[^a-z]/g, '');
  await fc.assert(
    fc.asyncProperty(
      index,
      index,
      fc.nat(),
      fc.constantFrom('change', 'add', 'drop'),
      async (a, b, n, fault) => {
        const words = verses[a].text.split(' ');
        const others = verses[b].text.split(' ');
        const stranger = letters(others[n % others.length]);
        const at = fault === 'drop' ? 1 + (n % (words.length - 2)) : n % words.length;
        const quoted = words
          .toSpliced(at, fault === 'add' ? 0 : 1, fault === 'drop' ? '' : stranger)
          .join(' ');
        fc.pre(!letters(verses[a].text).includes(letters(quoted)));
        expect(await verdicts(`“${quoted}” (${formatReference(referenceTo(verses[a]))})`)).toEqual([
          'verify',
        ]);
      },
    ),
    { seed: 17, numRuns: 3000 },
  );
});

test.each(hostileTexts(100_000))(
  '100,000 characters of %s are read to the end',
  async (_, text) => {
    const checks = await checkQuotations(text);
    expect(checks.at(-1).references).toEqual(refs('John 3:16'));
  },
);

test('text checked a run at a time as it streams gets the same markers as the whole', async () => {
  const paragraph = fc.constantFrom(
    'Romans 8:28 says:',
    '> All things work out.',
    '— John 11:35',
    '“Jesus cried.”',
    'And so “we know” (v. 28).',
    '## Psalm 23',
    '**John 3:16**',
    'Plain words.',
    '- “God is love” (1 John 4:9)',
    '(Psalm 23:1)',
    'He said, “Unclosed',
    'John 11:35',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(paragraph, { maxLength: 12 }),
      fc.constantFrom('\n\n', '\r\n\r\n'),
      async (paragraphs, gap) => {
        const text = paragraphs.join(gap);
        const split = createRunSplitter();
        for (let end = 0; end < text.length; end += 3) split(text.slice(0, end));
        const { finished, last } = split(text);
        const marks = [];
        for (const run of [...finished, last]) {
          for (const check of await checkQuotations(run.text, [], run.earlier))
            marks.push([run.start + check.end, check.verify]);
        }
        expect(marks).toEqual(
          (await checkQuotations(text)).map((check) => [check.end, check.verify]),
        );
      },
    ),
    { seed: 8, numRuns: 500 },
  );
});

test('finished runs keep their identity as text grows, and are read again when it changes', () => {
  const split = createRunSplitter();
  const tail = 'The third paragraph is still being written';
  const { finished } = split(`One.\n\nThe second paragraph is long enough to be prose.\n\n${tail}`);
  expect(
    split(`One.\n\nThe second paragraph is long enough to be prose.\n\n${tail} now`).finished,
  ).toBe(finished);
  expect(split(`Won.\n\n${tail}`).finished.map((run) => run.text)).toEqual(['Won.\n\n']);
});
