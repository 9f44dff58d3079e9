import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkQuotations,
  formatReference,
  referenceTo,
  reviewQuotation,
} from '../../src/scripture';
import { everyVerse } from './support';

async function review(text) {
  const checks = await checkQuotations(text);
  return reviewQuotation(
    text,
    checks.find(({ verify }) => verify),
    checks,
  );
}

const differing = (parts) => parts.filter(({ differs }) => differs).map(({ text }) => text);
const isMarked = async (text) => (await checkQuotations(text)).some(({ verify }) => verify);

test('only the words that differ are marked, on both sides', async () => {
  const { cited, source } = await review('“Today you will be with me in Paradise.” (Luke 23:43)');
  expect(differing(cited.quoted).join(' ')).toContain('you will');
  expect(differing(cited.kjv).join(' ')).toContain('shalt thou');
  expect(cited.kjv.map(({ text }) => text).join('')).toMatch(
    /^And Jesus said unto him.*paradise\.$/,
  );
  expect(source).toBeNull();

  const dropped = (await review('“Thou shalt steal” (Exodus 20:15)')).cited;
  expect([differing(dropped.quoted), differing(dropped.kjv)]).toEqual([[], ['not']]);
});

test.each([
  [
    'So “whoever believes in him should not perish,” John 3:16 says.',
    'So “whosoever believeth in him should not perish,” John 3:16 says.',
  ],
  ['“Thou shalt … steal!” (Exodus 20:15)', '“Thou shalt not steal!” (Exodus 20:15)'],
  [
    '“God so loved the earth … but have eternal life” (John 3:16)',
    '“God so loved the world … but have everlasting life” (John 3:16)',
  ],
  ['“My cup overflows” (Psalm 23)', '“My cup runneth over” (Psalm 23)'],
  [
    '*“The Lord is my shepherd, I lack nothing.”* (Psalm 23:1, NIV)',
    '*“The LORD is my shepherd; I shall not want.”* (Psalm 23:1, KJV)',
  ],
  ['“**Jesus** cried” (John 11:35)', '“Jesus wept” (John 11:35)'],
  ['“*Jesus* then *cried*” (John 11:35)', '“*Jesus wept*” (John 11:35)'],
  [
    '> Rejoice always,\r\n> pray continually.\r\n> — 1 Thess. 5:16-17',
    '> Rejoice evermore. Pray without ceasing.\r\n> — 1 Thess. 5:16-17',
  ],
])('"Use KJV wording" changes the words of %j and nothing else', async (text, mended) => {
  expect((await review(text)).cited.mended).toBe(mended);
});

test.each([
  ['“we are counted as sheep for the slaughter” (Romans 8:36)', '(Psalm 44:22)'],
  ['“Rejoice evermore. Pray without ceasing.” (1 Thess. 5:16)', '(1 Thessalonians 5:16-17)'],
  ['“For God so loved the world” (John 3:99)', '(John 3:16)'],
  ['“God is love” (1 John 4:9)', '(1 John 4:8)'],
  ['“The just shall live by faith” (Galatians 3:12)', '(Galatians 3:11)'],
  ['“for his mercy endureth for ever” (Jeremiah 33:10)', '(Jeremiah 33:11)'],
  ['“God is light” and “God is love” (1 John 1:5)', '(1 John 1:5; 1 John 4:8)'],
])('%j is offered the reference %s', async (text, citation) => {
  expect((await review(text)).source).toMatchObject({
    exact: true,
    mended: text.replace(/\(.*\)/, citation),
  });
});

test('wrong words under a wrong reference are traced and mended together', async () => {
  const { source } = await review(
    '“A soft answer turns away wrath, but harsh words stir up anger” (James 1:19)',
  );
  expect(source).toMatchObject({
    exact: false,
    mended: '“A soft answer turneth away wrath: but grievous words stir up anger” (Proverbs 15:1)',
  });
});

test('invented words under a long passage are offered no guess', async () => {
  const { cited, source } = await review('“Cleanliness is next to godliness” (Leviticus 14)');
  expect([cited.mended, source]).toEqual([null, null]);
});

test('every mend that is offered clears the marker', async () => {
  const verses = await everyVerse();
  const faults = fc.array(fc.tuple(fc.nat(), fc.constantFrom('surely', 'the', '', '…')), {
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(verses.length - 2)),
      faults,
      fc.nat(1),
      async (index, changes, slip) => {
        const words = verses[index].text.split(' ');
        for (const [n, word] of changes) words[n % words.length] = word;
        const text = `He read, “${words.join(' ')}” (${formatReference(referenceTo(verses[index + slip]))}). Amen.`;
        fc.pre(await isMarked(text));
        const { cited, source } = await review(text);
        for (const mended of [cited.mended, source?.mended ?? cited.mended]) {
          expect(mended).toMatch(/^He read, “.+” \(.+\)\. Amen\.$/);
          expect(await isMarked(mended)).toBe(false);
        }
      },
    ),
    { seed: 36, numRuns: 120 },
  );
});
